import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { getTextStyle } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { detectLanguage, type Language } from "@/src/lib/text/language";
import {
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  type TextSize,
} from "@/src/lib/theme";

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** What a screen reader announces, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Defaults to the script of `value`, then to the interface language. */
  language?: Language;
  size?: TextSize;
}

/** A text input without a frame, in the font and direction of its language. */
export function TextField({
  label,
  language,
  size = "body",
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const interfaceLanguage = useInterfaceLanguage();
  const textLanguage =
    language ?? detectLanguage(inputProps.value) ?? interfaceLanguage;
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      style={[
        getTextStyle(textLanguage, size),
        styles.input,
        // A line height moves the text of a single-line iOS field off its centre.
        !inputProps.multiline && { lineHeight: undefined },
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

interface PillFieldProps extends TextFieldProps {
  icon?: IconName;
  /** A button at the end of the field. */
  action?: ReactNode;
}

export function PillField({
  icon,
  action,
  ...fieldProps
}: PillFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surface }]}>
      <View style={icon ? styles.iconSlot : styles.emptySlot}>
        {icon && <Icon name={icon} />}
      </View>
      <TextField style={styles.pillInput} {...fieldProps} />
      {action ?? <View style={styles.emptySlot} />}
    </View>
  );
}

export function SearchField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PillField
      icon="search"
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      action={
        fieldProps.value === "" ? undefined : (
          <IconButton
            icon="close"
            color="textMuted"
            label={t("common.clearSearch")}
            onPress={() => fieldProps.onChangeText("")}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, padding: 0 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.pill,
  },
  iconSlot: { width: MIN_TARGET_SIZE, alignItems: "center" },
  emptySlot: { width: SPACING.lg },
  pillInput: { flex: 1, minWidth: 0 },
});

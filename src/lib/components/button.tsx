import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { type ColorToken, RADII, SPACING } from "@/src/lib/theme";

interface ButtonColors {
  content: ColorToken;
  fill?: ColorToken;
  outline?: ColorToken;
}

const VARIANT_COLORS = {
  filled: { content: "onPrimary", fill: "primary" },
  destructive: { content: "onError", fill: "error" },
  outlined: { content: "primary", outline: "border" },
  text: { content: "primary" },
} as const satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { content, fill, outline }: ButtonColors = isDisabled
    ? {
        ...enabledColors,
        content: "textMuted",
        fill: enabledColors.fill && "border",
      }
    : enabledColors;

  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === "text" && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        outline && { borderColor: colors[outline], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} size={20} />
      )}
      <AppText
        weight="medium"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  textButton: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});

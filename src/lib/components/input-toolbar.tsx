import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/lib/components/icon-button";
import { SPACING } from "@/src/lib/theme";

interface InputToolbarProps extends PropsWithChildren {
  isEmpty: boolean;
  clearLabel: string;
  onPaste: () => void;
  onClear: () => void;
}

/** Paste and clear, under a multiline input. The child is its counter. */
export function InputToolbar({
  isEmpty,
  clearLabel,
  onPaste,
  onClear,
  children,
}: InputToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <IconButton icon="paste" label={t("common.paste")} onPress={onPaste} />
      <IconButton
        icon="close"
        label={clearLabel}
        disabled={isEmpty}
        onPress={onClear}
      />
      <View style={styles.counter}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  counter: { flex: 1, alignItems: "flex-end", paddingHorizontal: SPACING.md },
});

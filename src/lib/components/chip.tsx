import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import {
  TouchTarget,
  type TouchTargetProps,
} from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import type { Language } from "@/src/lib/text/language";
import { RADII, SPACING } from "@/src/lib/theme";

interface ChipProps extends Omit<TouchTargetProps, "children" | "style"> {
  language?: Language;
  isHighlighted?: boolean;
}

export function Chip({
  language,
  isHighlighted = false,
  ...targetProps
}: ChipProps): ReactElement {
  const colors = useColors();
  const fill = isHighlighted ? colors.primaryContainer : colors.surface;
  return (
    <TouchTarget style={styles.target} {...targetProps}>
      <View style={[styles.chip, { backgroundColor: fill }]}>
        <AppText
          language={language}
          size="caption"
          weight="medium"
          color={isHighlighted ? "primary" : "text"}
          align="center"
        >
          {targetProps.label}
        </AppText>
      </View>
    </TouchTarget>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", borderRadius: RADII.pill },
  chip: {
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, alignItems: "center", gap: SPACING.sm },
});

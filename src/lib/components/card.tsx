import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/src/lib/hooks/use-appearance";
import { type ColorToken, RADII, SPACING } from "@/src/lib/theme";

interface CardProps extends ViewProps {
  fill?: ColorToken;
  isPadded?: boolean;
}

export function Card({
  fill = "surface",
  isPadded = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...viewProps}
    />
  );
}

/** The line between two rows of a card. */
export function Divider(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.divider, { backgroundColor: colors.background }]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: "hidden" },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  divider: { height: 1 },
});

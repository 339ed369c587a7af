import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/src/lib/theme";

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, side by side, or one under another when the font is too large for that. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/lib/hooks/use-appearance";
import { RADII, SPACING } from "@/src/lib/theme";

const LINE_WIDTHS = ["85%", "60%", "72%"] as const;

interface SkeletonProps {
  /** What is loading, for a screen reader. */
  label: string;
  lineCount?: number;
}

/** Bars where text will appear. */
export function Skeleton({
  label,
  lineCount = 2,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.line,
            {
              width: LINE_WIDTHS[index % LINE_WIDTHS.length],
              backgroundColor: colors.ripple,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, paddingVertical: SPACING.xs },
  line: { height: SPACING.lg, borderRadius: RADII.pill },
});

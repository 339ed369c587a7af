import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { SPACING } from "@/src/lib/theme";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      size="caption"
      weight="medium"
      color="textMuted"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});

import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { SPACING } from "@/src/lib/theme";

interface ProblemCardProps {
  title: string;
  detail: string;
}

/** Takes the preview's place, and says why there is none. */
export function ProblemCard({ title, detail }: ProblemCardProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${detail}`);
  }, [title, detail]);

  return (
    <Card role="alert" style={styles.card}>
      <Icon name="warning" color="error" size={32} />
      <AppText size="subtitle" weight="medium" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.sm, padding: SPACING.xl },
});

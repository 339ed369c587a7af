import { router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useReview } from "@/src/lib/hooks/use-review";
import { RADII, SPACING } from "@/src/lib/theme";

/** Opens Review, and shows how many cards are due. */
export function ReviewButton(): ReactElement {
  const { t } = useTranslation();
  // Cards become due as time passes, so the count is taken again on each return to the tab.
  useIsFocused();
  const count = useReview().dueEntries.length;
  const color = count > 0 ? "primary" : "textMuted";
  return (
    <TouchTarget
      label={t("review.open", { dueCount: count })}
      style={styles.button}
      onPress={() => router.push("/review")}
    >
      <Icon name="review" color={color} />
      <AppText weight="medium" color={color} maxFontSizeMultiplier={1.4}>
        {count > 0
          ? t("review.titleWithCount", { dueCount: count })
          : t("review.title")}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
});

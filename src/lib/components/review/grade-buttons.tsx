import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { TouchTarget } from "@/src/lib/components/touch-target";
import type { ReviewCard } from "@/src/lib/data/records";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { useServices } from "@/src/lib/hooks/use-services";
import {
  REVIEW_GRADES,
  type ReviewGrade,
  scheduleReview,
} from "@/src/lib/stores/review";
import { RADII, SPACING } from "@/src/lib/theme";

export function formatInterval(t: TFunction, from: Date, to: Date): string {
  const minutes = Math.max(1, Math.round((+to - +from) / 60_000));
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return t("review.minutes", { count: minutes });
  if (hours < 24) return t("review.hours", { count: hours });
  return t("review.days", { count: Math.round(hours / 24) });
}

interface GradeButtonsProps {
  review: ReviewCard | undefined;
  onGrade: (grade: ReviewGrade) => void;
}

/** Each button says when the card would come back. */
export function GradeButtons({
  review,
  onGrade,
}: GradeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // Large text gets two rows of two.
  const flexBasis = useWindowDimensions().fontScale > 1.3 ? "40%" : "20%";
  const now = useServices().getCurrentTime();
  return (
    <View style={styles.row}>
      {REVIEW_GRADES.map((grade) => {
        const due = new Date(scheduleReview(review, grade, now).due);
        const interval = formatInterval(t, now, due);
        const isDefault = grade === "good";
        const labelColor = grade === "again" ? "error" : "text";
        return (
          <TouchTarget
            key={grade}
            label={t(`review.grades.${grade}`)}
            accessibilityHint={interval}
            style={[
              styles.button,
              {
                flexBasis,
                backgroundColor: isDefault ? colors.primary : colors.surface,
              },
            ]}
            onPress={() => onGrade(grade)}
          >
            <AppText
              weight="medium"
              color={isDefault ? "onPrimary" : labelColor}
            >
              {t(`review.grades.${grade}`)}
            </AppText>
            <AppText
              size="caption"
              color={isDefault ? "onPrimary" : "textMuted"}
            >
              {interval}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: {
    flexGrow: 1,
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
});

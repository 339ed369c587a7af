import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { ReaderProgress } from "@/src/lib/stores/reader-store";
import { RADII, SPACING } from "@/src/lib/theme";

const VIEWS = ["translation", "bilingual"] as const;
const BUTTON_LABEL_KEYS = {
  translating: "common.cancel",
  waiting: "common.cancel",
  stopped: "reader.resume",
  failed: "common.retry",
} as const;

interface ProgressRowProps {
  status: keyof typeof BUTTON_LABEL_KEYS;
  partCount: number;
}

function ProgressRow({ status, partCount }: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { resumeTranslation, stopTranslation } = useStoreActions("reader");
  const done = useStoreState("reader", (state) => state.translatedPartCount);
  const isRunning = status === "translating" || status === "waiting";
  const label = t(`reader.progress.${status}`, {
    part: Math.min(done + 1, partCount),
    total: partCount,
  });

  return (
    <View style={styles.progressRow}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={partCount}
        aria-valuenow={done}
        style={styles.progress}
      >
        <AppText size="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View
            style={{
              width: `${(100 * done) / partCount}%`,
              backgroundColor: isRunning ? colors.primary : colors.textMuted,
            }}
          />
        </View>
      </View>
      <Button
        variant={isRunning ? "outlined" : "filled"}
        label={t(BUTTON_LABEL_KEYS[status])}
        onPress={isRunning ? stopTranslation : () => void resumeTranslation()}
      />
    </View>
  );
}

function useFailureMessage(progress: ReaderProgress): string | null {
  const { t } = useTranslation();
  const isOnline = useStoreState("network", (state) => state.isOnline);
  if (progress.status !== "failed") return null;
  return t(isOnline ? `errors.${progress.errorCode}` : "reader.offline");
}

export function ReaderControls({
  partCount,
}: Pick<ProgressRowProps, "partCount">): ReactElement {
  const { t } = useTranslation();
  const { setView } = useStoreActions("reader");
  const view = useStoreState("reader", (state) => state.view);
  const progress = useStoreState("reader", (state) => state.progress);
  const failureMessage = useFailureMessage(progress);
  const announcement =
    progress.status === "done" ? t("reader.finished") : failureMessage;

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <>
      {failureMessage && <Notice icon="warning" message={failureMessage} />}
      {progress.status !== "done" && (
        <ProgressRow status={progress.status} partCount={partCount} />
      )}
      <SegmentedControl
        choices={VIEWS.map((value) => ({
          value,
          label: t(`reader.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  track: {
    flexDirection: "row",
    height: 6,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { Sheet } from "@/src/lib/components/sheet";
import { ButtonRow } from "@/src/lib/components/voice/button-row";
import { LevelMeter } from "@/src/lib/components/voice/level-meter";
import { ListeningFailure } from "@/src/lib/components/voice/listening-failure";
import {
  LiveTranscript,
  ServerNote,
} from "@/src/lib/components/voice/live-transcript";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { CaptureFailure } from "@/src/lib/stores/capture-speech";
import type { Language } from "@/src/lib/text/language";
import { RADII, SPACING } from "@/src/lib/theme";

const FAILURE_ICONS: Record<CaptureFailure["cause"], IconName> = {
  noSpeech: "microphone",
  permissionDenied: "microphoneOff",
  languageUnsupported: "keyboard",
  recognizerUnavailable: "microphoneOff",
  network: "offline",
  busy: "history",
  captureFailed: "microphoneOff",
  server: "warning",
};

function ElapsedTime(): ReactElement {
  const { t } = useTranslation();
  const elapsed = useStoreState("listening", (state) => state.elapsedSeconds);
  return (
    <AppText size="caption" color="textMuted" style={styles.clock}>
      {t("listening.clock", {
        minutes: Math.floor(elapsed / 60),
        seconds: elapsed % 60,
      })}
    </AppText>
  );
}

function ActiveSession({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation();
  const { stopListening, cancelListening } = useStoreActions("listening");
  const phase = useStoreState("listening", (state) => state.phase);
  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          size="subtitle"
          weight="bold"
          style={styles.title}
        >
          {t("listening.title", { language: t(`languages.${language}`) })}
        </AppText>
        <ElapsedTime />
      </View>
      <View style={styles.transcript}>
        <LiveTranscript language={language} />
        <ServerNote language={language} />
      </View>
      <LevelMeter />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t("common.cancel")}
          onPress={cancelListening}
        />
        <Button
          icon="stop"
          label={t("listening.stop")}
          isDisabled={phase === "starting"}
          isBusy={phase === "finishing"}
          onPress={stopListening}
        />
      </ButtonRow>
    </>
  );
}

export function ListeningSheet(): ReactElement | null {
  const colors = useColors();
  const { cancelListening } = useStoreActions("listening");
  const request = useStoreState("listening", (state) => state.request);
  const failure = useStoreState("listening", (state) => state.failure);
  if (!request || request.isInline) return null;
  return (
    <Sheet onClose={cancelListening}>
      {failure ? (
        <>
          <View
            style={[styles.icon, { backgroundColor: colors.primaryContainer }]}
          >
            <Icon
              name={FAILURE_ICONS[failure.cause]}
              color="primary"
              size={32}
            />
          </View>
          <ListeningFailure request={request} failure={failure} />
        </>
      ) : (
        <ActiveSession language={request.language} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  clock: { fontVariant: ["tabular-nums"] },
  transcript: { minHeight: 120, gap: SPACING.sm },
  icon: {
    alignSelf: "center",
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
  },
});

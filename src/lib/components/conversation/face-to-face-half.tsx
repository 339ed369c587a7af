import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import {
  SPEAKER_BUTTON_DIAMETER,
  SpeakerButton,
} from "@/src/lib/components/conversation/speaker-button";
import {
  MissingTranslation,
  TurnNotes,
  useHasTranslation,
} from "@/src/lib/components/conversation/turn-status";
import { IconButton } from "@/src/lib/components/icon-button";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { LevelMeter } from "@/src/lib/components/voice/level-meter";
import { ListeningFailure } from "@/src/lib/components/voice/listening-failure";
import {
  LiveTranscript,
  ServerNote,
} from "@/src/lib/components/voice/live-transcript";
import type { ConversationTurn } from "@/src/lib/data/records";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import {
  getResultTextSize,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
} from "@/src/lib/theme";

interface FaceToFaceHalfProps {
  latestTurn: ConversationTurn | undefined;
  onTypeInstead: () => void;
}

function LatestTurn({ turn }: { turn: ConversationTurn }): ReactElement {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const hasTranslation = useHasTranslation(turn);
  if (turn.speaker === language) {
    return (
      <>
        <AppText size="caption" weight="medium" color="textMuted">
          {t("conversation.faceToFace.youSaid")}
        </AppText>
        <AppText size="subtitle">{turn.original}</AppText>
        {!hasTranslation && <MissingTranslation turn={turn} />}
      </>
    );
  }
  return hasTranslation ? (
    <>
      <AppText
        size={getResultTextSize(turn.translated)}
        weight="medium"
        maxFontSizeMultiplier={1.5}
      >
        {turn.translated}
      </AppText>
      <TurnNotes turn={turn} explainsPersian={language === "en"} />
    </>
  ) : (
    <MissingTranslation turn={turn} />
  );
}

function HalfContent({
  latestTurn,
}: Pick<FaceToFaceHalfProps, "latestTurn">): ReactElement {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const request = useStoreState("listening", (state) => state.request);
  const failure = useStoreState("listening", (state) => state.failure);

  if (request?.language === language) {
    return failure ? (
      <ListeningFailure request={request} failure={failure} />
    ) : (
      <>
        <LiveTranscript language={language} />
        <ServerNote language={language} />
        <LevelMeter />
      </>
    );
  }
  if (request) {
    return (
      <AppText size="subtitle" color="textMuted" align="center">
        {failure
          ? t(`listening.failures.${failure.cause}.title`, {
              language: t(`languages.${request.language}`),
            })
          : t("conversation.faceToFace.otherIsSpeaking")}
      </AppText>
    );
  }
  if (latestTurn) return <LatestTurn turn={latestTurn} />;
  return (
    <>
      <AppText size="title" weight="medium" align="center">
        {t("conversation.faceToFace.prompt")}
      </AppText>
      <AppText color="textMuted" align="center">
        {t("conversation.faceToFace.promptDetail")}
      </AppText>
    </>
  );
}

function CaptureControls(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { stopListening, cancelListening } = useStoreActions("listening");
  const phase = useStoreState("listening", (state) => state.phase);
  return (
    <View style={styles.controls}>
      <IconButton
        icon="close"
        color="textMuted"
        label={t("common.cancel")}
        onPress={cancelListening}
      />
      {phase === "listening" ? (
        <IconButton
          icon="stop"
          label={t("listening.stop")}
          color="onError"
          fill="error"
          diameter={SPEAKER_BUTTON_DIAMETER}
          onPress={stopListening}
        />
      ) : (
        <ActivityIndicator
          aria-label={t(`listening.${phase}`)}
          size="large"
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      <View style={styles.sideSlot} />
    </View>
  );
}

function HalfControls({
  latestTurn,
  onTypeInstead,
}: FaceToFaceHalfProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const speaker = useStoreState(
    "listening",
    (state) => state.request?.language,
  );
  const hasFailed = useStoreState("listening", ({ failure }) => !!failure);
  // A failure has its own buttons.
  if (speaker === language) return hasFailed ? null : <CaptureControls />;

  const isOtherSpeaking = speaker !== undefined && !hasFailed;
  const receivedText =
    latestTurn?.speaker === language ? undefined : latestTurn?.translated;
  return (
    <View>
      <View style={styles.controls}>
        <View style={styles.sideSlot} />
        <SpeakerButton
          isInline
          language={language}
          isDisabled={isOtherSpeaking}
          onTypeInstead={onTypeInstead}
        />
        <View style={styles.sideSlot}>
          {!!receivedText && !isOtherSpeaking && (
            <SpeakButton text={receivedText} language={language} />
          )}
        </View>
      </View>
      {latestTurn && (
        <AppText
          size="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {t("conversation.faceToFace.prompt")}
        </AppText>
      )}
    </View>
  );
}

/** One person's half of the face-to-face view. Its speaker's language is the interface language around it. */
export function FaceToFaceHalf(props: FaceToFaceHalfProps): ReactElement {
  const colors = useColors();
  const fill = useInterfaceLanguage() === "fa" ? "primaryContainer" : "surface";
  return (
    <View style={[styles.half, { backgroundColor: colors[fill] }]}>
      <ScrollView
        // A new turn is read from its beginning.
        key={props.latestTurn?.id}
        contentContainerStyle={styles.content}
      >
        <HalfContent latestTurn={props.latestTurn} />
      </ScrollView>
      <HalfControls {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, paddingVertical: SPACING.sm, borderRadius: RADII.sheet },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  sideSlot: { width: MIN_TARGET_SIZE },
  spinner: { width: SPEAKER_BUTTON_DIAMETER, height: SPEAKER_BUTTON_DIAMETER },
});

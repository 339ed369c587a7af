import { memo, type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import {
  MissingTranslation,
  TurnNotes,
  useHasTranslation,
} from "@/src/lib/components/conversation/turn-status";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { Romanization } from "@/src/lib/components/translation/romanization";
import { TappableText } from "@/src/lib/components/translation/tappable-text";
import type { ConversationTurn } from "@/src/lib/data/records";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { useSetting } from "@/src/lib/hooks/use-stores";
import { getStartSide, getTextDirection } from "@/src/lib/text/direction";
import { getOtherLanguage } from "@/src/lib/text/language";
import { RADII, SPACING } from "@/src/lib/theme";

const MAX_LENGTH_FOR_LARGE_TYPE = 140;

interface TurnBubbleProps {
  turn: ConversationTurn;
}

/** Has the screen reader say a translation when it arrives, unless the app reads it aloud itself. */
function useArrivalAnnouncement(translated: string): void {
  const isAutoSpeakOn = useSetting("autoSpeak");
  const previousRef = useRef(translated);
  useEffect(() => {
    if (previousRef.current === "" && translated !== "" && !isAutoSpeakOn) {
      AccessibilityInfo.announceForAccessibility(translated);
    }
    previousRef.current = translated;
  }, [translated, isAutoSpeakOn]);
}

function TurnTranslation({ turn }: TurnBubbleProps): ReactElement {
  const align = getStartSide(useInterfaceLanguage());
  const text = turn.translated;
  const language = getOtherLanguage(turn.speaker);
  const isShort = text.length <= MAX_LENGTH_FOR_LARGE_TYPE;
  return (
    <>
      <TappableText
        text={text}
        language={language}
        size={isShort ? "title" : "subtitle"}
        weight={isShort ? "medium" : "regular"}
      />
      <View style={styles.footer}>
        <View style={styles.notes}>
          <Romanization
            text={text}
            language={language}
            size="caption"
            align={align}
          />
          <TurnNotes turn={turn} />
        </View>
        <View style={styles.speakButton}>
          <SpeakButton text={text} language={language} color="textMuted" />
        </View>
      </View>
    </>
  );
}

/** English turns are on the left and Persian turns on the right, in either interface language. */
export const TurnBubble = memo(function TurnBubble({
  turn,
}: TurnBubbleProps): ReactElement {
  const colors = useColors();
  const direction = getTextDirection(useInterfaceLanguage());
  const hasTranslation = useHasTranslation(turn);
  useArrivalAnnouncement(turn.translated);
  const isPersian = turn.speaker === "fa";
  return (
    <View style={{ direction: "ltr" }}>
      <View
        style={[
          styles.bubble,
          isPersian ? styles.persianBubble : styles.englishBubble,
          {
            backgroundColor: colors[isPersian ? "primaryContainer" : "surface"],
          },
        ]}
      >
        <View style={[styles.content, { direction }]}>
          <TappableText
            text={turn.original}
            language={turn.speaker}
            color="textMuted"
          />
          {hasTranslation ? (
            <TurnTranslation turn={turn} />
          ) : (
            <MissingTranslation turn={turn} />
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    width: "86%",
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sheet,
  },
  englishBubble: { borderBottomLeftRadius: SPACING.xs },
  persianBubble: { alignSelf: "flex-end", borderBottomRightRadius: SPACING.xs },
  content: { gap: SPACING.xs },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  notes: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.sm },
  // The icon lines up with the text, and its touch target reaches into the padding.
  speakButton: { alignSelf: "flex-end", marginHorizontal: -SPACING.md },
});

import { type ReactElement, type Ref, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/src/lib/components/app-text";
import { CharacterCounter } from "@/src/lib/components/character-counter";
import { SpeakerButton } from "@/src/lib/components/conversation/speaker-button";
import { IconButton } from "@/src/lib/components/icon-button";
import { Notice } from "@/src/lib/components/notice";
import { PillField } from "@/src/lib/components/text-field";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import {
  canTranslate,
  countCodePoints,
  MAX_TEXT_LENGTH,
} from "@/src/lib/text/length";
import { SPACING } from "@/src/lib/theme";

const SPEAKERS = ["en", "fa"] as const;

/** The only component that renders on every keystroke. */
function DraftField({ inputRef }: { inputRef: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation();
  const { editDraft, submitDraft } = useStoreActions("conversation");
  const draft = useStoreState("conversation", (state) => state.draft);
  const length = countCodePoints(draft);
  return (
    <>
      {length > MAX_TEXT_LENGTH && (
        <>
          <Notice
            icon="warning"
            message={t("conversation.tooLong", { limit: MAX_TEXT_LENGTH })}
          />
          <View style={styles.counter}>
            <CharacterCounter count={length} />
          </View>
        </>
      )}
      <PillField
        ref={inputRef}
        label={t("conversation.input")}
        value={draft}
        maxFontSizeMultiplier={1.5}
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={editDraft}
        onSubmitEditing={() => void submitDraft()}
        action={
          <IconButton
            icon="send"
            label={t("conversation.send")}
            disabled={!canTranslate(draft)}
            onPress={() => void submitDraft()}
          />
        }
      />
    </>
  );
}

/** The field for typed turns and the two mics, which make room while the keyboard is up. */
export function Composer(): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const inputRef = useRef<TextInput>(null);
  return (
    <>
      <DraftField inputRef={inputRef} />
      {!isKeyboardVisible && (
        // Each mic is on the side of its speaker's bubbles.
        <View style={[styles.speakers, { direction: "ltr" }]}>
          {SPEAKERS.map((language) => (
            <View key={language} style={styles.speaker}>
              <SpeakerButton
                language={language}
                onTypeInstead={() => inputRef.current?.focus()}
              />
              <AppText
                aria-hidden
                language={language}
                weight="medium"
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.speakerName}
              >
                {t(`endonyms.${language}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: "flex-end", paddingHorizontal: SPACING.lg },
  speakers: { flexDirection: "row", marginTop: SPACING.xs },
  speaker: { flex: 1, alignItems: "center", gap: 2 },
  // One line height for both fonts keeps the two names level.
  speakerName: { lineHeight: 26 },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { HeadwordRow } from "@/src/lib/components/dictionary/headword-row";
import { WordGrammar } from "@/src/lib/components/dictionary/word-grammar";
import { IconButton } from "@/src/lib/components/icon-button";
import { OfflineBadge } from "@/src/lib/components/notice";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { DraftStarButton } from "@/src/lib/components/star-button";
import { Romanization } from "@/src/lib/components/translation/romanization";
import { useSpeech } from "@/src/lib/hooks/use-speech";
import type { DictionaryEntry } from "@/src/lib/services/translation-api";
import {
  createWordDraft,
  type FoundWord,
} from "@/src/lib/stores/dictionary-lookup";
import { getStartSide } from "@/src/lib/text/direction";
import { getOtherLanguage } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

function PlayButton({ entry }: { entry: DictionaryEntry }): ReactElement {
  const { t } = useTranslation();
  const { isSpeaking, toggleSpeech } = useSpeech({
    text: entry.headword,
    language: "en",
    audioUrl: entry.audioUrl,
  });
  return (
    <IconButton
      icon={isSpeaking ? "stop" : "play"}
      label={t(isSpeaking ? "common.stopSpeaking" : "dictionary.play")}
      color="onPrimary"
      fill="primary"
      onPress={toggleSpeech}
    />
  );
}

export function HeadwordCard({ found }: { found: FoundWord }): ReactElement {
  const { word, language, entry, offline, inflection } = found;
  const draft = createWordDraft(language, entry, offline);
  const targetLang = getOtherLanguage(language);
  return (
    <Card isPadded>
      <HeadwordRow
        headword={entry.headword}
        language={language}
        pronunciation={
          entry.phonetic && (
            <AppText
              language="en"
              color="textMuted"
              isItalic={language === "fa"}
              align={getStartSide(language)}
            >
              {entry.phonetic}
            </AppText>
          )
        }
      >
        {language === "en" ? (
          <PlayButton entry={entry} />
        ) : (
          <SpeakButton text={entry.headword} language={language} />
        )}
        <DraftStarButton draft={draft} />
      </HeadwordRow>
      {draft.targetText !== "" && (
        <Card fill="primaryContainer" style={styles.translation}>
          <AppText language={targetLang} size="subtitle" weight="medium">
            {draft.targetText}
          </AppText>
          <Romanization text={draft.targetText} language={targetLang} />
        </Card>
      )}
      {inflection && (
        <WordGrammar word={inflection} language={language} writtenForm={word} />
      )}
      {offline && (
        <View style={styles.badge}>
          <OfflineBadge />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  translation: { padding: SPACING.md },
  badge: { flexDirection: "row" },
});

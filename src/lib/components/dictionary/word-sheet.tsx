import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { HeadwordRow } from "@/src/lib/components/dictionary/headword-row";
import {
  Example,
  PartOfSpeechLabel,
} from "@/src/lib/components/dictionary/sense-card";
import { WordGrammar } from "@/src/lib/components/dictionary/word-grammar";
import { Sheet } from "@/src/lib/components/sheet";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { DraftStarButton } from "@/src/lib/components/star-button";
import { Romanization } from "@/src/lib/components/translation/romanization";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { DictionaryLookup } from "@/src/lib/lexicon/dictionary";
import {
  createWordDraft,
  PART_OF_SPEECH_NAMES,
} from "@/src/lib/stores/dictionary-lookup";
import { getOtherLanguage } from "@/src/lib/text/language";

const MAX_SHOWN_SENSES = 4;

interface MeaningsProps {
  lookup: DictionaryLookup;
  writtenForm: string;
}

function Meanings({
  lookup: { entry, word },
  writtenForm,
}: MeaningsProps): ReactElement {
  const senses = entry.senses.slice(0, MAX_SHOWN_SENSES);
  const senseWithExample = senses.find((sense) => sense.example);
  const partsOfSpeech = [...new Set(senses.map((sense) => sense.partOfSpeech))];
  const targetLang = getOtherLanguage(entry.language);
  return (
    <>
      {word.features.length > 0 && (
        <WordGrammar
          word={word}
          language={entry.language}
          writtenForm={writtenForm}
        />
      )}
      {partsOfSpeech.map((partOfSpeech) => {
        const definitions = senses
          .filter((sense) => sense.partOfSpeech === partOfSpeech)
          .map((sense) => sense.definition)
          .join(targetLang === "fa" ? "؛ " : "; ");
        return (
          <View key={partOfSpeech}>
            <PartOfSpeechLabel name={PART_OF_SPEECH_NAMES[partOfSpeech]} />
            <AppText language={targetLang} size="subtitle">
              {definitions}
            </AppText>
            <Romanization text={definitions} language={targetLang} />
          </View>
        );
      })}
      {senseWithExample?.example && (
        <Example
          text={senseWithExample.example}
          translation={senseWithExample.exampleTranslation}
          language={entry.language}
        />
      )}
    </>
  );
}

/** The meaning of a tapped word, from the word pack. Mounted once, at the root. */
export function WordSheet(): ReactElement | null {
  const { t } = useTranslation();
  const tappedWord = useStoreState("wordSheet", (state) => state.word);
  const { closeWord } = useStoreActions("wordSheet");
  const { openWord } = useStoreActions("dictionary");
  if (!tappedWord) return null;

  const { language, text, lookup } = tappedWord;
  const headword = lookup?.entry.headword ?? text;

  function openInDictionary(): void {
    closeWord();
    void openWord(headword);
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/dictionary");
  }

  return (
    <Sheet onClose={closeWord}>
      <HeadwordRow
        headword={headword}
        language={language}
        pronunciation={
          <Romanization
            text={headword}
            language={language}
            reading={lookup?.entry.romanization}
          />
        }
      >
        <SpeakButton text={headword} language={language} color="textMuted" />
        {lookup && (
          <DraftStarButton
            draft={createWordDraft(language, lookup.entry, false)}
          />
        )}
      </HeadwordRow>
      {lookup ? (
        <Meanings lookup={lookup} writtenForm={text} />
      ) : (
        <AppText color="textMuted">{t("dictionary.notInPack")}</AppText>
      )}
      <Button
        variant="outlined"
        label={t("dictionary.open")}
        onPress={openInDictionary}
      />
    </Sheet>
  );
}

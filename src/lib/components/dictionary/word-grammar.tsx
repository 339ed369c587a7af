import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Romanization } from "@/src/lib/components/translation/romanization";
import type { WordDescription } from "@/src/lib/lexicon/interpretation";
import { PART_OF_SPEECH_NAMES } from "@/src/lib/stores/dictionary-lookup";
import type { Language } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

interface WordGrammarProps {
  word: WordDescription;
  language: Language;
  /** Names the form as it was written, in place of the lemma. */
  writtenForm?: string;
}

/** One line that analyses a word: کتاب ketāb, noun · plural + “my”. */
export function WordGrammar({
  word,
  language,
  writtenForm,
}: WordGrammarProps): ReactElement {
  const { t } = useTranslation();
  const partOfSpeech = t(
    `partsOfSpeech.${PART_OF_SPEECH_NAMES[word.partOfSpeech]}`,
  );
  const features = word.features
    .map((feature) => t(`features.${feature}`))
    .join(" + ");
  const text = writtenForm ?? word.lemma;
  return (
    <View style={styles.line}>
      <AppText language={language} color="textMuted">
        {text}
      </AppText>
      <Romanization
        text={text}
        language={language}
        reading={writtenForm ? null : word.romanization}
      />
      <AppText color="textMuted" style={styles.description}>
        {features === ""
          ? t("dictionary.grammar", { partOfSpeech })
          : t("dictionary.inflectedGrammar", { partOfSpeech, features })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  description: { flexShrink: 1 },
});

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { Romanization } from "@/src/lib/components/translation/romanization";
import type { DictionaryEntry } from "@/src/lib/services/translation-api";
import {
  detectLanguage,
  getOtherLanguage,
  type Language,
} from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

type Sense = DictionaryEntry["senses"][number];

const COLLAPSED_SENSE_COUNT = 4;

interface ExampleProps {
  text: string;
  translation?: string | null;
  language: Language;
}

export function Example({
  text,
  translation,
  language,
}: ExampleProps): ReactElement {
  return (
    <Card fill="background" style={styles.example}>
      <AppText language={language}>{text}</AppText>
      <Romanization text={text} language={language} size="caption" />
      {translation && (
        <AppText language={getOtherLanguage(language)} color="textMuted">
          {translation}
        </AppText>
      )}
    </Card>
  );
}

export function PartOfSpeechLabel({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const labels: Record<string, string> = t("partsOfSpeech", {
    returnObjects: true,
  });
  return (
    <AppText isItalic role="heading" weight="medium" color="primary">
      {labels[name] ?? name}
    </AppText>
  );
}

interface SenseRowProps {
  sense: Sense;
  number: number;
  language: Language;
}

function SenseRow({ sense, number, language }: SenseRowProps): ReactElement {
  const { definition, example, exampleTranslation } = sense;
  return (
    <View style={[styles.sense, { direction: "ltr" }]}>
      <AppText language="en" color="textMuted" style={styles.number}>
        {String(number)}
      </AppText>
      <View style={styles.senseTexts}>
        <AppText language={detectLanguage(definition) ?? "en"} align="left">
          {definition}
        </AppText>
        {example && exampleTranslation && (
          <Example
            text={example}
            translation={exampleTranslation}
            language={language}
          />
        )}
        {example && !exampleTranslation && (
          <AppText language={language} color="textMuted">
            {language === "fa" ? `«${example}»` : `“${example}”`}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface SenseCardProps {
  partOfSpeech: string;
  senses: readonly Sense[];
  language: Language;
}

/** The senses of one part of speech, commonest first. */
export function SenseCard({
  partOfSpeech,
  senses,
  language,
}: SenseCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : senses.length - COLLAPSED_SENSE_COUNT;
  const shownSenses =
    hiddenCount > 1 ? senses.slice(0, COLLAPSED_SENSE_COUNT) : senses;
  return (
    <Card isPadded>
      <PartOfSpeechLabel name={partOfSpeech} />
      {shownSenses.map((sense, index) => (
        <SenseRow
          key={index}
          sense={sense}
          number={index + 1}
          language={language}
        />
      ))}
      {hiddenCount > 1 && (
        <Button
          variant="text"
          label={t("dictionary.moreSenses", { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  number: { minWidth: SPACING.md },
  senseTexts: { flex: 1, gap: SPACING.xs },
  example: { gap: 2, padding: SPACING.md },
});

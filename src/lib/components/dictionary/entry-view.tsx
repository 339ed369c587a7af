import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { HeadwordCard } from "@/src/lib/components/dictionary/headword-card";
import { SenseCard } from "@/src/lib/components/dictionary/sense-card";
import { WordChips } from "@/src/lib/components/dictionary/word-chips";
import { Romanization } from "@/src/lib/components/translation/romanization";
import type { FoundWord } from "@/src/lib/stores/dictionary-lookup";
import { SPACING } from "@/src/lib/theme";

const MAX_SHOWN_SYNONYMS = 12;

function TitledCard({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Card isPadded>
      <AppText role="heading" size="caption" weight="medium" color="textMuted">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export function EntryView({ found }: { found: FoundWord }): ReactElement {
  const { t } = useTranslation();
  const { word, language, otherLemmas } = found;
  const { senses, synonyms, forms = [] } = found.entry;
  const partsOfSpeech = [...new Set(senses.map((sense) => sense.partOfSpeech))];

  return (
    <>
      <HeadwordCard found={found} />
      {otherLemmas.length > 0 && (
        <TitledCard title={t("dictionary.otherLemmas", { word })}>
          <WordChips words={otherLemmas} language={language} />
        </TitledCard>
      )}
      {partsOfSpeech.map((partOfSpeech) => (
        <SenseCard
          key={partOfSpeech}
          partOfSpeech={partOfSpeech}
          senses={senses.filter((sense) => sense.partOfSpeech === partOfSpeech)}
          language={language}
        />
      ))}
      {synonyms.length > 0 && (
        <TitledCard title={t("dictionary.synonyms")}>
          <WordChips
            words={synonyms.slice(0, MAX_SHOWN_SYNONYMS)}
            language={language}
          />
        </TitledCard>
      )}
      {forms.length > 0 && (
        <TitledCard title={t("dictionary.forms")}>
          {forms.map(({ kind, text, romanization }) => (
            <View key={kind + text} style={styles.form}>
              <AppText style={styles.formKind}>
                {t(`dictionary.formKinds.${kind}`)}
              </AppText>
              <Romanization text={text} language="fa" reading={romanization} />
              <AppText language="fa" size="subtitle" weight="medium">
                {text}
              </AppText>
            </View>
          ))}
        </TitledCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
  },
  formKind: { flexGrow: 1 },
});

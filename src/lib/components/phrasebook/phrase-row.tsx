import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Notice } from "@/src/lib/components/notice";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { DraftStarButton } from "@/src/lib/components/star-button";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { Romanization } from "@/src/lib/components/translation/romanization";
import { FullScreenText } from "@/src/lib/components/translation/show-button";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import type { Phrase, Register } from "@/src/lib/lexicon/phrasebook";
import type { EntryDraft } from "@/src/lib/stores/saved-store";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

interface PhraseRowProps {
  phrase: Phrase;
  register: Register;
}

/** A phrase in the interface language, with the other language's wording to speak or show. */
export const PhraseRow = memo(function PhraseRow({
  phrase,
  register,
}: PhraseRowProps): ReactElement {
  const { t } = useTranslation();
  const sourceLang = useInterfaceLanguage();
  const targetLang = getOtherLanguage(sourceLang);
  const [isShown, setIsShown] = useState(false);
  const texts: Record<Language, string> = {
    en: phrase.english,
    fa: phrase[register].text,
  };
  const draft: EntryDraft = {
    kind: "text",
    sourceLang,
    sourceText: texts[sourceLang],
    targetText: texts[targetLang],
    origin: "typed",
    offline: false,
    notes: phrase.note ? [{ phrase: texts.fa, ...phrase.note }] : undefined,
  };

  return (
    <Card>
      <View style={styles.row}>
        <TouchTarget
          label={`${draft.sourceText} ${draft.targetText}`}
          accessibilityHint={t("common.show")}
          style={styles.texts}
          onPress={() => setIsShown(true)}
        >
          <AppText weight="medium">{draft.sourceText}</AppText>
          <AppText
            language={targetLang}
            size="subtitle"
            weight="medium"
            color="primary"
          >
            {draft.targetText}
          </AppText>
          <Romanization
            text={texts.fa}
            language="fa"
            reading={phrase[register].romanization}
            size="caption"
          />
        </TouchTarget>
        <View>
          <DraftStarButton draft={draft} />
          <SpeakButton
            text={draft.targetText}
            language={targetLang}
            color="textMuted"
          />
        </View>
      </View>
      {phrase.note && (
        <View style={styles.note}>
          <Notice icon="note" message={phrase.note[sourceLang]} />
        </View>
      )}
      {isShown && (
        <FullScreenText
          text={draft.targetText}
          language={targetLang}
          onClose={() => setIsShown(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1, padding: SPACING.md },
  note: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

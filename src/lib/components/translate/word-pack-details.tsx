import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { WordGrammar } from "@/src/lib/components/dictionary/word-grammar";
import { Notice } from "@/src/lib/components/notice";
import type { OfflineTranslation } from "@/src/lib/lexicon/offline-translation";
import { formatTranslations } from "@/src/lib/stores/dictionary-lookup";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";

interface WordPackDetailsProps {
  match: OfflineTranslation;
  sourceLang: Language;
}

/** What the word pack knows beyond the best translation. */
export function WordPackDetails({
  match,
  sourceLang,
}: WordPackDetailsProps): ReactElement {
  const { t } = useTranslation();
  const targetLang = getOtherLanguage(sourceLang);
  return (
    <>
      {match.alternatives.length > 0 && (
        <AppText language={targetLang}>
          {formatTranslations(match.alternatives, targetLang)}
        </AppText>
      )}
      {match.kind === "word" && (
        <WordGrammar word={match.word} language={sourceLang} />
      )}
      {match.kind === "word-by-word" && (
        <Notice icon="info" message={t("offline.wordByWord")} />
      )}
    </>
  );
}

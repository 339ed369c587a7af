import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { DraftStarButton } from "@/src/lib/components/star-button";
import { TranslationAnnotations } from "@/src/lib/components/translation/annotations";
import { TextCard } from "@/src/lib/components/translation/text-card";
import {
  formatSharedTranslation,
  useTextActions,
} from "@/src/lib/hooks/use-text-actions";
import type { EntryDraft } from "@/src/lib/stores/saved-store";
import { getOtherLanguage } from "@/src/lib/text/language";

export function ResultCard({
  result,
  children,
}: PropsWithChildren<{ result: EntryDraft }>): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useTextActions();
  const { sourceLang, sourceText, targetText } = result;
  return (
    <TextCard
      isResult
      text={targetText}
      language={getOtherLanguage(sourceLang)}
      isOffline={result.offline}
      actions={
        <>
          <IconButton
            icon="share"
            label={t("common.share")}
            onPress={() =>
              shareText(formatSharedTranslation(sourceText, targetText))
            }
          />
          <DraftStarButton draft={result} color="primary" />
        </>
      }
    >
      {children}
      <TranslationAnnotations
        persianText={sourceLang === "fa" ? sourceText : targetText}
        notes={result.notes}
        unverifiedNumbers={result.unverifiedNumbers}
      />
    </TextCard>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { DeleteEntryButton } from "@/src/lib/components/saved/delete-entry-button";
import { EntryMetadata } from "@/src/lib/components/saved/entry-summary";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { ResultCard } from "@/src/lib/components/translation/result-card";
import { TextCard } from "@/src/lib/components/translation/text-card";
import { WordByWordNotice } from "@/src/lib/components/translation/word-by-word-notice";
import type { TranslationEntry } from "@/src/lib/data/records";
import { useStoreActions } from "@/src/lib/hooks/use-stores";

export function TextDetail({
  entry,
}: {
  entry: TranslationEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { fillInput, submitText } = useStoreActions("translator");
  const { sourceText, sourceLang, origin } = entry;

  function translateAgain(): void {
    fillInput({ text: sourceText, sourceLang, origin });
    void submitText();
    router.dismissTo("/");
  }

  return (
    <Screen
      title={t(`detail.titles.${entry.kind}`)}
      actions={<DeleteEntryButton entryId={entry.id} />}
      footer={
        <Button label={t("detail.translateAgain")} onPress={translateAgain} />
      }
    >
      <ScreenScrollView>
        <TextCard text={sourceText} language={sourceLang} />
        <ResultCard result={entry}>
          <WordByWordNotice entry={entry} />
        </ResultCard>
        <EntryMetadata entry={entry} turnCount={0} />
      </ScreenScrollView>
    </Screen>
  );
}

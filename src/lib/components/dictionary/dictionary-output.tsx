import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EntryView } from "@/src/lib/components/dictionary/entry-view";
import { SuggestionList } from "@/src/lib/components/dictionary/suggestion-list";
import { WordChips } from "@/src/lib/components/dictionary/word-chips";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Skeleton } from "@/src/lib/components/skeleton";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { MissingWord } from "@/src/lib/stores/dictionary-lookup";
import { detectLanguage } from "@/src/lib/text/language";

function MissingEntry({ missing }: { missing: MissingWord }): ReactElement {
  const { t } = useTranslation();
  const { fillInput, submitText } = useStoreActions("translator");
  const { word, language, offline, suggestions } = missing;
  const hasSuggestions = suggestions.length > 0;
  const onlineDetail = hasSuggestions ? t("dictionary.didYouMean") : undefined;

  function translateInstead(): void {
    const sourceLang = detectLanguage(word) ?? language;
    fillInput({ text: word, sourceLang, origin: "typed" });
    void submitText();
    router.navigate("/");
  }

  return (
    <EmptyState
      message={t("dictionary.noEntry", { word })}
      detail={offline ? t("dictionary.noEntryOffline") : onlineDetail}
    >
      {hasSuggestions && (
        <WordChips isCentered words={suggestions} language={language} />
      )}
      <Button
        label={t("dictionary.translateInstead")}
        onPress={translateInstead}
      />
    </EmptyState>
  );
}

export function DictionaryOutput(): ReactElement {
  const { t } = useTranslation();
  const output = useStoreState("dictionary", (state) => state.output);
  const query = useStoreState("dictionary", (state) => state.query);
  const language = useStoreState("dictionary", (state) => state.language);

  switch (output.status) {
    case "found":
      return <EntryView found={output} />;
    case "missing":
      return <MissingEntry missing={output} />;
    case "loading":
      return (
        <Card isPadded>
          <Skeleton label={t("common.loading")} lineCount={5} />
        </Card>
      );
    case "none":
      return query.trim() === "" ? (
        <EmptyState
          message={t(`dictionary.empty.${language}`)}
          detail={t(`dictionary.emptyDetail.${language}`)}
        />
      ) : (
        <SuggestionList query={query} />
      );
  }
}

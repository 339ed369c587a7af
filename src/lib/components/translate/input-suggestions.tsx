import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { Suggestion } from "@/src/lib/components/translate/suggestion";
import { SwapPrompt } from "@/src/lib/components/translate/swap-prompt";
import { useOpenReader } from "@/src/lib/hooks/use-open-reader";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { isTooLong, MAX_TEXT_LENGTH } from "@/src/lib/text/length";

function ReaderSuggestion(): ReactElement {
  const { t } = useTranslation();
  const openReader = useOpenReader();
  const { getText } = useStoreActions("translator");
  return (
    <Suggestion
      icon="file"
      title={t("translate.tooLong")}
      onPress={() => openReader(getText())}
    >
      <AppText size="caption" color="textMuted">
        {t("translate.tooLongDetail", { limit: MAX_TEXT_LENGTH })}
      </AppText>
    </Suggestion>
  );
}

/** At most one offer about the typed text: the reader, Persian script, or the other direction. */
export function InputSuggestions(): ReactElement {
  const { t } = useTranslation();
  const isOverLimit = useStoreState("translator", ({ text }) =>
    isTooLong(text),
  );
  const persianText = useStoreState("finglish", (state) => state.suggestion);
  const { acceptSuggestion } = useStoreActions("finglish");

  if (isOverLimit) return <ReaderSuggestion />;
  if (!persianText) return <SwapPrompt />;
  return (
    <Suggestion
      icon="romanization"
      title={t("finglish.suggestion")}
      onPress={acceptSuggestion}
    >
      <AppText language="fa" size="subtitle" numberOfLines={3}>
        {persianText}
      </AppText>
    </Suggestion>
  );
}

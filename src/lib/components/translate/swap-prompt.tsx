import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { Suggestion } from "@/src/lib/components/translate/suggestion";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { detectLanguage } from "@/src/lib/text/language";

export function SwapPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { reverseDirection, submitText } = useStoreActions("translator");
  const hasOutput = useStoreState(
    "translator",
    (state) => state.output.status !== "none",
  );
  const otherLanguage = useStoreState("translator", ({ text, sourceLang }) => {
    const language = detectLanguage(text);
    return language === sourceLang ? null : language;
  });
  if (!otherLanguage) return null;

  return (
    <Suggestion
      icon="swap"
      title={t("translate.swapPrompt")}
      onPress={() => {
        reverseDirection();
        if (hasOutput) void submitText();
      }}
    >
      <AppText size="caption" color="textMuted">
        {t(`translate.looksLike.${otherLanguage}`)}
      </AppText>
    </Suggestion>
  );
}

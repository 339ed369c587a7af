import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { Suggestion } from "@/src/lib/components/translate/suggestion";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { getSelectedText } from "@/src/lib/stores/importer-store";

const MAX_SNIPPET_LENGTH = 120;

/** The way back to the reader's document. It gives its space to a new text. */
export function ContinueReading(): ReactElement | null {
  const { t } = useTranslation();
  const source = useStoreState("reader", (state) => state.source);
  const hasNewText = useStoreState("importer", (state) =>
    Boolean(getSelectedText(state)?.text),
  );
  if (!source || hasNewText) return null;

  return (
    <Suggestion
      icon="dictionary"
      title={t("import.continueReading")}
      onPress={() => router.navigate("/reader")}
    >
      <AppText size="caption" color="textMuted" numberOfLines={1}>
        {source.title ?? source.localParts[0]?.slice(0, MAX_SNIPPET_LENGTH)}
      </AppText>
    </Suggestion>
  );
}

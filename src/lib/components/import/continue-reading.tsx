import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SourceName } from "@/src/lib/components/import/source-name";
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
      <SourceName
        name={source.title ?? source.text.trim().slice(0, MAX_SNIPPET_LENGTH)}
      />
    </Suggestion>
  );
}

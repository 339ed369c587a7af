import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Chip, ChipRow } from "@/src/lib/components/chip";
import { Icon } from "@/src/lib/components/icon";
import { SearchField } from "@/src/lib/components/text-field";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { MAX_WORD_LENGTH } from "@/src/lib/stores/dictionary-store";

const RECENT_LOOKUP_COUNT = 12;

function RecentLookups(): ReactElement | null {
  const { t } = useTranslation();
  const { openWord } = useStoreActions("dictionary");
  const entries = useStoreState("saved", (state) => state.entries);
  const recentEntries = useMemo(
    () =>
      entries
        .filter((entry) => entry.kind === "dictionary")
        .slice(0, RECENT_LOOKUP_COUNT),
    [entries],
  );
  if (recentEntries.length === 0) return null;

  return (
    <ChipRow>
      <Icon name="history" size={20} />
      {recentEntries.map(({ id, sourceText, sourceLang }) => (
        <Chip
          key={id}
          label={sourceText}
          language={sourceLang}
          accessibilityHint={t("dictionary.recent")}
          onPress={() => {
            Keyboard.dismiss();
            void openWord(sourceText);
          }}
        />
      ))}
    </ChipRow>
  );
}

export function DictionarySearch(): ReactElement {
  const { t } = useTranslation();
  const { editQuery, submitQuery } = useStoreActions("dictionary");
  const query = useStoreState("dictionary", (state) => state.query);
  const language = useStoreState("dictionary", (state) => state.language);
  const isTyping = useStoreState(
    "dictionary",
    (state) => state.query !== "" && state.output.status === "none",
  );
  return (
    <>
      {!isTyping && <RecentLookups />}
      <SearchField
        label={t("dictionary.search")}
        placeholder={t(`dictionary.placeholder.${language}`)}
        value={query}
        maxLength={MAX_WORD_LENGTH}
        onChangeText={editQuery}
        onSubmitEditing={() => void submitQuery()}
      />
    </>
  );
}

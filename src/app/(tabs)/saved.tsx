import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { ReviewButton } from "@/src/lib/components/review/review-button";
import { ClearHistoryButton } from "@/src/lib/components/saved/clear-history-button";
import { EntryList } from "@/src/lib/components/saved/entry-list";
import { SavedFilters } from "@/src/lib/components/saved/saved-filters";
import { Screen } from "@/src/lib/components/screen";
import { SearchField } from "@/src/lib/components/text-field";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { prepareSearch, type SavedFilter } from "@/src/lib/stores/saved-list";

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { loadRecords } = useStoreActions("saved");
  const hasEntries = useStoreState("saved", ({ entries }) =>
    entries.some((entry) => !entry.isOpen),
  );
  const [filter, setFilter] = useState<SavedFilter>({
    segment: "history",
    kind: "all",
    query: "",
  });
  const changeFilter = (changes: Partial<SavedFilter>): void =>
    setFilter({ ...filter, ...changes });
  const resetFilter = useCallback(
    () => setFilter((current) => ({ ...current, kind: "all", query: "" })),
    [],
  );
  // A keystroke shows at once; the rows follow, and a later keystroke can interrupt them.
  const listFilter = useDeferredValue(filter);

  return (
    <Screen
      isTab
      title={t("tabs.saved")}
      actions={
        <>
          {hasEntries && <ReviewButton />}
          {filter.segment === "history" && <ClearHistoryButton />}
        </>
      }
      footer={
        hasEntries && (
          <SearchField
            label={t("saved.search")}
            value={filter.query}
            onChangeText={(query) => changeFilter({ query })}
            onFocus={() => void loadRecords().then(prepareSearch)}
          />
        )
      }
    >
      <SavedFilters
        filter={filter}
        hasEntries={hasEntries}
        onChange={changeFilter}
      />
      <EntryList filter={listFilter} onResetFilter={resetFilter} />
    </Screen>
  );
}

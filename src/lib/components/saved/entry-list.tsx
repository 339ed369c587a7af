import { router } from "expo-router";
import { memo, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { EntryRow } from "@/src/lib/components/saved/entry-row";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { Skeleton } from "@/src/lib/components/skeleton";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import {
  countTurnsByEntry,
  filterEntries,
  groupByDay,
  type SavedFilter,
} from "@/src/lib/stores/saved-list";
import { SPACING } from "@/src/lib/theme";

interface EntryListProps {
  filter: SavedFilter;
  onResetFilter: () => void;
}

function EmptyList({ filter, onResetFilter }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const status = useStoreState("saved", (state) => state.status);
  const { loadRecords } = useStoreActions("saved");

  if (status === "loading") {
    return (
      <Card isPadded style={styles.skeleton}>
        <Skeleton label={t("common.loading")} lineCount={6} />
      </Card>
    );
  }
  if (status === "failed") {
    return (
      <EmptyState
        message={t("failure.storage.title")}
        detail={t("failure.storage.detail")}
      >
        <Button label={t("common.retry")} onPress={() => void loadRecords()} />
      </EmptyState>
    );
  }
  if (filter.query.trim() !== "" || filter.kind !== "all") {
    return (
      <EmptyState message={t("saved.noMatches")}>
        <Button
          variant="outlined"
          label={t("saved.showAll")}
          onPress={onResetFilter}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      message={t("saved.empty")}
      detail={filter.segment === "favorites" ? t("saved.starHint") : undefined}
    >
      <Button
        variant="outlined"
        label={t("saved.translateSomething")}
        onPress={() => router.navigate("/")}
      />
    </EmptyState>
  );
}

export const EntryList = memo(function EntryList(
  props: EntryListProps,
): ReactElement {
  const { filter } = props;
  const { formatDay } = useDateFormat();
  const entries = useStoreState("saved", (state) => state.entries);
  const turns = useStoreState("saved", (state) => state.turns);
  const turnCounts = useMemo(() => countTurnsByEntry(turns), [turns]);
  const items = useMemo(
    () => groupByDay(filterEntries({ entries, turns }, filter)),
    [entries, turns, filter],
  );

  return (
    <FlatList
      data={items}
      renderItem={({ item }) =>
        item.type === "heading" ? (
          <SectionHeading title={formatDay(item.day)} />
        ) : (
          <EntryRow
            entry={item.entry}
            turnCount={turnCounts.get(item.entry.id) ?? 0}
            isFirstOfDay={item.isFirstOfDay}
            isLastOfDay={item.isLastOfDay}
          />
        )
      }
      ListEmptyComponent={<EmptyList {...props} />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  skeleton: { marginTop: SPACING.sm },
});

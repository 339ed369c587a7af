import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ViewToken } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { SourceName } from "@/src/lib/components/import/source-name";
import { DocumentRow } from "@/src/lib/components/reader/document-row";
import { Skeleton } from "@/src/lib/components/skeleton";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { ReaderDocument } from "@/src/lib/stores/reader-store";
import { SPACING } from "@/src/lib/theme";

/** Screens of rows that stay mounted. Each word of a row is a view, so FlatList's default of 21 is too many. */
const WINDOW_SIZE = 5;
const KEEP_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };

function DocumentHeading({ source }: { source: ReaderDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText size="caption" weight="medium" color="primary">
        {t(`reader.direction.${source.sourceLang}`)}
      </AppText>
      {source.title && <SourceName name={source.title} />}
    </View>
  );
}

/** What follows the last translated row. */
function DocumentEnd(): ReactElement {
  const { t } = useTranslation();
  const status = useStoreState("reader", (state) => state.progress.status);
  if (status === "translating" || status === "waiting") {
    return <Skeleton label={t("translate.translating")} lineCount={4} />;
  }
  return (
    <AppText size="caption" color="textMuted" align="center">
      {t(status === "done" ? "reader.end" : "reader.restNotTranslated")}
    </AppText>
  );
}

export function RowList({ source }: { source: ReaderDocument }): ReactElement {
  const { t } = useTranslation();
  const rows = useStoreState("reader", (state) => state.rows);
  const view = useStoreState("reader", (state) => state.view);
  const { getReadingIndex, setReadingIndex } = useStoreActions("reader");
  // FlatList cannot scroll to a row that it has not measured, so a reopened list starts at the reading position.
  const [firstIndex, setFirstIndex] = useState(getReadingIndex);
  const listedRows = useMemo(() => rows.slice(firstIndex), [rows, firstIndex]);

  const recordReadingIndex = useCallback(
    ({ viewableItems: [firstItem] }: { viewableItems: ViewToken[] }) => {
      if (firstItem) setReadingIndex(Number(firstItem.key));
    },
    [setReadingIndex],
  );

  return (
    <Card style={styles.page}>
      <FlatList
        data={listedRows}
        keyExtractor={(_, index) => String(firstIndex + index)}
        renderItem={({ item }) => (
          <DocumentRow row={item} sourceLang={source.sourceLang} view={view} />
        )}
        ListHeaderComponent={
          firstIndex === 0 ? (
            <DocumentHeading source={source} />
          ) : (
            <Button
              variant="text"
              label={t("reader.showEarlier")}
              onPress={() => setFirstIndex(0)}
            />
          )
        }
        ListFooterComponent={DocumentEnd}
        onViewableItemsChanged={recordReadingIndex}
        maintainVisibleContentPosition={KEEP_FIRST_VISIBLE_ROW}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.content}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: SPACING.md },
  content: { padding: SPACING.lg },
  heading: { paddingBottom: SPACING.md },
});

import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ReaderControls } from "@/src/lib/components/reader/reader-controls";
import { RowList } from "@/src/lib/components/reader/row-list";
import { ShareDocumentButton } from "@/src/lib/components/reader/share-document-button";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { useStoreState } from "@/src/lib/hooks/use-stores";

export default function ReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useStoreState("reader", (state) => state.source);

  if (!source) {
    return (
      <Screen title={t("reader.title")}>
        <ScreenScrollView>
          <EmptyState
            message={t("reader.empty")}
            detail={t("reader.emptyDetail")}
          >
            <Button
              variant="outlined"
              label={t("import.title")}
              onPress={() => router.replace("/import")}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("reader.title")}
      actions={<ShareDocumentButton source={source} />}
      footer={<ReaderControls partCount={source.partCount} />}
    >
      <RowList key={source.id} source={source} />
    </Screen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { buildFileName, formatRows } from "@/src/lib/stores/reader-rules";
import type { ReaderDocument } from "@/src/lib/stores/reader-store";

/** Without it, some viewers read Persian in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Shares the translated rows, as the selected view shows them, in a text file. */
export function ShareDocumentButton({
  source,
}: {
  source: ReaderDocument;
}): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { showToast } = useStoreActions("toast");
  const rows = useStoreState("reader", (state) => state.rows);
  const view = useStoreState("reader", (state) => state.view);
  const done = useStoreState("reader", (state) => state.translatedPartCount);
  const total = source.partCount;
  const extent = done < total ? "partial" : "whole";

  function shareDocument(): void {
    const text = formatRows(rows, view);
    const content =
      extent === "partial"
        ? `${t("reader.partialNotice", { done, total })}\n\n${text}`
        : text;
    shareSheet
      .shareFile({
        name: buildFileName(source.title ?? "", t(`reader.fileName.${extent}`)),
        mimeType: "text/plain",
        content: `${BYTE_ORDER_MARK}${content}\n`,
      })
      .catch(() => showToast({ messageKey: "common.shareFailed" }));
  }

  return (
    <IconButton
      icon="share"
      label={t(`reader.share.${extent}`)}
      disabled={rows.length === 0}
      onPress={shareDocument}
    />
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/dialog";
import { IconButton } from "@/src/lib/components/icon-button";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { getRemovableEntries } from "@/src/lib/stores/saved-rules";

export function ClearHistoryButton(): ReactElement {
  const { t } = useTranslation();
  const { clearHistory } = useStoreActions("saved");
  const entries = useStoreState("saved", (state) => state.entries);
  const [pendingCount, setPendingCount] = useState<number | null>(null);
  const removableCount = getRemovableEntries(entries).length;

  return (
    <>
      {removableCount > 0 && (
        <IconButton
          icon="clearHistory"
          color="textMuted"
          label={t("saved.clear.action")}
          onPress={() => setPendingCount(removableCount)}
        />
      )}
      {pendingCount !== null && (
        <ConfirmDialog
          title={t("saved.clear.title")}
          message={t("saved.clear.message", { count: pendingCount })}
          confirmLabel={t("saved.clear.confirm")}
          onConfirm={clearHistory}
          onClose={() => setPendingCount(null)}
        />
      )}
    </>
  );
}

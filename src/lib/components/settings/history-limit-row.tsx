import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/dialog";
import { ChoiceRow } from "@/src/lib/components/settings/setting-rows";
import { useSetting, useStoreActions } from "@/src/lib/hooks/use-stores";
import { getRemovableEntries } from "@/src/lib/stores/saved-rules";

const PRESET_LIMITS = [100, 250, 500, 1000, 2000];

interface PendingLimit {
  limit: number;
  removedCount: number;
}

export function HistoryLimitRow(): ReactElement {
  const { t } = useTranslation();
  const currentLimit = useSetting("historyLimit");
  const { updateSettings } = useStoreActions("settings");
  const { loadRecords, applyHistoryLimit } = useStoreActions("saved");
  const [pending, setPending] = useState<PendingLimit | null>(null);
  // A restore can raise the limit to a value between two presets.
  const limits = [...new Set([...PRESET_LIMITS, currentLimit])].sort(
    (first, second) => first - second,
  );

  async function storeLimit(historyLimit: number): Promise<void> {
    if (await updateSettings({ historyLimit })) await applyHistoryLimit();
  }

  async function chooseLimit(limit: number): Promise<void> {
    const { entries } = await loadRecords();
    const removedCount = getRemovableEntries(entries).length - limit;
    if (removedCount > 0) setPending({ limit, removedCount });
    else await storeLimit(limit);
  }

  return (
    <>
      <ChoiceRow
        icon="history"
        label={t("settings.historyLimit")}
        sheetDescription={t("settings.historyLimitDescription")}
        choices={limits.map((value) => ({
          value,
          label: t("common.number", { value }),
        }))}
        value={currentLimit}
        onChoose={(limit) => void chooseLimit(limit)}
      />
      {pending && (
        <ConfirmDialog
          title={t("settings.lowerLimit.title", { limit: pending.limit })}
          message={t("settings.lowerLimit.message", {
            count: pending.removedCount,
          })}
          confirmLabel={t("settings.lowerLimit.confirm")}
          onConfirm={() => storeLimit(pending.limit)}
          onClose={() => setPending(null)}
        />
      )}
    </>
  );
}

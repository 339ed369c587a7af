import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/dialog";
import { HistoryLimitRow } from "@/src/lib/components/settings/history-limit-row";
import {
  ActionRow,
  InfoRow,
  SettingsSection,
  SwitchRow,
} from "@/src/lib/components/settings/setting-rows";
import { useServices } from "@/src/lib/hooks/use-services";
import {
  useSetting,
  useStoreActions,
  useStoreState,
} from "@/src/lib/hooks/use-stores";
import { getWordPackInfo } from "@/src/lib/lexicon/word-pack";

export function SavedDataSection(): ReactElement {
  const { t } = useTranslation();
  const { exportBackup, restoreBackup, exportFavorites } =
    useStoreActions("backup");
  const activeTask = useStoreState("backup", (state) => state.activeTask);
  return (
    <SettingsSection title={t("settings.sections.data")}>
      <InfoRow
        icon="wordPack"
        label={t("settings.wordPack")}
        value={t("settings.wordPackReady")}
        description={t("settings.wordPackDescription", {
          ...getWordPackInfo(),
        })}
      />
      <HistoryLimitRow />
      <ActionRow
        icon="export"
        label={t("backup.export")}
        isBusy={activeTask === "export"}
        onPress={() => void exportBackup()}
      />
      <ActionRow
        icon="import"
        label={t("backup.restore")}
        isBusy={activeTask === "restore"}
        onPress={() => void restoreBackup()}
      />
      <ActionRow
        icon="review"
        label={t("backup.exportFavorites")}
        isBusy={activeTask === "exportFavorites"}
        onPress={() => void exportFavorites()}
      />
    </SettingsSection>
  );
}

function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const { deleteAllData } = useStoreActions("localData");
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        isDestructive
        icon="delete"
        label={t("erase.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("erase.title")}
          message={t("erase.message")}
          confirmLabel={t("erase.confirm")}
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { isConfigured } = useServices().crashReporter;
  const { updateSettings } = useStoreActions("settings");
  const hasConsent = useSetting("crashReporting");
  return (
    <SettingsSection title={t("settings.sections.privacy")}>
      <ActionRow
        hasDisclosure
        icon="privacy"
        label={t("privacy.title")}
        onPress={() => router.push("/privacy")}
      />
      <SwitchRow
        icon="crashReport"
        label={t("settings.crashReporting")}
        description={t(
          isConfigured
            ? "settings.crashReportingDescription"
            : "settings.crashReportingUnavailable",
        )}
        isOn={hasConsent && isConfigured}
        isDisabled={!isConfigured}
        onChange={(crashReporting) => void updateSettings({ crashReporting })}
      />
      <DeleteAllDataRow />
    </SettingsSection>
  );
}

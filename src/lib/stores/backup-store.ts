import { createStore, type StoreApi } from "zustand";

import { serializeAnkiFile } from "@/src/lib/data/anki-file";
import {
  type Backup,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
} from "@/src/lib/data/backup-file";
import type { SavedRecords } from "@/src/lib/data/records";
import { HISTORY_LIMIT_RANGE, toSettingRecords } from "@/src/lib/data/settings";
import {
  applyChanges,
  attachTurns,
  getMergeChanges,
  getRemovableEntries,
} from "@/src/lib/stores/saved-rules";
import type { StoreContext } from "@/src/lib/stores/store-context";

type BackupTask = "export" | "restore" | "exportFavorites";

interface BackupState {
  activeTask: BackupTask | null;
  exportBackup: () => Promise<void>;
  restoreBackup: () => Promise<void>;
  exportFavorites: () => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore({
  services,
  toast,
  settings,
  saved,
}: StoreContext): BackupStore {
  const { showToast } = toast.getState();

  async function loadAllRecords(): Promise<SavedRecords> {
    const records = await saved.getState().loadRecords();
    const { status } = saved.getState();
    if (status !== "ready") throw new Error(`saved status is ${status}`);
    return records;
  }

  async function exportBackup(): Promise<void> {
    const now = services.getCurrentTime();
    const { entries, turns } = await loadAllRecords();
    const backup = {
      settings: settings.getState().settings,
      // Omits the turns of an unreadable entry, for which `parseBackup` would reject the whole file.
      ...attachTurns(entries, turns),
    };
    await services.shareSheet.shareFile({
      name: `hamzaban-backup-${now.toISOString().slice(0, 10)}.json`,
      mimeType: "application/json",
      content: serializeBackup(backup, now),
    });
  }

  async function exportFavorites(): Promise<void> {
    const { entries, turns } = await loadAllRecords();
    const favorites = entries.filter((entry) => entry.isFavorite);
    if (favorites.length === 0) {
      showToast({ messageKey: "backup.noFavorites" });
      return;
    }
    await services.shareSheet.shareFile({
      name: "hamzaban-favorites.tsv",
      mimeType: "text/tab-separated-values",
      content: serializeAnkiFile(attachTurns(favorites, turns)),
    });
  }

  async function applyBackup(backup: Backup): Promise<void> {
    const existing = await loadAllRecords();
    const merged = applyChanges(existing, getMergeChanges(existing, backup));
    const current = settings.getState().settings;
    const historyCount = getRemovableEntries(merged.entries).length;
    const restoredSettings = {
      ...backup.settings,
      // Consent belongs to this phone, and the next translation must not evict what was just restored.
      crashReporting: current.crashReporting,
      historyLimit: Math.min(
        Math.max(
          backup.settings.historyLimit,
          current.historyLimit,
          Math.ceil(historyCount / 100) * 100,
        ),
        HISTORY_LIMIT_RANGE.max,
      ),
    };
    const isWritten = await saved
      .getState()
      .mergeRecords(backup, toSettingRecords(restoredSettings));
    if (!isWritten) return;
    settings.setState({ settings: restoredSettings });
    showToast({
      messageKey: "backup.restored",
      values: { count: merged.entries.length - existing.entries.length },
    });
  }

  async function restoreBackup(): Promise<void> {
    // Messengers and drives relabel JSON files, so the content decides, not the type.
    const file = await services.files.pickFile("*/*");
    if (!file) return;
    const backup =
      file.sizeBytes > MAX_BACKUP_MEGABYTES * 1024 * 1024
        ? "tooLarge"
        : parseBackup(await file.readBytes());
    if (typeof backup !== "string") return applyBackup(backup);
    showToast({
      messageKey: `backup.problems.${backup}`,
      values: { megabytes: MAX_BACKUP_MEGABYTES },
    });
  }

  return createStore<BackupState>((set, get) => {
    async function runTask(
      name: BackupTask,
      task: () => Promise<void>,
    ): Promise<void> {
      if (get().activeTask) return;
      set({ activeTask: name });
      try {
        await task();
      } catch {
        showToast({
          messageKey:
            name === "restore" ? "backup.readFailed" : "backup.exportFailed",
        });
      }
      set({ activeTask: null });
    }

    return {
      activeTask: null,
      exportBackup: () => runTask("export", exportBackup),
      restoreBackup: () => runTask("restore", restoreBackup),
      exportFavorites: () => runTask("exportFavorites", exportFavorites),
    };
  });
}

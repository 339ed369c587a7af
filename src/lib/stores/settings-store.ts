import { createStore, type StoreApi } from "zustand";

import type { Database } from "@/src/lib/data/database";
import {
  type LoadedSettings,
  type Settings,
  toSettingRecords,
} from "@/src/lib/data/settings";
import type { ToastStore } from "@/src/lib/stores/toast-store";

interface SettingsState extends LoadedSettings {
  /** Resolves to false, after showing the failure, if the change could not be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  database: Database,
  toast: ToastStore,
  loadedSettings: LoadedSettings,
): SettingsStore {
  return createStore<SettingsState>((set) => ({
    ...loadedSettings,
    async updateSettings(changes) {
      try {
        await database.write(toSettingRecords(changes));
      } catch {
        toast.getState().showToast({ messageKey: "storage.writeFailed" });
        return false;
      }
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
      return true;
    },
  }));
}

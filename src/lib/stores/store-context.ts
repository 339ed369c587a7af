import type { StoreApi } from "zustand";

import type { Caches } from "@/src/lib/data/caches";
import type { Database } from "@/src/lib/data/database";
import type { Services, Unsubscribe } from "@/src/lib/services/services";
import type { SavedStore } from "@/src/lib/stores/saved-store";
import type { SettingsStore } from "@/src/lib/stores/settings-store";
import type { ToastStore } from "@/src/lib/stores/toast-store";

/** What every feature's store is created with. */
export interface StoreContext {
  services: Services;
  database: Database;
  caches: Caches;
  toast: ToastStore;
  settings: SettingsStore;
  network: StoreApi<{ isOnline: boolean }>;
  saved: SavedStore;
  /** Registers work to run when the stores are discarded, as by "Delete all data". */
  addCleanup: (cleanup: Unsubscribe) => void;
}

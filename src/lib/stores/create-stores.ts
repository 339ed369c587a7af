import { createStore, type StoreApi } from "zustand";

import { Caches } from "@/src/lib/data/caches";
import { Database } from "@/src/lib/data/database";
import { loadSettings } from "@/src/lib/data/settings";
import type { Services, Unsubscribe } from "@/src/lib/services/services";
import {
  type BackupStore,
  createBackupStore,
} from "@/src/lib/stores/backup-store";
import {
  createDictionaryStore,
  type DictionaryStore,
} from "@/src/lib/stores/dictionary-store";
import {
  createFinglishStore,
  type FinglishStore,
} from "@/src/lib/stores/finglish-store";
import {
  createImportStores,
  type ImportStores,
} from "@/src/lib/stores/import-stores";
import { createSavedStore } from "@/src/lib/stores/saved-store";
import { createSettingsStore } from "@/src/lib/stores/settings-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { createToastStore } from "@/src/lib/stores/toast-store";
import {
  createTranslatorStore,
  type TranslatorStore,
} from "@/src/lib/stores/translator-store";
import {
  createVoiceStores,
  type VoiceStores,
} from "@/src/lib/stores/voice-stores";
import {
  createWordSheetStore,
  type WordSheetStore,
} from "@/src/lib/stores/word-sheet-store";

export interface Stores
  extends
    Pick<StoreContext, "toast" | "settings" | "network" | "saved">,
    VoiceStores,
    ImportStores {
  translator: TranslatorStore;
  finglish: FinglishStore;
  dictionary: DictionaryStore;
  wordSheet: WordSheetStore;
  backup: BackupStore;
  localData: StoreApi<{ deleteAllData: () => Promise<void> }>;
}

interface CreateStoresOptions {
  /** Ends the stores' subscriptions and requests. */
  signal?: AbortSignal;
  /** Called after "Delete all data". The stores can no longer write, so the caller replaces them. */
  onErased?: () => void;
}

function followCrashReportingConsent({
  services,
  settings,
}: StoreContext): void {
  const applyConsent = (): void =>
    void services.crashReporter.setEnabled(
      settings.getState().settings.crashReporting,
    );
  applyConsent();
  settings.subscribe(applyConsent);
}

/** Resolves once settings have loaded. History goes on loading in the background. */
export async function createStores(
  services: Services,
  { signal, onErased }: CreateStoresOptions = {},
): Promise<Stores> {
  const database = await Database.open(services.storage);
  const toast = createToastStore();
  const settings = createSettingsStore(
    database,
    toast,
    await loadSettings(database),
  );
  const network = createStore(() => ({ isOnline: true }));

  const cleanups: Unsubscribe[] = [];
  signal?.addEventListener("abort", () => cleanups.forEach((run) => run()));

  function addCleanup(cleanup: Unsubscribe): void {
    if (signal?.aborted) cleanup();
    else cleanups.push(cleanup);
  }

  async function deleteAllData(): Promise<void> {
    try {
      await services.files.deleteCachedFiles();
      await database.erase();
    } catch {
      toast.getState().showToast({ messageKey: "erase.failed" });
      return;
    }
    onErased?.();
  }

  const caches = new Caches(database, services.hashText);
  const sharedStores = { toast, settings, network };
  const base = { ...sharedStores, services, database, caches, addCleanup };
  const saved = createSavedStore(base);
  const context: StoreContext = { ...base, saved };
  const translator = createTranslatorStore(context);

  addCleanup(
    services.connectivity.subscribe((isOnline) =>
      network.setState({ isOnline }),
    ),
  );
  followCrashReportingConsent(context);
  void saved.getState().loadRecords();

  return {
    ...sharedStores,
    ...createVoiceStores(context),
    ...createImportStores(context, translator),
    saved,
    translator,
    finglish: createFinglishStore(context, translator),
    dictionary: createDictionaryStore(context),
    wordSheet: createWordSheetStore(),
    backup: createBackupStore(context),
    localData: createStore(() => ({ deleteAllData })),
  };
}

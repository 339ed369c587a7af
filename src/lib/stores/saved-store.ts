import { createStore, type StoreApi } from "zustand";

import type { KeyedRecord } from "@/src/lib/data/database";
import {
  loadSavedRecords,
  removeSavedRecords,
  toKeyedRecords,
} from "@/src/lib/data/entries";
import type { SavedRecords, TranslationEntry } from "@/src/lib/data/records";
import { createTaskQueue } from "@/src/lib/data/task-queue";
import {
  applyChanges,
  attachTurns,
  type EntryIdentity,
  findEntry,
  getMergeChanges,
  getRemovableEntries,
  omitRecords,
} from "@/src/lib/stores/saved-rules";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { getOtherLanguage } from "@/src/lib/text/language";

/** A translation or dictionary word that may not be saved yet. `sourceText` must be normalized. */
export type EntryDraft = EntryIdentity &
  Pick<
    TranslationEntry,
    "targetText" | "origin" | "offline" | "notes" | "unverifiedNumbers"
  >;

/**
 * History and Favorites. Actions run one at a time, after loading, and change
 * the state only once storage has confirmed. Each resolves to false, after
 * showing the failure, if storage failed.
 */
interface SavedState extends SavedRecords {
  status: "loading" | "ready" | "failed";
  unreadableCount: number;
  /** Resolves once every earlier action has finished. Retries a failed load. */
  loadRecords: () => Promise<SavedRecords>;
  /** Adds the draft to History, or moves its entry to the top and keeps its star. */
  recordEntry: (draft: EntryDraft) => Promise<boolean>;
  /** Saves the draft first if it has no entry. */
  toggleDraftFavorite: (draft: EntryDraft) => Promise<boolean>;
  toggleFavorite: (entryId: string) => Promise<boolean>;
  /** Writes the records that `getChanges` derives from the current ones, all or none, then applies the history limit. */
  changeRecords: (
    getChanges: (records: SavedRecords) => Partial<SavedRecords>,
  ) => Promise<boolean>;
  /** Writes `records` without duplicates, together with `otherRecords`, all or none. */
  mergeRecords: (
    records: SavedRecords,
    otherRecords?: readonly KeyedRecord[],
  ) => Promise<boolean>;
  /** Shows a toast with Undo. */
  deleteEntry: (entryId: string) => Promise<boolean>;
  clearHistory: () => Promise<boolean>;
  applyHistoryLimit: () => Promise<boolean>;
}

export type SavedStore = StoreApi<SavedState>;

const NO_RECORDS: SavedRecords = { entries: [], turns: [] };

export function createSavedStore({
  services,
  database,
  caches,
  toast,
  settings,
}: Omit<StoreContext, "saved">): SavedStore {
  const enqueue = createTaskQueue();

  return createStore<SavedState>((set, get) => {
    async function loadOnce(): Promise<void> {
      if (get().status === "ready") return;
      set({ status: "loading" });
      try {
        const { unreadableCount, ...records } =
          await loadSavedRecords(database);
        set({
          ...applyChanges(NO_RECORDS, records),
          unreadableCount,
          status: "ready",
        });
      } catch (error) {
        set({ status: "failed" });
        throw error;
      }
    }

    function runAction(action: () => Promise<void>): Promise<boolean> {
      return enqueue(async () => {
        try {
          await loadOnce();
          await action();
          return true;
        } catch {
          toast.getState().showToast({ messageKey: "storage.writeFailed" });
          return false;
        }
      });
    }

    async function writeRecords(
      partialChanges: Partial<SavedRecords>,
      otherRecords: readonly KeyedRecord[] = [],
    ): Promise<void> {
      const changes = { ...NO_RECORDS, ...partialChanges };
      await database.write([...toKeyedRecords(changes), ...otherRecords]);
      set(applyChanges(get(), changes));
    }

    async function removeRecords(records: SavedRecords): Promise<void> {
      if (records.entries.length === 0) return;
      try {
        await removeSavedRecords(database, records);
      } catch (error) {
        // Any subset may be gone, so the next action reloads the records.
        set({ status: "failed" });
        await loadOnce();
        throw error;
      }
      set(omitRecords(get(), records));
    }

    function removeHistoryBeyond(keptCount: number): Promise<void> {
      const { entries, turns } = get();
      return removeRecords(
        attachTurns(getRemovableEntries(entries).slice(keptCount), turns),
      );
    }

    function trimHistory(): Promise<void> {
      return removeHistoryBeyond(settings.getState().settings.historyLimit);
    }

    function buildEntry(draft: EntryDraft): TranslationEntry {
      const now = services.getCurrentTime().toISOString();
      const existing = findEntry(get().entries, draft);
      return {
        ...draft,
        id: existing?.id ?? services.createId(),
        targetLang: getOtherLanguage(draft.sourceLang),
        // A dictionary draft has an empty `targetText` when the request for its translation failed.
        targetText: draft.targetText || (existing?.targetText ?? ""),
        isFavorite: existing?.isFavorite ?? false,
        review: existing?.review,
        createdAt: existing?.createdAt ?? now,
        updatedAt: now,
      };
    }

    function writeToggledFavorite(entry: TranslationEntry): Promise<void> {
      return writeRecords({
        entries: [{ ...entry, isFavorite: !entry.isFavorite }],
      });
    }

    return {
      ...NO_RECORDS,
      status: "loading",
      unreadableCount: 0,
      loadRecords: () =>
        enqueue(async () => {
          await loadOnce().catch(() => undefined);
          const { entries, turns } = get();
          return { entries, turns };
        }),
      recordEntry: (draft) =>
        get().changeRecords(() => ({ entries: [buildEntry(draft)] })),
      toggleDraftFavorite: (draft) =>
        runAction(() =>
          writeToggledFavorite(
            findEntry(get().entries, draft) ?? buildEntry(draft),
          ),
        ),
      toggleFavorite: (entryId) =>
        runAction(async () => {
          const entry = get().entries.find(({ id }) => id === entryId);
          if (entry) await writeToggledFavorite(entry);
        }),
      changeRecords: (getChanges) =>
        runAction(async () => {
          await writeRecords(getChanges(get()));
          await trimHistory();
        }),
      mergeRecords: (records, otherRecords) =>
        runAction(() =>
          writeRecords(getMergeChanges(get(), records), otherRecords),
        ),
      deleteEntry: (entryId) =>
        runAction(async () => {
          const { entries, turns } = get();
          const deleted = attachTurns(
            entries.filter(({ id }) => id === entryId),
            turns,
          );
          if (deleted.entries.length === 0) return;
          await caches.removeMatching(deleted);
          await removeRecords(deleted);
          toast.getState().showToast({
            messageKey: "saved.deleted",
            action: {
              labelKey: "common.undo",
              onPress: () => void get().mergeRecords(deleted),
            },
          });
        }),
      clearHistory: () =>
        runAction(async () => {
          // The caches also hold texts whose entries the history limit removed earlier.
          await caches.clear();
          await removeHistoryBeyond(0);
        }),
      applyHistoryLimit: () => runAction(trimHistory),
    };
  });
}

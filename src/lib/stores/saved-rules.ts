import type {
  ConversationTurn,
  SavedRecords,
  TranslationEntry,
} from "@/src/lib/data/records";

export type EntryIdentity = Pick<
  TranslationEntry,
  "kind" | "sourceLang" | "sourceText"
>;

/** Finds the entry of a text or word. Conversations are told apart by id alone. */
export function findEntry(
  entries: readonly TranslationEntry[],
  { kind, sourceLang, sourceText }: EntryIdentity,
): TranslationEntry | undefined {
  return entries.find(
    (entry) =>
      entry.sourceText === sourceText &&
      entry.sourceLang === sourceLang &&
      entry.kind === kind,
  );
}

function getMergeKey(entry: TranslationEntry): string {
  return entry.kind === "conversation"
    ? entry.id
    : `${entry.kind}:${entry.sourceLang}:${entry.sourceText}`;
}

function compareTimestamps(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Returns `records` with `changes` added or replaced by id: entries newest first, turns oldest first. */
export function applyChanges(
  records: SavedRecords,
  changes: SavedRecords,
): SavedRecords {
  const unchanged = omitRecords(records, changes);
  return {
    entries: [...changes.entries, ...unchanged.entries].sort((first, second) =>
      compareTimestamps(second.updatedAt, first.updatedAt),
    ),
    turns:
      changes.turns.length === 0
        ? records.turns
        : [...unchanged.turns, ...changes.turns].sort((first, second) =>
            compareTimestamps(first.at, second.at),
          ),
  };
}

export function omitRecords(
  records: SavedRecords,
  omitted: SavedRecords,
): SavedRecords {
  const entryIds = new Set(omitted.entries.map((entry) => entry.id));
  const turnIds = new Set(omitted.turns.map((turn) => turn.id));
  return {
    entries: records.entries.filter((entry) => !entryIds.has(entry.id)),
    turns: records.turns.filter((turn) => !turnIds.has(turn.id)),
  };
}

export function attachTurns(
  entries: readonly TranslationEntry[],
  allTurns: readonly ConversationTurn[],
): SavedRecords {
  const entryIds = new Set(entries.map((entry) => entry.id));
  return {
    entries,
    turns: allTurns.filter((turn) => entryIds.has(turn.entryId)),
  };
}

/** The entries that "Clear history" and the history limit may remove, newest first. */
export function getRemovableEntries(
  entries: readonly TranslationEntry[],
): TranslationEntry[] {
  return entries.filter((entry) => !entry.isFavorite && !entry.isOpen);
}

function mergeEntry(
  existing: TranslationEntry,
  incoming: TranslationEntry,
): TranslationEntry {
  const hasLaterReview =
    (incoming.review?.lastReview ?? "") > (existing.review?.lastReview ?? "");
  return {
    ...(incoming.updatedAt > existing.updatedAt ? incoming : existing),
    id: existing.id,
    isOpen: existing.isOpen,
    isFavorite: existing.isFavorite || incoming.isFavorite,
    review: hasLaterReview ? incoming.review : existing.review,
  };
}

/** Returns the records to write so that `existing` includes `incoming`, with no duplicate and no star lost. */
export function getMergeChanges(
  existing: SavedRecords,
  incoming: SavedRecords,
): SavedRecords {
  const entriesByKey = new Map(
    existing.entries.map((entry) => [getMergeKey(entry), entry]),
  );
  const changedEntries = new Map<string, TranslationEntry>();
  for (const entry of incoming.entries) {
    const key = getMergeKey(entry);
    const match = changedEntries.get(key) ?? entriesByKey.get(key);
    changedEntries.set(
      key,
      match ? mergeEntry(match, entry) : { ...entry, isOpen: undefined },
    );
  }
  return {
    entries: [...changedEntries.values()],
    turns: omitRecords(incoming, existing).turns,
  };
}

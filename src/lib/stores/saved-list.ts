import type {
  ConversationTurn,
  EntryKind,
  SavedRecords,
  TranslationEntry,
} from "@/src/lib/data/records";
import { buildSearchKey } from "@/src/lib/text/normalization";

export interface SavedFilter {
  segment: "history" | "favorites";
  kind: EntryKind | "all";
  query: string;
}

export type SavedListItem =
  | { type: "heading"; key: string; day: Date }
  | {
      type: "entry";
      key: string;
      entry: TranslationEntry;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    };

type SearchableRecord = TranslationEntry | ConversationTurn;

/** Records are immutable, so a record's search key is computed once. */
const searchKeys = new WeakMap<SearchableRecord, string>();

/** Spaces are dropped because people type a half-space as a space, as ZWNJ or not at all. */
function buildCompactKey(text: string): string {
  return buildSearchKey(text).replaceAll(" ", "");
}

function getSearchKey(record: SearchableRecord): string {
  let key = searchKeys.get(record);
  if (key === undefined) {
    const texts =
      "original" in record
        ? [record.original, record.translated]
        : [record.sourceText, record.targetText];
    key = texts.map(buildCompactKey).join("\n");
    searchKeys.set(record, key);
  }
  return key;
}

/** Computes the search keys ahead of the first keystroke. */
export function prepareSearch({ entries, turns }: SavedRecords): void {
  entries.forEach(getSearchKey);
  turns.forEach(getSearchKey);
}

/** A record matches when it contains every word of the query, in any order. */
export function filterEntries(
  { entries, turns }: SavedRecords,
  { segment, kind, query }: SavedFilter,
): TranslationEntry[] {
  const terms = buildSearchKey(query).split(/\s+/).filter(Boolean);
  const isMatch = (record: SearchableRecord): boolean =>
    terms.every((term) => getSearchKey(record).includes(term));
  const idsWithMatchingTurn = new Set(
    turns.filter(isMatch).map((turn) => turn.entryId),
  );
  return entries.filter(
    (entry) =>
      !entry.isOpen &&
      (segment === "history" || entry.isFavorite) &&
      (kind === "all" || entry.kind === kind) &&
      (idsWithMatchingTurn.has(entry.id) || isMatch(entry)),
  );
}

/** Inserts a heading before each local calendar day. `entries` must be newest first. */
export function groupByDay(
  entries: readonly TranslationEntry[],
): SavedListItem[] {
  const items: SavedListItem[] = [];
  let dayStart: string | null = null;
  for (const [index, entry] of entries.entries()) {
    const isFirstOfDay: boolean =
      dayStart === null || entry.updatedAt < dayStart;
    if (dayStart === null || isFirstOfDay) {
      const day = new Date(entry.updatedAt);
      day.setHours(0, 0, 0, 0);
      dayStart = day.toISOString();
      items.push({ type: "heading", key: dayStart, day });
    }
    const isLastOfDay = (entries[index + 1]?.updatedAt ?? "") < dayStart;
    items.push({
      type: "entry",
      key: entry.id,
      entry,
      isFirstOfDay,
      isLastOfDay,
    });
  }
  return items;
}

export function countTurnsByEntry(
  turns: readonly ConversationTurn[],
): Map<string, number> {
  const turnCounts = new Map<string, number>();
  for (const { entryId } of turns) {
    turnCounts.set(entryId, (turnCounts.get(entryId) ?? 0) + 1);
  }
  return turnCounts;
}

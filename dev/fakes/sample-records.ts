import { toKeyedRecords } from "@/src/lib/data/entries";
import type {
  ConversationTurn,
  SavedRecords,
  TranslationEntry,
} from "@/src/lib/data/records";
import { getOtherLanguage } from "@/src/lib/text/language";

export function getTimeMinutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function createEntry(
  fields: Pick<TranslationEntry, "id"> & Partial<TranslationEntry>,
): TranslationEntry {
  const time = fields.updatedAt ?? getTimeMinutesAgo(1);
  return {
    kind: "text",
    sourceLang: "en",
    targetLang: getOtherLanguage(fields.sourceLang ?? "en"),
    sourceText: `Source ${fields.id}`,
    targetText: `ترجمهٔ ${fields.id}`,
    origin: "typed",
    offline: false,
    isFavorite: false,
    createdAt: time,
    updatedAt: time,
    ...fields,
  };
}

/** Entries with the ids "0", "1" and so on, newest first. */
export function createEntries(
  count: number,
  fields: Partial<TranslationEntry> = {},
): TranslationEntry[] {
  return Array.from({ length: count }, (_, index) =>
    createEntry({
      id: String(index),
      updatedAt: getTimeMinutesAgo(index + 1),
      ...fields,
    }),
  );
}

export function createTurn(
  fields: Pick<ConversationTurn, "id" | "entryId"> & Partial<ConversationTurn>,
): ConversationTurn {
  return {
    speaker: "en",
    original: `Turn ${fields.id}`,
    translated: `نوبت ${fields.id}`,
    inputMode: "text",
    at: getTimeMinutesAgo(1),
    ...fields,
  };
}

/** Returns `records` by storage key, as the current format stores them. */
export function toStoredRecords({
  entries = [],
  turns = [],
}: Partial<SavedRecords>): Record<string, unknown> {
  return Object.fromEntries(toKeyedRecords({ entries, turns }));
}

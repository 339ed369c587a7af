import type { Database, KeyedRecord } from "@/src/lib/data/database";
import {
  type ConversationTurn,
  entrySchema,
  type SavedRecords,
  type TranslationEntry,
  turnSchema,
} from "@/src/lib/data/records";

const ENTRY_PREFIX = "entry:";
const TURN_PREFIX = "turn:";

function getEntryKey(entry: TranslationEntry): string {
  return ENTRY_PREFIX + entry.id;
}

function getTurnKey(turn: ConversationTurn): string {
  return `${TURN_PREFIX}${turn.entryId}:${turn.id}`;
}

export interface LoadedRecords extends SavedRecords {
  unreadableCount: number;
}

export async function loadSavedRecords(
  database: Database,
): Promise<LoadedRecords> {
  const keys = await database.getKeys("");
  const entryKeys = new Set(keys.filter((key) => key.startsWith(ENTRY_PREFIX)));
  const turnKeys = keys.filter((key) => key.startsWith(TURN_PREFIX));
  const hasEntry = (turnKey: string): boolean =>
    entryKeys.has(ENTRY_PREFIX + (turnKey.split(":")[1] ?? ""));

  // An interrupted delete leaves turns without an entry. If removing them fails, the next launch retries.
  const orphanKeys = turnKeys.filter((key) => !hasEntry(key));
  if (orphanKeys.length > 0) {
    await database.remove(orphanKeys).catch(() => undefined);
  }

  const entries = await database.read([...entryKeys], entrySchema);
  const turns = await database.read(turnKeys.filter(hasEntry), turnSchema);
  return {
    entries: entries.records.map(([, entry]) => entry),
    turns: turns.records.map(([, turn]) => turn),
    unreadableCount: entries.unreadableCount + turns.unreadableCount,
  };
}

export function toKeyedRecords({
  entries,
  turns,
}: SavedRecords): KeyedRecord[] {
  return [
    ...entries.map((entry): KeyedRecord => [getEntryKey(entry), entry]),
    ...turns.map((turn): KeyedRecord => [getTurnKey(turn), turn]),
  ];
}

/** Removes entries before their turns, so that an interruption never leaves a conversation with turns missing. */
export async function removeSavedRecords(
  database: Database,
  { entries, turns }: SavedRecords,
): Promise<void> {
  await database.remove(entries.map(getEntryKey));
  await database.remove(turns.map(getTurnKey));
}

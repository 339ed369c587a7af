import type {
  ConversationTurn,
  SavedRecords,
  TranslationEntry,
} from "@/src/lib/data/records";
import type { Translation } from "@/src/lib/stores/request-translation";
import {
  detectLanguage,
  getOtherLanguage,
  type Language,
} from "@/src/lib/text/language";

export type TurnDraft = Pick<
  ConversationTurn,
  "id" | "speaker" | "original" | "inputMode"
>;

const PERSIAN_CHARACTER = /[\u0600-\u06FF]/;

/** The script decides. A text without a main script, such as a price, is Persian if it has a Persian letter or digit. */
export function detectSpeaker(text: string): Language {
  return detectLanguage(text) ?? (PERSIAN_CHARACTER.test(text) ? "fa" : "en");
}

export function findOpenConversation(
  entries: readonly TranslationEntry[],
): TranslationEntry | undefined {
  return entries.find((entry) => entry.isOpen);
}

export function getEntryTurns(
  turns: readonly ConversationTurn[],
  entryId: string | undefined,
): ConversationTurn[] {
  return turns.filter((turn) => turn.entryId === entryId);
}

/** Returns the records that append an untranslated turn to the open conversation, or start one as `newEntryId`. */
export function getNewTurnChanges(
  { entries, turns }: SavedRecords,
  draft: TurnDraft,
  newEntryId: string,
  now: Date,
): SavedRecords {
  const openEntry = findOpenConversation(entries);
  const lastTurn = getEntryTurns(turns, openEntry?.id).pop();
  // `at` orders the turns, so it increases even if the clock stands still or is set back.
  const earliestTime = lastTurn ? Date.parse(lastTurn.at) + 1 : 0;
  const at = new Date(Math.max(now.getTime(), earliestTime)).toISOString();
  const entry: TranslationEntry = openEntry ?? {
    id: newEntryId,
    kind: "conversation",
    sourceLang: draft.speaker,
    targetLang: getOtherLanguage(draft.speaker),
    sourceText: draft.original,
    targetText: "",
    origin: draft.inputMode === "voice" ? "voice" : "typed",
    offline: false,
    isFavorite: false,
    isOpen: true,
    createdAt: at,
    updatedAt: at,
  };
  return {
    entries: [{ ...entry, updatedAt: at }],
    turns: [{ ...draft, entryId: entry.id, translated: "", at }],
  };
}

/** Returns the records that give a turn its translation: none if the turn has been deleted. */
export function getTranslatedTurnChanges(
  { entries, turns }: SavedRecords,
  turnId: string,
  { targetText, offline, notes, unverifiedNumbers }: Translation,
): Partial<SavedRecords> {
  const turn = turns.find(({ id }) => id === turnId);
  const entry = entries.find(({ id }) => id === turn?.entryId);
  if (!turn || !entry) return {};
  const details = { offline, notes, unverifiedNumbers };
  const isFirstTurn = getEntryTurns(turns, entry.id)[0] === turn;
  return {
    entries: isFirstTurn ? [{ ...entry, ...details, targetText }] : [],
    turns: [{ ...turn, ...details, translated: targetText }],
  };
}

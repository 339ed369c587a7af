import { parseForms, parseList, type WordForm } from "@/src/lib/lexicon/cells";
import type { PartOfSpeech } from "@/src/lib/lexicon/grammar";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import {
  findRows,
  findRowsByPrefix,
  readRow,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** One lemma with one reading and one part of speech. */
export type PersianEntry = {
  offset: number;
  lemma: string;
  /** Null for a lemma known only as the equivalent of an English headword. */
  romanization: string | null;
  partOfSpeech: PartOfSpeech;
  /** Lower for a commoner entry. */
  cost: number;
  definitions: string[];
  forms: WordForm[];
  synonyms: string[];
  example: { persian: string; english: string } | null;
};

export function readPersianEntry(offset: number): PersianEntry {
  return parseEntry(readRow(getTable("persian-entries"), offset));
}

export function findPersianEntries(lemma: string): PersianEntry[] {
  const key = buildPersianKey(lemma);
  return findRows(getTable("persian-entries"), key).map(parseEntry);
}

export function findPersianEntriesByPrefix(prefix: string): PersianEntry[] {
  const key = buildPersianKey(prefix);
  return findRowsByPrefix(getTable("persian-entries"), key).map(parseEntry);
}

function parseEntry({ offset, cells }: TableRow): PersianEntry {
  const [
    ,
    lemma = "",
    romanization = "",
    partOfSpeech,
    cost,
    definitions = "",
    forms = "",
    synonyms = "",
    persian,
    english,
  ] = cells;
  return {
    offset,
    lemma,
    romanization: romanization === "" ? null : romanization,
    partOfSpeech: partOfSpeech as PartOfSpeech,
    cost: Number(cost),
    definitions: parseList(definitions),
    forms: parseForms(forms),
    synonyms: parseList(synonyms),
    example: persian && english ? { persian, english } : null,
  };
}

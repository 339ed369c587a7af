import { parseForms, parseList, type WordForm } from "@/src/lib/lexicon/cells";
import type { PartOfSpeech } from "@/src/lib/lexicon/grammar";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import {
  findRows,
  findRowsByPrefix,
  parseOffset,
  readRow,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** One lemma with one reading and one part of speech. */
export type PersianEntry = {
  lemma: string;
  /** Null for a lemma known only as the equivalent of an English headword. */
  romanization: string | null;
  partOfSpeech: PartOfSpeech;
  /** Lower for a commoner entry. */
  cost: number;
  definitions: string[];
  /** NaN if the entry has no details. */
  detailsOffset: number;
};

/** What only the dictionary shows, kept apart so that translation loads less. */
export type PersianDetails = {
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

export function readPersianDetails({
  detailsOffset,
}: PersianEntry): PersianDetails {
  const [, forms = "", synonyms = "", persian, english] = Number.isNaN(
    detailsOffset,
  )
    ? []
    : readRow(getTable("persian-details"), detailsOffset).cells;
  return {
    forms: parseForms(forms),
    synonyms: parseList(synonyms),
    example: persian && english ? { persian, english } : null,
  };
}

function parseEntry({ cells }: TableRow): PersianEntry {
  const [
    key = "",
    lemma,
    romanization,
    partOfSpeech,
    cost,
    definitions = "",
    details,
  ] = cells;
  return {
    lemma: lemma || key,
    romanization: romanization || null,
    partOfSpeech: partOfSpeech as PartOfSpeech,
    cost: Number(cost),
    definitions: parseList(definitions),
    detailsOffset: parseOffset(details),
  };
}

import { parseList } from "@/src/lib/lexicon/cells";
import type { PartOfSpeech } from "@/src/lib/lexicon/grammar";
import { buildEnglishKey } from "@/src/lib/lexicon/keys";
import {
  findRows,
  findRowsByPrefix,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** One headword with one part of speech. */
export type EnglishEntry = {
  headword: string;
  partOfSpeech: PartOfSpeech;
  equivalents: string[];
  /** Lower for a commoner headword. */
  cost: number;
  /** The headword is known only from the definitions of Persian lemmas. */
  isDerived: boolean;
};

export function findEnglishEntries(key: string): EnglishEntry[] {
  return findRows(getTable("english-entries"), key).map(parseEntry);
}

export function findEnglishEntriesByPrefix(prefix: string): EnglishEntry[] {
  const key = buildEnglishKey(prefix);
  return findRowsByPrefix(getTable("english-entries"), key).map(parseEntry);
}

function parseEntry({ cells }: TableRow): EnglishEntry {
  const [, headword = "", partOfSpeech, equivalents = "", cost, derived] =
    cells;
  return {
    headword,
    partOfSpeech: partOfSpeech as PartOfSpeech,
    equivalents: parseList(equivalents),
    cost: Number(cost),
    isDerived: derived === "derived",
  };
}

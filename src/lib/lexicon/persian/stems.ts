import { parseList } from "@/src/lib/lexicon/cells";
import { memoize } from "@/src/lib/lexicon/collections";
import type {
  GrammaticalFeature,
  PartOfSpeech,
} from "@/src/lib/lexicon/grammar";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import {
  formatOffset,
  parseOffset,
  readRow,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** Determines which suffixes a stem takes. */
export type StemClass =
  | "nominal"
  | "preposition"
  | "present"
  | "past"
  | "participle"
  /** A complete verb form, which takes only an object. */
  | "finite"
  | "invariable";

/** The last sound of a stem or suffix, which selects the next suffix's form. */
export type Ending =
  | "consonant"
  /** ā, u or o. */
  | "vowel"
  /** The e of خانه. */
  | "heh"
  /** The i of صندلی. */
  | "yeh"
  /** A silent heh that is left out before a suffix: پرندگان, خونش. */
  | "elided"
  /** A consonant of a stem that never stands alone: the beh of بهش. */
  | "bound"
  /** A spoken verb stem of one consonant: the r of می‌رم. */
  | "contracted";

/** A word without its suffixes. A verb's stem includes its prefixes. */
export type Stem = {
  spelling: string;
  /** Empty if the lexicon has no romanization of the lemma. */
  romanization: string;
  partOfSpeech: PartOfSpeech;
  stemClass: StemClass;
  ending: Ending;
  features: GrammaticalFeature[];
  /** Lower for a likelier stem, on a scale of negative log frequency. */
  cost: number;
  entryOffset: number;
};

type StemKind = Pick<
  Stem,
  "partOfSpeech" | "stemClass" | "ending" | "features"
>;

export function getEnding(spelling: string, romanization: string): Ending {
  if (romanization === "") {
    if (/[^او]ه$/.test(spelling)) return "heh";
    if (/[او]$/.test(spelling)) return "vowel";
    return spelling.endsWith("ی") ? "yeh" : "consonant";
  }
  if (/[aeo]$/.test(romanization) && spelling.endsWith("ه")) return "heh";
  if (romanization.endsWith("i")) return "yeh";
  return /(?:[āaeou]|ow)$/.test(romanization) ? "vowel" : "consonant";
}

/**
 * Returns the cells of the row that stems of one kind share. Some hundred kinds
 * cover all stems, which halves the size of their table.
 */
export function formatStemKind(stem: StemKind): string[] {
  return [
    stem.partOfSpeech,
    stem.stemClass,
    stem.ending,
    stem.features.join("|"),
  ];
}

export function formatStem(stem: Stem, kindOffset: number): string[] {
  const key = buildPersianKey(stem.spelling);
  return [
    key,
    stem.spelling === key ? "" : stem.spelling,
    stem.romanization,
    formatOffset(kindOffset),
    String(Number(stem.cost.toFixed(1))),
    formatOffset(stem.entryOffset),
  ];
}

const readStemKind = memoize((offset): StemKind => {
  const { cells } = readRow(
    getTable("persian-stem-kinds"),
    parseOffset(offset),
  );
  return {
    partOfSpeech: cells[0] as PartOfSpeech,
    stemClass: cells[1] as StemClass,
    ending: cells[2] as Ending,
    features: parseList(cells[3] ?? "") as GrammaticalFeature[],
  };
});

export function parseStem({ cells }: TableRow): Stem {
  const { partOfSpeech, stemClass, ending, features } = readStemKind(
    cells[3] ?? "",
  );
  return {
    spelling: cells[1] || (cells[0] ?? ""),
    romanization: cells[2] ?? "",
    partOfSpeech,
    stemClass,
    ending,
    features,
    cost: Number(cells[4]),
    entryOffset: parseOffset(cells[5]),
  };
}

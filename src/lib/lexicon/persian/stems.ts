import { parseList } from "@/src/lib/lexicon/cells";
import type {
  GrammaticalFeature,
  PartOfSpeech,
} from "@/src/lib/lexicon/grammar";
import type { TableRow } from "@/src/lib/lexicon/sorted-table";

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

/** Returns the cells of a stem's row after its key. */
export function formatStem(stem: Stem): string[] {
  return [
    stem.spelling,
    stem.romanization,
    stem.partOfSpeech,
    stem.stemClass,
    stem.ending,
    stem.features.join("|"),
    String(Number(stem.cost.toFixed(1))),
    String(stem.entryOffset),
  ];
}

export function parseStem({ cells }: TableRow): Stem {
  return {
    spelling: cells[1] ?? "",
    romanization: cells[2] ?? "",
    partOfSpeech: cells[3] as PartOfSpeech,
    stemClass: cells[4] as StemClass,
    ending: cells[5] as Ending,
    features: parseList(cells[6] ?? "") as GrammaticalFeature[],
    cost: Number(cells[7]),
    entryOffset: Number(cells[8]),
  };
}

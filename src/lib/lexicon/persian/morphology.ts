import { memoize } from "@/src/lib/lexicon/collections";
import type { GrammaticalFeature } from "@/src/lib/lexicon/grammar";
import { type Ending, type Stem } from "@/src/lib/lexicon/persian/stems";
import {
  type BuildSuffixKey,
  type IndexedSlot,
  indexSlots,
  type SuffixForm,
} from "@/src/lib/lexicon/persian/suffix-index";
import { SLOTS, type Suffix } from "@/src/lib/lexicon/persian/suffixes";
import {
  findRowsPrefixing,
  sliceTable,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable, type TableName } from "@/src/lib/lexicon/word-pack";

/** A word as a stem and suffixes. */
export type Analysis = {
  stem: Stem;
  /** The whole word in standard spelling, with ZWNJ where a space may stand. */
  spelling: string;
  /** The whole word's; only that of the suffixes if the stem has none. */
  romanization: string;
  features: GrammaticalFeature[];
  /** Lower for a likelier analysis. */
  cost: number;
};

/** A way of writing Persian: its own script, or Finglish. */
export type Notation = {
  buildSuffixKey: BuildSuffixKey;
  /** The table that has a row for each stem, under the stem's key. */
  stemTable: TableName;
  readStem(row: TableRow): Stem;
  /** Whether keys write a letter once when a suffix repeats it. */
  mergesDoubleLetters: boolean;
};

type StemMatch = { stem: Stem; keyLength: number };

/** A stem and the suffixes that match a key up to offset. */
type PartialMatch = {
  stem: Stem;
  forms: SuffixForm[];
  ending: Ending;
  offset: number;
};

type Search = { key: string; notation: Notation; analyses: Analysis[] };

const BUCKET_KEY_LENGTH = 2;
const CONSISTENT_REGISTER_COST = -1.2;
/** A suffix's cost includes that of the word being inflected at all. */
const LATER_SUFFIX_COST = -2;

/**
 * Returns a function from a word's key in the notation to all of its analyses,
 * in no particular order.
 */
export function createAnalyzer(
  notation: Notation,
): (key: string) => Analysis[] {
  const getFirstSlot = memoize((stemClass) =>
    indexSlots(SLOTS[stemClass as Stem["stemClass"]], notation.buildSuffixKey),
  );

  const findStems = createStemFinder(notation);

  return (key) => {
    const search: Search = { key, notation, analyses: [] };
    for (const { stem, keyLength } of findStems(key)) {
      const match = { stem, forms: [], ending: stem.ending, offset: keyLength };
      fillSlots(search, match, getFirstSlot(stem.stemClass));
    }
    return search.analyses;
  };
}

/** Adds to search.analyses each way in which slot and later ones complete match. */
function fillSlots(
  search: Search,
  match: PartialMatch,
  slot: IndexedSlot | undefined,
): void {
  const { key, notation, analyses } = search;
  const { ending, offset } = match;
  if (!slot) {
    const isComplete = ending !== "elided" && ending !== "bound";
    if (offset === key.length && isComplete)
      analyses.push(buildAnalysis(match.stem, match.forms));
    return;
  }
  if (!slot.isRequired) fillSlots(search, match, slot.next);

  const index = slot.getForms(ending);
  const empty = index[""];
  const adjacent = offset < key.length && index[key.charAt(offset)];
  const overlapping =
    notation.mergesDoubleLetters && index[key.charAt(offset - 1)];
  if (empty) tryForms(search, match, slot, empty, offset);
  if (adjacent) tryForms(search, match, slot, adjacent, offset);
  if (overlapping) tryForms(search, match, slot, overlapping, offset - 1);
}

function tryForms(
  search: Search,
  { stem, forms, ending }: PartialMatch,
  slot: IndexedSlot,
  candidates: SuffixForm[],
  start: number,
): void {
  for (const form of candidates) {
    if (
      !search.key.startsWith(form.key, start) ||
      !canTakeSuffix(stem, form.suffix)
    )
      continue;
    const match = {
      stem,
      forms: [...forms, form],
      ending: form.ending ?? ending,
      offset: start + form.key.length,
    };
    fillSlots(search, match, form.suffix.isFinal ? undefined : slot.next);
  }
}

/** Returns a function from a key to the stems whose keys are its prefixes. */
function createStemFinder(notation: Notation): (key: string) => StemMatch[] {
  const readMatch = (row: TableRow): StemMatch => ({
    stem: notation.readStem(row),
    keyLength: row.cells[0]?.length ?? 0,
  });
  // Words with the same first letters share their shortest stems, and a small
  // range of the table that holds all longer ones.
  const getBucket = memoize((prefix) => {
    const table = getTable(notation.stemTable);
    return {
      matches: findRowsPrefixing(table, prefix).map(readMatch),
      table:
        prefix.length === BUCKET_KEY_LENGTH ? sliceTable(table, prefix) : "",
    };
  });
  return (key) => {
    const { matches, table } = getBucket(key.slice(0, BUCKET_KEY_LENGTH));
    return matches.concat(
      findRowsPrefixing(table, key, BUCKET_KEY_LENGTH + 1).map(readMatch),
    );
  };
}

function canTakeSuffix(stem: Stem, suffix: Suffix): boolean {
  return (
    (suffix.partsOfSpeech?.includes(stem.partOfSpeech) ?? true) &&
    (!suffix.requiredFeature || stem.features.includes(suffix.requiredFeature))
  );
}

function buildAnalysis(stem: Stem, forms: SuffixForm[]): Analysis {
  let { spelling, romanization, cost } = stem;
  const features = new Set(stem.features);
  for (const form of forms) {
    // Speech turns the e of a silent heh into a before a suffix: khunam.
    if (
      form.isSpoken &&
      spelling.endsWith("ه") &&
      !/^[āaeiou]/.test(form.romanization)
    ) {
      romanization = romanization.replace(/e$/, "a");
    }
    spelling += form.spelling;
    romanization += form.romanization;
    cost += form.cost;
    for (const feature of form.features) features.add(feature);
  }
  if (
    stem.features.includes("spoken") &&
    forms.some(({ isSpoken }) => isSpoken)
  ) {
    cost += CONSISTENT_REGISTER_COST;
  }
  cost +=
    Math.max(0, forms.length - 1) *
    (stem.partOfSpeech === "verb" ? 0 : LATER_SUFFIX_COST);
  // The suffix completes the tense that the stem's prefix began.
  if (features.has("subjunctive") && features.has("subject-2p")) {
    features.add("imperative");
  }
  if (features.has("imperative")) features.delete("subjunctive");
  if (
    stem.stemClass === "participle" &&
    forms[0]?.features[0]?.startsWith("subject")
  ) {
    features.delete("past-participle");
    features.add("perfect");
  }
  if (features.delete("spoken")) features.add("spoken");
  return { stem, spelling, romanization, features: [...features], cost };
}

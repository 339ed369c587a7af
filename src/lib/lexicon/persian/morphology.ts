import { memoize } from "@/src/lib/lexicon/collections";
import type { GrammaticalFeature } from "@/src/lib/lexicon/grammar";
import {
  type Ending,
  getEnding,
  type Stem,
} from "@/src/lib/lexicon/persian/stems";
import {
  type Slot,
  SLOTS,
  type Suffix,
} from "@/src/lib/lexicon/persian/suffixes";
import {
  findRowsPrefixing,
  sliceTable,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable, type TableName } from "@/src/lib/lexicon/word-pack";
import { ZWNJ } from "@/src/lib/text/normalization";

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
  buildSuffixKey(spelling: string, romanization: string): string;
  /** The table that has a row for each stem, under the stem's key. */
  stemTable: TableName;
  readStem(row: TableRow): Stem;
  /** Whether keys write a letter once when a suffix repeats it. */
  mergesDoubleLetters: boolean;
};

type StemMatch = { stem: Stem; keyLength: number };

type SuffixForm = {
  suffix: Suffix;
  key: string;
  spelling: string;
  romanization: string;
  /** Null for an empty suffix, which leaves the ending as it is. */
  ending: Ending | null;
  isSpoken: boolean;
  features: GrammaticalFeature[];
  cost: number;
};

/** A slot's forms after one ending, by the first letter of their keys. */
type FormIndex = Record<string, SuffixForm[] | undefined>;

type IndexedSlot = {
  isRequired: boolean;
  getForms(ending: Ending): FormIndex;
  next: IndexedSlot | undefined;
};

const BUCKET_KEY_LENGTH = 2;
const SPOKEN_FORM_COST = 0.5;
const CONSISTENT_REGISTER_COST = -1.2;
/** A suffix's cost includes that of the word being inflected at all. */
const LATER_SUFFIX_COST = -2;
const ALTERNATIVE_FORM_COST = 0.2;

/**
 * Returns a function from a word's key in the notation to all of its analyses,
 * in no particular order.
 */
export function createAnalyzer(
  notation: Notation,
): (key: string) => Analysis[] {
  const getFirstSlot = memoize((stemClass) =>
    indexSlots(SLOTS[stemClass as Stem["stemClass"]], notation),
  );

  const findStems = createStemFinder(notation);

  return (key) => {
    const analyses: Analysis[] = [];

    const fillSlots = (
      stem: Stem,
      slot: IndexedSlot | undefined,
      forms: SuffixForm[],
      ending: Ending,
      offset: number,
    ): void => {
      if (!slot) {
        const isComplete = ending !== "elided" && ending !== "bound";
        if (offset === key.length && isComplete)
          analyses.push(buildAnalysis(stem, forms));
        return;
      }
      if (!slot.isRequired) fillSlots(stem, slot.next, forms, ending, offset);

      const index = slot.getForms(ending);
      const tryForms = (candidates: SuffixForm[], start: number): void => {
        for (const form of candidates) {
          if (
            !key.startsWith(form.key, start) ||
            !canTakeSuffix(stem, form.suffix)
          )
            continue;
          const next = form.suffix.isFinal ? undefined : slot.next;
          fillSlots(
            stem,
            next,
            [...forms, form],
            form.ending ?? ending,
            start + form.key.length,
          );
        }
      };
      const empty = index[""];
      const adjacent = offset < key.length && index[key.charAt(offset)];
      const overlapping =
        notation.mergesDoubleLetters && index[key.charAt(offset - 1)];
      if (empty) tryForms(empty, offset);
      if (adjacent) tryForms(adjacent, offset);
      if (overlapping) tryForms(overlapping, offset - 1);
    };

    for (const { stem, keyLength } of findStems(key)) {
      fillSlots(stem, getFirstSlot(stem.stemClass), [], stem.ending, keyLength);
    }
    return analyses;
  };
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

function indexSlots(
  [slot, ...laterSlots]: Slot[],
  notation: Notation,
): IndexedSlot | undefined {
  if (!slot) return undefined;
  return {
    isRequired: slot.isRequired ?? false,
    getForms: memoize((ending) => {
      const index: FormIndex = {};
      for (const form of listSuffixForms(slot, ending as Ending, notation)) {
        (index[form.key.charAt(0)] ??= []).push(form);
      }
      return index;
    }),
    next: indexSlots(laterSlots, notation),
  };
}

function listSuffixForms(
  slot: Slot,
  ending: Ending,
  notation: Notation,
): SuffixForm[] {
  return slot.suffixes.flatMap((suffix) =>
    (suffix.forms[ending]?.split(" ") ?? []).map((form, index) => {
      const isSpoken = form.endsWith("*");
      const [spelling = "", romanization = ""] = form
        .replace("*", "")
        .replace("_", ZWNJ)
        .split(":");
      return {
        suffix,
        key: notation.buildSuffixKey(spelling, romanization),
        spelling,
        romanization,
        ending: spelling === "" ? null : getEnding(spelling, romanization),
        isSpoken,
        features: isSpoken ? [...suffix.features, "spoken"] : suffix.features,
        cost:
          suffix.cost +
          index * ALTERNATIVE_FORM_COST +
          (isSpoken ? SPOKEN_FORM_COST : 0),
      };
    }),
  );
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

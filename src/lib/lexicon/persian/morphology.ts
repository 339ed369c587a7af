import { memoize } from "@/src/lib/lexicon/collections";
import type { GrammaticalFeature } from "@/src/lib/lexicon/grammar";
import {
  getEnding,
  type Ending,
  type Stem,
} from "@/src/lib/lexicon/persian/stems";
import {
  SLOTS,
  type Slot,
  type Suffix,
} from "@/src/lib/lexicon/persian/suffixes";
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
  /** Returns the stems whose keys are prefixes of key. */
  findStems(key: string): { stem: Stem; keyLength: number }[];
  /** Whether keys write a letter once when a suffix repeats it. */
  mergesDoubleLetters: boolean;
};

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

type SlotForms = { isRequired: boolean; getForms(ending: Ending): SuffixForm[] };

const SPOKEN_FORM_COST = 0.5;
const CONSISTENT_REGISTER_COST = -1.2;
const ALTERNATIVE_FORM_COST = 0.2;

/**
 * Returns a function from a word's key in the notation to all of its analyses,
 * in no particular order.
 */
export function createAnalyzer(
  notation: Notation,
): (key: string) => Analysis[] {
  const getSlots = memoize((stemClass) =>
    SLOTS[stemClass as Stem["stemClass"]].map(
      (slot): SlotForms => ({
        isRequired: slot.isRequired ?? false,
        getForms: memoize((ending) =>
          listSuffixForms(slot, ending as Ending, notation),
        ),
      }),
    ),
  );

  return (key) => {
    const analyses: Analysis[] = [];

    /** Returns the offset in key after suffixKey, or -1 if it is not there. */
    const matchSuffix = (suffixKey: string, offset: number): number => {
      if (key.startsWith(suffixKey, offset)) return offset + suffixKey.length;
      return notation.mergesDoubleLetters &&
        key.startsWith(suffixKey, offset - 1)
        ? offset - 1 + suffixKey.length
        : -1;
    };

    const fillSlots = (
      stem: Stem,
      slots: SlotForms[],
      forms: SuffixForm[],
      ending: Ending,
      offset: number,
    ): void => {
      const [slot, ...laterSlots] = slots;
      if (!slot) {
        const isComplete = ending !== "elided" && ending !== "bound";
        if (offset === key.length && isComplete) {
          analyses.push(buildAnalysis(stem, forms));
        }
        return;
      }
      if (!slot.isRequired) fillSlots(stem, laterSlots, forms, ending, offset);
      for (const form of slot.getForms(ending)) {
        const end = matchSuffix(form.key, offset);
        if (end < 0 || !canTakeSuffix(stem, form.suffix)) continue;
        fillSlots(
          stem,
          form.suffix.isFinal ? [] : laterSlots,
          [...forms, form],
          form.ending ?? ending,
          end,
        );
      }
    };

    for (const { stem, keyLength } of notation.findStems(key)) {
      fillSlots(stem, getSlots(stem.stemClass), [], stem.ending, keyLength);
    }
    return analyses;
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
    spelling += form.spelling;
    romanization += form.romanization;
    cost += form.cost;
    for (const feature of form.features) features.add(feature);
  }
  if (stem.features.includes("spoken") && forms.some(({ isSpoken }) => isSpoken)) {
    cost += CONSISTENT_REGISTER_COST;
  }
  // The suffix completes the tense that the stem's prefix began.
  if (features.has("subjunctive") && features.has("subject-2p")) {
    features.add("imperative");
  }
  if (features.has("imperative")) features.delete("subjunctive");
  if (stem.stemClass === "participle" && forms[0]?.features[0]?.startsWith("subject")) {
    features.delete("past-participle");
    features.add("perfect");
  }
  if (features.delete("spoken")) features.add("spoken");
  return { stem, spelling, romanization, features: [...features], cost };
}

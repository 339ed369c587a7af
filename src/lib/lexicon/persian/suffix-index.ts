import { memoize } from "@/src/lib/lexicon/collections";
import type { GrammaticalFeature } from "@/src/lib/lexicon/grammar";
import { type Ending, getEnding } from "@/src/lib/lexicon/persian/stems";
import type { Slot, Suffix } from "@/src/lib/lexicon/persian/suffixes";
import { ZWNJ } from "@/src/lib/text/normalization";

export type BuildSuffixKey = (spelling: string, romanization: string) => string;

export type SuffixForm = {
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

export type IndexedSlot = {
  isRequired: boolean;
  getForms(ending: Ending): FormIndex;
  next: IndexedSlot | undefined;
};

const SPOKEN_FORM_COST = 0.5;
const ALTERNATIVE_FORM_COST = 0.2;

/** Links the slots. Each indexes its forms when they are first needed. */
export function indexSlots(
  [slot, ...laterSlots]: Slot[],
  buildKey: BuildSuffixKey,
): IndexedSlot | undefined {
  if (!slot) return undefined;
  return {
    isRequired: slot.isRequired ?? false,
    getForms: memoize((ending) => {
      const index: FormIndex = {};
      for (const form of listSuffixForms(slot, ending as Ending, buildKey)) {
        (index[form.key.charAt(0)] ??= []).push(form);
      }
      return index;
    }),
    next: indexSlots(laterSlots, buildKey),
  };
}

function listSuffixForms(
  slot: Slot,
  ending: Ending,
  buildKey: BuildSuffixKey,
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
        key: buildKey(spelling, romanization),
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

import { removeDuplicates } from "@/src/lib/lexicon/collections";
import type {
  GrammaticalFeature,
  PartOfSpeech,
} from "@/src/lib/lexicon/grammar";
import { findPersianEntries } from "@/src/lib/lexicon/persian/entries";
import { removeRedundantMarks } from "@/src/lib/lexicon/persian/letters";
import { ZWNJ } from "@/src/lib/text/normalization";

const LIGHT_VERB = / (?:کردن|شدن|دادن|بودن|زدن|داشتن)$/;
const NOMINAL_SUFFIXES: Partial<Record<GrammaticalFeature, string>> = {
  plural: "ها",
  comparative: "تر",
  superlative: "ترین",
};

/** Adds the best Persian equivalent in the form that the English word has. */
export function inflectEquivalents(
  equivalents: string[],
  [feature]: GrammaticalFeature[],
): string[] {
  const [best, ...others] = equivalents;
  if (!best || !feature) return equivalents;
  return removeDuplicates([...listForms(best, feature), ...others]);
}

function listForms(lemma: string, feature: GrammaticalFeature): string[] {
  switch (feature) {
    case "past":
      return [lemma.replace(/([دت])ن$/, "$1"), lemma];
    case "past-participle":
      return [
        findNonverbalPart(lemma, "adj") ?? lemma.replace(/([دت])ن$/, "$1ه"),
        lemma,
      ];
    case "present-participle":
      return [lemma, findNonverbalPart(lemma, "noun") ?? lemma];
    default: {
      const suffix = NOMINAL_SUFFIXES[feature];
      // The head of several words is not known, and some lemmas are inflected.
      if (!suffix || / |(?:ها|تر|ترین)$/.test(lemma)) return [lemma];
      return [removeRedundantMarks(lemma + ZWNJ + suffix), lemma];
    }
  }
}

/** "Cleaned" is the adjective of تمیز کردن, and "saving" the noun of نجات دادن. */
function findNonverbalPart(
  verb: string,
  partOfSpeech: PartOfSpeech,
): string | undefined {
  if (!LIGHT_VERB.test(verb)) return undefined;
  return findPersianEntries(verb.replace(LIGHT_VERB, "")).find(
    (entry) => entry.partOfSpeech === partOfSpeech,
  )?.lemma;
}

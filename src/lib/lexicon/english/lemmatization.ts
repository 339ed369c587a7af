import { parseList } from "@/src/lib/lexicon/cells";
import {
  type EnglishForm,
  inflectEnglish,
} from "@/src/lib/lexicon/english/inflection";
import type {
  GrammaticalFeature,
  PartOfSpeech,
} from "@/src/lib/lexicon/grammar";
import { findRows } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** A lemma that a word would have, if the lexicon has that lemma. */
export type LemmaCandidate = {
  key: string;
  /** Undefined if any part of speech fits. */
  partOfSpeech?: PartOfSpeech;
  features: GrammaticalFeature[];
  cost: number;
  /** Translations of this very form, as for "am" and "don't". */
  translations?: string[];
};

const IRREGULAR_COST = 0.5;
const REGULAR_COST = 2;
const VARIANT_COST = 3;

const SUFFIXES: [suffix: string, PartOfSpeech, EnglishForm][] = [
  ["s", "noun", "plural"],
  ["s", "verb", "subject-3s"],
  ["s", "num", "plural"],
  ["s", "name", "plural"],
  ["ed", "verb", "past"],
  ["ed", "verb", "past-participle"],
  ["ing", "verb", "present-participle"],
  ["er", "adj", "comparative"],
  ["est", "adj", "superlative"],
  ["er", "adv", "comparative"],
  ["est", "adv", "superlative"],
];

/** British and informal spellings, and their American standard. */
const SPELLING_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/(?<=\w{2})our(?=s?$|[a-z]{2,})/, "or"],
  [/(?<=\w{3}[iy])s(?=e[sd]?$|ing$|ations?$)/, "z"],
  [/(?<=\w{2}[tb])re(?=s?$)/, "er"],
  [/(?<=\w{3})ence(?=s?$)/, "ense"],
  [/(?<=\w{2}[aeiou])ll(?=ed$|ing$|ers?$)/, "l"],
  [/(?<=\w{2})in'?$/, "ing"],
];

const CLITIC = /^(.+)'(s|ll|d|ve|re|m)?$/;

/** Lists the possible lemmas of one word, given as its English key. */
export function listLemmaCandidates(word: string): LemmaCandidate[] {
  const variants = SPELLING_VARIANTS.filter(([pattern]) => pattern.test(word))
    .flatMap(([pattern, replacement]) =>
      listStandardCandidates(word.replace(pattern, replacement)),
    )
    .map((candidate) => ({
      ...candidate,
      cost: candidate.cost + VARIANT_COST,
    }));
  return [
    ...listStandardCandidates(word),
    ...listCliticCandidates(word),
    ...variants,
  ];
}

function listStandardCandidates(word: string): LemmaCandidate[] {
  const irregular = findRows(getTable("english-forms"), word).map(
    ({ cells: [, key = "", partOfSpeech, features = "", translations] }) => ({
      key,
      partOfSpeech: partOfSpeech as PartOfSpeech,
      features: parseList(features) as GrammaticalFeature[],
      cost: IRREGULAR_COST,
      translations: translations ? parseList(translations) : undefined,
    }),
  );
  const regular = SUFFIXES.flatMap(([suffix, partOfSpeech, form]) =>
    removeSuffix(word, suffix)
      .filter((key) => isInflectionOf(word, key, form))
      .map((key) => ({
        key,
        partOfSpeech,
        features: [form],
        cost: REGULAR_COST,
      })),
  );
  return [{ key: word, features: [], cost: 0 }, ...irregular, ...regular];
}

function removeSuffix(word: string, suffix: string): string[] {
  if (!word.endsWith(suffix)) return [];
  const base = word.slice(0, -suffix.length);
  return [
    ...new Set([
      base,
      `${base}e`,
      base.slice(0, -1),
      base.replace(/ie?$/, "y"),
      base.replace(/y$/, "ie"),
      base.replace(/e$/, "is"),
    ]),
  ].filter((lemma) => lemma.length > 1 && lemma !== word);
}

function isInflectionOf(
  word: string,
  lemma: string,
  form: EnglishForm,
): boolean {
  const expected = inflectEnglish(lemma, form);
  // An uncountable noun has a plural in some senses: waters, foods.
  if (expected === lemma) return form === "plural" && word === `${lemma}s`;
  // Longer adjectives take the suffix too, and some verbs have two past forms.
  const hasAlternative =
    expected.includes(" ") ||
    (form.startsWith("past") && expected.endsWith("t"));
  return (
    expected === word ||
    (hasAlternative &&
      word.replace(/e(?:r|st|d)$/, "") ===
        lemma.replace(/e$/, "").replace(/y$/, "i"))
  );
}

function listCliticCandidates(word: string): LemmaCandidate[] {
  const [, base, clitic = "s"] = CLITIC.exec(word) ?? [];
  if (!base) return [];
  const feature = clitic === "s" ? "genitive" : "contraction";
  return listStandardCandidates(base)
    .filter(({ partOfSpeech }) => partOfSpeech !== "verb")
    .map((candidate) => ({
      ...candidate,
      features: [...candidate.features, feature],
      cost: candidate.cost + VARIANT_COST,
    }));
}

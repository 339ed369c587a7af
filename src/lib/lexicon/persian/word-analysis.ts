import { sortByCost } from "@/src/lib/lexicon/collections";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import {
  CONSONANT_SOUNDS,
  SHORT_VOWEL_SOUNDS,
} from "@/src/lib/lexicon/persian/letters";
import {
  type Analysis,
  createAnalyzer,
} from "@/src/lib/lexicon/persian/morphology";
import { parseStem } from "@/src/lib/lexicon/persian/stems";

/** Kasra, or hamza on heh. The search key drops them, but they are a suffix. */
const EZAFE_MARK = /[\u0650\u0654\u06C0]$/;
const SEPARATOR = /[ \u200C]/;
const DIACRITIC = /[\u064B-\u065F\u0670]/g;
const VOWELLED_LETTER = /([^\u064B-\u065F])\u0651?([\u064E-\u0650])(?!$)/g;

const BASE_MAX_COST = 9;
const MAX_COST_PER_STEM_LETTER = 1.6;
const MISPLACED_SEPARATOR_COST = 3;
const OMITTED_SEPARATOR_COST = 1.5;
const SPOKEN_HOMOGRAPH_COST = 1.5;
const LETTER_VARIANT_COST = 3;
const CONTRADICTED_VOWEL_COST = 8;

function buildKey(text: string): string {
  return buildPersianKey(text) + (EZAFE_MARK.test(text) ? "-" : "");
}

const analyzeKey = createAnalyzer({
  buildSuffixKey: buildKey,
  stemTable: "persian-stems",
  readStem: parseStem,
  mergesDoubleLetters: false,
});

/**
 * Returns the analyses of a normalized word, likeliest first. What the word's
 * key leaves out (ZWNJ, spaces, short vowels, madda) decides among them.
 */
export function analyzePersianWord(word: string): Analysis[] {
  const analyses = sortByCost(
    analyzeKey(buildKey(word))
      .filter(isPlausible)
      .map((analysis) =>
        analysis.spelling === word
          ? analysis
          : {
              ...analysis,
              cost: analysis.cost + getSpellingCost(word, analysis),
            },
      ),
  );
  if (!analyses.some(({ features }) => features.length === 0)) return analyses;
  // A word that is a headword, such as میان, is less often a spoken inflection.
  return sortByCost(
    analyses.map((analysis) =>
      analysis.features.length > 1 && analysis.features.includes("spoken")
        ? { ...analysis, cost: analysis.cost + SPOKEN_HOMOGRAPH_COST }
        : analysis,
    ),
  );
}

/**
 * A short, rare stem with rare suffixes matches many an unknown word by chance:
 * بتمن is Batman, and not "they are my idol".
 */
function isPlausible({ stem, spelling, cost }: Analysis): boolean {
  const maxCost =
    BASE_MAX_COST +
    MAX_COST_PER_STEM_LETTER * stem.spelling.length -
    stem.cost / 2;
  const hasClearBoundary =
    spelling.includes("\u200Cها") || EZAFE_MARK.test(spelling);
  return (
    cost <= maxCost ||
    hasClearBoundary ||
    (spelling === stem.spelling && stem.stemClass !== "present")
  );
}

/** Tests that each space of word is a space or ZWNJ in the analysis. */
export function hasMatchingSpaces(word: string, analysis: Analysis): boolean {
  const expected = findSeparatorOffsets(analysis.spelling);
  return findSeparatorOffsets(word.replaceAll("\u200C", "")).every((offset) =>
    expected.includes(offset),
  );
}

function getSpellingCost(word: string, analysis: Analysis): number {
  const letters = getLetters(analysis.spelling);
  const actual = findSeparatorOffsets(word);
  const expected = findSeparatorOffsets(analysis.spelling);
  const misplaced = actual.filter((offset) => !expected.includes(offset));
  // A writer who omits ZWNJ elsewhere still separates a silent heh.
  const omitted = expected.filter(
    (offset) => !actual.includes(offset) && letters[offset - 1] === "ه",
  );
  return (
    misplaced.length * MISPLACED_SEPARATOR_COST +
    omitted.length * OMITTED_SEPARATOR_COST +
    (getLetters(word) === letters ? 0 : LETTER_VARIANT_COST) +
    countContradictedVowels(word, analysis) * CONTRADICTED_VOWEL_COST
  );
}

function getLetters(word: string): string {
  return word.replace(DIACRITIC, "").split(SEPARATOR).join("");
}

/** Returns the number of letters before each separator. */
function findSeparatorOffsets(word: string): number[] {
  let offset = 0;
  return word
    .replace(DIACRITIC, "")
    .split(SEPARATOR)
    .slice(0, -1)
    .map((part) => (offset += part.length));
}

function countContradictedVowels(word: string, analysis: Analysis): number {
  return [...word.matchAll(VOWELLED_LETTER)].filter(
    ([, letter = "", mark = ""]) =>
      !analysis.romanization.includes(
        (CONSONANT_SOUNDS.get(letter)?.replace("'", "") ?? "") +
          (SHORT_VOWEL_SOUNDS[mark] ?? ""),
      ),
  ).length;
}

import { sortByCost } from "@/src/lib/lexicon/collections";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import {
  CONSONANT_SOUNDS,
  SHORT_VOWEL_SOUNDS,
} from "@/src/lib/lexicon/persian/letters";
import {
  createAnalyzer,
  type Analysis,
} from "@/src/lib/lexicon/persian/morphology";
import { parseStem } from "@/src/lib/lexicon/persian/stems";
import { findRowsPrefixing } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** Kasra, or hamza on heh. The search key drops them, but they are a suffix. */
const EZAFE_MARK = /[\u0650\u0654\u06C0]$/;
const SEPARATOR = /[ \u200C]/;
const DIACRITIC = /[\u064B-\u065F\u0670]/g;
const VOWELLED_LETTER = /([^\u064B-\u065F])\u0651?([\u064E-\u0650])(?!$)/g;

const MISPLACED_SEPARATOR_COST = 3;
const OMITTED_SEPARATOR_COST = 1.5;
const LETTER_VARIANT_COST = 3;
const CONTRADICTED_VOWEL_COST = 8;

function buildKey(text: string): string {
  return buildPersianKey(text) + (EZAFE_MARK.test(text) ? "-" : "");
}

const analyzeKey = createAnalyzer({
  buildSuffixKey: buildKey,
  findStems: (key) =>
    findRowsPrefixing(getTable("persian-stems"), key).map((row) => ({
      stem: parseStem(row),
      keyLength: row.cells[0]?.length ?? 0,
    })),
  mergesDoubleLetters: false,
});

/**
 * Returns the analyses of a normalized word, likeliest first. What the word's
 * key leaves out (ZWNJ, spaces, short vowels, madda) decides among them.
 */
export function analyzePersianWord(word: string): Analysis[] {
  return sortByCost(
    analyzeKey(buildKey(word)).map((analysis) =>
      analysis.spelling === word
        ? analysis
        : { ...analysis, cost: analysis.cost + getSpellingCost(word, analysis) },
    ),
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

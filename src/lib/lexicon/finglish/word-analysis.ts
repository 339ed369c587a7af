import { sortByCost } from "@/src/lib/lexicon/collections";
import { measureSpellingDistance } from "@/src/lib/lexicon/finglish/spelling-distance";
import type { Interpretation } from "@/src/lib/lexicon/interpretation";
import { buildFinglishKey, normalizeFinglish } from "@/src/lib/lexicon/keys";
import { interpretAnalyses } from "@/src/lib/lexicon/persian/interpretation";
import {
  type Analysis,
  createAnalyzer,
} from "@/src/lib/lexicon/persian/morphology";
import { parseStem, type Stem } from "@/src/lib/lexicon/persian/stems";
import {
  findRowsByPrefix,
  parseOffset,
  readRow,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

const MAX_WORD_LENGTH = 40;
/** Above this cost, analyses of the word with one vowel changed compete. */
const DOUBTFUL_COST = 11;
/** No analysis above this cost is likelier than a word outside the lexicon. */
const MAX_COST = 19;
/** Context can favour an analysis that costs this much more than the best. */
const COST_MARGIN = 6;
const KEY_VOWELS = ["a", "i", "u"];

const RESPELLING_COST = 1;
/** Habits that the key cannot merge, because the letters have another use too. */
const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  // The silent heh: khooneh, mandehand.
  [/eh(?=$|ye$|i$|a(?:m|t|sh|nd)$|i[md]$)/i, "e"],
  // A doubled vowel for the glottal stop: jomee, baad.
  [/ee/i, "e'e"],
  [/aa/i, "a'"],
  // An ezafe without its vowel: jeloy.
  [/(?<=[aeou])y$/i, "ye"],
];

const analyzeKey = createAnalyzer({
  buildSuffixKey: (_spelling, romanization) => buildFinglishKey(romanization),
  stemTable: "finglish-stems",
  readStem,
  mergesDoubleLetters: true,
});

function readStem({ cells }: TableRow): Stem {
  return parseStem(readRow(getTable("persian-stems"), parseOffset(cells[1])));
}

export function findStemsByFinglishPrefix(key: string): Stem[] {
  return findRowsByPrefix(getTable("finglish-stems"), key).map(readStem);
}

/**
 * Returns the likely analyses of a Finglish word, likeliest first. Their costs
 * include the distance between the word and their romanizations.
 */
export function analyzeFinglishWord(
  word: string,
  plainACost?: number,
): Analysis[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  const analyses: Analysis[] = [];
  let bestCost = MAX_COST;
  const addAnalyses = (
    spelling: string,
    keys: string[],
    spellingCost: number,
  ): void => {
    const typed = normalizeFinglish(spelling);
    for (const analysis of sortByCost(keys.flatMap(analyzeKey))) {
      if (analysis.cost > Math.min(MAX_COST, bestCost + COST_MARGIN)) break;
      const romanization = normalizeFinglish(analysis.romanization);
      const cost =
        analysis.cost +
        spellingCost +
        measureSpellingDistance(typed, romanization, plainACost);
      bestCost = Math.min(bestCost, cost);
      analyses.push({ ...analysis, cost });
    }
  };

  const key = buildFinglishKey(word);
  addAnalyses(word, [key], 0);
  for (const [pattern, replacement] of RESPELLINGS) {
    const respelled = word.replace(pattern, replacement);
    if (respelled !== word)
      addAnalyses(respelled, [buildFinglishKey(respelled)], RESPELLING_COST);
  }
  if (bestCost > DOUBTFUL_COST) addAnalyses(word, listVowelChanges(key), 0);
  const maxCost = Math.min(MAX_COST, bestCost + COST_MARGIN);
  return sortByCost(analyses.filter(({ cost }) => cost <= maxCost));
}

export function interpretFinglishWord(word: string): Interpretation[] {
  return interpretAnalyses(analyzeFinglishWord(word));
}

/** Lists the keys with one vowel replaced, dropped, or added between consonants. */
function listVowelChanges(key: string): string[] {
  return [...key].flatMap((letter, index) => {
    const [before, after] = [key.slice(0, index), key.slice(index + 1)];
    if (KEY_VOWELS.includes(letter)) {
      return [...KEY_VOWELS, ""]
        .filter((vowel) => vowel !== letter)
        .map((vowel) => before + vowel + after);
    }
    return /^[^aiu]/.test(after) ? [`${before}${letter}a${after}`] : [];
  });
}

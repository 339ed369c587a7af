import { sortByCost } from "@/src/lib/lexicon/collections";
import { measureSpellingDistance } from "@/src/lib/lexicon/finglish/spelling-distance";
import type { Interpretation } from "@/src/lib/lexicon/interpretation";
import { buildFinglishKey, normalizeFinglish } from "@/src/lib/lexicon/keys";
import { interpretAnalyses } from "@/src/lib/lexicon/persian/interpretation";
import {
  createAnalyzer,
  type Analysis,
} from "@/src/lib/lexicon/persian/morphology";
import { parseStem, type Stem } from "@/src/lib/lexicon/persian/stems";
import {
  findRowsByPrefix,
  findRowsPrefixing,
  readRow,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

const MAX_WORD_LENGTH = 40;
/** Above this cost, analyses of the word with one vowel changed compete. */
const DOUBTFUL_COST = 11;
/** No analysis above this cost is likelier than a word outside the lexicon. */
const MAX_COST = 19;
const KEY_VOWELS = ["a", "i", "u"];

const analyzeKey = createAnalyzer({
  buildSuffixKey: (_spelling, romanization) => buildFinglishKey(romanization),
  findStems: (key) =>
    findRowsPrefixing(getTable("finglish-stems"), key).map((row) => ({
      stem: readStem(row),
      keyLength: row.cells[0]?.length ?? 0,
    })),
  mergesDoubleLetters: true,
});

function readStem({ cells }: TableRow): Stem {
  return parseStem(readRow(getTable("persian-stems"), Number(cells[1])));
}

export function findStemsByFinglishPrefix(key: string): Stem[] {
  return findRowsByPrefix(getTable("finglish-stems"), key).map(readStem);
}

/**
 * Returns the likeliest analysis of a Finglish word, whose cost includes the
 * distance between the word and the analysis' romanization.
 */
export function analyzeFinglishWord(
  word: string,
  plainACost?: number,
): Analysis | undefined {
  if (word.length > MAX_WORD_LENGTH) return undefined;
  const typed = normalizeFinglish(word);
  const key = buildFinglishKey(word);
  let best: Analysis | undefined;
  const compareKeys = (keys: string[]): void => {
    for (const analysis of sortByCost(keys.flatMap(analyzeKey))) {
      const maxCost = best?.cost ?? MAX_COST;
      if (analysis.cost >= maxCost) break;
      const romanization = normalizeFinglish(analysis.romanization);
      const cost =
        analysis.cost + measureSpellingDistance(typed, romanization, plainACost);
      if (cost < maxCost) best = { ...analysis, cost };
    }
  };

  compareKeys(listSilentHehKeys(typed, key));
  if ((best?.cost ?? MAX_COST) > DOUBTFUL_COST) compareKeys(listVowelChanges(key));
  return best;
}

export function interpretFinglishWord(word: string): Interpretation[] {
  const analysis = analyzeFinglishWord(word.trim());
  return interpretAnalyses(analysis ? [analysis] : []);
}

/** Many write the silent heh: "khooneh", "khoonehye". */
function listSilentHehKeys(typed: string, key: string): string[] {
  const withoutHeh = typed.replace(/eh(?=$|ye$|i$)/, "e");
  return withoutHeh === typed ? [key] : [key, buildFinglishKey(withoutHeh)];
}

function listVowelChanges(key: string): string[] {
  return [...key].flatMap((letter, index) =>
    KEY_VOWELS.includes(letter)
      ? [...KEY_VOWELS, ""]
          .filter((vowel) => vowel !== letter)
          .map((vowel) => key.slice(0, index) + vowel + key.slice(index + 1))
      : [],
  );
}

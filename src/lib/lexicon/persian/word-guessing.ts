import { sortByCost } from "@/src/lib/lexicon/collections";
import { guessRomanization } from "@/src/lib/lexicon/persian/letter-reading";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import { analyzePersianWord } from "@/src/lib/lexicon/persian/word-analysis";

const MIN_FIRST_PART_LENGTH = 2;
const MIN_SECOND_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 16;
/** Two rare words are likelier a coincidence, as in a foreign name. */
const MAX_COMPOUND_COST = 10;

/** Guesses the reading of an unknown word, from known parts where it has any. */
export function guessWord(word: string): string {
  return word.replace(
    /([^ \u200C]+)\u200C?/g,
    (_match, part: string) =>
      findRomanized(part)?.romanization ??
      readCompound(part) ??
      guessRomanization(part),
  );
}

function findRomanized(word: string): Analysis | undefined {
  return analyzePersianWord(word).find(({ stem }) => stem.romanization !== "");
}

/** Reads پربرکت as por and barekat. */
function readCompound(word: string): string | undefined {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;
  const compounds: { romanization: string; cost: number }[] = [];
  for (
    let offset = MIN_FIRST_PART_LENGTH;
    offset <= word.length - MIN_SECOND_PART_LENGTH;
    offset++
  ) {
    const first = findRomanized(word.slice(0, offset));
    const second =
      first?.features.length === 0 && findRomanized(word.slice(offset));
    if (first && second && first.cost + second.cost <= MAX_COMPOUND_COST) {
      compounds.push({
        romanization: first.romanization + second.romanization,
        cost: first.cost + second.cost,
      });
    }
  }
  return sortByCost(compounds)[0]?.romanization;
}

/** The cost of typing the first letter of a pair for the second. */
const SUBSTITUTION_COSTS: Record<string, number> = {
  āa: 5,
  āe: 8,
  ae: 4,
  ea: 3.5,
  eā: 7,
  ou: 2.5,
  uo: 4,
  iy: 0.5,
  yi: 0.7,
  ie: 3,
  ei: 4,
  oe: 4,
  eo: 4.5,
  oa: 5,
  ao: 5,
};
const OTHER_SUBSTITUTION_COST = 9;
const VOWELS = "āaeiou";

/**
 * Measures how unlikely typed is as a spelling of romanization; 0 if they are
 * equal. Both are results of normalizeFinglish. plainACost is the cost of "a"
 * for "ā", which is high for a writer who types "aa" elsewhere.
 */
export function measureSpellingDistance(
  typed: string,
  romanization: string,
  plainACost = 0.3,
): number {
  if (typed === romanization) return 0;
  const omissionCosts = [...romanization].map((_letter, index) =>
    getGapCost(romanization, index),
  );
  let previousRow = [0];
  for (const cost of omissionCosts) {
    previousRow.push((previousRow.at(-1) ?? 0) + cost);
  }

  for (let row = 0; row < typed.length; row++) {
    const letter = typed.charAt(row);
    const insertionCost = getGapCost(typed, row);
    const currentRow = [(previousRow[0] ?? 0) + insertionCost];
    for (let column = 0; column < romanization.length; column++) {
      const pair = letter + romanization.charAt(column);
      let substitutionCost = SUBSTITUTION_COSTS[pair] ?? OTHER_SUBSTITUTION_COST;
      if (pair === "aā") substitutionCost = plainACost;
      if (letter === romanization[column]) substitutionCost = 0;
      currentRow.push(
        Math.min(
          (previousRow[column] ?? 0) + substitutionCost,
          (previousRow[column + 1] ?? 0) + insertionCost,
          (currentRow[column] ?? 0) + (omissionCosts[column] ?? 0),
        ),
      );
    }
    previousRow = currentRow;
  }
  return previousRow.at(-1) ?? 0;
}

/** The cost of a letter that only one of the two spellings has. */
function getGapCost(word: string, index: number): number {
  const letter = word.charAt(index);
  const previous = word.charAt(index - 1);
  if (letter === "'") return 0.7;
  if (VOWELS.includes(letter)) return 4;
  if (letter === "y") return previous === "i" || word[index + 1] === "i" ? 0.3 : 3;
  if (letter === previous) return 0.8;
  // "khooneh" for khune, but also "ba'de" for ba'dah.
  if (letter === "h" && previous === "e" && index === word.length - 1) return 1;
  return 7;
}

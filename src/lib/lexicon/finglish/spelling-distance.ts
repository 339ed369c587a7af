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
  // Only the range between the common prefix and the common suffix has a cost.
  let start = 0;
  let [typedEnd, end] = [typed.length, romanization.length];
  while (start < typedEnd && typed[start] === romanization[start]) start++;
  while (
    start < Math.min(typedEnd, end) &&
    typed[typedEnd - 1] === romanization[end - 1]
  ) {
    typedEnd--;
    end--;
  }

  const omissionCosts: number[] = [];
  let previousRow = [0];
  for (let index = start; index < end; index++) {
    const cost = getGapCost(romanization, index);
    omissionCosts.push(cost);
    previousRow.push((previousRow[index - start] ?? 0) + cost);
  }
  for (let row = start; row < typedEnd; row++) {
    const insertionCost = getGapCost(typed, row);
    const currentRow = [(previousRow[0] ?? 0) + insertionCost];
    for (let column = 0; column < end - start; column++) {
      const substitutionCost = getSubstitutionCost(
        typed.charAt(row),
        romanization.charAt(start + column),
        plainACost,
      );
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
  return previousRow[end - start] ?? 0;
}

function getSubstitutionCost(
  typed: string,
  sound: string,
  plainACost: number,
): number {
  if (typed === sound) return 0;
  if (typed === "a" && sound === "ā") return plainACost;
  return SUBSTITUTION_COSTS[typed + sound] ?? OTHER_SUBSTITUTION_COST;
}

/** The cost of a letter that only one of the two spellings has. */
function getGapCost(word: string, index: number): number {
  const letter = word.charAt(index);
  const previous = word.charAt(index - 1);
  if (letter === "'") return 1.4;
  if (letter === "ā") return 9;
  if (VOWELS.includes(letter)) return index === word.length - 1 ? 9 : 5;
  if (letter === "y")
    return previous === "i" || word[index + 1] === "i" ? 0.3 : 3;
  if (letter === previous) return 0.8;
  return 7;
}

import { parseList } from "@/src/lib/lexicon/cells";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import type { Clause, Token } from "@/src/lib/lexicon/persian/sentence";
import { findRows } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** How many tokens away a cue of the column "near" may stand. */
const CUE_DISTANCE = 4;

/**
 * Returns the romanization of the stem that the neighbours of a homograph call
 * for: کره is kare near نان. The first row that applies decides, and a row
 * without cues applies in any sentence.
 */
export function findCuedRomanization(
  clause: Clause,
  index: number,
): string | undefined {
  if (clause.length === 1) return undefined;
  const rows = findRows(
    getTable("persian-homographs"),
    clause[index]?.key ?? "",
  );
  return rows.find(({ cells: [, , before = "", after = "", near = ""] }) => {
    const nearby = clause.slice(
      Math.max(0, index - CUE_DISTANCE),
      index + CUE_DISTANCE + 1,
    );
    return (
      before + after + near === "" ||
      isCue(clause[index - 1], before) ||
      isCue(clause[index + 1], after) ||
      nearby.some((token) => isCue(token, near))
    );
  })?.cells[1];
}

function isCue(token: Token | undefined, cues: string): boolean {
  if (!token) return false;
  const stemKey = buildPersianKey(token.analyses[0]?.stem.spelling ?? "");
  return parseList(cues).some((cue) => cue === token.key || cue === stemKey);
}

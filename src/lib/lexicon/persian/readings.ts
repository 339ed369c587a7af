import { findPerson, findTense } from "@/src/lib/lexicon/grammar";
import { findCuedRomanization } from "@/src/lib/lexicon/persian/homographs";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import type { Clause, Token } from "@/src/lib/lexicon/persian/sentence";
import {
  findVerbGroups,
  type VerbGroup,
} from "@/src/lib/lexicon/persian/verb-groups";

/** A token with the analysis that fits its neighbours. */
export type Reading = {
  token: Token;
  /** Undefined for a number or an unknown word. */
  analysis: Analysis | undefined;
  verbGroup: VerbGroup | undefined;
};

const CUE_COST = -10;
const COMPOUND_READING_COST = -20;
const UNROMANIZED_COST = 6;
const SPOKEN_CLAUSE_COST = -0.8;
/** Alone, سرم is the headword "serum"; in a sentence it is "my head". */
const POSSESSIVE_IN_SENTENCE_COST = -1.2;

export function selectReadings(clause: Clause): Reading[] {
  const verbGroups = findVerbGroups(clause);
  const isSpoken = clause.some(({ analyses }) =>
    analyses[0]?.features.includes("spoken"),
  );
  const readings: Reading[] = [];
  for (const [index, token] of clause.entries()) {
    const verbGroup = verbGroups.find(
      (group) => group.firstIndex <= index && index <= group.lastIndex,
    );
    let analysis =
      verbGroup?.verbIndex === index ? verbGroup.verb : token.analyses[0];
    if (verbGroup?.verbIndex !== index && token.analyses.length > 1) {
      const cuedRomanization = findCuedRomanization(clause, index);
      const costs = token.analyses.map(
        (candidate) =>
          candidate.cost +
          getSyntaxCost(candidate, clause, index, readings.at(-1)?.analysis) +
          getStyleCost(candidate, clause.length > 1, isSpoken) +
          (candidate.stem.romanization === cuedRomanization ? CUE_COST : 0) +
          (isPartOfLemma(candidate, verbGroup) ? COMPOUND_READING_COST : 0),
      );
      analysis = token.analyses[costs.indexOf(Math.min(...costs))];
    }
    readings.push({ token, analysis, verbGroup });
  }
  return readings;
}

/** Tests for a finite verb, or a word with the suffix for "to be". */
export function isPredicate(analysis: Analysis | undefined): boolean {
  return (
    analysis !== undefined &&
    (findTense(analysis.features) !== undefined ||
      findPerson(analysis.features, "copula") !== undefined ||
      (analysis.stem.partOfSpeech === "verb" &&
        analysis.stem.stemClass !== "nominal"))
  );
}

function getStyleCost(
  { stem, features }: Analysis,
  isInSentence: boolean,
  isSpokenClause: boolean,
): number {
  return (
    (stem.romanization === "" ? UNROMANIZED_COST : 0) +
    (isSpokenClause && features.includes("spoken") ? SPOKEN_CLAUSE_COST : 0) +
    (isInSentence && findPerson(features, "possessive")
      ? POSSESSIVE_IN_SENTENCE_COST
      : 0)
  );
}

function isPartOfLemma(
  analysis: Analysis,
  verbGroup: VerbGroup | undefined,
): boolean {
  return (
    verbGroup?.stem.romanization
      .split(/[ -]/)
      .includes(analysis.stem.romanization) ?? false
  );
}

/** Persian puts the predicate last, and a preposition or numeral before a noun. */
function getSyntaxCost(
  analysis: Analysis,
  clause: Clause,
  index: number,
  previous: Analysis | undefined,
): number {
  if (clause.length === 1) return analysis.romanization.endsWith("-e") ? 6 : 0;
  const next = clause[index + 1];
  const nextAnalysis = next?.analyses[0];
  const isClauseFinal = !next || nextAnalysis?.stem.partOfSpeech === "conj";
  const isBeforeNoun =
    next !== undefined &&
    !isClauseFinal &&
    next.key !== "را" &&
    nextAnalysis?.stem.partOfSpeech !== "prep" &&
    !(nextAnalysis?.stem.partOfSpeech === "verb" && isPredicate(nextAnalysis));
  const isGoverned =
    previous?.features.length === 0 &&
    ["prep", "det", "num"].includes(previous.stem.partOfSpeech);

  if (isPredicate(analysis)) {
    if (isGoverned && analysis.stem.partOfSpeech === "verb") return 4;
    if (isClauseFinal) return isPredicate(previous) ? 0 : -2.5;
    return next.key === "را" || isPredicate(nextAnalysis) ? 2 : 0.5;
  }
  if (analysis.features.includes("ezafe")) return isBeforeNoun ? -2 : 6;
  switch (analysis.stem.partOfSpeech) {
    case "prep":
      if (nextAnalysis?.stem.partOfSpeech === "prep") return 1;
      return isBeforeNoun || analysis.features.length > 0 ? 0 : 8;
    case "det":
      return isBeforeNoun || analysis.features.length > 0 ? 0 : 8;
    case "num":
      return nextAnalysis?.stem.partOfSpeech === "num" ? -2 : 0;
    case "particle":
      return isGoverned ? 4 : 0;
    default:
      return 0;
  }
}

import { buildFinglishKey } from "@/src/lib/lexicon/keys";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import type { Token } from "@/src/lib/lexicon/persian/sentence";

export type Analyze = (word: string) => Analysis[];

const DETACHED_PREFIX = /^(?:bar|(?:bar)?(?:n[ae])?mi)$/;
const DETACHED_SUFFIX =
  /^(?:haa?(?:y(?:e|i|a[mt]|ash|e\w+n)?|ii?|sh|shoon)?|haa[mt]|tar(?:in)?e?|e|ye|om|i|ee|yi|am|ash|at|im|id|and|[mt]oon|shoon|(?:m|sh)aan|shan|esh|[ie]e?i|ie)$/;
/** The first halves that Finglish writes apart from the rest of a compound. */
const COMPOUND_PREFIX = /^(?:bi|naa?|ham|khou?sh|por|kam)$/;
const OPEN_CLASSES = ["noun", "adj", "adv"];
/** A suffix attaches to a reading that costs at most this much over the best. */
const READING_COST_MARGIN = 3;
/** Allows a compound one suffix, or one misspelled vowel. */
const MAX_COMPOUND_EXTRA_COST = 7;
const MIN_COMPOUND_LENGTH = 5;

/** Analyzes a token and the next word as one word, where they are likely one. */
export function analyzeJoined(
  token: Token,
  next: string,
  analyze: Analyze,
): Analysis[] {
  if (DETACHED_PREFIX.test(token.text)) {
    return analyze(token.text + next).filter(
      ({ stem }) =>
        stem.partOfSpeech === "verb" && stem.spelling.includes("می"),
    );
  }
  if (COMPOUND_PREFIX.test(token.text)) {
    const compounds = analyzeCompound(token.text + next, analyze);
    if (compounds.length > 0) return compounds;
  }
  return DETACHED_SUFFIX.test(next)
    ? analyzeSuffixed(token, next, analyze)
    : [];
}

/** "khosh hal" is خوشحال. */
function analyzeCompound(word: string, analyze: Analyze): Analysis[] {
  const stemKeyLength = buildFinglishKey(word).length - 2;
  return analyze(word)
    .slice(0, 1)
    .filter(
      ({ stem, cost }) =>
        OPEN_CLASSES.includes(stem.partOfSpeech) &&
        cost - stem.cost < MAX_COMPOUND_EXTRA_COST &&
        buildFinglishKey(stem.romanization).length >=
          Math.max(MIN_COMPOUND_LENGTH, stemKeyLength),
    );
}

function analyzeSuffixed(
  token: Token,
  suffix: string,
  analyze: Analyze,
): Analysis[] {
  const maxCost = (token.analyses[0]?.cost ?? 0) + READING_COST_MARGIN;
  const readings = token.analyses.filter(({ cost }) => cost <= maxCost);
  if (readings.length === 0) return [];
  const joined = analyze(token.text + suffix).filter(({ spelling }) =>
    readings.some(
      (reading) =>
        spelling.startsWith(reading.spelling) && spelling !== reading.spelling,
    ),
  );
  if (suffix !== "ye") return joined;
  // Unless it can be an ezafe, "ye" is the spoken word for "one".
  return joined.filter(
    ({ stem, romanization }) =>
      romanization.endsWith("ye") &&
      ["noun", "adj", "prep"].includes(stem.partOfSpeech),
  );
}

import { memoize } from "@/src/lib/lexicon/collections";
import { transliterateFinglish } from "@/src/lib/lexicon/finglish/transliteration";
import { analyzeFinglishWord } from "@/src/lib/lexicon/finglish/word-analysis";
import { removeRedundantMarks } from "@/src/lib/lexicon/persian/letters";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import { segmentWords, URL_PATTERN, type TextSegment } from "@/src/lib/text/words";

export const LATIN_WORD = /^[a-zāâá'’]+$/i;

/** Addresses and mentions, which stay in Latin letters. */
export const PROTECTED_SPAN = new RegExp(
  `(${URL_PATTERN.source}|[\\w.+-]*[@#][\\w.-]+)`,
  "i",
);
const DETACHED_PREFIX = /^(?:n[ae])?mi$/i;
const DETACHED_SUFFIX =
  /^(?:haa?(?:y\w*|ii?|sh|shoon|m|t)?|tar(?:in)?e?|e|ye|i|ee|yi|am|ash|at|im|id|and|[mt]oon|shoon|[ms]h?aan)$/i;
const PERSIAN_PUNCTUATION: Record<string, string> = { "?": "؟", ",": "،", ";": "؛" };
/** The cost of "a" for ā in a text that writes ā as "aa" elsewhere. */
const MARKED_PLAIN_A_COST = 2.5;

/**
 * Converts Finglish to Persian script: "farda miam khoone" is فردا میام خونه.
 * Digits, addresses, emoji and Persian script are kept.
 */
export function convertFinglish(text: string): string {
  const plainACost = /aa|ā/i.test(text) ? MARKED_PLAIN_A_COST : undefined;
  const analyze = memoize((word) => analyzeFinglishWord(word, plainACost));
  // split puts the spans that the pattern captures at the odd indexes.
  return text
    .split(PROTECTED_SPAN)
    .map((span, index) =>
      index % 2 === 1 ? span : convertSegments(segmentWords(span), analyze),
    )
    .join("");
}

function convertSegments(
  segments: TextSegment[],
  analyze: (word: string) => Analysis | undefined,
): string {
  let result = "";
  for (let index = 0; index < segments.length; index++) {
    const { text, kind } = segments[index] ?? { text: "", kind: "other" };
    if (kind === "other") {
      result += text.replace(/[?,;]/g, (mark) => PERSIAN_PUNCTUATION[mark] ?? mark);
      continue;
    }
    if (!LATIN_WORD.test(text)) {
      result += text;
      continue;
    }
    let word = text.toLowerCase();
    for (;;) {
      const [gap, next] = [segments[index + 1]?.text, segments[index + 2]?.text];
      if (!next || (gap !== " " && gap !== "-")) break;
      if (!isAffixPair(word, next.toLowerCase(), analyze)) break;
      word += next.toLowerCase();
      index += 2;
    }
    const analysis = analyze(word);
    result += analysis
      ? removeRedundantMarks(analysis.spelling)
      : transliterateFinglish(word);
  }
  return result;
}

/** Tests whether two typed words are one word: "mi ram", "ketab ha". */
function isAffixPair(
  word: string,
  next: string,
  analyze: (word: string) => Analysis | undefined,
): boolean {
  if (DETACHED_PREFIX.test(word)) return analyze(word + next) !== undefined;
  if (!DETACHED_SUFFIX.test(next)) return false;
  const joined = analyze(word + next);
  if (next !== "ye") return joined !== undefined;
  // Elsewhere "ye" is the spoken word for "one".
  return (
    /[aāeiou]h?$/.test(word) &&
    joined !== undefined &&
    ["noun", "adj", "prep"].includes(joined.stem.partOfSpeech) &&
    (joined.features.includes("ezafe") || joined.features.length === 0)
  );
}

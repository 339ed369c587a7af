import { memoize } from "@/src/lib/lexicon/collections";
import {
  type Analyze,
  analyzeJoined,
} from "@/src/lib/lexicon/finglish/joining";
import { transliterateFinglish } from "@/src/lib/lexicon/finglish/transliteration";
import { analyzeFinglishWord } from "@/src/lib/lexicon/finglish/word-analysis";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import { removeRedundantMarks } from "@/src/lib/lexicon/persian/letters";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import { selectReadings } from "@/src/lib/lexicon/persian/readings";
import { groupSegments, type Token } from "@/src/lib/lexicon/persian/sentence";
import {
  segmentWords,
  type TextSegment,
  URL_PATTERN,
} from "@/src/lib/text/words";

export const LATIN_WORD = /^[a-zāâá'’]+$/i;

/** Addresses and mentions, which stay in Latin letters. */
export const PROTECTED_SPAN = new RegExp(
  `(${URL_PATTERN.source}|[\\w.+-]*[@#][\\w.-]+)`,
  "i",
);
const WORD_GAP = /^(?: +|-)$/;
const PERSIAN_PUNCTUATION: Record<string, string> = {
  "?": "؟",
  ",": "،",
  ";": "؛",
};
/** The cost of "a" for ā in a text that writes ā as "aa" elsewhere. */
const MARKED_PLAIN_A_COST = 2.5;

/**
 * Converts Finglish to Persian script: "farda miam khoone" is فردا میام خونه.
 * Digits, addresses, emoji and Persian script are kept.
 */
export function convertFinglish(text: string): string {
  const plainACost = marksLongA(text) ? MARKED_PLAIN_A_COST : undefined;
  const analyze = memoize((word) => analyzeFinglishWord(word, plainACost));
  // split puts the spans that the pattern captures at the odd indexes.
  return text
    .split(PROTECTED_SPAN)
    .map((span, index) => (index % 2 === 1 ? span : convertSpan(span, analyze)))
    .join("");
}

/** About a third of the a sounds of Persian are long. */
function marksLongA(text: string): boolean {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return count(/aa|ā/gi) > count(/[aā]+/gi) / 6;
}

function convertSpan(span: string, analyze: Analyze): string {
  let result = "";
  let offset = 0;
  const clauses = groupSegments(segmentWords(span), WORD_GAP);
  for (const segments of clauses) {
    for (const { token, analysis } of selectReadings(
      joinAffixes(segments, analyze),
    )) {
      result += convertPunctuation(span.slice(offset, token.start));
      if (analysis) result += removeRedundantMarks(analysis.spelling);
      else
        result += isConvertible(token.text)
          ? transliterateFinglish(token.text)
          : token.text;
      offset = token.end;
    }
  }
  return result + convertPunctuation(span.slice(offset));
}

/** An abbreviation such as SMS has no vowel, and stays in Latin letters. */
function isConvertible(word: string): boolean {
  return LATIN_WORD.test(word) && !/^[B-DF-HJ-NP-TV-Z]{2,}$/.test(word);
}

function convertPunctuation(text: string): string {
  return text.replace(/[?,;]/g, (mark) => PERSIAN_PUNCTUATION[mark] ?? mark);
}

/** Makes one token of a word and its detached affixes: "mi ram", "ketab ha". */
function joinAffixes(segments: TextSegment[], analyze: Analyze): Token[] {
  const tokens: Token[] = [];
  for (const { text, start, kind } of segments) {
    const word = isConvertible(text) ? text.toLowerCase() : undefined;
    const end = start + text.length;
    const last = tokens.at(-1);
    const joined = last && word ? analyzeJoined(last, word, analyze) : [];
    const isNumber = kind === "number";
    if (last && joined.length > 0) {
      tokens[tokens.length - 1] = createToken(
        { ...last, text: last.text + word, end },
        joined,
      );
    } else {
      tokens.push(
        createToken(
          { text: word ?? text, start, end, isNumber },
          word ? analyze(word) : [],
        ),
      );
    }
  }
  return tokens;
}

function createToken(
  word: Omit<Token, "key" | "analyses">,
  analyses: Analysis[],
): Token {
  return {
    ...word,
    key: buildPersianKey(analyses[0]?.spelling ?? ""),
    analyses,
  };
}

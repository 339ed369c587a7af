import { memoize } from "@/src/lib/lexicon/collections";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import {
  analyzePersianWord,
  hasMatchingSpaces,
} from "@/src/lib/lexicon/persian/word-analysis";
import { hasKeyPrefix } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";
import { normalizeText } from "@/src/lib/text/normalization";
import { segmentWords, type TextSegment } from "@/src/lib/text/words";

/**
 * A number or a word. A word includes affixes that are written apart (می روم),
 * and all words of a lemma such as ایستگاه قطار.
 */
export type Token = {
  /** Normalized. */
  text: string;
  key: string;
  /** The range in the parsed text, in UTF-16 code units. */
  start: number;
  end: number;
  isNumber: boolean;
  /** Likeliest first; empty for a number or an unknown word. */
  analyses: Analysis[];
};

/** Tokens with nothing but spaces between them. */
export type Clause = Token[];

const MAX_WORDS_IN_TOKEN = 4;
const SPACES = /^[ \u00A0\u200B-\u200F]+$/;
const DETACHED_PREFIX = /^(?:بر|در|باز|فرا|فرو)?ن?می$/;
const DETACHED_SUFFIX =
  /^(?:ها(?:ی.*|[متش](?:ون)?|ست|رو)?|تر(?:ین|ی|ه)?|ی|ا(?:م|ت|ش|ی|یم|ید|ند)|[متش](?:ان|ون)|ست)$/;

export function splitIntoClauses(text: string): Clause[] {
  const analyze = memoize(analyzePersianWord);
  const describeWord = memoize((word) => {
    const normalized = normalizeText(word);
    return { text: normalized, key: buildPersianKey(normalized) };
  });

  return groupSegments(segmentWords(text)).map((segments) => {
    const words = segments.map((segment): Token => {
      const word = describeWord(segment.text);
      const isNumber = segment.kind === "number";
      return {
        text: word.text,
        key: word.key,
        start: segment.start,
        end: segment.start + segment.text.length,
        isNumber,
        analyses: isNumber ? [] : analyze(word.text),
      };
    });
    return joinWords(words, analyze);
  });
}

function groupSegments(segments: TextSegment[]): TextSegment[][] {
  const groups: TextSegment[][] = [[]];
  for (const segment of segments) {
    if (segment.kind !== "other") groups.at(-1)?.push(segment);
    else if (!SPACES.test(segment.text)) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

function joinWords(
  words: Token[],
  analyze: (word: string) => Analysis[],
): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < words.length; ) {
    const [first, ...following] = words.slice(index, index + MAX_WORDS_IN_TOKEN);
    if (!first) break;
    let token = first;
    let wordCount = 1;
    let { text, key } = first;
    for (const [followingIndex, word] of following.entries()) {
      if (!canContinueToken(key, word)) break;
      text += ` ${word.text}`;
      key += word.key;
      const analyses = analyze(text).filter((analysis) =>
        isPlausibleJoin(text, analysis),
      );
      if (analyses.length === 0) continue;
      token = { ...first, text, key, end: word.end, analyses };
      wordCount = followingIndex + 2;
    }
    tokens.push(token);
    index += wordCount;
  }
  return tokens;
}

/** A quick test that spares most pairs of words a full analysis. */
function canContinueToken(key: string, word: Token): boolean {
  return (
    DETACHED_PREFIX.test(key) ||
    DETACHED_SUFFIX.test(word.key) ||
    hasKeyPrefix(getTable("persian-stems"), key + word.key.slice(0, 2))
  );
}

/** Most words that look like suffixes are not: به من is not "they are to me". */
function isPlausibleJoin(text: string, analysis: Analysis): boolean {
  const stemLength = buildPersianKey(analysis.stem.spelling).length;
  let offset = 0;
  const hasOnlySuffixesAfterStem = text.split(" ").every((word) => {
    const key = buildPersianKey(word);
    const isInStem = offset < stemLength;
    offset += key.length;
    return isInStem || DETACHED_SUFFIX.test(key);
  });
  return hasOnlySuffixesAfterStem && hasMatchingSpaces(text, analysis);
}

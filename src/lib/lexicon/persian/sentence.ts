import { memoize } from "@/src/lib/lexicon/collections";
import { buildPersianKey, isPersianKey } from "@/src/lib/lexicon/keys";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import {
  analyzePersianWord,
  hasMatchingSpaces,
} from "@/src/lib/lexicon/persian/word-analysis";
import { hasKeyPrefix } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";
import { normalizeText, ZWNJ } from "@/src/lib/text/normalization";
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
const PROCLITIC =
  /^(?:و|در|از|با|به|هر|این|همین|آن|اون|یه|یک|چه|هیچ|بی|غیر)(?=..{2})/;
const ATTACHED_VERB =
  /(?<=.{3})(?:ن?می\u200C?|[بن])?(?:کرد|کن|شد|بود|دار)\S{0,3}$/;
/** Above this cost, the reading of a word as two words competes. */
const DOUBTFUL_COST = 8;
const SPLIT_COST = 8;
/** A rare word is likelier to be part of a name than half of two words. */
const MAX_SOLID_STEM_COST = 4.2;
const MAX_JOINED_STEM_COST = 8;
const DETACHED_PREFIX = /^(?:بر|در|باز|فرا|فرو)?ن?می$/;
const DETACHED_SUFFIX =
  /^(?:ها(?:ی.*|[متش](?:ون)?|ست|رو)?|تر(?:ین|ی|ه)?|ی|ا(?:م|ت|ش|ی|یم|ید|ند)|[متش](?:ان|ون)|ست)$/;

export function splitIntoClauses(text: string): Clause[] {
  const analyze = memoize(analyzePersianWord);
  const describeWord = memoize((word) => {
    const normalized = isPersianKey(word) ? word : normalizeText(word);
    return { text: normalized, key: buildPersianKey(normalized) };
  });

  const createToken = ({ text: written, start, kind }: TextSegment): Token => {
    const word = describeWord(written);
    const isNumber = kind === "number";
    return {
      text: word.text,
      key: word.key,
      start,
      end: start + written.length,
      isNumber,
      analyses: isNumber ? [] : analyze(word.text),
    };
  };

  return groupSegments(segmentWords(text), SPACES).map((segments) => {
    const words = segments.flatMap((segment) => {
      const token = createToken(segment);
      if (token.isNumber || getBestCost(token) <= DOUBTFUL_COST) return token;
      const halves = splitWord(segment, createToken);
      const splitCost = halves?.reduce(
        (sum, half) => sum + getBestCost(half),
        SPLIT_COST,
      );
      return halves && splitCost !== undefined && splitCost < getBestCost(token)
        ? halves
        : token;
    });
    return joinWords(words, analyze);
  });
}

function getBestCost(token: Token): number {
  return token.analyses[0]?.cost ?? Infinity;
}

/** Finds the two words of a word that lacks its space: دراین, صحبت‌کردند. */
function splitWord(
  segment: TextSegment,
  createToken: (segment: TextSegment) => Token,
): Token[] | undefined {
  const { text, start } = segment;
  const offsets = [
    text.indexOf(ZWNJ),
    PROCLITIC.exec(text)?.[0].length ?? -1,
    text.search(ATTACHED_VERB),
  ];
  return offsets
    .filter((offset) => offset > 0)
    .map((offset) => {
      const gapLength = text[offset] === ZWNJ ? 1 : 0;
      return [
        createToken({ ...segment, text: text.slice(0, offset) }),
        createToken({
          ...segment,
          text: text.slice(offset + gapLength),
          start: start + offset + gapLength,
        }),
      ];
    })
    .find((tokens) =>
      tokens.every(
        ({ analyses }) =>
          (analyses[0]?.stem.cost ?? Infinity) <=
          (text.includes(ZWNJ) ? MAX_JOINED_STEM_COST : MAX_SOLID_STEM_COST),
      ),
    );
}

/** Groups the words and numbers that only gaps matching wordGap separate. */
export function groupSegments(
  segments: TextSegment[],
  wordGap: RegExp,
): TextSegment[][] {
  const groups: TextSegment[][] = [[]];
  for (const segment of segments) {
    if (segment.kind !== "other") groups.at(-1)?.push(segment);
    else if (!wordGap.test(segment.text)) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

function joinWords(
  words: Token[],
  analyze: (word: string) => Analysis[],
): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const [first, ...following] = words.slice(
      index,
      index + MAX_WORDS_IN_TOKEN,
    );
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
  // Without a romanization of the whole, each word is better read alone.
  if (analysis.stem.romanization === "" && analysis.stem.spelling.includes(" "))
    return false;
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

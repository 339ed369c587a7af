import { removeDuplicates, sortByCost } from "@/src/lib/lexicon/collections";
import type {
  Interpretation,
  WordDescription,
} from "@/src/lib/lexicon/interpretation";
import { interpretWord, splitIntoUnits } from "@/src/lib/lexicon/languages";
import { findPhrase, type Phrase } from "@/src/lib/lexicon/phrasebook";
import type { Language } from "@/src/lib/text/language";
import { convertDigitsToAscii } from "@/src/lib/text/normalization";

export type OfflineTranslation = {
  /** The best translation: "my books" for کتاب‌هایم. */
  targetText: string;
  /** Other translations, best first. */
  alternatives: string[];
} & (
  | { kind: "word"; word: WordDescription }
  | { kind: "phrase"; phrase: Phrase }
  /** No translation of the whole: the interface must label it so. */
  | { kind: "word-by-word"; words: WordTranslation[] }
);

export type WordTranslation = {
  sourceText: string;
  /** Null if the word pack lacks the word. */
  targetText: string | null;
};

const MAX_WORD_BY_WORD_COUNT = 3;
const MAX_WORD_BY_WORD_LENGTH = 120;
const MAX_ALTERNATIVE_COUNT = 7;
/** An interpretation that costs this much more than the best is left out. */
const ALTERNATIVE_COST_MARGIN = 6;

/**
 * Translates a word as it is written, a phrase of the phrasebook, or two or
 * three words one by one. Returns null for any other text.
 */
export function translateOffline(
  text: string,
  sourceLanguage: Language,
): OfflineTranslation | null {
  const interpretations = interpretWord(text, sourceLanguage);
  // An idiom that looks like an inflected word means what the phrasebook says.
  const isHeadword = interpretations[0]?.word.features.length === 0;
  const phrase = isHeadword ? null : findPhrase(text, sourceLanguage);
  if (phrase) return translatePhrase(phrase, sourceLanguage, interpretations);
  return (
    translateWord(interpretations) ?? translateWordByWord(text, sourceLanguage)
  );
}

function translateWord(
  interpretations: Interpretation[],
): OfflineTranslation | null {
  const [best] = interpretations;
  const [targetText, ...alternatives] = rankTranslations(interpretations);
  if (!best || !targetText) return null;
  return { kind: "word", targetText, alternatives, word: best.word };
}

function translatePhrase(
  phrase: Phrase,
  sourceLanguage: Language,
  interpretations: Interpretation[],
): OfflineTranslation {
  const [targetText = "", ...alternatives] = removeDuplicates([
    ...(sourceLanguage === "fa"
      ? [phrase.english]
      : [phrase.written.text, phrase.spoken.text]),
    ...rankTranslations(interpretations),
  ]);
  return { kind: "phrase", targetText, alternatives, phrase };
}

/** Interleaves the translations, so that "book" has both a noun and a verb. */
function rankTranslations(interpretations: Interpretation[]): string[] {
  const maxCost = (interpretations[0]?.cost ?? 0) + ALTERNATIVE_COST_MARGIN;
  const ranked = sortByCost(
    interpretations
      .filter(({ cost }) => cost <= maxCost)
      .flatMap(({ translations, cost }) =>
        translations.map((text, index) => ({ text, cost: cost + index })),
      ),
  );
  return removeDuplicates(ranked.map(({ text }) => text)).slice(
    0,
    MAX_ALTERNATIVE_COUNT + 1,
  );
}

function translateWordByWord(
  text: string,
  sourceLanguage: Language,
): OfflineTranslation | null {
  if (text.trim().length > MAX_WORD_BY_WORD_LENGTH) return null;
  const units = splitIntoUnits(text, sourceLanguage);
  if (units.length < 2 || units.length > MAX_WORD_BY_WORD_COUNT) return null;

  const translations = units.map((unit) => unit.interpret()?.translations[0]);
  if (translations.every((translation) => !translation)) return null;
  const words = units.map(({ start, end, isNumber }, index) => {
    const sourceText = text.slice(start, end);
    const targetText = isNumber
      ? convertDigitsToAscii(sourceText)
      : (translations[index] ?? null);
    return { sourceText, targetText };
  });
  const targetText = words
    .map((word) => word.targetText ?? word.sourceText)
    .join(" · ");
  return { kind: "word-by-word", targetText, alternatives: [], words };
}

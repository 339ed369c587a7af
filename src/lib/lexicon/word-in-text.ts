import {
  describeWord,
  type DictionaryLookup,
} from "@/src/lib/lexicon/dictionary";
import { splitIntoUnits } from "@/src/lib/lexicon/languages";
import { detectLanguage, type Language } from "@/src/lib/text/language";
import { segmentWords } from "@/src/lib/text/words";

export type WordInText = {
  language: Language;
  /** The word as written, with the other words of its compound or phrasal verb. */
  text: string;
  /** The range of text, in UTF-16 code units. */
  start: number;
  end: number;
  /** Null if the word pack lacks the word. */
  lookup: DictionaryLookup | null;
};

/** The characters on each side that are read as a word's context. */
const CONTEXT_LENGTH = 100;

/**
 * Looks up the word at an offset, such as the start of a segment of
 * segmentWords, in the sense that its neighbours call for. The word's script
 * gives its language. Returns null if no word is at the offset.
 */
export function lookUpWordInText(
  text: string,
  offset: number,
): WordInText | null {
  const contextStart = Math.max(0, offset - CONTEXT_LENGTH);
  const context = text.slice(contextStart, offset + CONTEXT_LENGTH);
  const contextOffset = offset - contextStart;
  const segment = segmentWords(context).find(
    ({ start, text: segmentText }) =>
      contextOffset < start + segmentText.length,
  );
  const language = segment?.kind === "word" && detectLanguage(segment.text);
  if (!language) return null;
  const unit = splitIntoUnits(context, language).find(
    ({ end }) => contextOffset < end,
  );
  if (!unit) return null;

  const interpretation = unit.interpret();
  return {
    language,
    text: context.slice(unit.start, unit.end),
    start: contextStart + unit.start,
    end: contextStart + unit.end,
    lookup: interpretation
      ? describeWord(interpretation.word, interpretation.translations, language)
      : null,
  };
}

import {
  interpretEnglish,
  splitEnglishIntoUnits,
} from "@/src/lib/lexicon/english/interpretation";
import type { Interpretation, Unit } from "@/src/lib/lexicon/interpretation";
import {
  interpretPersian,
  splitPersianIntoUnits,
} from "@/src/lib/lexicon/persian/interpretation";
import type { Language } from "@/src/lib/text/language";
import { normalizeText } from "@/src/lib/text/normalization";

const OUTER_PUNCTUATION = /^[\s.,!?:;…"“”«»()،؛؟]+|[\s.,!?:;…"“”«»()،؛؟]+$/g;
/** No lemma is longer, with all its affixes. */
export const MAX_WORD_LENGTH = 80;

/** Returns what text can mean as one word or lemma, likeliest first. */
export function interpretWord(
  text: string,
  language: Language,
): Interpretation[] {
  const normalized = normalizeText(text);
  if (normalized.length > MAX_WORD_LENGTH) return [];
  const word = normalized.replace(OUTER_PUNCTUATION, "");
  return language === "fa" ? interpretPersian(word) : interpretEnglish(word);
}

export function splitIntoUnits(text: string, language: Language): Unit[] {
  return language === "fa"
    ? splitPersianIntoUnits(text)
    : splitEnglishIntoUnits(text);
}

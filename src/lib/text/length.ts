import { normalizeText } from "@/src/lib/text/normalization";

/** The longest text of one translation, in Unicode code points. */
export const MAX_TEXT_LENGTH = 5000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts as the server does: an emoji outside the BMP is 1, not 2. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_TEXT_LENGTH;
}

export function canTranslate(text: string): boolean {
  return !isTooLong(text) && normalizeText(text) !== "";
}

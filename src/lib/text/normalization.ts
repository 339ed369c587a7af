// The server mirrors normalizeText and buildSearchKey. Both sides are tested
// against tests/vectors/text-normalization.json.

export const ZWNJ = "\u200C";

const LINE_BREAK = /\r\n?|[\u0085\u2028\u2029]/g;
const PRESENTATION_FORM = /[\uFB50-\uFDFF\uFE70-\uFEFC]/g;
const ARABIC_YEH = /[\u064A\u0649]/g;
const ARABIC_KAF = /\u0643/g;
/** Tatweel, the BOM, and the bidirectional controls other than RLM. */
const FORMAT_CHARACTER =
  /[\u0640\uFEFF\u061C\u200E\u202A-\u202E\u2066-\u2069]/g;
/** ZWNJ, and ZWSP and RLM, which some keyboards type in its place. */
const HALF_SPACE_RUN = /[\u200B\u200C\u200F]+/g;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const ARABIC_LETTER = /[\u0621-\u065F\u0670-\u06D5]/;
const SPACE_RUN = /[\t\v\f \u00A0\u1680\u2000-\u200A\u202F\u205F\u3000]+/g;
const PADDED_LINE_BREAK = / ?\n ?/g;

/**
 * Prepares text for translation and for the cache key. Keeps line breaks, ZWNJ
 * inside words, ZWJ, diacritics, digits and emoji.
 */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAK, "\n")
    .replace(PRESENTATION_FORM, (character) => character.normalize("NFKC"))
    .replace(ARABIC_YEH, "ی")
    .replace(ARABIC_KAF, "ک")
    .replace(FORMAT_CHARACTER, "")
    .replace(HALF_SPACE_RUN, resolveHalfSpace)
    .replace(SPACE_RUN, " ")
    .replace(PADDED_LINE_BREAK, "\n")
    .trim();
}

/** ZWNJ is kept inside any word; ZWSP and RLM only inside a Persian word. */
function resolveHalfSpace(run: string, index: number, text: string): string {
  const neighbour = run.includes(ZWNJ) ? WORD_CHARACTER : ARABIC_LETTER;
  const isInsideWord =
    neighbour.test(text.charAt(index - 1)) &&
    neighbour.test(text.charAt(index + run.length));
  return isInsideWord ? ZWNJ : "";
}

/** Accented Latin letters and Arabic presentation forms. */
const DECOMPOSABLE = /[\u00C0-\u024F\uFB50-\uFDFF\uFE70-\uFEFC]/g;
/** Latin and Arabic diacritics, then tatweel and invisible characters. */
const IGNORED_IN_SEARCH =
  /[\u0300-\u036F\u064B-\u065F\u0670]|[\u0640\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const FOLDED_LETTERS: Record<string, string> = {
  "\u0622": "ا", // alef with madda
  "\u0623": "ا", // alef with hamza above
  "\u0625": "ا", // alef with hamza below
  "\u0671": "ا", // alef wasla
  "\u0624": "و", // waw with hamza
  "\u0626": "ی", // yeh with hamza
  "\u0649": "ی", // alef maksura
  "\u064A": "ی", // Arabic yeh
  "\u0643": "ک", // Arabic kaf
  "\u0629": "ه", // teh marbuta
  "\u06BE": "ه", // heh doachashmee
  "\u06C0": "ه", // heh with yeh above
  "\u06C1": "ه", // heh goal
  "\u06D5": "ه", // ae
  "\u2019": "'", // typographic apostrophe
};
const FOLDED_LETTER = new RegExp(
  `[${Object.keys(FOLDED_LETTERS).join("")}]`,
  "g",
);
const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
/** Does not match a single ASCII space, which needs no replacement. */
const IRREGULAR_WHITESPACE = /[\s\u0085]{2,}|[^\S ]|\u0085/g;

/**
 * Builds the key for search and dictionary lookup: one line in lower case,
 * without ZWNJ or diacritics, with digits and letter variants folded. Different
 * words can share a key, so it is never a cache key.
 */
export function buildSearchKey(text: string): string {
  return convertDigitsToAscii(text)
    .replace(DECOMPOSABLE, (character) => character.normalize("NFKD"))
    .toLowerCase()
    .replace(IGNORED_IN_SEARCH, "")
    .replace(FOLDED_LETTER, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .replace(IRREGULAR_WHITESPACE, " ")
    .trim();
}

/** Replaces Persian and Arabic-Indic digits with ASCII digits. */
export function convertDigitsToAscii(text: string): string {
  // Both ranges start at a multiple of 16.
  return text.replace(EASTERN_DIGIT, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

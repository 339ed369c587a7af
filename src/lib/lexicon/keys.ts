import { buildSearchKey } from "@/src/lib/text/normalization";

const UNFOLDED_PERSIAN = /^[ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی]*$/;

/** Most words are their own key, and need no normalization either. */
export function isPersianKey(text: string): boolean {
  return UNFOLDED_PERSIAN.test(text);
}

/** Persian is written with ZWNJ, a space or neither, so the key has neither. */
export function buildPersianKey(text: string): string {
  return isPersianKey(text) ? text : buildSearchKey(text).replaceAll(" ", "");
}

/** Hyphens count as spaces, and periods are dropped: "Mr.", "e-mail". */
export function buildEnglishKey(text: string): string {
  return buildSearchKey(text.replaceAll("-", " ").replaceAll(".", ""));
}

/** Only the letters and digits of a phrase count, in either language. */
export function buildPhraseKey(text: string): string {
  return buildSearchKey(text).replace(/[^a-z0-9\u0621-\u06D3]|[٪-٭]/g, "");
}

/**
 * Rewrites Finglish, or a romanization, with one letter for each vowel: the
 * many spellings "khoone", "khoune" and "khune" all become "khune".
 */
export function normalizeFinglish(text: string): string {
  return text
    .toLowerCase()
    .replace(/aa|[âá]/g, "ā")
    .replace(/[^a-zā']/g, "")
    .replace(/oo|ou/g, "u")
    .replace(/ee/g, "i")
    .replace(/ow(?![aāei])/g, "o")
    .replace(/kh[vw](?=[aā])|x/g, "kh")
    .replace(/q/g, "gh")
    .replace(/w/g, "v")
    .replace(/ph/g, "f")
    .replace(/c(?=[ei])/g, "s")
    .replace(/c(?![ch])/g, "k")
    .replace(/nb/g, "mb")
    .replace(/c?(ch|sh|kh|gh)\1?/g, "$1");
}

/**
 * Also merges what Finglish writers confuse: a, ā and e; o and u; i and y;
 * single and double letters; and the glottal stop and its absence.
 */
export function buildFinglishKey(text: string): string {
  return normalizeFinglish(text)
    .replaceAll("'", "")
    .replace(/[āe]/g, "a")
    .replaceAll("o", "u")
    .replaceAll("y", "i")
    .replace(/(.)\1+/g, "$1");
}

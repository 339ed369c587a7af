import { URL_PATTERN } from "@/src/lib/text/words";

export type Language = "fa" | "en";

const LETTER_RUN = /\p{L}+/gu;
const ARABIC_SCRIPT_RUN = /[\u0600-\u06FF\uFB50-\uFDFF\uFE70-\uFEFC]+/g;
const LATIN_SCRIPT_RUN = /[A-Za-z\u00C0-\u024F]+/g;

export function getOtherLanguage(language: Language): Language {
  return language === "fa" ? "en" : "fa";
}

/**
 * Returns the language whose script has over 50% of the letters outside URLs,
 * or null if neither has, as in a text without letters.
 */
export function detectLanguage(text: string): Language | null {
  const letters = joinMatches(text.replace(URL_PATTERN, " "), LETTER_RUN);
  const threshold = letters.length / 2;
  if (joinMatches(letters, ARABIC_SCRIPT_RUN).length > threshold) return "fa";
  if (joinMatches(letters, LATIN_SCRIPT_RUN).length > threshold) return "en";
  return null;
}

function joinMatches(text: string, pattern: RegExp): string {
  return text.match(pattern)?.join("") ?? "";
}

import type { Language } from "@/src/lib/text/language";

export type TextDirection = "ltr" | "rtl";

const DIRECTION_MARKS = { fa: "\u200F", en: "\u200E" } as const;
/** Matches the start of each paragraph whose first character is not a letter of the language's own script. */
const AMBIGUOUS_PARAGRAPH_STARTS = {
  fa: /^(?=[^\u0621-\u064A\u067E-\u06D3\n])/gm,
  en: /^(?=[^A-Za-z\n]*[\u0600-\u06FF])/gm,
} as const;
/** A phone or card number: digit groups after a plus sign or a leading zero, or four groups of four. */
const GROUPED_NUMBER =
  /(?<![\d۰-۹.,٫٬:/])(?:\+[\d۰-۹]+(?:[ -][\d۰-۹]+)*|[0۰][\d۰-۹]+(?:[ -][\d۰-۹]{2,})+|[\d۰-۹]{4}(?:[ -][\d۰-۹]{4}){3})/g;

export function getTextDirection(language: Language): TextDirection {
  return language === "fa" ? "rtl" : "ltr";
}

/** The physical side on which lines of `language` start. */
export function getStartSide(language: Language): "left" | "right" {
  return language === "fa" ? "right" : "left";
}

/** Keeps a name or number in its own order inside a right-to-left line. For display only. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/**
 * Android takes a paragraph's direction from its first strong character, so a
 * Persian sentence that starts with "Wi-Fi" needs a leading mark. The groups of
 * a phone number would run right to left, so it is isolated. For display only:
 * the marks must stay out of stored, copied and shared text.
 */
export function addDirectionMarks(text: string, language: Language): string {
  const isolatedText =
    language === "fa" ? text.replace(GROUPED_NUMBER, isolateLeftToRight) : text;
  return isolatedText.replace(
    AMBIGUOUS_PARAGRAPH_STARTS[language],
    DIRECTION_MARKS[language],
  );
}

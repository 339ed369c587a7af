import {
  CONSONANT_SOUNDS,
  NON_JOINING_LETTERS,
} from "@/src/lib/lexicon/persian/letters";
import { ZWNJ } from "@/src/lib/text/normalization";

const SHORT_VOWEL = "[aeo]?";
const WORD_BOUNDARY = "(?:-y?e|-?o)?[ -]?";

/** Tests whether the letters of persian can be read as romanization. */
export function isRomanizationConsistent(
  persian: string,
  romanization: string,
): boolean {
  const letters = persian
    .replace(/[^\p{L}\u064B\u200C ]/gu, (mark) =>
      mark === "\u0654" ? "" : " ",
    )
    .replace(/ +/g, " ")
    .trim();
  const pattern = [...letters]
    .map((_letter, index) => getLetterPattern(letters, index))
    .join("");
  const sounds = romanization
    .toLowerCase()
    .replace(/[^a-zā' -]/g, " ")
    .replace(/ +/g, " ")
    .trim();
  return new RegExp(`^${pattern}${WORD_BOUNDARY}$`).test(sounds);
}

function getLetterPattern(letters: string, index: number): string {
  const letter = letters.charAt(index);
  const previous = letters[index - 1] ?? " ";
  const next = letters[index + 1] ?? " ";
  const isInitial = previous === " " || previous === ZWNJ;
  const isFinal = next === " " || next === ZWNJ;

  switch (letter) {
    case " ":
    case ZWNJ:
      return `${WORD_BOUNDARY}${SHORT_VOWEL}`;
    case "\u064B":
      return "n";
    case "آ":
      return "['y]?ā";
    case "ا":
      if (next === "\u064B") return "a";
      // A component of a compound can start after a non-joining letter.
      if (isInitial || NON_JOINING_LETTERS.includes(previous)) {
        return `['y]?${isInitial ? "[aeo]" : "[aeoā]"}?`;
      }
      // The alef of the Arabic article, and a stem after a verbal prefix.
      if (next === "ل" || previous === "ی") return "'?[aeoā]?";
      // Some spellings write hamza as its bare seat: تاثیر, رییس, مسوول.
      return "(?:'?ā|'a?)";
    case "و":
      // Silent after khe, as in خواهر.
      return `(?:(?:[ou]?[vw]{1,2})${SHORT_VOWEL}|[uo'])${previous === "خ" ? "?" : ""}`;
    case "ی":
      return `(?:-?i?y{1,2}${SHORT_VOWEL}|i${SHORT_VOWEL}|[ā'])`;
    case "ه":
      return `(?:h{1,2}${SHORT_VOWEL}${isFinal ? "|(?<=[aeo])|[aeo]" : ""})`;
    case "ل":
      // The lam of the Arabic article assimilates to a following coronal.
      return `(?:l{1,2}${SHORT_VOWEL}${previous === "ا" ? "|" : ""})`;
    case "ن":
      return `${next === "ب" || next === "پ" ? "[nm]" : "n{1,2}"}${SHORT_VOWEL}`;
    case "ع":
      return `'{${isInitial ? 0 : 1},2}${SHORT_VOWEL}`;
    case "ء":
    case "أ":
    case "ؤ":
    case "ئ":
      return `(?:['y]?${SHORT_VOWEL})`;
    default: {
      const sound = CONSONANT_SOUNDS.get(letter) ?? letter.toLowerCase();
      return `(?:${sound}){1,2}${SHORT_VOWEL}`;
    }
  }
}

import {
  CONSONANT_SOUNDS,
  SHORT_VOWEL_SOUNDS,
} from "@/src/lib/lexicon/persian/letters";

const VOWEL = /^[āaeiou]/;
const VOWEL_LETTER = /[اآوی]|[\u064E-\u0650]/;

/**
 * Guesses the reading of a word from its letters. The script omits short
 * vowels, so an "a" is inserted wherever a syllable needs a vowel.
 */
export function guessRomanization(letters: string): string {
  return insertVowels(readLetters(letters)).replace(/^'/, "");
}

function readLetters(letters: string): string[] {
  const sounds: string[] = [];
  for (const [index, letter] of [...letters].entries()) {
    const sound = readLetter(
      letter,
      letters.slice(0, index),
      letters.slice(index + 1),
      sounds.at(-1) ?? "",
    );
    if (sound !== "") sounds.push(sound);
  }
  return sounds;
}

function readLetter(
  letter: string,
  before: string,
  after: string,
  previousSound: string,
): string {
  const isAfterConsonant = before !== "" && !VOWEL.test(previousSound);
  const isBeforeVowel = VOWEL_LETTER.test(after.charAt(0));
  switch (letter) {
    case "آ":
      return "ā";
    case "ا":
      if (after.startsWith("\u064B")) return "an";
      if (before !== "") return "ā";
      if (isBeforeVowel) return "";
      return /^(?:[سش][تپک]|.ت)/.test(after) ? "e" : "a";
    case "و":
      if (before.endsWith("خ") && after.startsWith("ا")) return "";
      if (!isAfterConsonant || after.startsWith("ا")) return "v";
      return after === "" ? "o" : "u";
    case "ی":
      if (!isAfterConsonant) return "y";
      return /^[اوه]/.test(after) && after !== "ه" ? "iy" : "i";
    case "ه":
    case "\u06C0":
      if (after !== "" || before === "") return "h";
      return previousSound === "i" ? "ye" : isAfterConsonant ? "e" : "h";
    case "\u0651":
      return isAfterConsonant ? previousSound : "";
    default:
      return CONSONANT_SOUNDS.get(letter) ?? SHORT_VOWEL_SOUNDS[letter] ?? "";
  }
}

/** A syllable starts with one consonant, and ends in at most two. */
function insertVowels(sounds: string[]): string {
  const isConsonant = (index: number): boolean =>
    index >= 0 && index < sounds.length && !VOWEL.test(sounds[index] ?? "");
  let result = "";
  let codaLength = -1;
  for (const [index, sound] of sounds.entries()) {
    result += sound;
    if (!isConsonant(index)) {
      codaLength = 0;
    } else if (isConsonant(index + 1)) {
      const isFinalCluster =
        index + 2 === sounds.length &&
        codaLength === 0 &&
        /^(?:[rnsfy]|sh|kh)$/.test(sound);
      const closesSyllable = codaLength === 0 && index + 2 < sounds.length;
      if (isFinalCluster || closesSyllable) {
        codaLength++;
      } else {
        result += "a";
        codaLength = 0;
      }
    }
  }
  return result;
}

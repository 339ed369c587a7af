import { findEzafeLinks } from "@/src/lib/lexicon/persian/ezafe";
import { romanizeNumber } from "@/src/lib/lexicon/persian/numbers";
import {
  type Reading,
  selectReadings,
} from "@/src/lib/lexicon/persian/readings";
import { splitIntoClauses } from "@/src/lib/lexicon/persian/sentence";
import { guessWord } from "@/src/lib/lexicon/persian/word-guessing";
import { findPhrase } from "@/src/lib/lexicon/phrasebook";
import { normalizeText, ZWNJ } from "@/src/lib/text/normalization";

export type RomanizedToken = {
  text: string;
  /** The lexicon lacks the word, so its short vowels are a guess. */
  isGuess: boolean;
};

const PERSIAN_LETTER = /[\u0621-\u06D3]/;
const PERSIAN_PUNCTUATION = /[،٬؛؟«»٪]/g;
const LATIN_PUNCTUATION: Record<string, string> = {
  "،": ",",
  "٬": ",",
  "؛": ";",
  "؟": "?",
  "«": "“",
  "»": "”",
  "٪": "%",
};
/** A doubled consonant is heard only before a vowel: haq, but haqq-e. */
const FINAL_GEMINATE = /([bdfjklmnqrstvz])\1$/;
const MAX_PHRASE_LENGTH = 100;

/**
 * Romanizes Persian text: "istgāh-e qatār kojāst?". The tokens' concatenation
 * is the whole result. Each guess is one token, and so is each run between
 * guesses. Latin words, URLs, emoji and line breaks are kept.
 */
export function romanizeText(text: string): RomanizedToken[] {
  const source = normalizeText(text);
  const phrase = romanizePhrase(source);
  if (phrase) return [{ text: phrase, isGuess: false }];

  const tokens: RomanizedToken[] = [];
  const append = (token: RomanizedToken): void => {
    const last = tokens.at(-1);
    if (last && !last.isGuess && !token.isGuess) last.text += token.text;
    else if (token.text !== "") tokens.push(token);
  };
  let offset = 0;
  const appendGap = (end: number): void =>
    append({
      text: convertPunctuation(source.slice(offset, end)),
      isGuess: false,
    });

  for (const readings of splitIntoClauses(source).map(selectReadings)) {
    const ezafeLinks = findEzafeLinks(readings);
    for (const [index, reading] of readings.entries()) {
      // bist-o panj
      const joinsNumerals =
        reading.token.key === "و" &&
        isNumeral(readings[index - 1]) &&
        isNumeral(readings[index + 1]);
      if (joinsNumerals) {
        append({ text: "-o", isGuess: false });
        offset = reading.token.end;
        continue;
      }
      appendGap(reading.token.start);
      // The two halves of a word that lacked its space.
      const hasNoGap = index > 0 && source[reading.token.start - 1] !== " ";
      if (hasNoGap && PERSIAN_LETTER.test(reading.token.text))
        append({ text: " ", isGuess: false });
      append(
        romanizeReading(
          reading,
          ezafeLinks[index] ?? false,
          index === readings.length - 1,
        ),
      );
      offset = reading.token.end;
    }
  }
  appendGap(source.length);
  return tokens;
}

/** Romanizes text as one string, for a place that cannot mark guesses. */
export function romanizeToString(text: string): string {
  return romanizeText(text)
    .map((token) => token.text)
    .join("");
}

/** The phrasebook's own romanization is exact, so it takes precedence. */
function romanizePhrase(text: string): string | undefined {
  if (text.length > MAX_PHRASE_LENGTH || !text.includes(" ")) return undefined;
  const phrase = findPhrase(text, "fa");
  const [wording, punctuation] = splitFinalPunctuation(text);
  const register = [phrase?.written, phrase?.spoken].find(
    (candidate) =>
      candidate && splitFinalPunctuation(candidate.text)[0] === wording,
  );
  return (
    register &&
    splitFinalPunctuation(register.romanization)[0] +
      convertPunctuation(punctuation)
  );
}

function splitFinalPunctuation(text: string): [string, string] {
  const wording = text.replace(/[.!?؟]+$/, "");
  return [wording, text.slice(wording.length)];
}

function romanizeReading(
  { token, analysis }: Reading,
  hasEzafe: boolean,
  isClauseFinal: boolean,
): RomanizedToken {
  if (token.isNumber)
    return { text: romanizeNumber(token.text), isGuess: false };
  if (!PERSIAN_LETTER.test(token.text))
    return { text: token.text, isGuess: false };
  if (!analysis) return { text: guessWord(token.text), isGuess: true };
  const isGuess = analysis.stem.romanization === "";
  const stem = isGuess ? guessWord(analysis.stem.spelling) : "";
  const text = stem + analysis.romanization;
  if (hasEzafe) return { text: text + getEzafe(text), isGuess };
  // With no word to link to, a final yeh is a glide: خدای is khodāy.
  if (
    isClauseFinal &&
    analysis.features.join() === "ezafe" &&
    /[او]ی$/.test(token.text)
  ) {
    return { text: text.replace(/-ye$/, "y"), isGuess };
  }
  return { text: text.replace(FINAL_GEMINATE, "$1"), isGuess };
}

function isNumeral(reading: Reading | undefined): boolean {
  return (
    reading?.token.isNumber === true ||
    reading?.analysis?.stem.partOfSpeech === "num"
  );
}

function getEzafe(romanization: string): string {
  return /[āaeiou]$/.test(romanization) ? "-ye" : "-e";
}

function convertPunctuation(text: string): string {
  return text
    .replaceAll(ZWNJ, "")
    .replace(PERSIAN_PUNCTUATION, (mark) => LATIN_PUNCTUATION[mark] ?? mark);
}

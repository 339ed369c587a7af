import { findEzafeLinks } from "@/src/lib/lexicon/persian/ezafe";
import { guessRomanization } from "@/src/lib/lexicon/persian/letter-reading";
import { romanizeNumber } from "@/src/lib/lexicon/persian/numbers";
import {
  selectReadings,
  type Reading,
} from "@/src/lib/lexicon/persian/readings";
import { splitIntoClauses } from "@/src/lib/lexicon/persian/sentence";
import { findPhrase } from "@/src/lib/lexicon/phrasebook";
import { normalizeText } from "@/src/lib/text/normalization";

export type RomanizedToken = {
  text: string;
  /** The lexicon lacks the word, so its short vowels are a guess. */
  isGuess: boolean;
};

const PERSIAN_LETTER = /[\u0621-\u06D3]/;
const PERSIAN_PUNCTUATION = /[،؛؟«»٪]/g;
const LATIN_PUNCTUATION: Record<string, string> = {
  "،": ",",
  "؛": ";",
  "؟": "?",
  "«": "“",
  "»": "”",
  "٪": "%",
};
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
    append({ text: convertPunctuation(source.slice(offset, end)), isGuess: false });

  for (const readings of splitIntoClauses(source).map(selectReadings)) {
    const ezafeLinks = findEzafeLinks(readings);
    for (const [index, reading] of readings.entries()) {
      appendGap(reading.token.start);
      const word = romanizeReading(reading, index === readings.length - 1);
      const ezafe = ezafeLinks[index] ? getEzafe(word.text) : "";
      append({ ...word, text: word.text + ezafe });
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
    (candidate) => candidate && splitFinalPunctuation(candidate.text)[0] === wording,
  );
  return (
    register &&
    splitFinalPunctuation(register.romanization)[0] + convertPunctuation(punctuation)
  );
}

function splitFinalPunctuation(text: string): [string, string] {
  const wording = text.replace(/[.!?؟]+$/, "");
  return [wording, text.slice(wording.length)];
}

function romanizeReading(
  { token, analysis }: Reading,
  isClauseFinal: boolean,
): RomanizedToken {
  if (token.isNumber) return { text: romanizeNumber(token.text), isGuess: false };
  if (!PERSIAN_LETTER.test(token.text)) return { text: token.text, isGuess: false };
  if (!analysis) return { text: guessRomanization(token.text), isGuess: true };
  const isGuess = analysis.stem.romanization === "";
  const stem = isGuess ? guessRomanization(analysis.stem.spelling) : "";
  const text = stem + analysis.romanization;
  // With no word to link to, a final yeh is a glide: خدای is khodāy.
  const isGlide = isClauseFinal && analysis.features.join() === "ezafe" && /[او]ی$/.test(token.text);
  return { text: isGlide ? text.replace(/-ye$/, "y") : text, isGuess };
}

function getEzafe(romanization: string): string {
  return /[āaeiou]$/.test(romanization) ? "-ye" : "-e";
}

function convertPunctuation(text: string): string {
  return text.replace(PERSIAN_PUNCTUATION, (mark) => LATIN_PUNCTUATION[mark] ?? mark);
}

import { findRows } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

export type EnglishForm =
  | "plural"
  | "subject-3s"
  | "past"
  | "past-participle"
  | "present-participle"
  | "comparative"
  | "superlative"
  | "ordinal";

const ENDS_IN_CONSONANT_Y = /[^aeiou]y$/;
/** One syllable with a short vowel, whose last consonant doubles: stop. */
const SHORT_SYLLABLE = /^(?:[^aeiou]*|s?qu)[aeiou][^aeiouwxy]$/;
/** One syllable, or two ending in y. Longer adjectives take more and most. */
const SHORT_ADJECTIVE = /^[^aeiouy]*[aeiouy]+(?:[^aeiouy]*e?|[^aeiouy]+y)$/;

/** Inflects a lemma. Of several words, it inflects the head: "gave up". */
export function inflectEnglish(lemma: string, form: EnglishForm): string {
  const words = lemma.split(" ");
  if (form === "comparative" || form === "superlative") {
    if (words.length > 1 || !hasSuffixedDegree(lemma)) {
      return `${form === "comparative" ? "more" : "most"} ${lemma}`;
    }
  }
  const headIndex =
    form === "plural" || form === "ordinal" ? findHeadNounIndex(words) : 0;
  return words
    .map((word, index) =>
      index === headIndex
        ? (findIrregularForm(word, form) ?? inflectRegularly(word, form))
        : word,
    )
    .join(" ");
}

export function isUncountable(noun: string): boolean {
  return inflectEnglish(noun, "plural") === noun;
}

function hasSuffixedDegree(adjective: string): boolean {
  return (
    findIrregularForm(adjective, "comparative") !== undefined ||
    (SHORT_ADJECTIVE.test(adjective) && !/..(?:ed|ly)$/.test(adjective))
  );
}

function findHeadNounIndex(words: string[]): number {
  const ofIndex = words.indexOf("of");
  return ofIndex > 0 ? ofIndex - 1 : words.length - 1;
}

function findIrregularForm(
  word: string,
  form: EnglishForm,
): string | undefined {
  return findRows(getTable("english-inflections"), word).find(
    ({ cells }) => cells[1] === form,
  )?.cells[2];
}

function inflectRegularly(word: string, form: EnglishForm): string {
  switch (form) {
    case "plural":
      if (/[^isua]s$/.test(word)) return word;
      return word.endsWith("sis") ? `${word.slice(0, -2)}es` : appendS(word);
    case "subject-3s":
      return appendS(word);
    case "past":
    case "past-participle":
      return appendVowelSuffix(word, "ed");
    case "comparative":
      return appendVowelSuffix(word, "er");
    case "superlative":
      return appendVowelSuffix(word, "est");
    case "ordinal":
      return `${word.replace(/y$/, "ie")}th`;
    case "present-participle":
      if (word.endsWith("ie")) return `${word.slice(0, -2)}ying`;
      return `${doubleConsonant(word).replace(/(.[^eoy])e$/, "$1")}ing`;
  }
}

function appendS(word: string): string {
  if (ENDS_IN_CONSONANT_Y.test(word)) return `${word.slice(0, -1)}ies`;
  return /(?:[sxz]|[cs]h)$/.test(word) ? `${word}es` : `${word}s`;
}

function appendVowelSuffix(word: string, suffix: string): string {
  if (ENDS_IN_CONSONANT_Y.test(word)) return `${word.slice(0, -1)}i${suffix}`;
  return doubleConsonant(word).replace(/e$/, "") + suffix;
}

function doubleConsonant(word: string): string {
  return SHORT_SYLLABLE.test(word) ? word + word.slice(-1) : word;
}

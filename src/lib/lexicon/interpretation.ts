import type {
  GrammaticalFeature,
  PartOfSpeech,
} from "@/src/lib/lexicon/grammar";

/** What a written word is: کتاب‌هایم is کتاب, ketāb, noun, plural + "my". */
export type WordDescription = {
  /** The dictionary form. A Persian verb's is its infinitive. */
  lemma: string;
  /** The lemma's. Null in English, and where the lexicon has none. */
  romanization: string | null;
  partOfSpeech: PartOfSpeech;
  /** Empty if the word is written as its lemma. */
  features: GrammaticalFeature[];
};

/** One way to understand a word, in either language. */
export type Interpretation = {
  word: WordDescription;
  /** Best first, inflected as the word is. */
  translations: string[];
  /** Lower for a likelier interpretation of the same word. */
  cost: number;
};

/** A number, a word, or the words of one lemma, in a text. */
export type Unit = {
  /** The range in the text, in UTF-16 code units. */
  start: number;
  end: number;
  isNumber: boolean;
  /** Returns undefined for a number or an unknown word. */
  interpret(): Interpretation | undefined;
};

export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adj",
  "adv",
  "pron",
  "det",
  "prep",
  "conj",
  "num",
  "interj",
  "particle",
  "name",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const PERSONS = ["1s", "2s", "3s", "1p", "2p", "3p"] as const;

/** Person and number: "1s" is I, "2p" is plural or polite you. */
export type Person = (typeof PERSONS)[number];

export const TENSES = [
  "present",
  "past",
  "imperfect",
  "perfect",
  "pluperfect",
  "future",
  "subjunctive",
  "imperative",
  "past-participle",
  "present-participle",
] as const;

export type Tense = (typeof TENSES)[number];

/**
 * One way in which a word differs from its lemma. The interface localizes each
 * value: کتاب‌هایم has ["plural", "possessive-1s"].
 */
export type GrammaticalFeature =
  | Tense
  | "plural"
  | "comparative"
  | "superlative"
  | "ordinal"
  | "indefinite"
  | "ezafe"
  /** را or its spoken suffix. */
  | "object-marker"
  /** The spoken suffix for هم. */
  | "also"
  | "negative"
  | "spoken"
  /** خواهم, the "will" of the future tense, without its verb. */
  | "auxiliary"
  /** English 's. */
  | "genitive"
  | "contraction"
  /** The subject of a verb: "I". */
  | `subject-${Person}`
  /** The object of a verb or preposition: "me". */
  | `object-${Person}`
  /** "my". */
  | `possessive-${Person}`
  /** "I am". */
  | `copula-${Person}`;

export type PersonRole = "subject" | "object" | "possessive" | "copula";

export function findPerson(
  features: readonly GrammaticalFeature[],
  role: PersonRole,
): Person | undefined {
  return PERSONS.find((person) => features.includes(`${role}-${person}`));
}

export function findTense(
  features: readonly GrammaticalFeature[],
): Tense | undefined {
  return TENSES.find((tense) => features.includes(tense));
}

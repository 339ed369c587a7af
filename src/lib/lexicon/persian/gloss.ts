import {
  inflectEnglish,
  isUncountable,
} from "@/src/lib/lexicon/english/inflection";
import {
  findPerson,
  findTense,
  type GrammaticalFeature,
  type PartOfSpeech,
  type Person,
  type Tense,
} from "@/src/lib/lexicon/grammar";

type Pronouns = Record<
  "subject" | "object" | "possessive" | "reflexive" | "is" | "was",
  string
>;

function createPronouns(words: string): Pronouns {
  const [
    subject = "",
    object = "",
    possessive = "",
    reflexive = "",
    is = "",
    was = "",
  ] = words.split(" ");
  return { subject, object, possessive, reflexive, is, was };
}

const PRONOUNS: Record<Person, Pronouns> = {
  "1s": createPronouns("I me my myself am was"),
  "2s": createPronouns("you you your yourself are were"),
  "3s": createPronouns("he/she him/her his/her himself/herself is was"),
  "1p": createPronouns("we us our ourselves are were"),
  "2p": createPronouns("you you your yourselves are were"),
  "3p": createPronouns("they them their themselves are were"),
};
const OBJECT_PRONOUNS: Record<string, string> = {
  I: "me",
  he: "him",
  she: "her",
  we: "us",
  they: "them",
};
const QUESTION_WORD = /^(?:wh(?:at|o|ere|en|y|ich)|how)\b/;
/** Verbs that English does not use in the progressive. */
const STATIVE_VERB = /^(?:be|can|have|know|like|love|need|want|seem)\b/;
/** Verbs that English does not inflect at all. */
const MODAL_VERB = /^(?:must|should|may|might|will|there)\b/;

/** Renders the features of a Persian word on an equivalent: "my books". */
export function inflectGloss(
  equivalent: string,
  partOfSpeech: PartOfSpeech,
  features: readonly GrammaticalFeature[],
): string {
  const tense = findTense(features);
  const phrase = tense
    ? conjugateVerb(equivalent, tense, features)
    : inflectNominal(equivalent, partOfSpeech, features);
  const object = findPerson(features, "object");
  const withObject = object ? `${phrase} ${PRONOUNS[object].object}` : phrase;
  const clause = addCopula(withObject, partOfSpeech, features);
  return features.includes("also") ? `${clause} too` : clause;
}

function inflectNominal(
  equivalent: string,
  partOfSpeech: PartOfSpeech,
  features: readonly GrammaticalFeature[],
): string {
  const possessor = findPerson(features, "possessive");
  const isPlural = features.includes("plural");
  let phrase = equivalent;
  for (const form of ["comparative", "superlative", "ordinal"] as const) {
    if (features.includes(form)) phrase = inflectEnglish(phrase, form);
  }
  if (partOfSpeech === "verb" && (possessor || isPlural)) {
    phrase = inflectEnglish(phrase, "present-participle");
  }
  if (features.includes("negative")) phrase = `not ${phrase}`;
  if (isPlural && partOfSpeech === "adj") phrase = `${phrase} ones`;
  if (isPlural && ["noun", "num"].includes(partOfSpeech)) {
    phrase = inflectEnglish(phrase, "plural");
  }

  if (possessor) {
    const pronouns = PRONOUNS[possessor];
    if (/^(?:one)?self$/.test(phrase)) return pronouns.reflexive;
    return ["pron", "det", "num"].includes(partOfSpeech) && phrase !== "own"
      ? `${phrase} of ${pronouns.object}`
      : `${pronouns.possessive} ${phrase}`;
  }
  if (features.includes("indefinite") && partOfSpeech === "noun") {
    return isPlural ? `some ${phrase}` : addIndefiniteArticle(phrase);
  }
  return features.includes("object-marker")
    ? (OBJECT_PRONOUNS[phrase] ?? phrase)
    : phrase;
}

function addIndefiniteArticle(noun: string): string {
  if (isUncountable(noun)) return `some ${noun}`;
  const startsWithVowel = /^(?:[aio]|e(?!u)|u(?!ni|s[eu])|ho(?:ur|n))/i.test(
    noun,
  );
  return `${startsWithVowel ? "an" : "a"} ${noun}`;
}

function addCopula(
  phrase: string,
  partOfSpeech: PartOfSpeech,
  features: readonly GrammaticalFeature[],
): string {
  const person = findPerson(features, "copula");
  if (!person) return phrase;
  const { is } = PRONOUNS[person];
  const subject = person === "3s" ? "it" : PRONOUNS[person].subject;
  if (QUESTION_WORD.test(phrase)) return `${phrase} ${is} ${subject}`;
  const isBareNoun =
    partOfSpeech === "noun" &&
    !features.includes("indefinite") &&
    !findPerson(features, "possessive");
  const complement = OBJECT_PRONOUNS[phrase] ?? phrase;
  return `${subject} ${is} ${isBareNoun ? "the " : ""}${complement}`;
}

function conjugateVerb(
  verb: string,
  tense: Tense,
  features: readonly GrammaticalFeature[],
): string {
  const person = findPerson(features, "subject") ?? "3s";
  const { subject, was } = PRONOUNS[person];
  const not = features.includes("negative") ? "not " : "";
  if (MODAL_VERB.test(verb)) return `${verb} ${not}`.trim();
  if (features.includes("auxiliary")) return `${subject} will ${not}`.trim();
  const infinitive = verb === "can" ? "be able to" : verb;
  const participle = inflectEnglish(infinitive, "past-participle");

  switch (tense) {
    case "imperative":
      return `${not && "do not "}${infinitive}`;
    case "subjunctive":
      return `that ${subject} ${not}${infinitive}`;
    case "future":
      return `${subject} will ${not}${infinitive}`;
    case "perfect":
      return `${subject} ${person === "3s" ? "has" : "have"} ${not}${participle}`;
    case "pluperfect":
      return `${subject} had ${not}${participle}`;
    case "past-participle":
    case "present-participle":
      return `${not}${inflectEnglish(infinitive, tense)}`;
    case "imperfect":
      return STATIVE_VERB.test(verb)
        ? conjugateSimpleTense(verb, "past", person, not)
        : `${subject} ${was} ${not}${inflectEnglish(verb, "present-participle")}`;
    case "present":
    case "past":
      return conjugateSimpleTense(verb, tense, person, not);
  }
}

function conjugateSimpleTense(
  verb: string,
  tense: "present" | "past",
  person: Person,
  not: string,
): string {
  const { subject, is, was } = PRONOUNS[person];
  const isPast = tense === "past";
  if (verb === "can") {
    if (isPast) return `${subject} could ${not}`.trim();
    return `${subject} can${not}`.trim();
  }
  if (/^be\b/.test(verb)) {
    return `${subject} ${isPast ? was : is} ${not}${verb.slice(3)}`.trim();
  }
  const inflect = (word: string): string => {
    if (isPast) return inflectEnglish(word, "past");
    return person === "3s" ? inflectEnglish(word, "subject-3s") : word;
  };
  return `${subject} ${not ? `${inflect("do")} not ${verb}` : inflect(verb)}`;
}

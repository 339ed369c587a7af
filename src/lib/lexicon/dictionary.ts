import { parseEquivalents, type WordForm } from "@/src/lib/lexicon/cells";
import { removeDuplicates, sortByCost } from "@/src/lib/lexicon/collections";
import {
  type EnglishEntry,
  findEnglishEntries,
} from "@/src/lib/lexicon/english/entries";
import { interpretFinglishWord } from "@/src/lib/lexicon/finglish/word-analysis";
import type { PartOfSpeech } from "@/src/lib/lexicon/grammar";
import type { WordDescription } from "@/src/lib/lexicon/interpretation";
import { buildEnglishKey } from "@/src/lib/lexicon/keys";
import { interpretWord } from "@/src/lib/lexicon/languages";
import {
  findPersianEntries,
  type PersianEntry,
  readPersianDetails,
} from "@/src/lib/lexicon/persian/entries";
import { detectLanguage, type Language } from "@/src/lib/text/language";

export type DictionarySense = {
  partOfSpeech: PartOfSpeech;
  /** In the other language: English for a Persian headword, and the reverse. */
  definition: string;
  /** The headword's reading in this sense: کرم is kerm or kerem. */
  romanization: string | null;
  /** In the headword's language. */
  example: string | null;
  exampleTranslation: string | null;
};

export type DictionaryEntry = {
  language: Language;
  headword: string;
  /** The reading of the first sense. Null in English, or if it is unknown. */
  romanization: string | null;
  /** Equivalents of the headword, best first. */
  translations: string[];
  senses: DictionarySense[];
  synonyms: string[];
  /** A Persian headword's present stem, broken plural and spoken forms. */
  forms: WordForm[];
};

export type DictionaryLookup = {
  entry: DictionaryEntry;
  /** How the word that was looked up relates to the entry's headword. */
  word: WordDescription;
  /** The translation of the word as it was written: "my books". */
  translation: string;
};

/**
 * Finds the word pack's entry for a word as it is written: نمی‌خریدیم finds
 * خریدن, and "went" finds "go". Persian can be given in Latin letters.
 */
export function lookUpWord(
  text: string,
  language: Language,
): DictionaryLookup | null {
  const isRomanized = language === "fa" && detectLanguage(text) === "en";
  const [best] = isRomanized
    ? interpretFinglishWord(text)
    : interpretWord(text, language);
  return best ? describeWord(best.word, best.translations, language) : null;
}

/** Returns the lemmas that a word can be a form of, likeliest first. */
export function findLemmas(text: string, language: Language): string[] {
  return removeDuplicates(
    interpretWord(text, language).map(({ word }) => word.lemma),
  );
}

/** Builds the lookup of a word, with the senses that fit the word first. */
export function describeWord(
  word: WordDescription,
  [translation = ""]: string[],
  language: Language,
): DictionaryLookup {
  const entry =
    language === "fa" ? buildPersianEntry(word) : buildEnglishEntry(word);
  return { entry, word, translation };
}

function buildPersianEntry(word: WordDescription): DictionaryEntry {
  const entries = sortByCost(
    findPersianEntries(word.lemma)
      .filter(({ lemma }) => lemma === word.lemma)
      .map((entry) => ({
        ...entry,
        cost:
          (entry.romanization === word.romanization ? 0 : 2) +
          (entry.partOfSpeech === word.partOfSpeech ? 0 : 1),
      })),
  );
  const senses = entries.flatMap(listPersianSenses);
  const sameReading = entries
    .filter(({ romanization }) => romanization === word.romanization)
    .map(readPersianDetails);
  return {
    language: "fa",
    headword: word.lemma,
    romanization: word.romanization,
    translations: removeDuplicates(
      senses.map(
        ({ definition }) => parseEquivalents(definition)[0] ?? definition,
      ),
    ),
    senses,
    synonyms: removeDuplicates(sameReading.flatMap(({ synonyms }) => synonyms)),
    forms: removeDuplicates(
      sameReading.flatMap(({ forms }) => forms),
      ({ kind, text }) => kind + text,
    ),
  };
}

function listPersianSenses(entry: PersianEntry): DictionarySense[] {
  return entry.definitions.map((definition, index) => {
    const example = index === 0 ? readPersianDetails(entry).example : null;
    return {
      partOfSpeech: entry.partOfSpeech,
      definition,
      romanization: entry.romanization,
      example: example?.persian ?? null,
      exampleTranslation: example?.english ?? null,
    };
  });
}

function buildEnglishEntry(word: WordDescription): DictionaryEntry {
  const entries = sortByCost(
    findEnglishEntries(buildEnglishKey(word.lemma)).map((entry) => ({
      ...entry,
      cost: entry.partOfSpeech === word.partOfSpeech ? 0 : 1,
    })),
  );
  const synonyms = entries
    .slice(0, 1)
    .flatMap(findEquivalentEntries)
    .flatMap(({ definitions }) => definitions.map(parseEquivalents))
    .filter((equivalents) => equivalents.includes(word.lemma))
    .flat();
  return {
    language: "en",
    headword: word.lemma,
    romanization: null,
    translations: removeDuplicates(
      entries.flatMap(({ equivalents }) => equivalents),
    ),
    senses: entries.map(buildEnglishSense),
    synonyms: removeDuplicates(synonyms).filter(
      (synonym) => synonym !== word.lemma,
    ),
    forms: [],
  };
}

function findEquivalentEntries(entry: EnglishEntry): PersianEntry[] {
  return entry.equivalents
    .flatMap(findPersianEntries)
    .filter(({ partOfSpeech }) => partOfSpeech === entry.partOfSpeech);
}

/** Borrows the example of an equivalent, if its translation has the headword. */
function buildEnglishSense(entry: EnglishEntry): DictionarySense {
  const headword = ` ${buildEnglishKey(entry.headword)} `;
  const example = findEquivalentEntries(entry)
    .map((equivalent) => readPersianDetails(equivalent).example)
    .find((candidate) =>
      ` ${candidate?.english.toLowerCase().replace(/[^a-z']+/g, " ")} `.includes(
        headword,
      ),
    );
  return {
    partOfSpeech: entry.partOfSpeech,
    definition: entry.equivalents.join("، "),
    romanization: null,
    example: example?.english ?? null,
    exampleTranslation: example?.persian ?? null,
  };
}

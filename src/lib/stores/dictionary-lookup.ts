import { getDictionaryKey } from "@/src/lib/data/caches";
import {
  type DictionaryLookup,
  findLemmas,
  lookUpWord,
} from "@/src/lib/lexicon/dictionary";
import { classifyLatinText } from "@/src/lib/lexicon/finglish/detection";
import type { PartOfSpeech } from "@/src/lib/lexicon/grammar";
import type { WordDescription } from "@/src/lib/lexicon/interpretation";
import {
  ApiError,
  type ApiErrorCode,
  type DictionaryEntry,
  getApiErrorCode,
} from "@/src/lib/services/translation-api";
import type { EntryDraft } from "@/src/lib/stores/saved-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import {
  detectLanguage,
  getOtherLanguage,
  type Language,
} from "@/src/lib/text/language";

/** The word pack's abbreviations, as the API spells them. */
export const PART_OF_SPEECH_NAMES = {
  noun: "noun",
  verb: "verb",
  adj: "adjective",
  adv: "adverb",
  pron: "pronoun",
  det: "determiner",
  prep: "preposition",
  conj: "conjunction",
  num: "numeral",
  interj: "interjection",
  particle: "particle",
  name: "name",
} as const satisfies Record<PartOfSpeech, string>;

const MAX_SHOWN_TRANSLATIONS = 4;

export interface FoundWord {
  status: "found";
  word: string;
  language: Language;
  entry: DictionaryEntry;
  offline: boolean;
  /** Set when `word` is an inflected form of the headword. */
  inflection: WordDescription | null;
  /** Other headwords that `word` can be a form of: "saw" is also "see". */
  otherLemmas: string[];
}

export interface MissingWord {
  status: "missing";
  word: string;
  language: Language;
  offline: boolean;
  suggestions: string[];
}

export interface LookupOutcome {
  /** Null when the request failed and nothing is stored. */
  result: FoundWord | MissingWord | null;
  errorCode: ApiErrorCode | null;
}

export function formatTranslations(
  translations: readonly string[],
  language: Language,
): string {
  return translations
    .slice(0, MAX_SHOWN_TRANSLATIONS)
    .join(language === "fa" ? "، " : ", ");
}

export function createWordDraft(
  language: Language,
  {
    headword,
    translations,
  }: Pick<DictionaryEntry, "headword" | "translations">,
  offline: boolean,
): EntryDraft {
  return {
    kind: "dictionary",
    sourceLang: language,
    sourceText: headword,
    targetText: formatTranslations(translations, getOtherLanguage(language)),
    origin: "typed",
    offline,
  };
}

function convertPackEntry({ entry }: DictionaryLookup): DictionaryEntry {
  return {
    headword: entry.headword,
    phonetic: entry.romanization,
    audioUrl: null,
    senses: entry.senses.map((sense) => ({
      partOfSpeech: PART_OF_SPEECH_NAMES[sense.partOfSpeech],
      definition: sense.definition,
      example: sense.example,
      exampleTranslation: sense.exampleTranslation ?? undefined,
    })),
    synonyms: entry.synonyms,
    translations: entry.translations,
    forms: entry.forms,
  };
}

async function fetchEntry(
  { services, caches }: StoreContext,
  language: Language,
  word: string,
  signal: AbortSignal,
): Promise<DictionaryEntry> {
  const entry = { ...(await services.api.lookUpWord(language, word, signal)) };
  if (entry.translations.length === 0) {
    // The lexicon lacks rare headwords, so the engine translates them. The definitions are worth showing without it.
    const target = getOtherLanguage(language);
    entry.translations = await services.api
      .translate({ source: language, target, text: entry.headword }, signal)
      .then(
        ({ targetText }) => [targetText],
        () => [],
      );
  }
  if (!signal.aborted) {
    const fetchedAt = services.getCurrentTime().toISOString();
    caches.dictionary
      .set(getDictionaryKey(language, entry.headword), {
        ...entry,
        lang: language,
        fetchedAt,
      })
      .catch(() => undefined);
  }
  return entry;
}

async function findStoredEntry(
  { caches }: StoreContext,
  language: Language,
  word: string,
  packLookup: DictionaryLookup | null,
): Promise<DictionaryEntry | null> {
  for (const headword of new Set([word, packLookup?.word.lemma ?? word])) {
    const key = getDictionaryKey(language, headword);
    const cached = await caches.dictionary.get(key).catch(() => null);
    if (cached) return cached;
  }
  return packLookup && convertPackEntry(packLookup);
}

/** Asks the server, then the cache, then the word pack. `word` must be normalized. */
export async function requestDictionaryEntry(
  context: StoreContext,
  language: Language,
  word: string,
  signal: AbortSignal,
): Promise<LookupOutcome> {
  const packLookup = lookUpWord(word, language);
  // Persian morphology lives in the app, so the server gets the lemma.
  const requestedWord =
    language === "fa" ? (packLookup?.word.lemma ?? word) : word;

  let entry: DictionaryEntry | null = null;
  let failure: unknown = null;
  if (context.network.getState().isOnline) {
    try {
      entry = await fetchEntry(context, language, requestedWord, signal);
    } catch (error) {
      failure = error;
    }
  }
  const isNotFound = getApiErrorCode(failure) === "word_not_found";
  const errorCode = failure && !isNotFound ? getApiErrorCode(failure) : null;
  const offline = !entry && !isNotFound;
  entry ??= await findStoredEntry(context, language, word, packLookup);

  if (entry) {
    const { headword } = entry;
    const isInflected =
      packLookup?.word.lemma === headword &&
      packLookup.word.features.length > 0;
    const result: FoundWord = {
      ...{ status: "found", word, language, entry, offline },
      inflection: isInflected ? packLookup.word : null,
      otherLemmas: findLemmas(word, language)
        .filter((lemma) => lemma.toLowerCase() !== headword.toLowerCase())
        .slice(0, MAX_SHOWN_TRANSLATIONS),
    };
    return { result, errorCode };
  }

  const isRomanizedPersian =
    language === "en" &&
    detectLanguage(word) === "en" &&
    classifyLatinText(word) === "finglish" &&
    lookUpWord(word, "fa") !== null;
  if (isRomanizedPersian) {
    return requestDictionaryEntry(context, "fa", word, signal);
  }
  if (errorCode) return { result: null, errorCode };
  const suggestions =
    (failure instanceof ApiError && failure.details.suggestions) || [];
  return {
    result: { status: "missing", word, language, offline, suggestions },
    errorCode,
  };
}

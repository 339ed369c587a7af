import type {
  DictionaryEntry,
  FetchResponse,
  TranslateRequest,
  TranslateResponse,
} from "@/src/lib/services/translation-api";

const SENTENCE_PAIRS = [
  { en: "Where is the station?", fa: "ایستگاه کجاست؟" },
  { en: "Where is the train station?", fa: "ایستگاه قطار کجاست؟" },
  { en: "How much is this rug?", fa: "این قالی چند است؟" },
  { en: "How far is it to the airport?", fa: "تا فرودگاه چقدر راه است؟" },
  { en: "It is two million tomans.", fa: "دو میلیون تومان است." },
  { en: "Good morning.", fa: "صبح بخیر." },
];

const DICTIONARY_ENTRIES: DictionaryEntry[] = [
  {
    headword: "book",
    phonetic: "/bʊk/",
    audioUrl: null,
    senses: [
      {
        partOfSpeech: "noun",
        definition: "a set of printed pages",
        example: "She is reading a good book.",
      },
      { partOfSpeech: "verb", definition: "reserve in advance", example: null },
    ],
    synonyms: ["volume"],
    translations: ["کتاب", "رزرو کردن"],
  },
  {
    headword: "کتاب",
    phonetic: "ketāb",
    audioUrl: null,
    senses: [{ partOfSpeech: "noun", definition: "book", example: null }],
    synonyms: [],
    translations: ["book"],
  },
];

export const CANNED_PAGE: FetchResponse = {
  title: "یک روز در اصفهان",
  text: "صبح زود به میدان نقش جهان رفتیم. هوا خنک بود.\n\nظهر در یک رستوران قدیمی بریانی خوردیم.",
  truncated: false,
  partCount: 1,
};

/** Knows a few sentences. Any other line comes back after a prefix in the target language. */
export function getCannedTranslation({
  source,
  target,
  text,
}: TranslateRequest): TranslateResponse {
  const prefix = target === "fa" ? "ترجمهٔ" : "Translation of";
  const translateLine = (line: string): string =>
    SENTENCE_PAIRS.find((pair) => pair[source] === line)?.[target] ??
    `${prefix} ${line}`;
  return { targetText: text.replace(/^.+$/gm, translateLine) };
}

export function findCannedEntry(word: string): DictionaryEntry | undefined {
  return DICTIONARY_ENTRIES.find(
    ({ headword }) => headword === word.toLowerCase(),
  );
}

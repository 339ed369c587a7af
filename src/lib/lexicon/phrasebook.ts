import { removeDuplicates } from "@/src/lib/lexicon/collections";
import { buildFinglishKey, buildPhraseKey } from "@/src/lib/lexicon/keys";
import {
  findRows,
  findRowsByPrefix,
  hasKeyPrefix,
  parseOffset,
  readRow,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";
import type { Language } from "@/src/lib/text/language";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { segmentWords } from "@/src/lib/text/words";

/** The topics in the order in which they are shown. Reading it loads nothing. */
export const PHRASE_TOPICS = [
  "greetings",
  "transport",
  "restaurant",
  "money",
  "hotel",
  "emergency",
  "basics",
  "directions",
  "shopping",
  "health",
  "allergy",
  "phone",
  "chat",
  "signs",
  "taarof",
  "idioms",
] as const;

export type PhraseTopic = (typeof PHRASE_TOPICS)[number];

export type Register = "written" | "spoken";

export type Phrase = Record<
  Register,
  { text: string; romanization: string }
> & {
  /** Unique in one version of the word pack; not for storage. */
  id: string;
  topic: PhraseTopic;
  /** The phrase in English, or what an idiom really means. */
  english: string;
  /** A note on the phrase's use, by interface language. */
  note: Record<Language, string> | null;
};

const IDIOMATIC_TOPICS: PhraseTopic[] = ["taarof", "idioms"];
const MIN_ROMANIZED_QUERY_LENGTH = 4;

export function getTopicPhrases(topic: PhraseTopic): Phrase[] {
  return findRows(getTable("phrases"), topic).map(parsePhrase);
}

/** Finds the phrases that contain query in English, Persian or romanization. */
export function searchPhrases(query: string): Phrase[] {
  const terms = buildSearchKey(query)
    .split(" ")
    .map(buildPhraseKey)
    .filter((term) => term !== "");
  if (terms.length === 0) return [];
  const romanizedQuery = buildFinglishKey(query);
  const rows = findRowsByPrefix(getTable("phrases"), "");
  const direct = rows.filter(({ cells }) =>
    terms.every((term) => cells[8]?.includes(term)),
  );
  const romanized = rows.filter(
    ({ cells }) =>
      romanizedQuery.length >= MIN_ROMANIZED_QUERY_LENGTH &&
      ` ${cells[9]}`.includes(` ${romanizedQuery}`),
  );
  return removeDuplicates([...direct, ...romanized]).map(parsePhrase);
}

/** Returns the phrase that the whole text is, apart from case and punctuation. */
export function findPhrase(text: string, language: Language): Phrase | null {
  return readPhrases(`${language}:${buildPhraseKey(text)}`)[0] ?? null;
}

/**
 * Finds the idioms and taarof formulas in Persian text, each with its note.
 * Pass the Persian side of a translation, whether it is the source or the target.
 */
export function findIdioms(persianText: string): Phrase[] {
  const idioms = splitIntoRuns(persianText).flatMap((words) => {
    const found: Phrase[] = [];
    for (let index = 0; index < words.length;) {
      const match = matchLongestIdiom(words, index);
      // One word is an idiom only when it stands alone: چشم is also "eye".
      if (match && (match.wordCount > 1 || words.length === 1))
        found.push(match.idiom);
      index += match?.wordCount ?? 1;
    }
    return found;
  });
  return removeDuplicates(idioms, ({ id }) => id);
}

/** Returns the keys of the words, in runs that only sentence punctuation ends. */
function splitIntoRuns(text: string): string[][] {
  return buildSearchKey(text.replaceAll("\n", "."))
    .split(/[.!?؟:؛]/)
    .flatMap((sentence) => {
      const clauses = sentence.split(/[,،]/);
      return clauses.length > 1 ? [sentence, ...clauses] : clauses;
    })
    .map((run) =>
      segmentWords(run)
        .filter(({ kind }) => kind !== "other")
        .map((segment) => segment.text),
    );
}

function matchLongestIdiom(
  words: string[],
  start: number,
): { idiom: Phrase; wordCount: number } | undefined {
  let match: { idiom: Phrase; wordCount: number } | undefined;
  let key = "fa:";
  for (let index = start; index < words.length; index++) {
    key += words[index] ?? "";
    if (!hasKeyPrefix(getTable("phrase-keys"), key)) break;
    const idiom = readPhrases(key).find(
      ({ topic, note }) => note && IDIOMATIC_TOPICS.includes(topic),
    );
    if (idiom) match = { idiom, wordCount: index - start + 1 };
  }
  return match;
}

function readPhrases(key: string): Phrase[] {
  return findRows(getTable("phrase-keys"), key).map(({ cells }) =>
    parsePhrase(readRow(getTable("phrases"), parseOffset(cells[1]))),
  );
}

function parsePhrase({ offset, cells }: TableRow): Phrase {
  const [
    topic,
    english = "",
    written = "",
    writtenRomanization = "",
    spoken = "",
    spokenRomanization = "",
    en,
    fa,
  ] = cells;
  return {
    id: String(offset),
    topic: topic as PhraseTopic,
    english,
    written: { text: written, romanization: writtenRomanization },
    spoken: { text: spoken, romanization: spokenRomanization },
    note: en && fa ? { en, fa } : null,
  };
}

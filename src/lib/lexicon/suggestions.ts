import { parseEquivalents } from "@/src/lib/lexicon/cells";
import { removeDuplicates, sortByCost } from "@/src/lib/lexicon/collections";
import { findEnglishEntriesByPrefix } from "@/src/lib/lexicon/english/entries";
import { measureSpellingDistance } from "@/src/lib/lexicon/finglish/spelling-distance";
import { findStemsByFinglishPrefix } from "@/src/lib/lexicon/finglish/word-analysis";
import {
  buildEnglishKey,
  buildFinglishKey,
  buildPersianKey,
  normalizeFinglish,
} from "@/src/lib/lexicon/keys";
import { MAX_WORD_LENGTH } from "@/src/lib/lexicon/languages";
import {
  findPersianEntriesByPrefix,
  type PersianEntry,
  readPersianEntry,
} from "@/src/lib/lexicon/persian/entries";
import { analyzePersianWord } from "@/src/lib/lexicon/persian/word-analysis";
import { detectLanguage, type Language } from "@/src/lib/text/language";
import { normalizeText } from "@/src/lib/text/normalization";

export type Suggestion = {
  language: Language;
  headword: string;
  romanization: string | null;
  /** The best equivalent in the other language. */
  translation: string;
};

type RankedSuggestion = { suggestion: Suggestion; cost: number };

const EXACT_MATCH_COST = -20;
/** Latin letters are English first, and Persian romanization second. */
const ROMANIZED_COST = 6;
const MIN_ROMANIZED_LENGTH = 3;
const MAX_ROMANIZED_DISTANCE = 3;

/**
 * Suggests headwords for what has been typed so far, commonest first. Latin
 * letters also find Persian headwords by romanization: "ketab" finds کتاب.
 */
export function suggestHeadwords(prefix: string, limit = 8): Suggestion[] {
  const language = detectLanguage(prefix);
  if (!language || prefix.length > MAX_WORD_LENGTH) return [];
  const text = normalizeText(prefix);
  const ranked =
    language === "fa"
      ? suggestPersian(text)
      : [...suggestEnglish(text), ...suggestRomanized(text)];
  return removeDuplicates(
    sortByCost(ranked).map(({ suggestion }) => suggestion),
    ({ headword }) => headword,
  ).slice(0, limit);
}

function suggestEnglish(prefix: string): RankedSuggestion[] {
  const key = buildEnglishKey(prefix);
  if (key === "") return [];
  return findEnglishEntriesByPrefix(prefix).map(
    ({ headword, equivalents: [translation = ""], cost }) => ({
      suggestion: { language: "en", headword, romanization: null, translation },
      cost: headword.toLowerCase() === key ? EXACT_MATCH_COST : cost,
    }),
  );
}

function suggestPersian(prefix: string): RankedSuggestion[] {
  if (buildPersianKey(prefix) === "") return [];
  const lemmas = analyzePersianWord(prefix)
    .slice(0, 2)
    .map(({ stem, cost }) =>
      rankPersian(
        readPersianEntry(stem.entryOffset),
        cost + EXACT_MATCH_COST / 4,
      ),
    );
  const completions = findPersianEntriesByPrefix(prefix).map((entry) =>
    rankPersian(
      entry,
      entry.cost + (entry.lemma === prefix ? EXACT_MATCH_COST : 0),
    ),
  );
  return [...lemmas, ...completions];
}

function suggestRomanized(prefix: string): RankedSuggestion[] {
  const typed = normalizeFinglish(prefix);
  if (typed.length < MIN_ROMANIZED_LENGTH) return [];
  const key = buildFinglishKey(prefix);
  return findStemsByFinglishPrefix(key).flatMap((stem) => {
    if (stem.stemClass === "present" || stem.ending === "elided") return [];
    const isExact = buildFinglishKey(stem.romanization) === key;
    const romanization = normalizeFinglish(stem.romanization);
    const distance = measureSpellingDistance(
      typed,
      isExact ? romanization : romanization.slice(0, typed.length),
    );
    if (distance > MAX_ROMANIZED_DISTANCE) return [];
    const cost = stem.cost + distance + (isExact ? 0 : ROMANIZED_COST);
    return rankPersian(readPersianEntry(stem.entryOffset), cost);
  });
}

function rankPersian(entry: PersianEntry, cost: number): RankedSuggestion {
  const [definition = ""] = entry.definitions;
  return {
    suggestion: {
      language: "fa",
      headword: entry.lemma,
      romanization: entry.romanization,
      translation: parseEquivalents(definition)[0] ?? definition,
    },
    cost,
  };
}

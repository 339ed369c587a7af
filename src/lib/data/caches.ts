import * as v from "valibot";

import { BoundedCache } from "@/src/lib/data/bounded-cache";
import type { Database } from "@/src/lib/data/database";
import {
  annotationFields,
  languageSchema,
  type SavedRecords,
  timestampSchema,
} from "@/src/lib/data/records";
import type { Services } from "@/src/lib/services/services";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";

export const TRANSLATION_CACHE_CAPACITY = 2000;
const DICTIONARY_CACHE_CAPACITY = 1000;

const cachedTranslationSchema = v.object({
  targetText: v.string(),
  at: timestampSchema,
  ...annotationFields,
});

const dictionaryResultSchema = v.object({
  lang: languageSchema,
  headword: v.string(),
  phonetic: v.nullable(v.string()),
  audioUrl: v.nullable(v.string()),
  senses: v.array(
    v.object({
      partOfSpeech: v.string(),
      definition: v.string(),
      example: v.nullable(v.string()),
      exampleTranslation: v.optional(v.string()),
    }),
  ),
  synonyms: v.array(v.string()),
  translations: v.array(v.string()),
  forms: v.optional(
    v.array(
      v.object({
        kind: v.picklist(["stem", "plural", "spoken", "spokenstem", "variant"]),
        text: v.string(),
        romanization: v.string(),
      }),
    ),
  ),
  fetchedAt: timestampSchema,
});

export type CachedTranslation = v.InferOutput<typeof cachedTranslationSchema>;
export type DictionaryResult = v.InferOutput<typeof dictionaryResultSchema>;

export function getDictionaryKey(lang: Language, word: string): string {
  return `${lang}:${word.toLowerCase()}`;
}

/** The stored answers of the server, for offline use. */
export class Caches {
  readonly translations: BoundedCache<CachedTranslation>;
  readonly dictionary: BoundedCache<DictionaryResult>;

  constructor(
    database: Database,
    private readonly hashText: Services["hashText"],
  ) {
    this.translations = new BoundedCache({
      database,
      name: "translation",
      capacity: TRANSLATION_CACHE_CAPACITY,
      schema: cachedTranslationSchema,
    });
    this.dictionary = new BoundedCache({
      database,
      name: "dictionary",
      capacity: DICTIONARY_CACHE_CAPACITY,
      schema: dictionaryResultSchema,
    });
  }

  /** `sourceText` must be normalized. */
  getTranslationKey(sourceLang: Language, sourceText: string): Promise<string> {
    return this.hashText(
      `${sourceLang}-${getOtherLanguage(sourceLang)}:${sourceText}`,
    );
  }

  /** Removes the cached answers to the texts of `records`. */
  async removeMatching({ entries, turns }: SavedRecords): Promise<void> {
    const translationKeys = await Promise.all([
      ...entries.map((entry) =>
        this.getTranslationKey(entry.sourceLang, entry.sourceText),
      ),
      ...turns.map((turn) =>
        this.getTranslationKey(turn.speaker, turn.original),
      ),
    ]);
    await this.translations.remove(translationKeys);
    await this.dictionary.remove(
      entries
        .filter((entry) => entry.kind === "dictionary")
        .map((entry) => getDictionaryKey(entry.sourceLang, entry.sourceText)),
    );
  }

  async clear(): Promise<void> {
    await this.translations.clear();
    await this.dictionary.clear();
  }
}

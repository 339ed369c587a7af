import type { Annotations } from "@/src/lib/data/records";
import {
  type OfflineTranslation,
  translateOffline,
} from "@/src/lib/lexicon/offline-translation";
import {
  type ApiErrorCode,
  getApiErrorCode,
} from "@/src/lib/services/translation-api";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";

export interface TranslationSource {
  sourceLang: Language;
  /** Normalized. */
  sourceText: string;
}

export interface Translation extends TranslationSource, Annotations {
  targetText: string;
  offline: boolean;
}

export interface TranslationOutcome {
  /** The server's answer, else the offline lookup's, else null. */
  translation: Translation | null;
  /** Set when the word pack answered. */
  wordPackMatch: OfflineTranslation | null;
  /** Set when a request was made and failed. */
  errorCode: ApiErrorCode | null;
}

type StoredAnswer = Annotations & { targetText: string };

async function findInCache(
  { caches }: StoreContext,
  { sourceLang, sourceText }: TranslationSource,
): Promise<StoredAnswer | null> {
  const key = await caches.getTranslationKey(sourceLang, sourceText);
  return caches.translations.get(key);
}

async function findInSaved(
  { saved }: StoreContext,
  { sourceLang, sourceText }: TranslationSource,
): Promise<StoredAnswer | null> {
  const { entries, turns } = await saved.getState().loadRecords();
  const lowerCaseText = sourceText.toLowerCase();
  const isSameSource = (language: Language, text: string): boolean =>
    language === sourceLang &&
    text.length === sourceText.length &&
    text.toLowerCase() === lowerCaseText;

  const entry = entries.find(
    (candidate) =>
      candidate.targetText !== "" &&
      isSameSource(candidate.sourceLang, candidate.sourceText),
  );
  if (entry) return entry;
  const turn = turns.find(
    (candidate) =>
      candidate.translated !== "" &&
      isSameSource(candidate.speaker, candidate.original),
  );
  return turn ? { ...turn, targetText: turn.translated } : null;
}

/** Tries the cache, then History and Favorites, then the word pack and the phrasebook. */
async function lookUpOffline(
  context: StoreContext,
  source: TranslationSource,
): Promise<Omit<TranslationOutcome, "errorCode">> {
  const stored =
    (await findInCache(context, source).catch(() => null)) ??
    (await findInSaved(context, source));
  const match = translateOffline(source.sourceText, source.sourceLang);
  const answer: StoredAnswer | null = stored ?? match;
  if (!answer) return { translation: null, wordPackMatch: null };
  const { targetText, notes, unverifiedNumbers } = answer;
  return {
    translation: {
      ...source,
      ...{ targetText, notes, unverifiedNumbers, offline: true },
    },
    // A stored answer that came from the word pack keeps its "word by word" label.
    wordPackMatch: match?.targetText === targetText ? match : null,
  };
}

/** Asks the server, and falls back to the offline lookup when there is no connection or the request fails. */
export async function requestTranslation(
  context: StoreContext,
  source: TranslationSource,
  signal?: AbortSignal,
): Promise<TranslationOutcome> {
  if (!context.network.getState().isOnline) {
    return { ...(await lookUpOffline(context, source)), errorCode: null };
  }
  try {
    const { targetText, notes, unverifiedNumbers } =
      await context.services.api.translate(
        {
          source: source.sourceLang,
          target: getOtherLanguage(source.sourceLang),
          text: source.sourceText,
        },
        signal,
      );
    return {
      translation: {
        ...source,
        ...{ targetText, notes, unverifiedNumbers, offline: false },
      },
      wordPackMatch: null,
      errorCode: null,
    };
  } catch (error) {
    const fallback = signal?.aborted
      ? { translation: null, wordPackMatch: null }
      : await lookUpOffline(context, source);
    return { ...fallback, errorCode: getApiErrorCode(error) };
  }
}

/** Stores a server's answer for offline use. A failure is not shown: the History entry holds the same answer. */
export async function cacheTranslation(
  { caches, services }: StoreContext,
  translation: Translation,
): Promise<void> {
  if (translation.offline) return;
  const { sourceLang, sourceText, targetText, notes, unverifiedNumbers } =
    translation;
  const at = services.getCurrentTime().toISOString();
  const key = await caches.getTranslationKey(sourceLang, sourceText);
  await caches.translations
    .set(key, { targetText, notes, unverifiedNumbers, at })
    .catch(() => undefined);
}

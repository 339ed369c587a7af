import { createStore, type StoreApi } from "zustand";

import {
  createWordDraft,
  type FoundWord,
  type MissingWord,
  requestDictionaryEntry,
} from "@/src/lib/stores/dictionary-lookup";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { detectLanguage, type Language } from "@/src/lib/text/language";
import { normalizeText } from "@/src/lib/text/normalization";

/** The server's limit for `word`. */
export const MAX_WORD_LENGTH = 100;

export type DictionaryOutput =
  { status: "none" | "loading" } | FoundWord | MissingWord;

interface DictionaryState {
  language: Language;
  query: string;
  output: DictionaryOutput;
  /** Typing in the other script switches the language. */
  editQuery: (query: string) => void;
  /** Looks the query up again if it is in Latin letters, which can be either language. */
  setLanguage: (language: Language) => void;
  submitQuery: () => Promise<void>;
  /** Looks `word` up in the language of its script. */
  openWord: (word: string) => Promise<void>;
}

export type DictionaryStore = StoreApi<DictionaryState>;

export function createDictionaryStore(context: StoreContext): DictionaryStore {
  const { toast, saved, addCleanup } = context;
  let activeRequest: AbortController | undefined;
  addCleanup(() => activeRequest?.abort());

  return createStore<DictionaryState>((set, get) => ({
    language: "en",
    query: "",
    output: { status: "none" },
    editQuery(query) {
      activeRequest?.abort();
      const language = detectLanguage(query) ?? get().language;
      set({ query, language, output: { status: "none" } });
    },
    setLanguage(language) {
      const { query, editQuery, submitQuery } = get();
      if (language === get().language) return;
      const isLatin = detectLanguage(query) === "en";
      if (!isLatin) editQuery("");
      set({ language });
      if (isLatin) void submitQuery();
    },
    openWord(word) {
      get().editQuery(word);
      return get().submitQuery();
    },
    async submitQuery() {
      const { query, language, submitQuery } = get();
      const word = normalizeText(query);
      if (word === "") return;
      activeRequest?.abort();
      activeRequest = new AbortController();
      const { signal } = activeRequest;
      toast.getState().hideToast();
      set({ output: { status: "loading" } });

      const { result, errorCode } = await requestDictionaryEntry(
        context,
        language,
        word,
        signal,
      );
      if (signal.aborted) return;
      set({
        output: result ?? { status: "none" },
        language: result?.language ?? language,
      });
      if (errorCode) {
        toast.getState().showApiError(errorCode, () => void submitQuery());
      } else if (result?.status === "found") {
        await saved
          .getState()
          .recordEntry(
            createWordDraft(result.language, result.entry, result.offline),
          );
      }
    },
  }));
}

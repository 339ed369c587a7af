import { createStore, type StoreApi } from "zustand";

import { suggestPersianScript } from "@/src/lib/lexicon/finglish/detection";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { type TranslatorStore } from "@/src/lib/stores/translator-store";
import { isTooLong } from "@/src/lib/text/length";

/** The conversion runs in a pause of typing, never on a keystroke. */
const TYPING_PAUSE_MS = 300;

interface FinglishState {
  /** The translator's text in Persian script, if it is Persian in Latin letters. */
  suggestion: string | null;
  /** Puts the suggestion in the input, where the user can edit it before translating. */
  acceptSuggestion: () => void;
}

export type FinglishStore = StoreApi<FinglishState>;

function getSuggestion(text: string): string | null {
  return text === "" || isTooLong(text) ? null : suggestPersianScript(text);
}

export function createFinglishStore(
  { addCleanup }: StoreContext,
  translator: TranslatorStore,
): FinglishStore {
  const store = createStore<FinglishState>((set) => ({
    suggestion: null,
    acceptSuggestion() {
      // The shown suggestion can be a few keystrokes behind.
      const { text, origin, fillInput } = translator.getState();
      const persianText = getSuggestion(text);
      if (persianText)
        fillInput({ text: persianText, sourceLang: "fa", origin });
      set({ suggestion: null });
    },
  }));

  let timer: ReturnType<typeof setTimeout> | undefined;
  translator.subscribe(({ text }, previous) => {
    if (text === previous.text) return;
    clearTimeout(timer);
    timer = setTimeout(
      () => store.setState({ suggestion: getSuggestion(text) }),
      text === "" ? 0 : TYPING_PAUSE_MS,
    );
  });
  addCleanup(() => clearTimeout(timer));
  return store;
}

import { createStore, type StoreApi } from "zustand";

import {
  lookUpWordInText,
  type WordInText,
} from "@/src/lib/lexicon/word-in-text";

interface WordSheetState {
  word: WordInText | null;
  /** Opens the word at `offset`, in the sense that its neighbours in `text` call for. */
  openWordAt: (text: string, offset: number) => void;
  closeWord: () => void;
}

export type WordSheetStore = StoreApi<WordSheetState>;

export function createWordSheetStore(): WordSheetStore {
  return createStore<WordSheetState>((set) => ({
    word: null,
    openWordAt: (text, offset) => set({ word: lookUpWordInText(text, offset) }),
    closeWord: () => set({ word: null }),
  }));
}

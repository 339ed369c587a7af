import { createStore, type StoreApi } from "zustand";

import type { StoreContext } from "@/src/lib/stores/store-context";
import type { Language } from "@/src/lib/text/language";

export interface SpeechItem {
  text: string;
  language: Language;
  /** A recording to play in place of the device's voice. */
  audioUrl?: string | null;
}

interface SpeechState {
  activeItem: SpeechItem | null;
  /** Stops what is being spoken, then resolves when `item` has ended. */
  speakItem: (item: SpeechItem) => Promise<void>;
  stopSpeech: () => Promise<void>;
}

export type SpeechStore = StoreApi<SpeechState>;

export function createSpeechStore({
  services: { synthesizer },
  settings,
}: StoreContext): SpeechStore {
  return createStore<SpeechState>((set, get) => ({
    activeItem: null,
    async speakItem(item) {
      await synthesizer.stop();
      set({ activeItem: item });
      await synthesizer.speak({
        text: item.text,
        language: item.language,
        rate: settings.getState().settings.speechRate,
      });
      if (get().activeItem === item) set({ activeItem: null });
    },
    async stopSpeech() {
      set({ activeItem: null });
      await synthesizer.stop();
    },
  }));
}

import {
  createSpeechStore,
  type SpeechStore,
} from "@/src/lib/stores/speech-store";
import type { StoreContext } from "@/src/lib/stores/store-context";

export interface VoiceStores {
  speech: SpeechStore;
}

export function createVoiceStores(context: StoreContext): VoiceStores {
  return { speech: createSpeechStore(context) };
}

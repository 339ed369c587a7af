import {
  type ConversationStore,
  createConversationStore,
} from "@/src/lib/stores/conversation-store";
import {
  createListeningStore,
  type ListeningStore,
} from "@/src/lib/stores/listening-store";
import { createCapabilityCheck } from "@/src/lib/stores/server-capabilities";
import {
  createSpeechStore,
  type SpeechStore,
} from "@/src/lib/stores/speech-store";
import type { StoreContext } from "@/src/lib/stores/store-context";

export interface VoiceStores {
  speech: SpeechStore;
  listening: ListeningStore;
  conversation: ConversationStore;
}

export function createVoiceStores(context: StoreContext): VoiceStores {
  const hasCapability = createCapabilityCheck(context);
  const speech = createSpeechStore(context, hasCapability);
  return {
    speech,
    listening: createListeningStore(context, hasCapability, speech),
    conversation: createConversationStore(context, speech),
  };
}

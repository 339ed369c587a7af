import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/src/lib/services/translation-api";
import { speakInBasicVoice } from "@/src/lib/stores/basic-voice";
import type { CapabilityCheck } from "@/src/lib/stores/server-capabilities";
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
  /** Set while the user is told that the phone has no voice for `item`. */
  missingVoice: { item: SpeechItem; offersBasicVoice: boolean } | null;
  /** Stops what is being spoken, then resolves when `item` has ended. */
  speakItem: (item: SpeechItem) => Promise<void>;
  /** Speaks the item after those queued earlier, whichever resolves first. Null gives up its position. */
  queueItem: (pendingItem: Promise<SpeechItem | null>) => void;
  /** Stops what is being spoken and empties the queue. */
  stopSpeech: () => void;
  /** Stops `item` if it is being spoken. */
  stopItem: (item: SpeechItem) => void;
  /** While suspended nothing is spoken, and the queue waits. */
  setSuspended: (isSuspended: boolean) => void;
  dismissMissingVoice: () => void;
  /** Stores the choice, and speaks the item that had no voice. */
  acceptBasicVoice: () => Promise<void>;
}

export type SpeechStore = StoreApi<SpeechState>;

/** `item` is undefined until its promise has resolved. */
interface QueueSlot {
  item?: SpeechItem | null;
}

/** Resolves to false if the item has no recording that plays and its language has no voice. */
async function playItem(
  { services, settings, network }: StoreContext,
  hasCapability: CapabilityCheck,
  { text, language, audioUrl }: SpeechItem,
  signal: AbortSignal,
): Promise<boolean> {
  const { speechRate: rate, basicVoice } = settings.getState().settings;
  if (audioUrl && network.getState().isOnline) {
    const wasPlayed = await services.audioPlayer
      .playUrl(audioUrl, rate, signal)
      .then(
        () => true,
        () => false,
      );
    if (wasPlayed) return true;
  }
  const utterance = { text, language, rate };
  if (await services.synthesizer.hasVoice(language)) {
    if (!signal.aborted) await services.synthesizer.speak(utterance, signal);
    return true;
  }
  if (language === "fa" && basicVoice && (await hasCapability("speech"))) {
    if (!signal.aborted) await speakInBasicVoice(services, utterance, signal);
    return true;
  }
  return false;
}

export function createSpeechStore(
  context: StoreContext,
  hasCapability: CapabilityCheck,
): SpeechStore {
  const { services, settings, toast, addCleanup } = context;
  let playback: AbortController | undefined;
  let queue: QueueSlot[] = [];
  let isSuspended = false;
  let isForeground = true;
  /** Queued items report a missing voice once a launch, not on every turn of a conversation. */
  const reportedLanguages = new Set<Language>();

  const store = createStore<SpeechState>((set, get) => {
    function interruptPlayback(): void {
      playback?.abort();
      set({ activeItem: null });
    }

    async function reportMissingVoice(item: SpeechItem): Promise<void> {
      reportedLanguages.add(item.language);
      set({ missingVoice: { item, offersBasicVoice: false } });
      const offersBasicVoice =
        item.language === "fa" && (await hasCapability("speech"));
      if (get().missingVoice?.item !== item) return;
      set({ missingVoice: { item, offersBasicVoice } });
    }

    function reportFailure(item: SpeechItem, error: unknown): void {
      toast.getState().showToast({
        messageKey:
          error instanceof ApiError ? `errors.${error.code}` : "speech.failed",
        action: {
          labelKey: "common.retry",
          onPress: () => void get().speakItem(item),
        },
      });
    }

    async function startPlayback(
      item: SpeechItem,
      reportsMissingVoice: boolean,
    ): Promise<void> {
      if (isSuspended || !isForeground) return;
      playback?.abort();
      playback = new AbortController();
      const { signal } = playback;
      set({ activeItem: item });
      try {
        const hasVoice = await playItem(context, hasCapability, item, signal);
        if (!hasVoice && reportsMissingVoice && !signal.aborted) {
          void reportMissingVoice(item);
        }
      } catch (error) {
        if (!signal.aborted) reportFailure(item, error);
      }
      if (signal.aborted) return;
      set({ activeItem: null });
      advanceQueue();
    }

    function advanceQueue(): void {
      while (!isSuspended && !get().activeItem) {
        const item = queue[0]?.item;
        if (item === undefined) return;
        queue.shift();
        if (item) {
          void startPlayback(item, !reportedLanguages.has(item.language));
        }
      }
    }

    return {
      activeItem: null,
      missingVoice: null,
      speakItem: (item) => startPlayback(item, true),
      queueItem(pendingItem) {
        const slot: QueueSlot = {};
        queue.push(slot);
        void pendingItem.then((item) => {
          slot.item = item;
          advanceQueue();
        });
      },
      stopSpeech() {
        queue = [];
        interruptPlayback();
      },
      stopItem(item) {
        if (get().activeItem !== item) return;
        interruptPlayback();
        advanceQueue();
      },
      setSuspended(value) {
        isSuspended = value;
        if (isSuspended) interruptPlayback();
        else advanceQueue();
      },
      dismissMissingVoice: () => set({ missingVoice: null }),
      async acceptBasicVoice() {
        const { missingVoice, speakItem } = get();
        if (!missingVoice) return;
        set({ missingVoice: null });
        if (await settings.getState().updateSettings({ basicVoice: true })) {
          await speakItem(missingVoice.item);
        }
      },
    };
  });

  const { stopSpeech } = store.getState();
  addCleanup(stopSpeech);
  addCleanup(
    services.lifecycle.subscribe((value) => {
      isForeground = value;
      if (!isForeground) stopSpeech();
    }),
  );
  return store;
}

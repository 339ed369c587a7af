import { createStore, type StoreApi } from "zustand";

import type { ConversationTurn } from "@/src/lib/data/records";
import type { ApiErrorCode } from "@/src/lib/services/translation-api";
import {
  detectSpeaker,
  findOpenConversation,
  getEntryTurns,
  getNewTurnChanges,
  getTranslatedTurnChanges,
  type TurnDraft,
} from "@/src/lib/stores/conversation-rules";
import {
  cacheTranslation,
  requestTranslation,
} from "@/src/lib/stores/request-translation";
import type { SpeechItem, SpeechStore } from "@/src/lib/stores/speech-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";
import { canTranslate } from "@/src/lib/text/length";
import { normalizeText } from "@/src/lib/text/normalization";

/** The key of the message that says why a turn has no translation. */
type TurnFailure = `errors.${ApiErrorCode}` | "offline.needsConnection";

interface ConversationState {
  /** The text of the field for typed turns. */
  draft: string;
  /** By turn id. An untranslated turn without a status was interrupted, as by a restart. */
  turnStatuses: Partial<Record<string, "translating" | TurnFailure>>;
  editDraft: (draft: string) => void;
  /** Does nothing if the draft is blank or too long. */
  submitDraft: () => Promise<void>;
  addSpokenTurn: (speaker: Language, transcript: string) => Promise<void>;
  retryTurn: (turn: ConversationTurn) => Promise<void>;
  /** Translates every turn of a conversation again, up to the first failure. */
  translateAgain: (entryId: string) => Promise<void>;
  /** Moves the open conversation to History. */
  endConversation: () => Promise<void>;
}

export type ConversationStore = StoreApi<ConversationState>;

export function createConversationStore(
  context: StoreContext,
  speech: SpeechStore,
): ConversationStore {
  const { services, saved, settings, toast, addCleanup } = context;
  const requests = new AbortController();
  addCleanup(() => requests.abort());

  function findTurn(turnId: string): ConversationTurn | undefined {
    return saved.getState().turns.find(({ id }) => id === turnId);
  }

  return createStore<ConversationState>((set, get) => {
    function setTurnStatus(
      turnId: string,
      status?: "translating" | TurnFailure,
    ): void {
      set({ turnStatuses: { ...get().turnStatuses, [turnId]: status } });
    }

    /** Resolves to the stored translation, or to null if there is no new one. */
    async function translateTurn({
      id,
      speaker,
      original,
    }: TurnDraft): Promise<SpeechItem | null> {
      setTurnStatus(id, "translating");
      const { translation, errorCode } = await requestTranslation(
        context,
        { sourceLang: speaker, sourceText: original },
        requests.signal,
      );
      if (requests.signal.aborted) return null;

      // An offline answer never replaces a translation that the turn already has.
      const hasTranslation = Boolean(findTurn(id)?.translated);
      if (!translation || (translation.offline && hasTranslation)) {
        const failure: TurnFailure = errorCode
          ? `errors.${errorCode}`
          : "offline.needsConnection";
        setTurnStatus(id, failure);
        if (hasTranslation) toast.getState().showToast({ messageKey: failure });
        return null;
      }

      const isWritten = await saved
        .getState()
        .changeRecords((records) =>
          getTranslatedTurnChanges(records, id, translation),
        );
      setTurnStatus(id);
      if (!isWritten || !findTurn(id)) return null;
      await cacheTranslation(context, translation);
      return {
        text: translation.targetText,
        language: getOtherLanguage(speaker),
      };
    }

    async function speakWhenTranslated(
      pendingItem: Promise<SpeechItem | null>,
    ): Promise<void> {
      if (settings.getState().settings.autoSpeak) {
        speech.getState().queueItem(pendingItem);
      }
      await pendingItem;
    }

    async function addTurn(
      speaker: Language,
      text: string,
      inputMode: ConversationTurn["inputMode"],
    ): Promise<SpeechItem | null> {
      const id = services.createId();
      const turn = { id, speaker, inputMode, original: normalizeText(text) };
      setTurnStatus(id, "translating");
      await saved
        .getState()
        .changeRecords((records) =>
          getNewTurnChanges(
            records,
            turn,
            services.createId(),
            services.getCurrentTime(),
          ),
        );
      if (findTurn(id)) return translateTurn(turn);
      // The write failed, so the text goes to the field, ahead of anything typed since.
      setTurnStatus(id);
      set({ draft: [text, get().draft].filter(Boolean).join(" ") });
      return null;
    }

    return {
      draft: "",
      turnStatuses: {},
      editDraft: (draft) => set({ draft }),
      async submitDraft() {
        const { draft } = get();
        if (!canTranslate(draft)) return;
        set({ draft: "" });
        await speakWhenTranslated(addTurn(detectSpeaker(draft), draft, "text"));
      },
      addSpokenTurn: (speaker, transcript) =>
        speakWhenTranslated(addTurn(speaker, transcript, "voice")),
      async retryTurn(turn) {
        if (get().turnStatuses[turn.id] === "translating") return;
        await speakWhenTranslated(translateTurn(turn));
      },
      async translateAgain(entryId) {
        for (const turn of getEntryTurns(saved.getState().turns, entryId)) {
          if (!(await translateTurn(turn))) return;
        }
        toast
          .getState()
          .showToast({ messageKey: "conversation.translatedAgain" });
      },
      async endConversation() {
        speech.getState().stopSpeech();
        const isWritten = await saved
          .getState()
          .changeRecords(({ entries }) => {
            const entry = findOpenConversation(entries);
            // The new time keeps the history limit from removing a conversation that was open for long.
            const updatedAt = services.getCurrentTime().toISOString();
            return entry
              ? { entries: [{ ...entry, isOpen: undefined, updatedAt }] }
              : {};
          });
        if (isWritten) {
          toast.getState().showToast({ messageKey: "conversation.ended" });
        }
      },
    };
  });
}

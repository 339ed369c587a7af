import { createStore, type StoreApi } from "zustand";

import type { EntryOrigin } from "@/src/lib/data/records";
import type { Settings } from "@/src/lib/data/settings";
import type { OfflineTranslation } from "@/src/lib/lexicon/offline-translation";
import {
  cacheTranslation,
  requestTranslation,
} from "@/src/lib/stores/request-translation";
import type { EntryDraft } from "@/src/lib/stores/saved-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";
import { canTranslate } from "@/src/lib/text/length";
import { normalizeText } from "@/src/lib/text/normalization";

export type TranslatorOutput =
  | { status: "none" | "loading" | "needsConnection" }
  | {
      status: "done";
      result: EntryDraft;
      wordPackMatch: OfflineTranslation | null;
    };

export interface TranslatorInput {
  text: string;
  sourceLang: Language;
  origin: EntryOrigin;
}

interface TranslatorState extends TranslatorInput {
  output: TranslatorOutput;
  /** Reads the text without subscribing to every keystroke. */
  getText: () => string;
  editText: (text: string) => void;
  /** Replaces the text and the direction, without translating. */
  fillInput: (input: TranslatorInput) => void;
  pasteText: () => Promise<void>;
  /** Reverses the direction, and exchanges the source and the result if there is one. */
  swapDirection: () => void;
  /** Reverses the direction and keeps the text. */
  reverseDirection: () => void;
  startReply: () => void;
  submitText: () => Promise<void>;
}

export type TranslatorStore = StoreApi<TranslatorState>;

const NO_OUTPUT: TranslatorOutput = { status: "none" };

function getDefaultSourceLanguage({ defaultDirection }: Settings): Language {
  return defaultDirection === "fa-en" ? "fa" : "en";
}

export function createTranslatorStore(context: StoreContext): TranslatorStore {
  const { services, toast, settings, saved, addCleanup } = context;
  let activeRequest: AbortController | undefined;

  const store = createStore<TranslatorState>((set, get) => {
    /** Any change of input makes the output, and the answer to a request in flight, obsolete. */
    function changeInput(changes: Partial<TranslatorInput>): void {
      activeRequest?.abort();
      set({ ...changes, output: NO_OUTPUT });
    }

    return {
      text: "",
      sourceLang: getDefaultSourceLanguage(settings.getState().settings),
      origin: "typed",
      output: NO_OUTPUT,
      getText: () => get().text,
      editText: (text) =>
        changeInput({ text, origin: text === "" ? "typed" : get().origin }),
      fillInput: changeInput,
      async pasteText() {
        const pastedText = await services.clipboard.readText().catch(() => "");
        if (pastedText === "") {
          toast
            .getState()
            .showToast({ messageKey: "translate.nothingToPaste" });
          return;
        }
        // Text that has been translated is in History; text that has not would be lost.
        const { text, output } = get();
        const keptText = output.status === "done" ? "" : text.trimEnd();
        changeInput({
          text: keptText === "" ? pastedText : `${keptText} ${pastedText}`,
          origin: "typed",
        });
      },
      reverseDirection: () =>
        changeInput({ sourceLang: getOtherLanguage(get().sourceLang) }),
      swapDirection() {
        const { output } = get();
        get().reverseDirection();
        if (output.status !== "done") return;
        const result: EntryDraft = {
          ...output.result,
          sourceLang: get().sourceLang,
          sourceText: normalizeText(output.result.targetText),
          targetText: output.result.sourceText,
        };
        set({
          text: output.result.targetText,
          output: { status: "done", result, wordPackMatch: null },
        });
      },
      startReply: () =>
        changeInput({
          text: "",
          sourceLang: getOtherLanguage(get().sourceLang),
          origin: "typed",
        }),
      async submitText() {
        const { text, sourceLang, origin, submitText } = get();
        if (!canTranslate(text)) return;
        activeRequest?.abort();
        activeRequest = new AbortController();
        const { signal } = activeRequest;
        toast.getState().hideToast();
        set({ output: { status: "loading" } });

        const { translation, wordPackMatch, errorCode } =
          await requestTranslation(
            context,
            { sourceLang, sourceText: normalizeText(text) },
            signal,
          );
        if (signal.aborted) return;
        if (errorCode) {
          toast.getState().showApiError(errorCode, () => void submitText());
        }
        if (!translation) {
          set({ output: { status: errorCode ? "none" : "needsConnection" } });
          return;
        }
        const result: EntryDraft = { ...translation, kind: "text", origin };
        set({ output: { status: "done", result, wordPackMatch } });
        if (errorCode) return;
        await Promise.all([
          cacheTranslation(context, translation),
          saved.getState().recordEntry(result),
        ]);
      },
    };
  });

  settings.subscribe((current, previous) => {
    const sourceLang = getDefaultSourceLanguage(current.settings);
    if (sourceLang === getDefaultSourceLanguage(previous.settings)) return;
    const translator = store.getState();
    if (translator.sourceLang !== sourceLang) translator.swapDirection();
  });
  addCleanup(() => activeRequest?.abort());
  return store;
}

import { createStore, type StoreApi } from "zustand";

import type { EntryOrigin } from "@/src/lib/data/records";
import {
  type ApiErrorCode,
  type FetchResponse,
  getApiErrorCode,
} from "@/src/lib/services/translation-api";
import { PARAGRAPH_BREAK } from "@/src/lib/stores/reader-rules";
import type { ReaderInput, ReaderStore } from "@/src/lib/stores/reader-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { type FileProblem, readTextFile } from "@/src/lib/stores/text-file";
import { type TranslatorStore } from "@/src/lib/stores/translator-store";
import { isWebAddress } from "@/src/lib/text/import-link";
import { detectLanguage, type Language } from "@/src/lib/text/language";
import { isTooLong } from "@/src/lib/text/length";

export type ImportOption = "file" | "web" | "message";

export type FileImport =
  | { status: "none" | "loading" }
  | { status: "failed"; name: string; problem: FileProblem }
  | { status: "ready"; name: string; text: string };

export type PageImport =
  | { status: "none" | "loading" }
  | { status: "failed"; errorCode: ApiErrorCode }
  | ({ status: "ready" } & FetchResponse);

interface ImportDrafts {
  option: ImportOption;
  file: FileImport;
  address: string;
  page: PageImport;
  message: string;
  messageOrigin: Extract<EntryOrigin, "typed" | "share-in">;
}

interface ImporterState extends ImportDrafts {
  selectOption: (option: ImportOption) => void;
  pickFile: () => Promise<void>;
  /** Selects the Web page option and discards its preview, without fetching. */
  editAddress: (address: string) => void;
  fetchPage: () => Promise<void>;
  editMessage: (message: string) => void;
  /** Pastes into the address or the message, whichever option is selected. */
  pasteText: () => Promise<void>;
  /** Prefills the text of a share or a link, without sending it. `text` is null if the share had none. */
  receiveSharedText: (text: string | null) => void;
  /** Moves the selected option's text to the translator, or to the reader if it is too long. Returns which. */
  confirmImport: () => "translator" | "reader" | null;
  openPageInReader: () => void;
  openTextInReader: (input: Omit<ReaderInput, "sourceLang">) => void;
}

export type ImporterStore = StoreApi<ImporterState>;

const EMPTY_DRAFTS = {
  file: { file: { status: "none" } },
  web: { address: "", page: { status: "none" } },
  message: { message: "", messageOrigin: "typed" },
} as const satisfies Record<ImportOption, Partial<ImportDrafts>>;

/** Returns the text of the selected option, or null while it has none. */
export function getSelectedText({
  option,
  file,
  page,
  message,
  messageOrigin,
}: ImportDrafts): { text: string; origin: EntryOrigin; title?: string } | null {
  if (option === "message") return { text: message, origin: messageOrigin };
  if (option === "file" && file.status === "ready") {
    return { text: file.text, origin: "import-file", title: file.name };
  }
  if (option === "web" && page.status === "ready") {
    return { text: page.text, origin: "import-web" };
  }
  return null;
}

export function createImporterStore(
  { services, toast, network, addCleanup }: StoreContext,
  translator: TranslatorStore,
  reader: ReaderStore,
): ImporterStore {
  const { showToast } = toast.getState();
  let activeFetch: AbortController | undefined;
  let isPickerOpen = false;
  addCleanup(() => activeFetch?.abort());

  function getSourceLanguage(text: string): Language {
    return detectLanguage(text) ?? translator.getState().sourceLang;
  }

  return createStore<ImporterState>((set, get) => ({
    option: "file",
    ...EMPTY_DRAFTS.file,
    ...EMPTY_DRAFTS.web,
    ...EMPTY_DRAFTS.message,
    selectOption: (option) => set({ option }),

    async pickFile() {
      // The picker rejects a second call while it is open.
      if (isPickerOpen) return;
      isPickerOpen = true;
      try {
        const file = await services.files.pickFile("text/plain");
        if (!file) return;
        set({ file: { status: "loading" } });
        const result = await readTextFile(file);
        set({
          file:
            "text" in result
              ? { status: "ready", name: file.name, ...result }
              : { status: "failed", name: file.name, ...result },
        });
      } catch {
        showToast({ messageKey: "import.file.problems.unreadable.title" });
      } finally {
        isPickerOpen = false;
      }
    },

    editAddress(address) {
      activeFetch?.abort();
      set({ ...EMPTY_DRAFTS.web, option: "web", address });
    },

    async fetchPage() {
      const url = get().address.trim();
      if (url === "") return;
      activeFetch?.abort();
      if (!network.getState().isOnline) {
        set({ page: { status: "failed", errorCode: "network_error" } });
        return;
      }
      activeFetch = new AbortController();
      const { signal } = activeFetch;
      set({ page: { status: "loading" } });
      const page = await services.api.fetchPage(url, 1, signal).then(
        (response): PageImport => ({ ...response, status: "ready" }),
        (error: unknown): PageImport => ({
          status: "failed",
          errorCode: getApiErrorCode(error),
        }),
      );
      if (!signal.aborted) set({ page });
    },

    editMessage: (message) =>
      set(message === "" ? EMPTY_DRAFTS.message : { message }),

    async pasteText() {
      const text = await services.clipboard.readText().catch(() => "");
      const { option, message, editAddress, editMessage } = get();
      if (text === "") showToast({ messageKey: "translate.nothingToPaste" });
      else if (option === "web") editAddress(text.trim());
      else editMessage(message === "" ? text : `${message}\n${text}`);
    },

    receiveSharedText(text) {
      if (text === null) {
        set({ option: "file" });
        showToast({ messageKey: "import.nothingShared" });
        return;
      }
      if (isWebAddress(text)) return get().editAddress(text.trim());
      const { message, messageOrigin } = get();
      set({ option: "message", message: text, messageOrigin: "share-in" });
      if (message === "" || message === text) return;
      showToast({
        messageKey: "import.message.replaced",
        action: {
          labelKey: "common.undo",
          onPress: () => set({ message, messageOrigin }),
        },
      });
    },

    confirmImport() {
      const selection = getSelectedText(get());
      if (!selection?.text) return null;
      const { text, origin, title } = selection;
      set(EMPTY_DRAFTS[get().option]);
      if (isTooLong(text)) {
        get().openTextInReader({ text, title });
        return "reader";
      }
      const { fillInput, submitText } = translator.getState();
      fillInput({ text, origin, sourceLang: getSourceLanguage(text) });
      void submitText();
      return "translator";
    },

    openPageInReader() {
      const { page, address, openTextInReader } = get();
      if (page.status !== "ready") return;
      const { title, text, partCount } = page;
      set(EMPTY_DRAFTS.web);
      openTextInReader({
        text: text.startsWith(title) ? text : title + PARAGRAPH_BREAK + text,
        title: title || undefined,
        page: { url: address.trim(), partCount },
      });
    },

    openTextInReader: (input) =>
      void reader
        .getState()
        .openDocument({ ...input, sourceLang: getSourceLanguage(input.text) }),
  }));
}

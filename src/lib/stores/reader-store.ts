import { createStore, type StoreApi } from "zustand";

import {
  ApiError,
  type ApiErrorCode,
  getApiErrorCode,
} from "@/src/lib/services/translation-api";
import { retryWhenRateLimited } from "@/src/lib/stores/rate-limit-retry";
import {
  alignPart,
  PARAGRAPH_BREAK,
  type ReaderRow,
  type ReaderView,
  splitDocument,
} from "@/src/lib/stores/reader-rules";
import type { StoreContext } from "@/src/lib/stores/store-context";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";
import { normalizeText } from "@/src/lib/text/normalization";

export interface ReaderInput {
  /** The whole text, or the first part of `page`. */
  text: string;
  sourceLang: Language;
  /** A file's name or a page's title. */
  title?: string;
  /** A web page whose parts from 2 to `partCount` are fetched when their turn comes. */
  page?: { url: string; partCount: number };
}

export interface ReaderDocument extends ReaderInput {
  /** Differs from that of the document that this one replaced. */
  id: number;
  localParts: string[];
  /** The number of local parts and of page parts to fetch. */
  partCount: number;
}

export type ReaderProgress =
  | { status: "translating" | "waiting" | "stopped" | "done" }
  | { status: "failed"; errorCode: ApiErrorCode };

interface ReaderState {
  source: ReaderDocument | null;
  rows: readonly ReaderRow[];
  translatedPartCount: number;
  progress: ReaderProgress;
  view: ReaderView;
  /** The index of the first row on screen, at which the reader reopens. */
  readingIndex: number;
  /** Replaces the document and starts to translate it. The same text again keeps its translated parts. */
  openDocument: (input: ReaderInput) => Promise<void>;
  /** Translates from the first part that has no translation. */
  resumeTranslation: () => Promise<void>;
  stopTranslation: () => void;
  setView: (view: ReaderView) => void;
  getReadingIndex: () => number;
  setReadingIndex: (readingIndex: number) => void;
}

export type ReaderStore = StoreApi<ReaderState>;

function createDocument(input: ReaderInput, id: number): ReaderDocument {
  // The server drops the whitespace between the parts of a page.
  const localParts = splitDocument(
    normalizeText(input.text) + (input.page ? PARAGRAPH_BREAK : ""),
  );
  const remotePartCount = input.page ? input.page.partCount - 1 : 0;
  return {
    ...input,
    id,
    localParts,
    partCount: localParts.length + remotePartCount,
  };
}

export function createReaderStore({
  services: { api },
  network,
  addCleanup,
}: StoreContext): ReaderStore {
  let activeRun: AbortController | undefined;
  addCleanup(() => activeRun?.abort());

  return createStore<ReaderState>((set, get) => {
    async function sendRequest<Response>(
      request: () => Promise<Response>,
      signal: AbortSignal,
    ): Promise<Response> {
      if (!network.getState().isOnline) throw new ApiError("network_error");
      return retryWhenRateLimited(request, {
        signal,
        onWaitingChange: (isWaiting) =>
          set({ progress: { status: isWaiting ? "waiting" : "translating" } }),
      });
    }

    async function loadPart(
      { localParts, page }: ReaderDocument,
      partIndex: number,
      signal: AbortSignal,
    ): Promise<string> {
      const localPart = localParts[partIndex];
      if (localPart !== undefined || !page) return localPart ?? "";
      const pagePartNumber = partIndex - localParts.length + 2;
      const { text, partCount } = await sendRequest(
        () => api.fetchPage(page.url, pagePartNumber, signal),
        signal,
      );
      // The parts of a page that has changed would repeat or skip text.
      if (partCount !== page.partCount) throw new ApiError("part_out_of_range");
      return text + PARAGRAPH_BREAK;
    }

    async function translateRemainingParts(
      source: ReaderDocument,
      signal: AbortSignal,
    ): Promise<void> {
      const direction = {
        source: source.sourceLang,
        target: getOtherLanguage(source.sourceLang),
      };
      while (get().translatedPartCount < source.partCount) {
        const part = await loadPart(source, get().translatedPartCount, signal);
        if (signal.aborted) return;
        const translation = await sendRequest(
          () => api.translate({ ...direction, text: part.trim() }, signal),
          signal,
        );
        if (signal.aborted) return;
        set(({ rows, translatedPartCount }) => ({
          rows: [...rows, ...alignPart(part, translation)],
          translatedPartCount: translatedPartCount + 1,
        }));
      }
      set({ progress: { status: "done" } });
    }

    return {
      source: null,
      rows: [],
      translatedPartCount: 0,
      progress: { status: "stopped" },
      view: "translation",
      readingIndex: 0,
      openDocument(input) {
        const { source, resumeTranslation } = get();
        const isSameDocument =
          source?.text === input.text &&
          source.title === input.title &&
          source.sourceLang === input.sourceLang &&
          source.page?.url === input.page?.url &&
          source.page?.partCount === input.page?.partCount;
        if (!isSameDocument) {
          set({
            source: createDocument(input, (source?.id ?? 0) + 1),
            rows: [],
            translatedPartCount: 0,
            readingIndex: 0,
          });
        }
        return resumeTranslation();
      },
      async resumeTranslation() {
        const { source } = get();
        if (!source) return;
        activeRun?.abort();
        activeRun = new AbortController();
        const { signal } = activeRun;
        set({ progress: { status: "translating" } });
        try {
          await translateRemainingParts(source, signal);
        } catch (error) {
          if (signal.aborted) return;
          const errorCode = getApiErrorCode(error);
          set({ progress: { status: "failed", errorCode } });
        }
      },
      stopTranslation() {
        activeRun?.abort();
        if (get().progress.status === "done") return;
        set({ progress: { status: "stopped" } });
      },
      setView: (view) => set({ view }),
      getReadingIndex: () => get().readingIndex,
      setReadingIndex: (readingIndex) => set({ readingIndex }),
    };
  });
}

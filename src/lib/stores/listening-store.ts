import { createStore, type StoreApi } from "zustand";

import { createTaskQueue } from "@/src/lib/data/task-queue";
import {
  type CaptureFailure,
  type CaptureOutcome,
  captureSpeech,
} from "@/src/lib/stores/capture-speech";
import type { CapabilityCheck } from "@/src/lib/stores/server-capabilities";
import type { SpeechStore } from "@/src/lib/stores/speech-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import type { Language } from "@/src/lib/text/language";

const LEVEL_COUNT = 24;

export interface ListeningRequest {
  language: Language;
  /** Set by a screen that shows the session itself, in place of the Listening sheet. */
  isInline?: boolean;
  onResult: (transcript: string) => void;
  /** Called when the user chooses to type after a failure. */
  onTypeInstead?: () => void;
}

interface SessionState {
  phase: "starting" | "listening" | "finishing";
  /** True while a recording is made for the server, which gives no live transcript. */
  usesServer: boolean;
  transcript: string;
  /** The latest input levels, oldest first. */
  levels: readonly number[];
  elapsedSeconds: number;
  /** Set when the session has ended without a transcript. */
  failure: CaptureFailure | null;
}

interface ListeningState extends SessionState {
  /** Null when no session is shown. */
  request: ListeningRequest | null;
  /** Replaces the current session. */
  startListening: (request: ListeningRequest) => void;
  /** Closes the microphone and delivers what was heard. */
  stopListening: () => void;
  /** Closes the microphone and discards what was heard. */
  cancelListening: () => void;
}

export type ListeningStore = StoreApi<ListeningState>;

const NEW_SESSION: SessionState = {
  phase: "starting",
  usesServer: false,
  transcript: "",
  levels: Array<number>(LEVEL_COUNT).fill(0),
  elapsedSeconds: 0,
  failure: null,
};

export function createListeningStore(
  context: StoreContext,
  hasCapability: CapabilityCheck,
  speech: SpeechStore,
): ListeningStore {
  const { services, addCleanup } = context;
  /** A session starts only when the one before it has released the microphone. */
  const enqueue = createTaskQueue();
  let latestSession: AbortController | undefined;
  let stopCapture: (() => void) | undefined;
  let isRequestingPermission = false;

  const store = createStore<ListeningState>((set, get) => {
    async function runSession(
      language: Language,
      cancelSignal: AbortSignal,
    ): Promise<CaptureOutcome | null> {
      if (cancelSignal.aborted) return null;
      isRequestingPermission = true;
      const isGranted = await services.recognizer
        .requestPermission()
        .finally(() => (isRequestingPermission = false));
      if (cancelSignal.aborted) return null;
      if (!isGranted) return { failure: { cause: "permissionDenied" } };

      function updateSession(changes: Partial<SessionState>): void {
        if (!cancelSignal.aborted) set(changes);
      }
      // iOS mutes haptics while it records.
      services.playHaptic();
      return captureSpeech(context, hasCapability, {
        language,
        cancelSignal,
        onStart(stop, usesServer) {
          stopCapture = stop;
          updateSession({ phase: "listening", usesServer, elapsedSeconds: 0 });
        },
        onStop: () => updateSession({ phase: "finishing" }),
        onSecond: (elapsedSeconds) => updateSession({ elapsedSeconds }),
        onTranscript: (transcript) => updateSession({ transcript }),
        onLevel: (level) =>
          updateSession({ levels: [...get().levels.slice(1), level] }),
      });
    }

    return {
      ...NEW_SESSION,
      request: null,
      startListening(request) {
        latestSession?.abort();
        const session = new AbortController();
        latestSession = session;
        speech.getState().setSuspended(true);
        set({ ...NEW_SESSION, request });

        void enqueue(async () => {
          const outcome = await runSession(
            request.language,
            session.signal,
          ).catch((): CaptureOutcome => ({
            failure: { cause: "captureFailed" },
          }));
          if (latestSession === session) speech.getState().setSuspended(false);
          if (!outcome || session.signal.aborted) return;
          if ("failure" in outcome) return set({ failure: outcome.failure });
          set({ request: null });
          request.onResult(outcome.transcript);
        });
      },
      stopListening() {
        const { phase, failure } = get();
        if (phase === "listening" && !failure) stopCapture?.();
      },
      cancelListening() {
        latestSession?.abort();
        set({ request: null });
      },
    };
  });

  const { cancelListening } = store.getState();
  addCleanup(cancelListening);
  addCleanup(
    services.lifecycle.subscribe((isForeground) => {
      // Android reports its permission prompt as leaving the app.
      if (isForeground || isRequestingPermission) return;
      // An upload no longer holds the microphone, so it may finish.
      const { phase, usesServer, failure } = store.getState();
      const isUploading = usesServer && phase === "finishing" && !failure;
      if (!isUploading) cancelListening();
    }),
  );
  return store;
}

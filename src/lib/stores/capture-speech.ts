import {
  type ApiErrorCode,
  getApiErrorCode,
} from "@/src/lib/services/translation-api";
import type {
  CaptureControls,
  RecognitionErrorCode,
} from "@/src/lib/services/voice-services";
import type { CapabilityCheck } from "@/src/lib/stores/server-capabilities";
import type { StoreContext } from "@/src/lib/stores/store-context";
import type { Language } from "@/src/lib/text/language";

export const MAX_CAPTURE_SECONDS = 60;
export const SILENCE_TIMEOUT_MS = 3000;
/** The input level from which sound counts as speech. */
const SPEECH_LEVEL = 0.4;

export type CaptureFailure =
  | { cause: RecognitionErrorCode | "noSpeech" }
  | { cause: "server"; errorCode: ApiErrorCode };

export type CaptureOutcome =
  { transcript: string } | { failure: CaptureFailure };

export interface CaptureRequest {
  language: Language;
  cancelSignal: AbortSignal;
  /** Called when the microphone opens, with the function that stops it. */
  onStart: (stopCapture: () => void, usesServer: boolean) => void;
  /** Called when the microphone has been told to close, by the user or a limit. */
  onStop: () => void;
  onSecond: (elapsedSeconds: number) => void;
  onLevel: (level: number) => void;
  onTranscript: (transcript: string) => void;
}

/** One use of the microphone, which the duration and silence limits stop. */
class LimitedCapture {
  hasHeardSound = false;
  readonly controls: CaptureControls;
  private readonly stopController = new AbortController();
  private hasTranscript = false;
  private silenceTimer?: ReturnType<typeof setTimeout>;
  private clockTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly request: CaptureRequest,
    usesServer: boolean,
  ) {
    this.controls = {
      stopSignal: this.stopController.signal,
      cancelSignal: request.cancelSignal,
      onStart: () => {
        this.startTimers();
        request.onStart(this.stopCapture, usesServer);
      },
      onLevel: (level) => {
        request.onLevel(level);
        if (level < SPEECH_LEVEL) return;
        this.hasHeardSound = true;
        // Once words arrive they alone count, so that street noise cannot hold the microphone open.
        if (!this.hasTranscript) this.restartSilenceTimer();
      },
    };
  }

  readonly reportTranscript = (transcript: string): void => {
    this.hasTranscript = true;
    this.restartSilenceTimer();
    this.request.onTranscript(transcript);
  };

  readonly clearTimers = (): void => {
    clearTimeout(this.silenceTimer);
    clearInterval(this.clockTimer);
    this.clockTimer = undefined;
  };

  private readonly stopCapture = (): void => {
    this.clearTimers();
    this.request.onStop();
    this.stopController.abort();
  };

  private startTimers(): void {
    let elapsedSeconds = 0;
    this.clockTimer ??= setInterval(() => {
      elapsedSeconds += 1;
      this.request.onSecond(elapsedSeconds);
      if (elapsedSeconds >= MAX_CAPTURE_SECONDS) this.stopCapture();
    }, 1000);
    this.restartSilenceTimer();
  }

  private restartSilenceTimer(): void {
    if (this.clockTimer === undefined) return;
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(this.stopCapture, SILENCE_TIMEOUT_MS);
  }
}

const NO_SPEECH: CaptureOutcome = { failure: { cause: "noSpeech" } };

async function transcribeOnServer(
  { services, network }: StoreContext,
  request: CaptureRequest,
): Promise<CaptureOutcome> {
  if (!network.getState().isOnline) return { failure: { cause: "network" } };
  const { language, cancelSignal } = request;
  const capture = new LimitedCapture(request, true);
  const recording = await services.recorder
    .recordAudio(capture.controls)
    .finally(capture.clearTimers);
  try {
    // Transcription models invent words for a silent recording.
    if (cancelSignal.aborted || !capture.hasHeardSound) return NO_SPEECH;
    const transcript = await services.api.transcribeRecording(
      language,
      recording.uri,
      cancelSignal,
    );
    return transcript.trim() ? { transcript: transcript.trim() } : NO_SPEECH;
  } catch (error) {
    return { failure: { cause: "server", errorCode: getApiErrorCode(error) } };
  } finally {
    recording.deleteFile();
  }
}

/** Listens with the phone's recognizer, or records for the server if the phone cannot recognize the language. */
export async function captureSpeech(
  context: StoreContext,
  hasCapability: CapabilityCheck,
  request: CaptureRequest,
): Promise<CaptureOutcome> {
  const capture = new LimitedCapture(request, false);
  const { transcript, errorCode } = await context.services.recognizer
    .recognizeSpeech({
      ...capture.controls,
      language: request.language,
      onTranscript: capture.reportTranscript,
    })
    .finally(capture.clearTimers);
  // Words that were recognized before an error are kept.
  if (transcript !== "") return { transcript };

  const usesServer =
    (errorCode === "languageUnsupported" ||
      errorCode === "recognizerUnavailable") &&
    (await hasCapability("transcription"));
  return usesServer && !request.cancelSignal.aborted
    ? transcribeOnServer(context, request)
    : { failure: { cause: errorCode ?? "noSpeech" } };
}

import { ExpoSpeechRecognitionModule as nativeRecognizer } from "expo-speech-recognition";
import { Platform } from "react-native";

import {
  type Recognition,
  type RecognitionErrorCode,
  type RecognitionOptions,
  SPEECH_LOCALES,
  type SpeechRecognizer,
} from "@/src/lib/services/voice-services";

/** How long the final result may take after a stop. Some Android services never send one. */
export const FINAL_RESULT_TIMEOUT_MS = 5000;
/** How long `end` may take after an error. iOS sends none if it fails to create its recognizer. */
export const END_TIMEOUT_MS = 1000;

/** The range of `volumechange` on both platforms. */
const VOLUME_RANGE = { min: -2, max: 10 } as const;

function convertErrorCode(nativeCode: string): RecognitionErrorCode | null {
  switch (nativeCode) {
    case "aborted":
    case "no-speech":
    case "speech-timeout":
      return null;
    case "not-allowed":
      return "permissionDenied";
    case "service-not-allowed":
      // On iOS it means that Dictation is off or unreachable.
      return Platform.OS === "android"
        ? "permissionDenied"
        : "recognizerUnavailable";
    case "language-not-supported":
      return "languageUnsupported";
    case "network":
      return "network";
    case "busy":
    case "too-many-requests":
      return "busy";
    default:
      return "captureFailed";
  }
}

function convertVolume(volume: number): number {
  const { min, max } = VOLUME_RANGE;
  return Math.max(0, Math.min(1, (volume - min) / (max - min)));
}

/** A continuous session sends each segment's partial results, then its final one, and then starts a new segment. */
function createTranscriptBuilder(): (text: string, isFinal: boolean) => string {
  const finalSegments: string[] = [];
  let currentSegment = "";
  return (text, isFinal) => {
    // An empty result does not withdraw the partial result before it.
    currentSegment = text.trim() || currentSegment;
    if (isFinal) {
      finalSegments.push(currentSegment);
      currentSegment = "";
    }
    return [...finalSegments, currentSegment].filter(Boolean).join(" ");
  };
}

function runSession({
  language,
  stopSignal,
  cancelSignal,
  onStart,
  onLevel,
  onTranscript,
}: RecognitionOptions): Promise<Recognition> {
  const recognition: Recognition = { transcript: "", errorCode: null };
  const addResult = createTranscriptBuilder();
  const subscriptions: { remove: () => void }[] = [];
  let expectsEnd = false;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<Recognition>((resolve) => {
    function scheduleTimeout(callback: () => void, timeoutMs: number): void {
      clearTimeout(endTimer);
      endTimer = setTimeout(callback, timeoutMs);
    }
    // `abort` sends the error "aborted", and then `end`.
    const abortSession = (): void => nativeRecognizer.abort();
    function stopSession(): void {
      scheduleTimeout(abortSession, FINAL_RESULT_TIMEOUT_MS);
      nativeRecognizer.stop();
    }

    stopSignal.addEventListener("abort", stopSession);
    cancelSignal.addEventListener("abort", abortSession);
    subscriptions.push(
      { remove: () => stopSignal.removeEventListener("abort", stopSession) },
      { remove: () => cancelSignal.removeEventListener("abort", abortSession) },
      nativeRecognizer.addListener("start", () => {
        expectsEnd = true;
        if (cancelSignal.aborted) abortSession();
        else onStart();
      }),
      nativeRecognizer.addListener("volumechange", ({ value }) =>
        onLevel(convertVolume(value)),
      ),
      nativeRecognizer.addListener("result", ({ results, isFinal }) => {
        const transcript = addResult(results[0]?.transcript ?? "", isFinal);
        if (transcript === recognition.transcript) return;
        recognition.transcript = transcript;
        onTranscript(transcript);
      }),
      nativeRecognizer.addListener("error", ({ error }) => {
        expectsEnd = true;
        // Android answers a stop during silence with the error "client".
        if (!(error === "client" && stopSignal.aborted)) {
          recognition.errorCode ??= convertErrorCode(error);
        }
        scheduleTimeout(() => resolve(recognition), END_TIMEOUT_MS);
      }),
      nativeRecognizer.addListener("end", () => {
        // An `end` before this session's `start` or `error` belongs to the previous session.
        if (expectsEnd) resolve(recognition);
      }),
    );
    nativeRecognizer.start({
      lang: SPEECH_LOCALES[language],
      interimResults: true,
      // Otherwise each platform ends the session by its own silence limit.
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: "dictation",
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    });
  }).finally(() => {
    clearTimeout(endTimer);
    for (const subscription of subscriptions) subscription.remove();
  });
}

export function createRecognizer(): SpeechRecognizer {
  let hasSession = false;
  // iOS starts asynchronously, so the microphone can open after an `abort` that overtook the start.
  nativeRecognizer.addListener("start", () => {
    if (!hasSession) nativeRecognizer.abort();
  });

  return {
    // iOS asks for its second permission, speech recognition, in `start`, and only for a language that it has.
    requestPermission: async () =>
      (await nativeRecognizer.getMicrophonePermissionsAsync()).granted ||
      (await nativeRecognizer.requestMicrophonePermissionsAsync()).granted,
    async recognizeSpeech(options) {
      // On iOS this function describes only the phone's own language.
      if (
        Platform.OS === "android" &&
        !nativeRecognizer.isRecognitionAvailable()
      ) {
        return { transcript: "", errorCode: "recognizerUnavailable" };
      }
      hasSession = true;
      try {
        return await runSession(options);
      } finally {
        hasSession = false;
      }
    },
  };
}

import type { Language } from "@/src/lib/text/language";

export const SPEECH_LOCALES = { en: "en-US", fa: "fa-IR" } as const;

export interface Utterance {
  text: string;
  language: Language;
  rate: number;
}

export interface SpeechSynthesizer {
  hasVoice(language: Language): Promise<boolean>;
  /** Resolves when the whole text has been spoken or `signal` aborts. */
  speak(utterance: Utterance, signal: AbortSignal): Promise<void>;
}

/** Both methods resolve when the audio ends or `signal` aborts, and reject if it cannot be played. */
export interface AudioPlayer {
  playUrl(url: string, rate: number, signal: AbortSignal): Promise<void>;
  playWav(bytes: Uint8Array, signal: AbortSignal): Promise<void>;
}

/** Controls one use of the microphone. Neither signal is aborted when a capture starts. */
export interface CaptureControls {
  /** Ends the capture and keeps its result. Aborts only after `onStart`. */
  stopSignal: AbortSignal;
  /** Ends the capture at once. The caller discards its result. */
  cancelSignal: AbortSignal;
  /** Called when the microphone is open. */
  onStart: () => void;
  /** Called about ten times a second with the input level, from 0 to 1. */
  onLevel: (level: number) => void;
}

export interface RecognitionOptions extends CaptureControls {
  language: Language;
  /** Called with the whole transcript so far whenever it changes. */
  onTranscript: (transcript: string) => void;
}

export type RecognitionErrorCode =
  | "permissionDenied"
  | "languageUnsupported"
  | "recognizerUnavailable"
  | "network"
  | "busy"
  | "captureFailed";

export interface Recognition {
  /** What was recognized before the end or the error. Empty if nothing was. */
  transcript: string;
  errorCode: RecognitionErrorCode | null;
}

export interface SpeechRecognizer {
  /** Asks for the microphone if needed, and resolves to whether it may be used. */
  requestPermission(): Promise<boolean>;
  /** Resolves once the microphone is released. Calls must not overlap. */
  recognizeSpeech(options: RecognitionOptions): Promise<Recognition>;
}

export interface Recording {
  uri: string;
  deleteFile: () => void;
}

export interface AudioRecorder {
  /** Resolves once the microphone is released. The caller deletes the recording, also after cancelling. */
  recordAudio(controls: CaptureControls): Promise<Recording>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens the text-to-speech settings on Android. iOS has no such link, so it opens the Settings app. */
  openSpeechSettings(): Promise<void>;
}

export interface VoiceServices {
  synthesizer: SpeechSynthesizer;
  audioPlayer: AudioPlayer;
  recognizer: SpeechRecognizer;
  recorder: AudioRecorder;
  systemSettings: SystemSettings;
}

import type {
  AudioPlayer,
  AudioRecorder,
  CaptureControls,
  Recognition,
  RecognitionErrorCode,
  RecognitionOptions,
  Recording,
  SpeechRecognizer,
  SpeechSynthesizer,
  SystemSettings,
  Utterance,
} from "@/src/lib/services/voice-services";
import type { Language } from "@/src/lib/text/language";

const LEVEL_INTERVAL_MS = 100;
const LEVELS_PER_WORD = 3;
const SPEECH_LEVELS = [0.45, 0.8, 0.6, 1, 0.5, 0.7, 0.9];
const SILENCE_LEVEL = 0.05;

/** Sound that ends at once, or while `isPaused` is set, lasts until `finishPlayback` or an abort. */
class FakeOutput {
  isPaused = false;
  isPlaying = false;
  shouldFail = false;
  finishPlayback: () => void = () => undefined;

  protected async playSound(signal: AbortSignal): Promise<void> {
    if (this.shouldFail) throw new Error("injected playback failure");
    if (!this.isPaused) return;
    this.isPlaying = true;
    await new Promise<void>((resolve) => {
      const finish = (): void => {
        signal.removeEventListener("abort", finish);
        this.isPlaying = false;
        resolve();
      };
      this.finishPlayback = finish;
      signal.addEventListener("abort", finish);
    });
  }
}

export class FakeSynthesizer extends FakeOutput implements SpeechSynthesizer {
  readonly utterances: Utterance[] = [];
  installedLanguages: Language[] = ["en", "fa"];

  hasVoice(language: Language): Promise<boolean> {
    return Promise.resolve(this.installedLanguages.includes(language));
  }

  speak(utterance: Utterance, signal: AbortSignal): Promise<void> {
    this.utterances.push(utterance);
    return this.playSound(signal);
  }
}

export class FakeAudioPlayer extends FakeOutput implements AudioPlayer {
  readonly playedUrls: string[] = [];
  readonly playedWavs: Uint8Array[] = [];

  playUrl(url: string, _rate: number, signal: AbortSignal): Promise<void> {
    this.playedUrls.push(url);
    return this.playSound(signal);
  }

  playWav(bytes: Uint8Array, signal: AbortSignal): Promise<void> {
    this.playedWavs.push(bytes);
    return this.playSound(signal);
  }
}

/** A microphone before which someone says `wordCount` words, 300 ms each, and then nothing. */
class FakeMicrophone {
  isOpen = false;

  protected async captureWords(
    wordCount: number,
    { stopSignal, cancelSignal, onStart, onLevel }: CaptureControls,
    onWord?: (spokenCount: number) => void,
  ): Promise<void> {
    let levelCount = 0;
    const timer = setInterval(() => {
      levelCount += 1;
      const spokenCount = levelCount / LEVELS_PER_WORD;
      if (spokenCount > wordCount) return onLevel(SILENCE_LEVEL);
      onLevel(SPEECH_LEVELS[levelCount % SPEECH_LEVELS.length] ?? 1);
      if (Number.isInteger(spokenCount)) onWord?.(spokenCount);
    }, LEVEL_INTERVAL_MS);
    this.isOpen = true;
    await new Promise<void>((resolve) => {
      const close = (): void => {
        clearInterval(timer);
        resolve();
      };
      stopSignal.addEventListener("abort", close);
      cancelSignal.addEventListener("abort", close);
      onStart();
    });
    this.isOpen = false;
  }
}

export class FakeRecognizer extends FakeMicrophone implements SpeechRecognizer {
  /** What the user says in each language. An empty text models silence. */
  spokenTexts: Record<Language, string> = {
    en: "How much is this rug?",
    fa: "تا فرودگاه چقدر راه است؟",
  };
  supportedLanguages: Language[] = ["en", "fa"];
  isPermissionGranted = true;
  /** When set, every session fails with this code. */
  errorCode: RecognitionErrorCode | null = null;

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermissionGranted);
  }

  async recognizeSpeech(options: RecognitionOptions): Promise<Recognition> {
    const errorCode = this.supportedLanguages.includes(options.language)
      ? this.errorCode
      : "languageUnsupported";
    if (errorCode) return { transcript: "", errorCode };

    const words = this.spokenTexts[options.language].split(" ").filter(Boolean);
    let transcript = "";
    await this.captureWords(words.length, options, (spokenCount) => {
      transcript = words.slice(0, spokenCount).join(" ");
      options.onTranscript(transcript);
    });
    return { transcript, errorCode: null };
  }
}

export class FakeRecorder extends FakeMicrophone implements AudioRecorder {
  /** The recordings that have not been deleted. */
  readonly storedUris = new Set<string>();
  spokenWordCount = 5;

  async recordAudio(controls: CaptureControls): Promise<Recording> {
    await this.captureWords(this.spokenWordCount, controls);
    const uri = `file:///recording-${this.storedUris.size}.m4a`;
    this.storedUris.add(uri);
    return { uri, deleteFile: () => this.storedUris.delete(uri) };
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: ("app" | "speech")[] = [];

  openAppSettings(): Promise<void> {
    this.openedPages.push("app");
    return Promise.resolve();
  }

  openSpeechSettings(): Promise<void> {
    this.openedPages.push("speech");
    return Promise.resolve();
  }
}

export interface FakeVoiceServices {
  synthesizer: FakeSynthesizer;
  audioPlayer: FakeAudioPlayer;
  recognizer: FakeRecognizer;
  recorder: FakeRecorder;
  systemSettings: FakeSystemSettings;
}

export function createFakeVoiceServices(): FakeVoiceServices {
  return {
    synthesizer: new FakeSynthesizer(),
    audioPlayer: new FakeAudioPlayer(),
    recognizer: new FakeRecognizer(),
    recorder: new FakeRecorder(),
    systemSettings: new FakeSystemSettings(),
  };
}

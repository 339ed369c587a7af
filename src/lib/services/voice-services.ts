import type { Language } from "@/src/lib/text/language";

export interface Utterance {
  text: string;
  language: Language;
  rate: number;
}

export interface SpeechSynthesizer {
  hasVoice(language: Language): Promise<boolean>;
  /** Resolves when the utterance ends or is stopped. */
  speak(utterance: Utterance): Promise<void>;
  stop(): Promise<void>;
}

export interface VoiceServices {
  synthesizer: SpeechSynthesizer;
}

import type {
  SpeechSynthesizer,
  Utterance,
} from "@/src/lib/services/voice-services";
import type { Language } from "@/src/lib/text/language";

export class FakeSynthesizer implements SpeechSynthesizer {
  readonly utterances: Utterance[] = [];
  installedLanguages: Language[] = ["en", "fa"];

  hasVoice(language: Language): Promise<boolean> {
    return Promise.resolve(this.installedLanguages.includes(language));
  }

  speak(utterance: Utterance): Promise<void> {
    this.utterances.push(utterance);
    return Promise.resolve();
  }

  stop(): Promise<void> {
    return Promise.resolve();
  }
}

export interface FakeVoiceServices {
  synthesizer: FakeSynthesizer;
}

export function createFakeVoiceServices(): FakeVoiceServices {
  return { synthesizer: new FakeSynthesizer() };
}

import * as Speech from "expo-speech";

import type { VoiceServices } from "@/src/lib/services/voice-services";
import type { Language } from "@/src/lib/text/language";

async function findVoice(
  language: Language,
): Promise<Speech.Voice | undefined> {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.find((voice) => voice.language.split(/[-_]/)[0] === language);
}

export function createVoiceServices(): VoiceServices {
  return {
    synthesizer: {
      hasVoice: async (language) => (await findVoice(language)) !== undefined,
      async speak({ text, language, rate }) {
        const voice = await findVoice(language);
        await new Promise<void>((resolve, reject) => {
          Speech.speak(text, {
            language,
            rate,
            voice: voice?.identifier,
            onDone: resolve,
            onStopped: resolve,
            onError: reject,
          });
        });
      },
      stop: () => Speech.stop(),
    },
  };
}

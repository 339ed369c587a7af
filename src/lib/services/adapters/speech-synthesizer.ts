import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { configureAudioSession } from "@/src/lib/services/adapters/audio-session";
import {
  SPEECH_LOCALES,
  type SpeechSynthesizer,
} from "@/src/lib/services/voice-services";
import type { Language } from "@/src/lib/text/language";
import { splitIntoParts } from "@/src/lib/text/parts";

/** Android drops a text of over 4,000 UTF-16 units without calling `onError`. A code point has at most two. */
const MAX_PART_LENGTH = 1900;

async function findVoice(
  language: Language,
): Promise<Speech.Voice | undefined> {
  const voices = (await Speech.getAvailableVoicesAsync()).filter(
    (voice) => voice.language.split(/[-_]/)[0] === language,
  );
  // Google's engine marks the voices that need a connection in their identifiers.
  const offlineVoices = voices.filter(
    ({ identifier }) => !identifier.endsWith("-network"),
  );
  return (
    offlineVoices.find(
      (voice) => voice.language === SPEECH_LOCALES[language],
    ) ??
    offlineVoices[0] ??
    voices[0]
  );
}

function getVoiceOptions(
  language: Language,
  voice: Speech.Voice,
): Speech.SpeechOptions {
  // iOS lists novelty voices among the English ones; a locale selects the voice that the user chose.
  if (Platform.OS === "ios" && language === "en") {
    return { language: voice.language };
  }
  // Without an identifier, Android may read the text in the phone's own language.
  return { language, voice: voice.identifier };
}

/** Resolves to whether the part was spoken to its end. */
function speakPart(
  text: string,
  options: Speech.SpeechOptions,
  signal: AbortSignal,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => resolve(false));
    Speech.speak(text, {
      ...options,
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: reject,
    });
  });
}

export const synthesizer: SpeechSynthesizer = {
  // Voices are listed on every call, so one installed meanwhile is found.
  hasVoice: async (language) => (await findVoice(language)) !== undefined,
  async speak({ text, language, rate }, signal) {
    const voice = await findVoice(language);
    if (!voice) throw new Error(`no voice for language "${language}"`);
    if (signal.aborted) return;
    await configureAudioSession("playback");

    const options = { ...getVoiceOptions(language, voice), rate };
    const stopSpeaking = (): void => void Speech.stop();
    signal.addEventListener("abort", stopSpeaking);
    try {
      for (const part of splitIntoParts(text, MAX_PART_LENGTH)) {
        if (part.trim() === "") continue;
        if (signal.aborted || !(await speakPart(part, options, signal))) return;
      }
    } finally {
      signal.removeEventListener("abort", stopSpeaking);
    }
  },
};

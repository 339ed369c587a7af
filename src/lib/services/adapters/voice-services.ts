import { audioPlayer } from "@/src/lib/services/adapters/audio-player";
import { recorder } from "@/src/lib/services/adapters/audio-recorder";
import { createRecognizer } from "@/src/lib/services/adapters/speech-recognizer";
import { synthesizer } from "@/src/lib/services/adapters/speech-synthesizer";
import { systemSettings } from "@/src/lib/services/adapters/system-settings";
import type { VoiceServices } from "@/src/lib/services/voice-services";

export function createVoiceServices(): VoiceServices {
  return {
    synthesizer,
    audioPlayer,
    recognizer: createRecognizer(),
    recorder,
    systemSettings,
  };
}

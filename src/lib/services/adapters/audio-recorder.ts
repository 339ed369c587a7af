import { AudioModule, RecordingPresets } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { configureAudioSession } from "@/src/lib/services/adapters/audio-session";
import { getTemporaryDirectory } from "@/src/lib/services/adapters/files";
import type {
  AudioRecorder,
  CaptureControls,
} from "@/src/lib/services/voice-services";

type NativeRecorder = InstanceType<typeof AudioModule.AudioRecorder>;

const LEVEL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

const { extension, ios, android } = RecordingPresets.HIGH_QUALITY;
/** Mono AAC for speech: 240 KB a minute. The constructor takes the platform's options at the top level. */
const RECORDING_OPTIONS = {
  extension,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios" ? ios : android),
};

async function recordUntilEnded(
  nativeRecorder: NativeRecorder,
  { stopSignal, cancelSignal, onStart, onLevel }: CaptureControls,
): Promise<void> {
  await nativeRecorder.prepareToRecordAsync();
  if (cancelSignal.aborted) return;
  nativeRecorder.record();
  const levelTimer = setInterval(() => {
    const { metering = SILENCE_DECIBELS } = nativeRecorder.getStatus();
    onLevel(Math.max(0, Math.min(1, 1 - metering / SILENCE_DECIBELS)));
  }, LEVEL_INTERVAL_MS);
  await new Promise((resolve) => {
    stopSignal.addEventListener("abort", resolve);
    cancelSignal.addEventListener("abort", resolve);
    onStart();
  });
  clearInterval(levelTimer);
  await nativeRecorder.stop();
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const recorder: AudioRecorder = {
  async recordAudio(controls) {
    await configureAudioSession("recording");
    const nativeRecorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recordUntilEnded(nativeRecorder, controls);
      // expo-audio chooses the directory in which it records.
      const file = new File(nativeRecorder.uri ?? "");
      await file.move(getTemporaryDirectory());
      return { uri: file.uri, deleteFile: () => deleteIfPresent(file) };
    } catch (error) {
      if (nativeRecorder.uri) deleteIfPresent(new File(nativeRecorder.uri));
      throw error;
    } finally {
      nativeRecorder.release();
    }
  },
};

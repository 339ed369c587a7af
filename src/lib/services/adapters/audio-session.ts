import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

/**
 * Sets the category of iOS's audio session. The default category obeys the
 * silent switch, and the recognizer leaves one that plays speech very quietly.
 */
export async function configureAudioSession(
  purpose: "playback" | "recording",
): Promise<void> {
  if (Platform.OS !== "ios") return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: purpose === "recording",
    // With any other value, expo-audio does not reset the recognizer's "measurement" mode.
    interruptionMode: "doNotMix",
  });
}

import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import type { SystemSettings } from "@/src/lib/services/voice-services";

export const systemSettings: SystemSettings = {
  openAppSettings: () => openSettings(),
  openSpeechSettings: () =>
    Platform.OS === "android"
      ? sendIntent("com.android.settings.TTS_SETTINGS")
      : openSettings(),
};

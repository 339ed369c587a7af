import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import { systemSettings } from "@/src/lib/services/adapters/system-settings";

jest.mock("expo-linking", () => ({
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

test("opens the speech settings by intent on Android, and the Settings app on iOS", async () => {
  await systemSettings.openSpeechSettings();

  const actual = {
    intents: jest.mocked(sendIntent).mock.calls.flat(),
    settingsCount: jest.mocked(openSettings).mock.calls.length,
  };
  expect(actual).toEqual(
    Platform.OS === "android"
      ? { intents: ["com.android.settings.TTS_SETTINGS"], settingsCount: 0 }
      : { intents: [], settingsCount: 1 },
  );
});

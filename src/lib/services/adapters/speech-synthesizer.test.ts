import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { synthesizer } from "@/src/lib/services/adapters/speech-synthesizer";
import type { Language } from "@/src/lib/text/language";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const ANDROID_MAX_LENGTH = 4000;
const LONG_TEXT = "This is one short sentence. ".repeat(177).slice(0, 4930);

const speak = jest.mocked(Speech.speak);
let controller: AbortController;

function installVoices(languagesByIdentifier: Record<string, string>): void {
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(
      Object.entries(languagesByIdentifier).map(
        ([identifier, language]) => ({ identifier, language }) as Speech.Voice,
      ),
    );
}

function speakText(text: string, language: Language = "en"): Promise<void> {
  return synthesizer.speak({ text, language, rate: 1.2 }, controller.signal);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  controller = new AbortController();
  installVoices({ english: "en-US", persian: "fa-IR" });
  // As SpeechModule.kt does, this drops an overlong text without any callback.
  speak.mockImplementation((text, options) => {
    if (text.length <= ANDROID_MAX_LENGTH) void options?.onDone?.();
  });
});

test("does not take an Arabic or Faroese voice for a Persian one", async () => {
  installVoices({ english: "en-US", arabic: "ar-SA", faroese: "fao-FO" });

  expect(await synthesizer.hasVoice("fa")).toBe(false);
  await expect(speakText("سلام", "fa")).rejects.toThrow("no voice");
});

test("names a Persian voice that works offline, with the rate", async () => {
  installVoices({ "fa-ir-x-a-network": "fa-IR", "fa-local": "fa" });

  await speakText("سلام", "fa");

  expect(speak.mock.calls[0]?.[1]).toMatchObject({
    voice: "fa-local",
    rate: 1.2,
  });
});

test("selects the English voice by locale on iOS and by identifier on Android", async () => {
  installVoices({ australian: "en-AU", american: "en-US" });

  await speakText("Hello");

  const { language, voice } = speak.mock.calls[0]?.[1] ?? {};
  expect({ language, voice }).toEqual(
    Platform.OS === "ios"
      ? { language: "en-US" }
      : { language: "en", voice: "american" },
  );
});

test("switches the audio session to playback on iOS only", async () => {
  await speakText("Hello");

  const expectedMode = { playsInSilentMode: true, allowsRecording: false };
  expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject(
    Platform.OS === "ios" ? [[expectedMode]] : [],
  );
});

test.each([
  ["4,930 characters", LONG_TEXT],
  ["3,000 emoji", "🎉".repeat(3000)],
])("speaks all of %s", async (_name, expected) => {
  await speakText(expected);

  expect(speak.mock.calls.map(([text]) => text).join("")).toBe(expected);
});

test("stops a long text for good, even if no stop event follows", async () => {
  speak.mockImplementation(() => undefined);
  const speaking = speakText(LONG_TEXT);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  await speaking;

  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(speak).toHaveBeenCalledTimes(1);
});

test("speaks no further part when the system stops the utterance", async () => {
  speak.mockImplementation((_text, options) => void options?.onStopped?.());

  await speakText(LONG_TEXT);

  expect(speak).toHaveBeenCalledTimes(1);
});

test("leaves the audio session alone when stopped while the voices are listed", async () => {
  const speaking = speakText("Hello");

  controller.abort();
  await speaking;

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(speak).not.toHaveBeenCalled();
});

test("rejects when the engine reports an error", async () => {
  speak.mockImplementation(
    (_text, options) => void options?.onError?.(new Error("engine")),
  );

  await expect(speakText("Hello")).rejects.toThrow("engine");
});

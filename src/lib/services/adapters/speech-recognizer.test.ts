// The event sequences are those of expo-speech-recognition's ExpoSpeechService.kt and ExpoSpeechRecognizer.swift.
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import {
  createRecognizer,
  END_TIMEOUT_MS,
  FINAL_RESULT_TIMEOUT_MS,
} from "@/src/lib/services/adapters/speech-recognizer";
import type {
  Recognition,
  RecognitionErrorCode,
  SpeechRecognizer,
} from "@/src/lib/services/voice-services";
import type { NativeEvents } from "@/tests/support/native-events";

jest.mock("expo-speech-recognition", () => {
  const support = jest.requireActual<{ NativeEvents: typeof NativeEvents }>(
    "@/tests/support/native-events",
  );
  return {
    ExpoSpeechRecognitionModule: Object.assign(new support.NativeEvents(), {
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      isRecognitionAvailable: jest.fn(),
      getMicrophonePermissionsAsync: jest.fn(),
      requestMicrophonePermissionsAsync: jest.fn(),
    }),
  };
});

const nativeModule = ExpoSpeechRecognitionModule as unknown as NativeEvents &
  Record<keyof typeof ExpoSpeechRecognitionModule, jest.Mock>;

type NativeEvent = [name: string, payload?: object];

function createResult(isFinal: boolean, ...texts: string[]): NativeEvent {
  const results = texts.map((transcript) => ({ transcript }));
  return ["result", { isFinal, results }];
}
const createError = (error: string): NativeEvent => ["error", { error }];

const START: NativeEvent[] =
  Platform.OS === "ios"
    ? [["start"], ["audiostart"]]
    : [["audiostart"], ["start"]];
const END: NativeEvent[] = [["audioend"], ["end"]];

type Case = [
  name: string,
  events: NativeEvent[],
  transcript: string,
  errorCode: RecognitionErrorCode | null,
];

// prettier-ignore
const IOS_CASES: Case[] = [
  ["iOS 17's growing results", [...START, createResult(false, "How"), createResult(false, "How much"), createResult(true, "How much?"), ...END], "How much?", null],
  ["iOS 18's segments and empty last result", [...START, createResult(true, "Hello."), createResult(false, " How"), createResult(true, " How much?"), createResult(true), ...END], "Hello. How much?", null],
  ["a missing locale", [createError("language-not-supported"), ["end"]], "", "languageUnsupported"],
  ["a refused speech permission", [createError("not-allowed"), ["end"]], "", "permissionDenied"],
  ["Dictation turned off", [...START, createError("service-not-allowed"), ...END], "", "recognizerUnavailable"],
  ["silence", [...START, createError("no-speech"), ...END], "", null],
  ["an incoming call", [...START, createResult(false, "How"), createError("interrupted"), ...END], "How", "captureFailed"],
];

// prettier-ignore
const ANDROID_CASES: Case[] = [
  ["Android 13's segments", [...START, createResult(false, "Hello"), createResult(true, "Hello."), ["nomatch"], createResult(false, " How"), createResult(true, " How much?"), ...END], "Hello. How much?", null],
  ["a partial result without a final one", [...START, createResult(false, "How much"), ["nomatch"], ...END], "How much", null],
  ["an empty final result", [...START, createResult(false, "How much"), createResult(true, ""), ...END], "How much", null],
  ["no match", [...START, ["nomatch"], createError("no-speech"), ...END], "", null],
  ["a speech timeout", [...START, createError("speech-timeout"), ...END], "", null],
  ["a missing language", [["audiostart"], createError("language-not-supported"), ...END], "", "languageUnsupported"],
  ["a service without permission", [["audiostart"], createError("service-not-allowed"), ...END], "", "permissionDenied"],
  ["too many requests", [["audiostart"], createError("too-many-requests"), ...END], "", "busy"],
  ["a lost connection", [...START, createError("network"), ...END], "", "network"],
];

let recognizer: SpeechRecognizer;
let stopController: AbortController;
let cancelController: AbortController;
const onLevel = jest.fn();
const onTranscript = jest.fn();

function startSession(): Promise<Recognition> {
  return recognizer.recognizeSpeech({
    language: "fa",
    stopSignal: stopController.signal,
    cancelSignal: cancelController.signal,
    onStart: jest.fn(),
    onLevel,
    onTranscript,
  });
}

function emitEvents(...events: NativeEvent[]): void {
  for (const event of events) nativeModule.emit(...event);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeModule.removeAllListeners();
  nativeModule.isRecognitionAvailable.mockReturnValue(true);
  nativeModule.abort.mockImplementation(() =>
    emitEvents(createError("aborted"), ...END),
  );
  recognizer = createRecognizer();
  stopController = new AbortController();
  cancelController = new AbortController();
});

test.each(Platform.OS === "ios" ? IOS_CASES : ANDROID_CASES)(
  "reads %s",
  async (_name, events, transcript, errorCode) => {
    const session = startSession();

    emitEvents(...events);

    expect(await session).toEqual({ transcript, errorCode });
  },
);

test("asks for a continuous session with partial results in the language's locale", () => {
  void startSession();

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: "fa-IR",
      continuous: true,
      interimResults: true,
    }),
  );
});

test("reports a repeated partial result once", () => {
  void startSession();

  emitEvents(...START, createResult(false, "How"), createResult(false, "How"));

  expect(onTranscript.mock.calls).toEqual([["How"]]);
});

test("converts volumes to levels from 0 to 1", () => {
  void startSession();

  for (const value of [-5, 4, 12]) emitEvents(["volumechange", { value }]);

  expect(onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

test("waits for the final result after a stop", async () => {
  const session = startSession();
  emitEvents(...START, createResult(false, "How"));

  stopController.abort();
  emitEvents(createResult(true, "How much?"), ...END);

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  expect((await session).transcript).toBe("How much?");
});

test("keeps the partial result when a stop is never answered", async () => {
  const session = startSession();
  emitEvents(...START, createResult(false, "How"));

  stopController.abort();
  jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);

  expect(await session).toEqual({ transcript: "How", errorCode: null });
});

test('reads the error "client" after a stop as silence', async () => {
  const session = startSession();
  emitEvents(...START);

  stopController.abort();
  emitEvents(createError("client"), ...END);

  expect(await session).toEqual({ transcript: "", errorCode: null });
});

test("ends after an error that no end event follows", async () => {
  const session = startSession();

  emitEvents(createError("not-allowed"));
  jest.advanceTimersByTime(END_TIMEOUT_MS);

  expect((await session).errorCode).toBe("permissionDenied");
});

test("ignores the end event of the previous session", async () => {
  const session = startSession();

  emitEvents(...END);
  await jest.advanceTimersByTimeAsync(0);
  emitEvents(...START, createResult(true, "Hello"), ...END);

  expect((await session).transcript).toBe("Hello");
});

test("aborts again when the microphone opens after a cancelled session has ended", async () => {
  const session = startSession();
  cancelController.abort();
  await session;

  emitEvents(...START);

  expect(nativeModule.abort).toHaveBeenCalledTimes(2);
});

test("leaves no listener or timer of an ended session", async () => {
  const expectedCount = nativeModule.listenerCount;
  const session = startSession();
  emitEvents(...START, createError("network"), ...END);
  await session;

  cancelController.abort();

  expect(nativeModule.listenerCount).toBe(expectedCount);
  expect(nativeModule.abort).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test("trusts isRecognitionAvailable on Android only", async () => {
  nativeModule.isRecognitionAvailable.mockReturnValue(false);
  const session = startSession();

  emitEvents(...START, ...END);

  const expected = Platform.OS === "android" ? "recognizerUnavailable" : null;
  expect((await session).errorCode).toBe(expected);
});

test.each([
  [true, 0],
  [false, 1],
])(
  "with the permission granted %s, prompts %i times",
  async (granted, expectedCount) => {
    const { getMicrophonePermissionsAsync, requestMicrophonePermissionsAsync } =
      nativeModule;
    getMicrophonePermissionsAsync.mockResolvedValue({ granted });
    requestMicrophonePermissionsAsync.mockResolvedValue({ granted });

    expect(await recognizer.requestPermission()).toBe(granted);
    expect(requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

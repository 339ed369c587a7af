import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import type { Stores } from "@/src/lib/stores/create-stores";
import type { Language } from "@/src/lib/text/language";
import { launchStores } from "@/tests/support/services";

/** The fake recognizer says a word in 300 ms. */
const FIVE_WORDS = "How much is this rug?";
const FIVE_WORDS_MS = 1500;

let services: FakeServices;
let stores: Stores;
let results: string[];

const getListening = (): ReturnType<Stores["listening"]["getState"]> =>
  stores.listening.getState();

async function listenFor(
  milliseconds: number,
  language: Language = "en",
): Promise<void> {
  getListening().startListening({
    language,
    onResult: (transcript) => results.push(transcript),
  });
  await jest.advanceTimersByTimeAsync(milliseconds);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  services.recognizer.spokenTexts.en = FIVE_WORDS;
  stores = await launchStores(services);
  results = [];
});

afterEach(() => jest.clearAllTimers());

test("stops 3 s after the last word", async () => {
  await listenFor(FIVE_WORDS_MS + 2999);
  expect(results).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);

  expect(results).toEqual([FIVE_WORDS]);
});

test("stops after 60 s of continuous speech, and keeps the words", async () => {
  services.recognizer.spokenTexts.en = "word ".repeat(500);
  await listenFor(59_999);
  expect(services.recognizer.isOpen).toBe(true);

  await jest.advanceTimersByTimeAsync(1);

  expect(results).toEqual([expect.stringMatching(/^(word ?){199,200}$/)]);
});

test("stops 3 s after the last word although noise goes on", async () => {
  const { recognizer } = services;
  const recognizeSpeech = recognizer.recognizeSpeech.bind(recognizer);
  recognizer.recognizeSpeech = (options) =>
    recognizeSpeech({ ...options, onLevel: () => options.onLevel(1) });

  await listenFor(FIVE_WORDS_MS + 3000);

  expect(results).toEqual([FIVE_WORDS]);
});

test("delivers the words that were recognized before an error", async () => {
  services.recognizer.recognizeSpeech = () =>
    Promise.resolve({ transcript: "How much", errorCode: "network" });

  await listenFor(0);

  expect(results).toEqual(["How much"]);
});

test("reports a recognizer that throws as a failed capture", async () => {
  services.recognizer.recognizeSpeech = () => Promise.reject(new Error("test"));

  await listenFor(0);

  expect(getListening().failure).toEqual({ cause: "captureFailed" });
});

test("delivers only the session that replaced another", async () => {
  await listenFor(600);

  await listenFor(10_000, "fa");

  expect(results).toEqual([services.recognizer.spokenTexts.fa]);
});

test("releases the microphone when the user leaves the app", async () => {
  await listenFor(600);

  services.lifecycle.setValue(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.recognizer.isOpen).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test("goes on after Android's permission prompt, which counts as leaving the app", async () => {
  services.recognizer.requestPermission = () => {
    services.lifecycle.setValue(false);
    return Promise.resolve(true);
  };

  await listenFor(0);

  expect(services.recognizer.isOpen).toBe(true);
});

test("stops the app's voice when listening starts", async () => {
  services.synthesizer.isPaused = true;
  void stores.speech.getState().speakItem({ text: "Hello", language: "en" });
  await jest.advanceTimersByTimeAsync(0);

  await listenFor(0);

  expect(services.synthesizer.isPlaying).toBe(false);
});

test("holds queued speech until the microphone has closed", async () => {
  await listenFor(0);
  stores.speech
    .getState()
    .queueItem(Promise.resolve({ text: "Hello", language: "en" }));
  await jest.advanceTimersByTimeAsync(FIVE_WORDS_MS);
  expect(services.synthesizer.utterances).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(3000);

  expect(services.synthesizer.utterances).toHaveLength(1);
});

describe("when the recognizer lacks the language and the server transcribes", () => {
  beforeEach(() => {
    services.recognizer.supportedLanguages = ["en"];
    services.api.capabilities = { speech: false, transcription: true };
    services.api.transcript = "سلام";
  });

  test("delivers the server's transcript and deletes the recording", async () => {
    await listenFor(FIVE_WORDS_MS + 3000, "fa");

    expect(results).toEqual(["سلام"]);
    expect(services.recorder.storedUris.size).toBe(0);
  });

  test("stops recording after 60 s", async () => {
    services.recorder.spokenWordCount = 500;

    await listenFor(60_000, "fa");

    expect(results).toEqual(["سلام"]);
  });

  test("uploads no silent recording", async () => {
    services.recorder.spokenWordCount = 0;

    await listenFor(3000, "fa");

    expect(services.api.requests).toEqual([]);
    expect(getListening().failure).toEqual({ cause: "noSpeech" });
  });

  test("deletes a cancelled recording without uploading it", async () => {
    await listenFor(600, "fa");

    getListening().cancelListening();
    await jest.advanceTimersByTimeAsync(0);

    expect(services.api.requests).toEqual([]);
    expect(services.recorder.storedUris.size).toBe(0);
  });

  test("reports the server's error and deletes the recording", async () => {
    services.api.errorCode = "transcription_failed";

    await listenFor(FIVE_WORDS_MS + 3000, "fa");

    expect(getListening().failure).toEqual({
      cause: "server",
      errorCode: "transcription_failed",
    });
    expect(services.recorder.storedUris.size).toBe(0);
  });
});

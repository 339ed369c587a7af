import type { FakeServices } from "@/dev/fakes/fake-services";
import type { Settings } from "@/src/lib/data/settings";
import type { Stores } from "@/src/lib/stores/create-stores";
import type { SpeechItem } from "@/src/lib/stores/speech-store";
import { createServicesWith, launchStores } from "@/tests/support/services";

const ENGLISH: SpeechItem = { text: "book", language: "en" };
const PERSIAN: SpeechItem = { text: "کتاب", language: "fa" };
const RECORDED: SpeechItem = { ...ENGLISH, audioUrl: "https://a.test/b.mp3" };
const LONG_PERSIAN: SpeechItem = {
  text: "این یک جملهٔ کوتاه فارسی است. ".repeat(165).slice(0, 4930),
  language: "fa",
};

let services: FakeServices;
let stores: Stores;

async function launch(settings: Partial<Settings> = {}): Promise<void> {
  services = await createServicesWith({ settings });
  stores = await launchStores(services);
}

async function launchWithBasicVoice(): Promise<void> {
  await launch({ basicVoice: true });
  services.synthesizer.installedLanguages = ["en"];
  services.api.capabilities = { speech: true, transcription: false };
}

const getSpeech = (): ReturnType<Stores["speech"]["getState"]> =>
  stores.speech.getState();
const getSpokenTexts = (): string[] =>
  services.synthesizer.utterances.map(({ text }) => text);
const flushPromises = (): Promise<void> => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

test("speaks at the rate of the settings", async () => {
  await launch({ speechRate: 0.7 });

  await getSpeech().speakItem(PERSIAN);

  expect(services.synthesizer.utterances).toEqual([{ ...PERSIAN, rate: 0.7 }]);
});

test("speaks only the later of two items that are started together", async () => {
  await launch();

  await Promise.all([
    getSpeech().speakItem(ENGLISH),
    getSpeech().speakItem(PERSIAN),
  ]);

  expect(getSpokenTexts()).toEqual([PERSIAN.text]);
});

test("keeps the new item active when the one that it replaced ends", async () => {
  await launch();
  services.synthesizer.isPaused = true;
  const first = getSpeech().speakItem(ENGLISH);
  await flushPromises();

  void getSpeech().speakItem(PERSIAN);
  await first;

  expect(getSpeech().activeItem).toBe(PERSIAN);
});

test("shows a toast with Retry when the synthesizer fails", async () => {
  await launch();
  services.synthesizer.shouldFail = true;

  await getSpeech().speakItem(ENGLISH);

  expect(getSpeech().activeItem).toBeNull();
  expect(stores.toast.getState().toast).toMatchObject({
    messageKey: "speech.failed",
    action: { labelKey: "common.retry" },
  });
});

test("plays an item's recording in place of the device's voice", async () => {
  await launch();

  await getSpeech().speakItem(RECORDED);

  expect(services.audioPlayer.playedUrls).toEqual([RECORDED.audioUrl]);
  expect(getSpokenTexts()).toEqual([]);
});

test("falls back to the device's voice when the recording fails", async () => {
  await launch();
  services.audioPlayer.shouldFail = true;

  await getSpeech().speakItem(RECORDED);

  expect(getSpokenTexts()).toEqual([RECORDED.text]);
});

test("sends no text to the server before the user accepts the basic voice", async () => {
  await launchWithBasicVoice();
  await stores.settings.getState().updateSettings({ basicVoice: false });

  await getSpeech().speakItem(PERSIAN);
  await flushPromises();

  expect(services.api.requests).toEqual([]);
  expect(getSpeech().missingVoice?.offersBasicVoice).toBe(true);
});

test("prefers an installed Persian voice to the basic voice", async () => {
  await launchWithBasicVoice();
  services.synthesizer.installedLanguages = ["en", "fa"];

  await getSpeech().speakItem(PERSIAN);

  expect(getSpokenTexts()).toEqual([PERSIAN.text]);
});

test("reports the missing voice when the server lacks the accepted basic voice", async () => {
  await launchWithBasicVoice();
  services.api.capabilities = { speech: false, transcription: false };

  await getSpeech().speakItem(PERSIAN);

  expect(getSpeech().missingVoice?.item).toBe(PERSIAN);
});

test("plays all of 4,930 characters in the basic voice", async () => {
  await launchWithBasicVoice();

  await getSpeech().speakItem(LONG_PERSIAN);

  // The fake server's audio is the text itself.
  const actual = Buffer.concat(services.audioPlayer.playedWavs).toString();
  expect(actual).toBe(LONG_PERSIAN.text);
});

test("plays no further part in the basic voice after Stop", async () => {
  await launchWithBasicVoice();
  services.audioPlayer.isPaused = true;
  const speaking = getSpeech().speakItem(LONG_PERSIAN);
  await flushPromises();

  getSpeech().stopSpeech();
  await speaking;

  expect(services.audioPlayer.playedWavs).toHaveLength(1);
});

test("shows the server's error when the basic voice fails", async () => {
  await launchWithBasicVoice();
  services.api.errorCode = "busy";

  await getSpeech().speakItem(PERSIAN);

  expect(stores.toast.getState().toast?.messageKey).toBe("errors.busy");
});

test("starts a queued item only when the one before it has ended", async () => {
  await launch();
  services.synthesizer.isPaused = true;
  getSpeech().queueItem(Promise.resolve(ENGLISH));
  getSpeech().queueItem(Promise.resolve(PERSIAN));
  await flushPromises();
  expect(getSpokenTexts()).toEqual([ENGLISH.text]);

  services.synthesizer.finishPlayback();
  await flushPromises();

  expect(getSpokenTexts()).toEqual([ENGLISH.text, PERSIAN.text]);
});

test("reports a missing voice for the first queued item only", async () => {
  await launch();
  services.synthesizer.installedLanguages = ["en"];
  getSpeech().queueItem(Promise.resolve(PERSIAN));
  await flushPromises();
  expect(getSpeech().missingVoice).not.toBeNull();
  getSpeech().dismissMissingVoice();

  getSpeech().queueItem(Promise.resolve(PERSIAN));
  await flushPromises();

  expect(getSpeech().missingVoice).toBeNull();
});

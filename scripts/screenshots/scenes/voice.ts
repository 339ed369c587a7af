import {
  createEntry,
  createTurn,
  getTimeMinutesAgo,
  toStoredRecords,
} from "@/dev/fakes/sample-records";
import type { Scene, SceneDriver } from "@/scripts/screenshots/scene";
import {
  PERSIAN_FIRST,
  translateText,
} from "@/scripts/screenshots/scenes/translate";
import type { RecognitionErrorCode } from "@/src/lib/services/voice-services";

const TURNS = [
  ["en", "How much is this rug?", "این قالی چند است؟"],
  ["fa", "قابلی ندارد.", "Please, be my guest."],
  ["en", "No, please, tell me.", "نه، خواهش می‌کنم، بفرمایید."],
] as const;

/** Each goes on for several seconds after the word that its scenes wait for. */
const LONG_SPEECH = {
  en: "We left the hotel early and walked to the square, where the shops of the bazaar were opening one by one, and now we cannot find our way back, so could you please show us on this map where we are",
  fa: "ببخشید، تا فرودگاه چقدر راه است؟ پرواز ما ساعت هشت است و هنوز چمدان‌ها را از هتل نگرفته‌ایم",
};

function createConversationRecords(isOpen: boolean): Record<string, unknown> {
  const [, sourceText, targetText] = TURNS[0];
  return toStoredRecords({
    entries: [
      createEntry({
        id: "rug",
        kind: "conversation",
        ...{ sourceText, targetText, isOpen },
      }),
    ],
    turns: TURNS.map(([speaker, original, translated], index) =>
      createTurn({
        id: String(index),
        entryId: "rug",
        at: getTimeMinutesAgo(TURNS.length - index),
        ...{ speaker, original, translated },
      }),
    ),
  });
}

const OPEN_CONVERSATION = createConversationRecords(true);

async function sendTurn(driver: SceneDriver, text: string): Promise<void> {
  await driver.fill(driver.t("conversation.input"), text);
  await driver.tap(driver.t("conversation.send"));
}

async function setLongSpeech({ page }: SceneDriver): Promise<void> {
  await page.evaluate(
    (texts) => (fakes.recognizer.spokenTexts = texts),
    LONG_SPEECH,
  );
}

async function startServerRecording(driver: SceneDriver): Promise<void> {
  await driver.mockResponse("/capabilities", 200, { transcription: true });
  await driver.page.evaluate(() => {
    fakes.recognizer.supportedLanguages = ["en"];
    fakes.recorder.spokenWordCount = 100;
  });
  await driver.tap(driver.t("listening.dictate"));
  await driver.waitForText(/0:02|۰:۰۲/);
}

function createFailureScene(name: string, code: RecognitionErrorCode): Scene {
  return {
    name: `listening-${name}`,
    records: PERSIAN_FIRST,
    async prepare({ page, tap, t }) {
      await page.evaluate(
        (value) => (fakes.recognizer.errorCode = value),
        code,
      );
      await tap(t("listening.dictate"));
      await page.getByRole("alert").waitFor();
    },
  };
}

function createMissingVoiceScene(name: string, speech: boolean): Scene {
  return {
    name,
    async prepare(driver) {
      await driver.mockResponse("/capabilities", 200, { speech });
      await driver.page.evaluate(
        () => (fakes.synthesizer.installedLanguages = ["en"]),
      );
      await translateText(driver, "Where is the train station?");
      await driver.tap(driver.t("common.speak"));
      await driver.waitForText(driver.t("speech.missingVoice.fa"));
    },
  };
}

const LISTENING_SCENES: Scene[] = [
  {
    name: "listening-transcript",
    records: PERSIAN_FIRST,
    async prepare(driver) {
      await setLongSpeech(driver);
      await driver.tap(driver.t("listening.dictate"));
      await driver.waitForText(/فرودگاه/);
    },
  },
  {
    name: "listening-long",
    async prepare(driver) {
      await setLongSpeech(driver);
      await driver.tap(driver.t("listening.dictate"));
      await driver.waitForText(/cannot/);
    },
  },
  {
    name: "listening-server",
    records: PERSIAN_FIRST,
    prepare: startServerRecording,
  },
  {
    name: "listening-server-wait",
    records: PERSIAN_FIRST,
    async prepare(driver) {
      await driver.stallRequests("/transcribe");
      await startServerRecording(driver);
      await driver.tap(driver.t("listening.stop"));
    },
  },
  {
    name: "listening-server-error",
    records: PERSIAN_FIRST,
    async prepare(driver) {
      await driver.mockResponse("/transcribe", 429, { code: "busy" });
      await startServerRecording(driver);
      await driver.tap(driver.t("listening.stop"));
      await driver.waitForText(driver.t("errors.busy"));
    },
  },
  {
    name: "listening-no-speech",
    async prepare({ page, tap, t, waitForText }) {
      await page.evaluate(() => (fakes.recognizer.spokenTexts.en = ""));
      await tap(t("listening.dictate"));
      await waitForText(t("listening.failures.noSpeech.title"));
    },
  },
  createFailureScene("denied", "permissionDenied"),
  createFailureScene("unsupported", "languageUnsupported"),
  createFailureScene("unavailable", "recognizerUnavailable"),
  createFailureScene("network", "network"),
  createFailureScene("busy", "busy"),
  createFailureScene("failed", "captureFailed"),
];

const CONVERSATION_SCENES: Scene[] = [
  { name: "conversation-empty", path: "/conversation" },
  {
    name: "conversation-turns",
    path: "/conversation",
    records: OPEN_CONVERSATION,
  },
  {
    name: "conversation-speaking",
    path: "/conversation",
    records: OPEN_CONVERSATION,
    async prepare(driver) {
      await driver.page.evaluate(() => (fakes.synthesizer.isPaused = true));
      await sendTurn(driver, "دو میلیون تومان است.");
      await driver.page.getByLabel(driver.t("common.stopSpeaking")).waitFor();
    },
  },
  {
    name: "conversation-failed-and-pending",
    path: "/conversation",
    async prepare(driver) {
      await driver.mockResponse("/translate", 429, { code: "busy" });
      await sendTurn(driver, "Could you call a taxi for my friend?");
      await driver.waitForText(driver.t("errors.busy"));
      await driver.stallRequests("/translate");
      await sendTurn(driver, "کجا می‌خواهید بروید؟");
    },
  },
  {
    name: "conversation-offline",
    path: "/conversation",
    async prepare(driver) {
      await driver.goOffline();
      await sendTurn(driver, "blue wooden door");
      await sendTurn(driver, "خواهرم یک اتاق رو به حیاط می‌خواهد.");
      await driver.waitForText(driver.t("offline.needsConnection"));
    },
  },
  {
    name: "conversation-too-long",
    path: "/conversation",
    records: OPEN_CONVERSATION,
    prepare: ({ fill, t }) =>
      fill(t("conversation.input"), LONG_SPEECH.en.repeat(26)),
  },
  {
    name: "conversation-detail",
    path: "/entry/rug",
    records: createConversationRecords(false),
  },
];

const FACE_TO_FACE_SCENES: Scene[] = [
  { name: "face-to-face-empty", path: "/face-to-face" },
  {
    name: "face-to-face-turn",
    path: "/face-to-face",
    records: OPEN_CONVERSATION,
  },
  {
    name: "face-to-face-listening",
    path: "/face-to-face",
    async prepare(driver) {
      await setLongSpeech(driver);
      await driver.tap("صحبت به فارسی");
      await driver.waitForText(/فرودگاه/);
    },
  },
  {
    name: "face-to-face-unsupported",
    path: "/face-to-face",
    async prepare({ page, tap }) {
      await page.evaluate(() => (fakes.recognizer.supportedLanguages = ["en"]));
      await tap("صحبت به فارسی");
      await page.getByRole("alert").waitFor();
    },
  },
];

export const VOICE_SCENES: Scene[] = [
  ...LISTENING_SCENES,
  createMissingVoiceScene("speech-no-voice", false),
  createMissingVoiceScene("speech-basic-voice", true),
  ...CONVERSATION_SCENES,
  ...FACE_TO_FACE_SCENES,
];

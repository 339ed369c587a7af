import type { Scene, SceneDriver } from "@/scripts/screenshots/scene";
import { SAVED_RECORDS } from "@/scripts/screenshots/scenes/saved";
import { translateText } from "@/scripts/screenshots/scenes/translate";

async function submitWord(driver: SceneDriver, word: string): Promise<void> {
  await driver.fill(driver.t("dictionary.search"), word);
  await driver.page.keyboard.press("Enter");
}

function createLookupScene(
  name: string,
  word: string,
  isOffline = false,
): Scene {
  return {
    name,
    path: "/dictionary",
    records: SAVED_RECORDS,
    async prepare(driver) {
      if (isOffline) await driver.goOffline();
      await submitWord(driver, word);
      await driver.page.getByRole("progressbar").waitFor({ state: "detached" });
    },
  };
}

const WITH_FAVORITES = { path: "/review", records: SAVED_RECORDS };

export const LEARNING_SCENES: Scene[] = [
  { name: "dictionary-empty", path: "/dictionary" },
  {
    name: "dictionary-suggestions",
    path: "/dictionary",
    prepare: ({ fill, t }) => fill(t("dictionary.search"), "ket"),
  },
  createLookupScene("dictionary-english", "book"),
  createLookupScene("dictionary-persian", "نمی‌خریدیم"),
  createLookupScene("dictionary-offline", "went", true),
  createLookupScene("dictionary-missing", "hospitallity"),
  {
    name: "dictionary-loading",
    path: "/dictionary",
    async prepare(driver) {
      await driver.stallRequests("/dictionary");
      await submitWord(driver, "book");
    },
  },
  {
    name: "dictionary-error",
    path: "/dictionary",
    async prepare(driver) {
      const code = "dictionary_unavailable";
      await driver.mockResponse("/dictionary", 503, { error: code, code });
      await submitWord(driver, "saffron");
      await driver.waitForText(driver.t(`errors.${code}`));
    },
  },
  {
    name: "word-sheet",
    async prepare(driver) {
      await translateText(driver, "Where is the train station?");
      await driver.page.getByText("ایستگاه", { exact: true }).click();
    },
  },
  {
    name: "finglish",
    async prepare({ fill, waitForText, t }) {
      await fill(t("translate.input"), "farda miam khoone");
      await waitForText(t("finglish.suggestion"));
    },
  },
  { name: "phrasebook", path: "/phrasebook" },
  { name: "phrasebook-topic", path: "/phrasebook/transport" },
  { name: "phrasebook-taarof", path: "/phrasebook/taarof" },
  {
    name: "phrasebook-no-matches",
    path: "/phrasebook",
    prepare: ({ fill, t }) => fill(t("phrasebook.search"), "spaceship"),
  },
  { name: "review-empty", path: "/review" },
  { name: "review-question", ...WITH_FAVORITES },
  {
    name: "review-answer",
    ...WITH_FAVORITES,
    prepare: ({ tap, t }) => tap(t("review.reveal")),
  },
  {
    name: "review-done",
    ...WITH_FAVORITES,
    async prepare({ tap, t }) {
      for (const grade of ["easy", "good"] as const) {
        await tap(t("review.reveal"));
        await tap(t(`review.grades.${grade}`));
      }
    },
  },
];

import type { Scene, SceneDriver } from "@/scripts/screenshots/scene";

const LONG_TEXT =
  "We left the hotel early and walked to the square. The air was cool, and the shops of the bazaar were opening one by one.\n\n".repeat(
    6,
  );

export const PERSIAN_FIRST = { "setting:defaultDirection": "fa-en" };

async function submitText(driver: SceneDriver, text: string): Promise<void> {
  await driver.fill(driver.t("translate.input"), text);
  await driver.tap(driver.t("translate.submit"));
}

export async function translateText(
  driver: SceneDriver,
  text: string,
): Promise<void> {
  await submitText(driver, text);
  await driver.waitForText(driver.t("translate.tapHint"));
}

function createErrorScene(
  name: string,
  status: number,
  code: "internal_error" | "busy" | "models_unavailable",
): Scene {
  return {
    name,
    async prepare(driver) {
      await driver.mockResponse("/translate", status, { error: code, code });
      await submitText(driver, "Could you call a taxi for my friend?");
      await driver.waitForText(driver.t(`errors.${code}`));
    },
  };
}

export const TRANSLATE_SCENES: Scene[] = [
  { name: "translate-empty" },
  {
    name: "translate-result",
    async prepare(driver) {
      await translateText(driver, "Where is the train station?");
      await driver.tap(driver.t("common.star"));
    },
  },
  {
    name: "translate-loading",
    async prepare(driver) {
      await driver.stallRequests("/translate");
      await submitText(driver, "Where is the train station?");
    },
  },
  {
    name: "translate-long",
    prepare: (driver) => translateText(driver, LONG_TEXT),
  },
  {
    name: "translate-idiom",
    records: PERSIAN_FIRST,
    prepare: (driver) => translateText(driver, "قابلی نداره. ۲۵۰ هزار تومان."),
  },
  {
    name: "translate-check-number",
    async prepare(driver) {
      await driver.mockResponse("/translate", 200, {
        targetText: "Wi-Fi اتاق اینجا رایگان است!",
        unverifiedNumbers: ["214"],
      });
      await translateText(driver, "The Wi-Fi in room 214 is free here!");
    },
  },
  {
    name: "translate-swap-prompt",
    prepare: ({ fill, t }) => fill(t("translate.input"), "ایستگاه کجاست؟"),
  },
  {
    name: "translate-too-long",
    prepare: ({ fill, t }) => fill(t("translate.input"), LONG_TEXT.repeat(8)),
  },
  {
    name: "translate-offline-word",
    records: PERSIAN_FIRST,
    async prepare(driver) {
      await driver.goOffline();
      await translateText(driver, "کتاب‌هایم");
    },
  },
  {
    name: "translate-offline-word-by-word",
    async prepare(driver) {
      await driver.goOffline();
      await translateText(driver, "blue wooden door");
    },
  },
  {
    name: "translate-offline-sentence",
    async prepare(driver) {
      await driver.goOffline();
      await submitText(driver, "My sister would like a room with a view.");
    },
  },
  {
    name: "translate-full-screen",
    async prepare(driver) {
      await translateText(driver, "I am allergic to walnuts.");
      await driver.tap(driver.t("common.show"));
    },
  },
  createErrorScene("translate-error", 500, "internal_error"),
  createErrorScene("translate-busy", 429, "busy"),
  createErrorScene("translate-no-models", 503, "models_unavailable"),
];

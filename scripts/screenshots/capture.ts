import type { Page } from "playwright-core";

import {
  findControlProblems,
  scaleFonts,
} from "@/scripts/screenshots/page-checks";
import { createSceneDriver, type Scene } from "@/scripts/screenshots/scene";
import { IMPORT_SCENES } from "@/scripts/screenshots/scenes/import";
import { LEARNING_SCENES } from "@/scripts/screenshots/scenes/learning";
import { SAVED_SCENES } from "@/scripts/screenshots/scenes/saved";
import { SETTINGS_SCENES } from "@/scripts/screenshots/scenes/settings";
import { TRANSLATE_SCENES } from "@/scripts/screenshots/scenes/translate";
import { VOICE_SCENES } from "@/scripts/screenshots/scenes/voice";
import { type PageOptions, type Preview } from "@/scripts/tooling/preview";
import { createI18n } from "@/src/lib/i18n";

export const SCENES = [
  ...TRANSLATE_SCENES,
  ...SAVED_SCENES,
  ...SETTINGS_SCENES,
  ...VOICE_SCENES,
  ...IMPORT_SCENES,
  ...LEARNING_SCENES,
];

const STEP_TIMEOUT_MS = 20_000;
const ANIMATION_SETTLE_MS = 500;

function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(String(error)));
  page.on("console", (message) => {
    const isProblem = ["warning", "error"].includes(message.type());
    // Chromium logs every 4xx and 5xx response, which some scenes provoke.
    if (isProblem && !message.text().startsWith("Failed to load resource")) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Writes the picture, also after a failed step, and returns the problems seen. */
export async function captureScene(
  preview: Preview,
  scene: Scene,
  pageOptions: PageOptions,
  outputPath: string,
): Promise<string[]> {
  const page = await preview.createPage({
    deviceScaleFactor: 2,
    ...pageOptions,
    records: scene.records,
  });
  const problems = collectConsoleProblems(page);
  const { t } = createI18n(pageOptions.locale === "fa-IR" ? "fa" : "en");
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    await page.goto(scene.path ?? "/");
    await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
    if (pageOptions.fontScale) await scaleFonts(page, pageOptions.fontScale);
    await scene.prepare?.(createSceneDriver(page, t));
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    problems.push(...(await findControlProblems(page)));
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: outputPath });
  await page.context().close();
  return problems.map((problem) => `${outputPath}: ${problem}`);
}

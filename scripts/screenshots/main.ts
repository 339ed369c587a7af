// Writes screenshots/VARIANT/SCENE.png, and fails on a console warning or an undersized or unlabelled control.
// Usage: npm run screenshots -- [--variants light,dark] [SCENE_PREFIX...]
import path from "node:path";
import { parseArgs } from "node:util";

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
import { ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";
import {
  type PageOptions,
  type Preview,
  startPreview,
} from "@/scripts/tooling/preview";
import { createI18n } from "@/src/lib/i18n";

const SCENES = [
  ...TRANSLATE_SCENES,
  ...SAVED_SCENES,
  ...SETTINGS_SCENES,
  ...VOICE_SCENES,
  ...IMPORT_SCENES,
  ...LEARNING_SCENES,
];

const VARIANTS: Record<string, PageOptions> = {
  light: {},
  dark: { colorScheme: "dark" },
  persian: { locale: "fa-IR" },
  narrow: { viewport: { width: 320, height: 568 } },
  "large-text": { fontScale: 2 },
};

const WORKER_COUNT = 3;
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

async function captureScene(
  preview: Preview,
  scene: Scene,
  variantName: string,
): Promise<string[]> {
  const pageOptions = VARIANTS[variantName] ?? {};
  const page = await preview.createPage({
    ...pageOptions,
    deviceScaleFactor: 2,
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
  await page.screenshot({
    path: path.join(
      ROOT_DIRECTORY,
      "screenshots",
      variantName,
      `${scene.name}.png`,
    ),
  });
  await page.context().close();
  return problems.map((problem) => `${variantName}/${scene.name}: ${problem}`);
}

async function main(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: "string" } },
  });
  const variantNames = values.variants?.split(",") ?? Object.keys(VARIANTS);
  const jobs = SCENES.filter(
    ({ name }) =>
      prefixes.length === 0 ||
      prefixes.some((prefix) => name.startsWith(prefix)),
  ).flatMap((scene) => variantNames.map((variant) => ({ scene, variant })));
  const jobCount = jobs.length;

  const preview = await startPreview();
  const problems: string[] = [];
  async function runWorker(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      problems.push(...(await captureScene(preview, job.scene, job.variant)));
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await preview.close();

  for (const problem of problems) console.error(problem);
  console.log(`${jobCount} screenshots, ${problems.length} problems`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void main();

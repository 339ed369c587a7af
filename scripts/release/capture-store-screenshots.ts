// Writes the store's screenshots in both languages.
import assert from "node:assert/strict";
import path from "node:path";

import { captureScene, SCENES } from "@/scripts/screenshots/capture";
import { ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";
import { startPreview } from "@/scripts/tooling/preview";

const SCENE_NAMES = [
  "translate-idiom",
  "word-sheet",
  "conversation-turns",
  "dictionary-english",
  "phrasebook-topic",
  "saved-history",
];
const LOCALE_DIRECTORIES = { "en-US": "en-US", "fa-IR": "fa" };
/** Google Play accepts an aspect ratio of at most 2:1. */
const VIEWPORT = { width: 390, height: 780 };

async function main(): Promise<void> {
  const preview = await startPreview();
  const problems: string[] = [];
  for (const [locale, directory] of Object.entries(LOCALE_DIRECTORIES)) {
    for (const [index, name] of SCENE_NAMES.entries()) {
      const scene = SCENES.find((candidate) => candidate.name === name);
      assert.ok(scene, `no scene is named ${name}`);
      const outputPath = path.join(
        ROOT_DIRECTORY,
        "fastlane/metadata/android",
        directory,
        `images/phoneScreenshots/${index + 1}.png`,
      );
      problems.push(
        ...(await captureScene(
          preview,
          scene,
          { locale, viewport: VIEWPORT },
          outputPath,
        )),
      );
    }
  }
  await preview.close();
  assert.deepEqual(problems, []);
}

void main();

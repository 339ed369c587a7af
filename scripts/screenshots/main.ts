// Writes screenshots/VARIANT/SCENE.png, and fails on a console warning or an undersized or unlabelled control.
// Usage: npm run screenshots -- [--variants light,dark] [SCENE_PREFIX...]
import path from "node:path";
import { parseArgs } from "node:util";

import { captureScene, SCENES } from "@/scripts/screenshots/capture";
import { ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";
import { type PageOptions, startPreview } from "@/scripts/tooling/preview";

const VARIANTS: Record<string, PageOptions> = {
  light: {},
  dark: { colorScheme: "dark" },
  persian: { locale: "fa-IR" },
  narrow: { viewport: { width: 320, height: 568 } },
  "large-text": { fontScale: 2 },
};

const WORKER_COUNT = 3;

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
      const { scene, variant } = job;
      const outputPath = path.join(
        ROOT_DIRECTORY,
        "screenshots",
        variant,
        `${scene.name}.png`,
      );
      problems.push(
        ...(await captureScene(
          preview,
          scene,
          VARIANTS[variant] ?? {},
          outputPath,
        )),
      );
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await preview.close();

  for (const problem of problems) console.error(problem);
  console.log(`${jobCount} screenshots, ${problems.length} problems`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void main();

// Writes licenses/packages.json from licenses/config.json, which names the packages in the app's bundle.
import { writeFileSync } from "node:fs";
import path from "node:path";

import config from "@/licenses/config.json";
import { ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";
import { removeDuplicates } from "@/src/lib/lexicon/collections";
import type { Licenses } from "@/src/lib/licenses";

/** Licence files are wrapped for a terminal; a phone wraps each paragraph itself. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, " "))
    .join("\n\n");
}

async function main(): Promise<void> {
  const { ripAll } = await import("license-ripper");
  const { resolved } = await ripAll(ROOT_DIRECTORY, config);
  const licenses: Licenses = { packages: [], texts: [] };
  const packages = removeDuplicates(resolved, ({ name }) => name).sort(
    (first, second) => first.name.localeCompare(second.name, "en"),
  );

  for (const { name, licenseExpression, licenses: sources } of packages) {
    const text = sources
      .filter(({ source }) => source !== "readme")
      .map((license) => unwrapLines(license.text))
      .join("\n\n");
    if (text === "") {
      throw new Error(
        `${name} has no licence file: add an override to licenses/config.json`,
      );
    }
    if (!licenses.texts.includes(text)) licenses.texts.push(text);
    licenses.packages.push({
      name,
      license: licenseExpression,
      textIndex: licenses.texts.indexOf(text),
    });
  }
  writeFileSync(
    path.join(ROOT_DIRECTORY, "licenses/packages.json"),
    `${JSON.stringify(licenses, null, 1)}\n`,
  );
}

void main();

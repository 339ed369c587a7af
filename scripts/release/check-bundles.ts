// Exports the Android and iOS release bundles and checks their sources, licences and size.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import licenseConfig from "@/licenses/config.json";
import { EXPO_CLI, runCommand } from "@/scripts/tooling/commands";
import { ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";

const PLATFORMS = ["android", "ios"];
const MAX_BUNDLE_BYTES = 10_000_000;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
/** Expo has no Hermes compiler for Linux on Arm. */
const HAS_BYTECODE = !(
  process.platform === "linux" && process.arch === "arm64"
);

function checkBundle(platform: string): void {
  const directory = path.join(ROOT_DIRECTORY, "dist/_expo/static/js", platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  const mapPath = path.join(directory, mapName ?? "");
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as {
    sources: string[];
  };

  assert.ok(
    sources.includes("/src/entry.ts"),
    `${platform} sources lack /src/entry.ts`,
  );
  assert.deepEqual(
    sources.filter((source) =>
      /^\/(dev|tests|scripts)\/|^\/src\/.*\.test\./.test(source),
    ),
    [],
    `the ${platform} bundle holds development files`,
  );

  const packageNames = new Set(
    sources.flatMap((source) => PACKAGE_NAME.exec(source)?.[1] ?? []),
  );
  assert.deepEqual(
    [...packageNames].filter((name) => !licenseConfig.include.includes(name)),
    [],
    `the ${platform} bundle holds packages that licenses/config.json lacks`,
  );

  const byteCount = statSync(mapPath.replace(/\.map$/, "")).size;
  console.log(`${platform} bundle: ${byteCount} bytes`);
  assert.ok(
    !HAS_BYTECODE || byteCount < MAX_BUNDLE_BYTES,
    `the ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
}

runCommand(
  process.execPath,
  [
    EXPO_CLI,
    "export",
    "--source-maps",
    ...(HAS_BYTECODE ? [] : ["--no-bytecode"]),
  ],
  { EXPO_PUBLIC_API_URL: "https://api.example.org" },
);
PLATFORMS.forEach(checkBundle);

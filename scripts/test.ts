// Runs every test: the app's in Jest, the server's with the race detector, then both together in Chromium.
import { readdirSync } from "node:fs";
import path from "node:path";

import { runCommand } from "@/scripts/tooling/commands";
import {
  DATABASE_URL,
  requireChromium,
  requireGo,
  requirePostgres,
  ROOT_DIRECTORY,
} from "@/scripts/tooling/prerequisites";

const E2E_DIRECTORY = path.join(ROOT_DIRECTORY, "tests/e2e");

async function main(): Promise<void> {
  requireGo();
  requireChromium();
  await requirePostgres();

  runCommand(process.execPath, [require.resolve("jest/bin/jest")]);
  // Go's test cache does not see the binaries that the server's end-to-end tests build.
  runCommand("go", ["-C", "server", "test", "-race", "-count=1", "./..."], {
    DATABASE_URL,
  });
  runCommand(process.execPath, [
    ...[
      "--import",
      "tsx",
      "--test",
      "--test-concurrency=1",
      "--test-reporter=spec",
    ],
    ...readdirSync(E2E_DIRECTORY).map((name) => path.join(E2E_DIRECTORY, name)),
  ]);
}

void main();

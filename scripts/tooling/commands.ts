import { spawnSync } from "node:child_process";
import path from "node:path";

import {
  DATABASE_URL,
  requireGo,
  requirePostgres,
  ROOT_DIRECTORY,
} from "@/scripts/tooling/prerequisites";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Runs a command in the repository root, and exits with its status if it fails. */
export function runCommand(
  command: string,
  args: readonly string[],
  environment: Record<string, string> = {},
): void {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export async function prepareDatabase(
  databaseUrl: string = DATABASE_URL,
): Promise<void> {
  requireGo();
  await requirePostgres();
  runCommand("go", ["-C", "server", "run", "./cmd/import"], {
    DATABASE_URL: databaseUrl,
  });
}

/** Returns the binary's path. Unlike `go run`, the binary receives signals itself. */
export function buildServer(outputDirectory: string): string {
  const extension = process.platform === "win32" ? ".exe" : "";
  const binaryPath = path.join(outputDirectory, `server${extension}`);
  runCommand("go", ["-C", "server", "build", "-o", binaryPath, "./cmd/server"]);
  return binaryPath;
}

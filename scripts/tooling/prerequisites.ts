import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { connect } from "node:net";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  "postgres://127.0.0.1:5432/hamzaban?sslmode=disable";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function exitWithoutPrerequisite(problem: string): never {
  console.error(`${problem}. See "Prerequisites" in README.md.`);
  process.exit(1);
}

export function requireGo(): void {
  if (spawnSync("go", ["version"]).error) {
    exitWithoutPrerequisite("Go is not on PATH");
  }
}

export async function requirePostgres(): Promise<void> {
  const { hostname, port } = new URL(DATABASE_URL);
  // An address without a host names a Unix socket, whose errors the server reports itself.
  if (hostname === "") return;
  const socket = connect(Number(port || 5432), hostname);
  await once(socket, "connect").catch(() =>
    exitWithoutPrerequisite(
      `PostgreSQL does not answer at ${hostname}:${port || 5432} (DATABASE_URL)`,
    ),
  );
  socket.destroy();
}

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function requireChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      CHROMIUM_NAMES.map((name) => path.join(directory, name)),
    );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => existsSync(candidate)) ??
    exitWithoutPrerequisite("Chromium is neither on PATH nor in CHROMIUM_PATH")
  );
}

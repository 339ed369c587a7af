// Starts an API server and Expo, and stops both when either ends.
// Usage: dev.ts [--stand-in] [arguments for `expo start`]
import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";

import {
  buildServer,
  EXPO_CLI,
  prepareDatabase,
} from "@/scripts/tooling/commands";
import { DATABASE_URL, ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";

const STAND_IN_FLAG = "--stand-in";

// Every interface, so that a phone on the same network reaches the server.
const listenAddress = process.env.LISTEN_ADDRESS ?? ":8080";
const environment = {
  ...process.env,
  DATABASE_URL,
  LISTEN_ADDRESS: listenAddress,
  EXPO_PUBLIC_DEV_API_PORT: listenAddress.split(":").at(-1),
};

function startProcess(
  command: string,
  args: readonly string[],
  stdin: "inherit" | "ignore" = "ignore",
): ChildProcess {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: environment,
    stdio: [stdin, "inherit", "inherit"],
  });
}

async function startApiServer(): Promise<ChildProcess> {
  if (process.argv.includes(STAND_IN_FLAG)) {
    const args = ["--import", "tsx", "dev/stand-in/main.ts"];
    return startProcess(process.execPath, args);
  }
  await prepareDatabase();
  return startProcess(buildServer(path.join(ROOT_DIRECTORY, "server/bin")), []);
}

async function main(): Promise<void> {
  const expoArgs = process.argv.slice(2).filter((arg) => arg !== STAND_IN_FLAG);
  const children = [
    await startApiServer(),
    startProcess(
      process.execPath,
      [
        EXPO_CLI,
        "start",
        "dev",
        "--dev-client",
        "--scheme",
        "hamzaban",
        ...expoArgs,
      ],
      "inherit",
    ),
  ];
  const stopChildren = (): void => children.forEach((child) => child.kill());

  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
  for (const child of children) {
    child.on("exit", (status) => {
      if (status) process.exitCode = status;
      stopChildren();
    });
  }
}

void main();

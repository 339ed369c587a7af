import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import {
  type BrowserContextOptions,
  chromium,
  type Page,
} from "playwright-core";
import createStaticHandler from "sirv";

import {
  buildServer,
  EXPO_CLI,
  prepareDatabase,
  runCommand,
} from "@/scripts/tooling/commands";
import { DATABASE_URL, requireChromium } from "@/scripts/tooling/prerequisites";

const SERVER_START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;
const CHROMIUM_ARGS = ["--disable-quic", "--disable-gpu"];

export interface PageOptions extends BrowserContextOptions {
  /** Stored records by key, present before the app starts. */
  records?: Record<string, unknown>;
  /** What the app reads as the phone's font size setting. */
  fontScale?: number;
}

/** The app's browser build in Chromium, against the real server. */
export interface Preview {
  apiUrl: string;
  /** Returns a page in a new browser profile; `page.goto("/")` starts the app. */
  createPage(options?: PageOptions): Promise<Page>;
  close(): Promise<void>;
}

/** Listens on a free loopback port and returns the server's origin. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function waitUntilModelsAreReady(apiUrl: string): Promise<void> {
  const deadline = Date.now() + SERVER_START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const health = await fetch(`${apiUrl}/healthz`).then(
      (response) => response.json() as Promise<{ modelsReady: boolean }>,
      () => null,
    );
    if (health?.modelsReady) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `the server loaded no models within ${SERVER_START_TIMEOUT_MS} ms; check MODEL_DIRECTORY`,
  );
}

async function startRealServer(
  outputDirectory: string,
): Promise<{ apiUrl: string; server: ChildProcess }> {
  await prepareDatabase();
  const binaryPath = buildServer(outputDirectory);
  const portProbe = createServer();
  const apiUrl = await listenOnLoopback(portProbe);
  await once(portProbe.close(), "close");

  const server = spawn(binaryPath, {
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL,
      LISTEN_ADDRESS: new URL(apiUrl).host,
      FETCH_ALLOWED_CIDRS: "127.0.0.1/32",
      // Every page shares one client address.
      RATE_LIMIT_PER_MINUTE: "100000",
      LOG_LEVEL: "error",
    },
  });
  process.on("exit", () => server.kill());
  await waitUntilModelsAreReady(apiUrl);
  return { apiUrl, server };
}

/** A development bundle reports React's warnings; a production bundle has the release's speed. */
export async function startPreview(
  mode: "development" | "production" = "development",
): Promise<Preview> {
  const executablePath = requireChromium();
  const workDirectory = mkdtempSync(path.join(tmpdir(), "hamzaban-preview-"));
  const siteDirectory = path.join(workDirectory, "site");
  runCommand(process.execPath, [
    ...[EXPO_CLI, "export", "--platform", "web"],
    ...(mode === "development" ? ["--dev", "--no-minify"] : []),
    ...["--output-dir", siteDirectory, "dev"],
  ]);
  const { apiUrl, server } = await startRealServer(workDirectory);
  const site = createServer(
    createStaticHandler(siteDirectory, { single: true }),
  );
  const baseURL = await listenOnLoopback(site);
  const browser = await chromium.launch({
    executablePath,
    args: CHROMIUM_ARGS,
  });

  return {
    apiUrl,
    async createPage({ records = {}, fontScale = 1, ...contextOptions } = {}) {
      const localStorage = Object.entries(records).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const context = await browser.newContext({
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        permissions: ["clipboard-read", "clipboard-write"],
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL, localStorage }],
        },
        ...contextOptions,
      });
      await context.addInitScript(
        `globalThis.automation = ${JSON.stringify({ apiUrl, fontScale })}`,
      );
      // A development bundle opens sockets to Metro, which is not running.
      await context.routeWebSocket(/./, () => undefined);
      return context.newPage();
    },
    async close() {
      await browser.close();
      site.close();
      server.kill();
      rmSync(workDirectory, { recursive: true });
    },
  };
}

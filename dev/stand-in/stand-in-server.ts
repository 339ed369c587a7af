import { createServer, type IncomingMessage, type Server } from "node:http";
import { text as readText } from "node:stream/consumers";

import {
  CANNED_PAGE,
  findCannedEntry,
  getCannedTranslation,
} from "@/dev/fakes/canned-answers";
import type { TranslateRequest } from "@/src/lib/services/translation-api";

export const STAND_IN_MODES = ["ok", "error", "slow", "429"];
/** Longer than the app's 15 s timeout. */
const SLOW_DELAY_MS = 20_000;

type Answer = [status: number, body: unknown];

function createErrorAnswer(status: number, code: string): Answer {
  return [status, { error: `stand-in error: ${code}`, code }];
}

async function getCannedAnswer(
  request: IncomingMessage,
  url: URL,
): Promise<Answer> {
  switch (`${request.method} ${url.pathname}`) {
    case "POST /translate": {
      const body = JSON.parse(await readText(request)) as TranslateRequest;
      return [200, getCannedTranslation(body)];
    }
    case "GET /dictionary": {
      const entry = findCannedEntry(url.searchParams.get("word") ?? "");
      return entry ? [200, entry] : createErrorAnswer(404, "word_not_found");
    }
    case "GET /fetch":
      return [200, CANNED_PAGE];
    case "GET /capabilities":
      return [200, { speech: false, transcription: false }];
    default:
      return createErrorAnswer(404, "route_not_found");
  }
}

/** Canned answers on the server's routes. `POST /mode/MODE` switches between STAND_IN_MODES. */
export function createStandInServer(): Server {
  let mode = "ok";

  async function getAnswer(request: IncomingMessage): Promise<Answer> {
    const url = new URL(request.url ?? "/", "http://stand-in");
    const requestedMode = url.pathname.replace("/mode/", "");
    if (request.method === "OPTIONS") return [200, {}];
    if (request.method === "POST" && STAND_IN_MODES.includes(requestedMode)) {
      mode = requestedMode;
      return [200, { mode }];
    }
    if (mode === "error") return createErrorAnswer(500, "internal_error");
    if (mode === "429") return createErrorAnswer(429, "rate_limited");
    if (mode === "slow") {
      await new Promise((resolve) =>
        setTimeout(resolve, SLOW_DELAY_MS).unref(),
      );
    }
    return getCannedAnswer(request, url);
  }

  return createServer((request, response) => {
    void getAnswer(request)
      .catch(() => createErrorAnswer(400, "invalid_request"))
      .then(([status, body]) => {
        response.writeHead(status, {
          "Content-Type": "application/json",
          "Access-Control-Allow-Origin": "*",
          "Access-Control-Allow-Headers": "Content-Type",
          ...(status === 429 && { "Retry-After": "1" }),
        });
        response.end(JSON.stringify(body));
      });
  });
}

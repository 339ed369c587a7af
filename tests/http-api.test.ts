import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { createStandInServer } from "@/dev/stand-in/stand-in-server";
import { createHttpApi } from "@/src/lib/services/adapters/http-api";

const REQUEST = { source: "en", target: "fa", text: "Good morning." } as const;

let server: Server;

async function startServer(newServer: Server): Promise<string> {
  server = newServer;
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function startStandIn(mode: string): Promise<string> {
  const url = await startServer(createStandInServer());
  await fetch(`${url}/mode/${mode}`, { method: "POST" });
  return url;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("returns a translation", async () => {
  const api = createHttpApi(await startStandIn("ok"));

  expect(await api.translate(REQUEST)).toEqual({ targetText: "صبح بخیر." });
});

test("sends a word as one query value", async () => {
  const api = createHttpApi(await startStandIn("ok"));

  await expect(api.lookUpWord("en", "book&lang=fa")).rejects.toMatchObject({
    code: "word_not_found",
  });
});

test("reports the server's error code", async () => {
  const api = createHttpApi(await startStandIn("error"));

  await expect(api.translate(REQUEST)).rejects.toMatchObject({
    code: "internal_error",
  });
});

test("reports the server's error code for an audio request", async () => {
  const api = createHttpApi(await startStandIn("ok"));

  await expect(
    api.synthesizeSpeech({ lang: "fa", text: "سلام" }),
  ).rejects.toMatchObject({ code: "route_not_found" });
});

test("reports a rate limit with its Retry-After", async () => {
  const api = createHttpApi(await startStandIn("429"));

  await expect(api.translate(REQUEST)).rejects.toMatchObject({
    code: "rate_limited",
    details: { retryAfterSeconds: 1 },
  });
});

test("reports a timeout", async () => {
  const api = createHttpApi(await startStandIn("slow"), 20);

  await expect(api.translate(REQUEST)).rejects.toMatchObject({
    code: "timeout",
  });
});

test.each([
  [200, "network_error"],
  [429, "rate_limited"],
  [502, "internal_error"],
])("reports an HTML page with status %i as %s", async (status, code) => {
  const url = await startServer(
    createServer((_request, response) =>
      response.writeHead(status).end("<html></html>"),
    ),
  );

  await expect(createHttpApi(url).translate(REQUEST)).rejects.toMatchObject({
    code,
  });
});

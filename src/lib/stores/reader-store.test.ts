import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import { ApiError } from "@/src/lib/services/translation-api";
import { createStores } from "@/src/lib/stores/create-stores";
import { MAX_RATE_LIMIT_RETRIES } from "@/src/lib/stores/rate-limit-retry";
import type { ReaderInput, ReaderStore } from "@/src/lib/stores/reader-store";
import { launchStores } from "@/tests/support/services";

const PARAGRAPHS = Array.from(
  { length: 300 },
  (_, index) => `This is paragraph number ${index} of the text.`,
);
const INPUT: ReaderInput = { text: PARAGRAPHS.join("\n\n"), sourceLang: "en" };
const PART_COUNT = 4;
const PAGE_INPUT: ReaderInput = {
  text: "One.",
  sourceLang: "en",
  page: { url: "https://example.org/a", partCount: 3 },
};

let services: FakeServices;
let reader: ReaderStore;

beforeEach(async () => {
  services = createFakeServices();
  ({ reader } = await launchStores(services));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function getSourceTexts(): string[] {
  return reader.getState().rows.map((row) => row.sourceText);
}

/** Fails the translation request with the 1-based `requestNumber`. */
function failRequest(requestNumber: number, error: ApiError): void {
  const { api } = services;
  const { getTranslation } = api;
  api.getTranslation = (request) => {
    if (api.requests.length === requestNumber) throw error;
    return getTranslation(request);
  };
}

function setPageParts(texts: string[], partCount: number): void {
  services.api.pageParts = texts.map((text) => ({
    text,
    title: "",
    truncated: true,
    partCount,
  }));
}

test("translates every paragraph once, in order", async () => {
  await reader.getState().openDocument(INPUT);

  expect(reader.getState().rows.map((row) => row.targetText)).toEqual(
    PARAGRAPHS.map((paragraph) => `ترجمهٔ ${paragraph}`),
  );
  expect(reader.getState().progress).toEqual({ status: "done" });
  expect(services.api.requests).toHaveLength(PART_COUNT);
});

test("stores nothing on the device", async () => {
  const expected = await services.storage.getKeys();

  await reader.getState().openDocument(INPUT);

  expect(await services.storage.getKeys()).toEqual(expected);
});

test("stops at a failed part with its error code", async () => {
  failRequest(3, new ApiError("timeout"));

  await reader.getState().openDocument(INPUT);

  expect(reader.getState()).toMatchObject({
    translatedPartCount: 2,
    progress: { status: "failed", errorCode: "timeout" },
  });
});

test("retries from the failed part", async () => {
  failRequest(3, new ApiError("timeout"));
  await reader.getState().openDocument(INPUT);

  await reader.getState().resumeTranslation();

  expect(getSourceTexts()).toEqual(PARAGRAPHS);
  expect(services.api.requests).toHaveLength(PART_COUNT + 1);
});

test("sends no request while offline", async () => {
  services.connectivity.setValue(false);

  await reader.getState().openDocument(INPUT);

  expect(reader.getState().progress.status).toBe("failed");
  expect(services.api.requests).toEqual([]);
});

test("waits for the Retry-After delay of a 429, then goes on", async () => {
  failRequest(2, new ApiError("rate_limited", { retryAfterSeconds: 20 }));
  void reader.getState().openDocument(INPUT);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(reader.getState().progress).toEqual({ status: "waiting" });
  await jest.advanceTimersByTimeAsync(1);

  expect(getSourceTexts()).toEqual(PARAGRAPHS);
});

test("fails after a bounded number of 429 responses", async () => {
  services.api.errorCode = "busy";
  void reader.getState().openDocument(INPUT);

  await jest.runAllTimersAsync();

  expect(reader.getState().progress).toEqual({
    status: "failed",
    errorCode: "busy",
  });
  expect(services.api.requests).toHaveLength(MAX_RATE_LIMIT_RETRIES + 1);
});

test("sends nothing more after a stop during the wait", async () => {
  services.api.errorCode = "rate_limited";
  void reader.getState().openDocument(INPUT);
  await jest.advanceTimersByTimeAsync(1);

  reader.getState().stopTranslation();
  await jest.runAllTimersAsync();

  expect(reader.getState().progress).toEqual({ status: "stopped" });
  expect(services.api.requests).toHaveLength(1);
});

test("ignores a late answer for a replaced document", async () => {
  services.api.isPaused = true;
  const firstRun = reader.getState().openDocument(INPUT);
  await jest.advanceTimersByTimeAsync(0);
  services.api.isPaused = false;
  await reader.getState().openDocument({ text: "New.", sourceLang: "en" });

  services.api.requests[0]?.resume();
  await firstRun;

  expect(getSourceTexts()).toEqual(["New."]);
});

test("keeps the translated parts when the same text is opened again", async () => {
  await reader.getState().openDocument(INPUT);

  await reader.getState().openDocument({ ...INPUT });

  expect(getSourceTexts()).toEqual(PARAGRAPHS);
  expect(services.api.requests).toHaveLength(PART_COUNT);
});

test("stops translating when the stores are discarded", async () => {
  const controller = new AbortController();
  const stores = await createStores(services, { signal: controller.signal });
  services.api.isPaused = true;
  const run = stores.reader.getState().openDocument(INPUT);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  services.api.requests[0]?.resume();
  await run;

  expect(services.api.requests).toHaveLength(1);
});

test("fetches and translates the later parts of a page", async () => {
  setPageParts(["Not fetched again.", "Two.", "Three."], 3);

  await reader.getState().openDocument(PAGE_INPUT);

  expect(getSourceTexts()).toEqual(["One.", "Two.", "Three."]);
});

test("fails when a page's part count has changed", async () => {
  setPageParts(["One.", "Two.", "Three.", "Four."], 4);

  await reader.getState().openDocument(PAGE_INPUT);

  expect(reader.getState().progress).toEqual({
    status: "failed",
    errorCode: "part_out_of_range",
  });
});

import type { FakeServices } from "@/dev/fakes/fake-services";
import { createEntry } from "@/dev/fakes/sample-records";
import { createStores, type Stores } from "@/src/lib/stores/create-stores";
import { canTranslate } from "@/src/lib/text/length";
import { createServicesWith, launchStores } from "@/tests/support/services";

function submitText({ translator }: Stores, text: string): Promise<void> {
  translator.getState().editText(text);
  return translator.getState().submitText();
}

function getTargetText({ translator }: Stores): string | null {
  const { output } = translator.getState();
  return output.status === "done" ? output.result.targetText : null;
}

function getStoredText(services: FakeServices): string {
  return [...services.storage.values.values()].join();
}

test.each([
  ["", false],
  ["   \n", false],
  ["\u200C\u0020\u200F", false],
  ["a".repeat(5000), true],
  ["😀".repeat(5000), true],
  ["a".repeat(5001), false],
])("canTranslate case %#", (text, expected) => {
  expect(canTranslate(text)).toBe(expected);
});

test("sends normalized text", async () => {
  const services = await createServicesWith({
    settings: { defaultDirection: "fa-en" },
  });

  await submitText(await launchStores(services), "  \u0643\u064A\u0641   من ");

  expect(services.api.requests[0]?.subject).toBe("کیف من");
});

test("a late answer changes neither screen, cache nor history", async () => {
  const services = await createServicesWith();
  const stores = await launchStores(services);
  services.api.isPaused = true;
  const slowRequest = submitText(stores, "red carpet");
  services.api.isPaused = false;
  await submitText(stores, "red");

  services.api.requests[0]?.resume();
  await slowRequest;

  expect(getTargetText(stores)).toBe("ترجمهٔ red");
  expect(getStoredText(services)).not.toContain("carpet");
});

test.each<[string, (stores: Stores) => void]>([
  ["a swap", ({ translator }) => translator.getState().swapDirection()],
  ["a clear", ({ translator }) => translator.getState().editText("")],
])("an answer that arrives after %s is dropped", async (_name, interrupt) => {
  const services = await createServicesWith();
  const stores = await launchStores(services);
  services.api.isPaused = true;
  const request = submitText(stores, "red carpet");

  interrupt(stores);
  services.api.requests[0]?.resume();
  await request;

  expect(stores.translator.getState().output).toEqual({ status: "none" });
  expect(getStoredText(services)).toBe("");
});

test("shows a result before history has loaded", async () => {
  const services = await createServicesWith({
    entries: [createEntry({ id: "1" })],
  });
  services.storage.beforeRead = (keys) =>
    keys.includes("entry:1") ? new Promise(() => undefined) : Promise.resolve();
  const stores = await createStores(services);

  void submitText(stores, "Good morning.");
  await new Promise(setImmediate);

  expect(stores.saved.getState().status).toBe("loading");
  expect(getTargetText(stores)).toBe("صبح بخیر.");
});

test("a failed request shows the offline answer without a history entry", async () => {
  const services = await createServicesWith();
  services.api.errorCode = "timeout";
  const stores = await launchStores(services);

  await submitText(stores, "book");

  expect(stores.translator.getState().output).toMatchObject({
    result: { targetText: "کتاب", offline: true },
  });
  expect(stores.saved.getState().entries).toEqual([]);
});

test("offline, the cache answers before History", async () => {
  const services = await createServicesWith();
  const stores = await launchStores(services);
  await submitText(stores, "book");
  await stores.saved.getState().changeRecords(({ entries }) => ({
    entries: entries.map((entry) => ({ ...entry, targetText: "از تاریخچه" })),
  }));
  services.connectivity.setValue(false);

  await submitText(stores, "book");

  expect(getTargetText(stores)).toBe("ترجمهٔ book");
});

test("offline, History answers before the word pack", async () => {
  const entries = [
    createEntry({ id: "1", sourceText: "Book", targetText: "از تاریخچه" }),
  ];
  const services = await createServicesWith({ entries });
  services.connectivity.setValue(false);
  const stores = await launchStores(services);

  await submitText(stores, "book");

  expect(getTargetText(stores)).toBe("از تاریخچه");
});

test("an offline result is saved as offline", async () => {
  const services = await createServicesWith();
  services.connectivity.setValue(false);
  const stores = await launchStores(services);

  await submitText(stores, "book");

  expect(stores.saved.getState().entries).toMatchObject([
    { sourceText: "book", offline: true },
  ]);
});

test.each([
  ["نامه\u200Cای", "نام\u200Cهای"],
  ["گ\u064Fل", "گ\u0650ل"],
])(
  "the cached answer to %s is not given for %s",
  async (cachedText, otherText) => {
    const services = await createServicesWith({
      settings: { defaultDirection: "fa-en" },
    });
    const stores = await launchStores(services);
    await submitText(stores, cachedText);
    services.connectivity.setValue(false);

    await submitText(stores, otherText);

    expect(getTargetText(stores) ?? "").not.toContain("Translation of");
  },
);

test("a number to check is still flagged when the answer comes from the cache", async () => {
  const services = await createServicesWith();
  services.api.getTranslation = () => ({
    targetText: "اتاق",
    unverifiedNumbers: ["214"],
  });
  const stores = await launchStores(services);
  await submitText(stores, "Room 214");
  services.connectivity.setValue(false);

  await submitText(stores, "Room 214");

  expect(stores.translator.getState().output).toMatchObject({
    result: { offline: true, unverifiedNumbers: ["214"] },
  });
});

test("pasting keeps text that has not been translated", async () => {
  const services = await createServicesWith();
  const { translator } = await launchStores(services);
  translator.getState().editText("Please read");
  services.clipboard.text = "this note";

  await translator.getState().pasteText();

  expect(translator.getState().text).toBe("Please read this note");
});

test("a new default direction takes effect at once", async () => {
  const { settings, translator } = await launchStores(
    await createServicesWith(),
  );

  await settings.getState().updateSettings({ defaultDirection: "fa-en" });

  expect(translator.getState().sourceLang).toBe("fa");
});

import {
  createEntries,
  createEntry,
  createTurn,
} from "@/dev/fakes/sample-records";
import type { Stores } from "@/src/lib/stores/create-stores";
import type { EntryDraft } from "@/src/lib/stores/saved-store";
import { createServicesWith, launchStores } from "@/tests/support/services";

function createDraft(sourceText: string): EntryDraft {
  return {
    kind: "text",
    sourceLang: "en",
    sourceText,
    targetText: "متن",
    origin: "typed",
    offline: false,
  };
}

function getSourceTexts({ saved }: Stores): string[] {
  return saved.getState().entries.map((entry) => entry.sourceText);
}

const CONVERSATION = {
  entries: [createEntry({ id: "talk", kind: "conversation" })],
  turns: [createTurn({ id: "first", entryId: "talk" })],
};

test("translating a text again moves its entry to the top and keeps its star", async () => {
  const stores = await launchStores(
    await createServicesWith({
      entries: createEntries(3, { isFavorite: true }),
    }),
  );

  await stores.saved.getState().recordEntry(createDraft("Source 2"));

  expect(getSourceTexts(stores)).toEqual(["Source 2", "Source 0", "Source 1"]);
  expect(stores.saved.getState().entries[0]?.isFavorite).toBe(true);
});

test("the history limit removes the oldest entry that is not a favorite", async () => {
  const entries = createEntries(101).map((entry) => ({
    ...entry,
    isFavorite: entry.id === "100",
  }));
  const services = await createServicesWith({
    entries,
    settings: { historyLimit: 100 },
  });

  await (
    await launchStores(services)
  ).saved
    .getState()
    .recordEntry(createDraft("New"));

  const actual = getSourceTexts(await launchStores(services));
  expect(actual.slice(-2)).toEqual(["Source 98", "Source 100"]);
});

test("deleting a conversation removes its turns from storage", async () => {
  const services = await createServicesWith(CONVERSATION);

  await (await launchStores(services)).saved.getState().deleteEntry("talk");

  expect([...services.storage.values.keys()]).toEqual(["format-version"]);
});

test("turns left by an interrupted delete are removed at the next launch", async () => {
  const services = await createServicesWith({ turns: CONVERSATION.turns });

  await launchStores(services);

  expect([...services.storage.values.keys()]).toEqual(["format-version"]);
});

test("Undo brings back a deleted conversation with its turns", async () => {
  const services = await createServicesWith(CONVERSATION);
  const { saved, toast } = await launchStores(services);
  await saved.getState().deleteEntry("talk");

  toast.getState().toast?.action?.onPress();
  await saved.getState().loadRecords();

  const restarted = await launchStores(services);
  expect(await restarted.saved.getState().loadRecords()).toEqual(CONVERSATION);
});

test.each(["deleteEntry", "clearHistory"] as const)(
  "%s leaves no trace of the text in the cache",
  async (action) => {
    const services = await createServicesWith();
    const { saved, translator } = await launchStores(services);
    translator.getState().editText("A private message");
    await translator.getState().submitText();

    await saved.getState()[action](saved.getState().entries[0]?.id ?? "");

    expect([...services.storage.values.keys()]).toEqual(["format-version"]);
  },
);

test("500 entries of 5,000 + 5,000 characters load after a restart", async () => {
  const entries = createEntries(500).map((entry) => ({
    ...entry,
    sourceText: entry.id.padEnd(5000, "x"),
    targetText: "ش".repeat(5000),
  }));

  const { saved } = await launchStores(await createServicesWith({ entries }));

  expect(saved.getState().entries).toEqual(entries);
});

test("a write to full storage is reported and changes nothing", async () => {
  const services = await createServicesWith({ entries: createEntries(1) });
  const stores = await launchStores(services);
  services.storage.capacityBytes = 0;

  const isSaved = await stores.saved.getState().recordEntry(createDraft("New"));

  expect(isSaved).toBe(false);
  expect(stores.toast.getState().toast?.messageKey).toBe("storage.writeFailed");
  expect(getSourceTexts(stores)).toEqual(["Source 0"]);
});

test("a failed read overwrites nothing", async () => {
  const services = await createServicesWith({ entries: createEntries(2) });
  services.storage.shouldFail = (operation, key) =>
    operation === "read" && key.startsWith("entry:");
  await (
    await launchStores(services)
  ).saved
    .getState()
    .recordEntry(createDraft("New"));
  services.storage.shouldFail = () => false;

  const actual = getSourceTexts(await launchStores(services));

  expect(actual).toEqual(["New", "Source 0", "Source 1"]);
});

test("saving an entry writes as many bytes with 1,000 entries as with one", async () => {
  async function countBytesOfOneSave(entryCount: number): Promise<number> {
    const services = await createServicesWith({
      entries: createEntries(entryCount),
      settings: { historyLimit: 2000 },
    });
    services.createId = () => "new";
    const { saved } = await launchStores(services);
    services.storage.writtenByteCount = 0;
    await saved.getState().recordEntry(createDraft("New"));
    return services.storage.writtenByteCount;
  }

  expect(await countBytesOfOneSave(1000)).toBe(await countBytesOfOneSave(1));
});

test("a lookup without a translation keeps the saved word's translation", async () => {
  const word = createEntry({ id: "0", kind: "dictionary", isFavorite: true });
  const { saved } = await launchStores(
    await createServicesWith({ entries: [word] }),
  );

  await saved.getState().recordEntry({
    ...createDraft(word.sourceText),
    kind: "dictionary",
    targetText: "",
  });

  expect(saved.getState().entries[0]?.targetText).toBe(word.targetText);
});

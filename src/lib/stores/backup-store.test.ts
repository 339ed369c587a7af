import type { FakeServices } from "@/dev/fakes/fake-services";
import {
  createEntries,
  createEntry,
  createTurn,
} from "@/dev/fakes/sample-records";
import type { Stores } from "@/src/lib/stores/create-stores";
import {
  createServicesWith,
  launchStores,
  type StoredData,
} from "@/tests/support/services";

const DATA = {
  entries: [
    createEntry({
      id: "text",
      isFavorite: true,
      updatedAt: "2027-01-02T00:00:00.000Z",
    }),
    createEntry({
      id: "talk",
      kind: "conversation",
      updatedAt: "2027-01-01T00:00:00.000Z",
    }),
  ],
  turns: [createTurn({ id: "first", entryId: "talk" })],
};

async function exportBackup(data: StoredData): Promise<string> {
  const services = await createServicesWith(data);
  await (await launchStores(services)).backup.getState().exportBackup();
  return services.shareSheet.sharedFiles[0]?.content ?? "";
}

async function restoreBackup(
  services: FakeServices,
  content: string | Uint8Array,
): Promise<Stores> {
  const stores = await launchStores(services);
  services.files.setPickedFile("backup.json", content);
  await stores.backup.getState().restoreBackup();
  return stores;
}

test("a backup restores entries, turns and settings on a new phone", async () => {
  const services = await createServicesWith();

  await restoreBackup(
    services,
    await exportBackup({ ...DATA, settings: { theme: "dark" } }),
  );

  const { saved, settings } = await launchStores(services);
  expect(await saved.getState().loadRecords()).toEqual(DATA);
  expect(settings.getState().settings.theme).toBe("dark");
});

test("restoring twice adds no duplicates", async () => {
  const services = await createServicesWith();
  const content = await exportBackup(DATA);

  await restoreBackup(services, content);
  const { saved } = await restoreBackup(services, content);

  expect(await saved.getState().loadRecords()).toEqual(DATA);
});

test("the same text saved on two phones becomes one starred entry", async () => {
  const entries = [createEntry({ id: "local", sourceText: "Source text" })];

  const { saved } = await restoreBackup(
    await createServicesWith({ entries }),
    await exportBackup(DATA),
  );

  const actual = saved.getState().entries.filter(({ kind }) => kind === "text");
  expect(actual).toMatchObject([{ id: "local", isFavorite: true }]);
});

test("a backup saved with a BOM and CRLF restores like a clean one", async () => {
  const json: unknown = JSON.parse(await exportBackup(DATA));
  const content = `\uFEFF${JSON.stringify(json, null, 2).replaceAll("\n", "\r\n")}`;

  const { saved } = await restoreBackup(await createServicesWith(), content);

  expect(await saved.getState().loadRecords()).toEqual(DATA);
});

test("restoring does not turn crash reporting on", async () => {
  const services = await createServicesWith();

  await restoreBackup(
    services,
    await exportBackup({ settings: { crashReporting: true } }),
  );

  expect(services.crashReporter.isEnabled).toBe(false);
});

test("restoring raises the history limit to hold what it merged", async () => {
  const settings = { historyLimit: 100 };
  const entries = [createEntry({ id: "local" })];
  const content = await exportBackup({ entries: createEntries(100), settings });

  const stores = await restoreBackup(
    await createServicesWith({ entries, settings }),
    content,
  );

  expect(stores.settings.getState().settings.historyLimit).toBe(200);
});

test.each<[string, string, (content: string) => string | Uint8Array]>([
  ["a truncated file", "damaged", (content) => content.slice(0, -20)],
  [
    "an invalid record",
    "damaged",
    (content) => content.replace('"conversation"', '"poem"'),
  ],
  [
    "a turn without its entry",
    "damaged",
    (content) => content.replace('"entryId":"talk"', '"entryId":"x"'),
  ],
  ["another app's JSON", "foreign", () => '{"words":[]}'],
  ["an empty file", "foreign", () => ""],
  [
    "a newer version",
    "newer",
    (content) => content.replace('"formatVersion":1', '"formatVersion":99'),
  ],
  ["UTF-16", "notUtf8", (content) => Buffer.from(content, "utf16le")],
])(
  "%s is refused as %s, and nothing is written",
  async (_name, problem, alterContent) => {
    const services = await createServicesWith();

    const { toast } = await restoreBackup(
      services,
      alterContent(await exportBackup(DATA)),
    );

    expect(toast.getState().toast?.messageKey).toBe(
      `backup.problems.${problem}`,
    );
    expect(services.storage.values.size).toBe(0);
  },
);

test("a restore that runs out of space applies nothing", async () => {
  const services = await createServicesWith({
    entries: [createEntry({ id: "local" })],
  });
  const expected = new Map(services.storage.values);
  services.storage.capacityBytes = 20_000;

  await restoreBackup(
    services,
    await exportBackup({ entries: createEntries(300) }),
  );

  expect(services.storage.values).toEqual(expected);
});

test("a backup made while a conversation's entry is unreadable restores the other entries", async () => {
  const source = await createServicesWith(DATA);
  await source.storage.setMany([["entry:talk", "{"]]);
  await (await launchStores(source)).backup.getState().exportBackup();

  const { saved } = await restoreBackup(
    await createServicesWith(),
    source.shareSheet.sharedFiles[0]?.content ?? "",
  );

  expect(saved.getState().entries.map(({ id }) => id)).toEqual(["text"]);
});

// Every release must open these fixtures whole. Add one for each new format version, and never edit an old one.
import { createHash } from "node:crypto";

import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import backup from "@/tests/fixtures/backup-version-1.json";
import storedRecords from "@/tests/fixtures/storage-version-1.json";
import { launchStores } from "@/tests/support/services";

async function createServicesWithVersion1(): Promise<FakeServices> {
  const services = createFakeServices();
  services.hashText = (text) =>
    Promise.resolve(createHash("sha256").update(text).digest("hex"));
  await services.storage.setMany(
    Object.entries(storedRecords).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  return services;
}

test("version 1 storage opens with every entry and turn", async () => {
  const { saved } = await launchStores(await createServicesWithVersion1());

  const { entries, turns, unreadableCount } = saved.getState();
  expect({ entries, turns, unreadableCount }).toEqual({
    entries: backup.entries,
    turns: backup.turns,
    unreadableCount: 0,
  });
});

test("version 1 storage opens with every setting", async () => {
  const { settings } = await launchStores(await createServicesWithVersion1());

  expect(settings.getState().settings).toMatchObject(backup.settings);
});

test("version 1 cached translations answer offline", async () => {
  const services = await createServicesWithVersion1();
  services.connectivity.setValue(false);
  const { translator } = await launchStores(services);

  translator.getState().fillInput({
    text: "We return tomorrow.",
    sourceLang: "en",
    origin: "typed",
  });
  await translator.getState().submitText();

  expect(translator.getState().output).toMatchObject({
    result: { targetText: "فردا برمی‌گردیم." },
  });
});

test("version 1 cached dictionary entries answer offline", async () => {
  const services = await createServicesWithVersion1();
  services.connectivity.setValue(false);
  const { dictionary } = await launchStores(services);

  await dictionary.getState().openWord("book");

  expect(dictionary.getState().output).toMatchObject({
    entry: { phonetic: "/bʊk/" },
  });
});

test("a version 1 backup restores every entry and turn", async () => {
  const services = createFakeServices();
  services.files.setPickedFile("backup.json", JSON.stringify(backup));
  const stores = await launchStores(services);

  await stores.backup.getState().restoreBackup();

  const { entries, turns } = stores.saved.getState();
  expect(entries).toEqual(
    backup.entries.map((entry) => ({ ...entry, isOpen: undefined })),
  );
  expect(turns).toEqual(backup.turns);
});

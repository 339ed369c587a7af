import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import { toStoredRecords } from "@/dev/fakes/sample-records";
import { Database } from "@/src/lib/data/database";
import type { SavedRecords } from "@/src/lib/data/records";
import { type Settings, toSettingRecords } from "@/src/lib/data/settings";
import { createStores, type Stores } from "@/src/lib/stores/create-stores";

export interface StoredData extends Partial<SavedRecords> {
  settings?: Partial<Settings>;
}

/** Returns fakes whose storage already holds `data`. */
export async function createServicesWith({
  settings = {},
  ...records
}: StoredData = {}): Promise<FakeServices> {
  const services = createFakeServices();
  const keyedRecords = [
    ...Object.entries(toStoredRecords(records)),
    ...toSettingRecords(settings),
  ];
  if (keyedRecords.length > 0) {
    await (await Database.open(services.storage)).write(keyedRecords);
  }
  return services;
}

/** Starts the stores as a launch does, and waits for History. Calling it again models a restart. */
export async function launchStores(services: FakeServices): Promise<Stores> {
  const stores = await createStores(services);
  await stores.saved.getState().loadRecords();
  return stores;
}

import * as v from "valibot";

import { FakeStorage } from "@/dev/fakes/fake-storage";
import { BoundedCache } from "@/src/lib/data/bounded-cache";
import { Database } from "@/src/lib/data/database";

async function openCache(storage: FakeStorage): Promise<BoundedCache<number>> {
  const database = await Database.open(storage);
  return new BoundedCache({
    database,
    name: "cache",
    capacity: 2,
    schema: v.number(),
  });
}

function getAll(
  cache: BoundedCache<number>,
  keys: string[],
): Promise<(number | null)[]> {
  return Promise.all(keys.map((key) => cache.get(key)));
}

test("evicts the oldest record past its capacity, also across a restart", async () => {
  const storage = new FakeStorage();
  const firstCache = await openCache(storage);
  await firstCache.set("z", 1);
  await firstCache.set("a", 2);
  const cache = await openCache(storage);

  await cache.set("m", 3);

  expect(await getAll(cache, ["z", "a", "m"])).toEqual([null, 2, 3]);
});

test("setting a key again makes it the newest", async () => {
  const cache = await openCache(new FakeStorage());

  for (const [key, value] of [
    ["a", 1],
    ["b", 2],
    ["a", 3],
    ["c", 4],
  ] as const) {
    await cache.set(key, value);
  }

  expect(await getAll(cache, ["a", "b", "c"])).toEqual([3, null, 4]);
});

test("keeps keys that contain the separator apart", async () => {
  const cache = await openCache(new FakeStorage());
  await cache.set("en:book", 1);
  await cache.set("fa:book", 2);

  await cache.remove(["en:book"]);

  expect(await getAll(cache, ["en:book", "fa:book"])).toEqual([null, 2]);
});

import fc from "fast-check";
import * as v from "valibot";

import { FakeStorage } from "@/dev/fakes/fake-storage";
import { Database } from "@/src/lib/data/database";
import {
  type Migration,
  UnsupportedFormatError,
} from "@/src/lib/data/migrations";

async function readNumbers(
  database: Database,
): Promise<Record<string, number>> {
  const keys = await database.getKeys("n:");
  return Object.fromEntries((await database.read(keys, v.number())).records);
}

/** Fails every write and removal after the first `count`, as a killed process does. */
function interruptAfter(storage: FakeStorage, count: number): void {
  let remainingCount = count;
  storage.shouldFail = (operation) =>
    (operation === "write" || operation === "remove") && remainingCount-- <= 0;
}

async function reopen(
  storage: FakeStorage,
  migrations?: Migration[],
): Promise<Database> {
  storage.shouldFail = () => false;
  return Database.open(storage, migrations);
}

const doubleNumbers: Migration = (pairs) =>
  pairs
    .filter(([key]) => key.startsWith("n:"))
    .map(([key, value]) => [key, String(Number(value) * 2)]);
const addTotal: Migration = (pairs) => [
  ["n:total", new Map(pairs).get("n:a") ?? "0"],
];

async function createStorageWithOneRecord(): Promise<FakeStorage> {
  const storage = new FakeStorage();
  await (await Database.open(storage, [])).write([["n:a", 1]]);
  return storage;
}

test("opening empty storage writes no key", async () => {
  const storage = new FakeStorage();

  await Database.open(storage);

  expect(storage.values.size).toBe(0);
});

test("an interrupted write of several records applies all of them or none", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(14), async (writeCount) => {
      const storage = await createStorageWithOneRecord();
      const database = await Database.open(storage, []);
      interruptAfter(storage, writeCount);

      const isConfirmed = await database
        .write([
          ["n:a", 10],
          ["n:b", 20],
          ["n:c", 30],
        ])
        .then(
          () => true,
          () => false,
        );

      const expected = isConfirmed
        ? { "n:a": 10, "n:b": 20, "n:c": 30 }
        : { "n:a": 1 };
      expect(await readNumbers(await reopen(storage, []))).toEqual(expected);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test("a write confirmed after a failed rollback survives the next launch", async () => {
  const storage = await createStorageWithOneRecord();
  const database = await Database.open(storage, []);
  interruptAfter(storage, 5);
  await expect(
    database.write([
      ["n:a", 10],
      ["n:b", 20],
    ]),
  ).rejects.toThrow();
  storage.shouldFail = () => false;

  await database.write([["n:a", 7]]);

  expect(await readNumbers(await reopen(storage, []))).toEqual({ "n:a": 7 });
});

test("a record that cannot be read is counted and kept while the rest load", async () => {
  const storage = await createStorageWithOneRecord();
  await storage.setMany([
    ["n:malformed", "{"],
    ["n:wrong-type", '"text"'],
    ["n:oversized", "1".repeat(3 * 1024 * 1024)],
  ]);
  const database = await Database.open(storage, []);

  const actual = await database.read(await database.getKeys("n:"), v.number());

  expect(actual).toEqual({ records: [["n:a", 1]], unreadableCount: 3 });
  expect(await database.getKeys("n:")).toHaveLength(4);
});

test("migrations run in order, once", async () => {
  const storage = await createStorageWithOneRecord();

  await reopen(storage, [doubleNumbers, addTotal]);
  const database = await reopen(storage, [doubleNumbers, addTotal]);

  expect(await readNumbers(database)).toEqual({ "n:a": 2, "n:total": 2 });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  "a migration interrupted after %i writes is applied exactly once",
  async (writeCount) => {
    const storage = await createStorageWithOneRecord();
    interruptAfter(storage, writeCount);
    await Database.open(storage, [doubleNumbers]).catch(() => undefined);

    const database = await reopen(storage, [doubleNumbers]);

    expect(await readNumbers(database)).toEqual({ "n:a": 2 });
  },
);

test("data of a newer format is refused and left unchanged", async () => {
  const storage = await createStorageWithOneRecord();
  await reopen(storage, [doubleNumbers]);
  const expected = new Map(storage.values);

  await expect(reopen(storage, [])).rejects.toThrow(UnsupportedFormatError);

  expect(storage.values).toEqual(expected);
});

test("a write after an erase stores nothing", async () => {
  const storage = await createStorageWithOneRecord();
  const database = await Database.open(storage, []);

  await Promise.all([database.erase(), database.write([["n:late", 1]])]);

  expect(storage.values.size).toBe(0);
});

import {
  getInBatches,
  removeInBatches,
  setInBatches,
} from "@/src/lib/data/batches";
import type {
  KeyValuePair,
  KeyValueStorage,
} from "@/src/lib/services/services";

/** Present from the first write of a transaction until its commit. */
const TRANSACTION_KEY = "transaction";
const UNDO_PREFIX = "undo:";
/** The undo value of a key that did not exist. No stored JSON value is empty. */
const ABSENT_VALUE = "";

/** Writes `pairs` so that, after a failure at any point, `recoverStorage` restores every previous value. */
export async function writeTransaction(
  storage: KeyValueStorage,
  pairs: readonly KeyValuePair[],
): Promise<void> {
  const keys = pairs.map(([key]) => key);
  const previousValues = new Map(await getInBatches(storage, keys));
  await setInBatches(
    storage,
    keys.map((key) => [
      UNDO_PREFIX + key,
      previousValues.get(key) ?? ABSENT_VALUE,
    ]),
  );
  await storage.setMany([[TRANSACTION_KEY, "true"]]);
  await setInBatches(storage, pairs);
  await storage.removeMany([TRANSACTION_KEY]);
}

/** Reverts an uncommitted transaction, if there is one, and removes the undo log. Safe to repeat after a failure. */
export async function recoverStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getKeys();
  const undoKeys = keys.filter((key) => key.startsWith(UNDO_PREFIX));
  if (keys.includes(TRANSACTION_KEY)) {
    const previousPairs = (await getInBatches(storage, undoKeys)).map(
      ([key, value]): KeyValuePair => [key.slice(UNDO_PREFIX.length), value],
    );
    await removeInBatches(
      storage,
      previousPairs
        .filter(([, value]) => value === ABSENT_VALUE)
        .map(([key]) => key),
    );
    await setInBatches(
      storage,
      previousPairs.filter(([, value]) => value !== ABSENT_VALUE),
    );
    await storage.removeMany([TRANSACTION_KEY]);
  }
  await removeInBatches(storage, undoKeys);
}

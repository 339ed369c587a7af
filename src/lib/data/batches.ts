import type {
  KeyValuePair,
  KeyValueStorage,
} from "@/src/lib/services/services";

/** Bounds the JavaScript work between two storage calls, so that the interface stays responsive. */
const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, i) =>
    items.slice(i * BATCH_SIZE, (i + 1) * BATCH_SIZE),
  );
}

export async function getInBatches(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<KeyValuePair[]> {
  const pairs: KeyValuePair[] = [];
  for (const batch of splitIntoBatches(keys)) {
    pairs.push(...(await storage.getMany(batch)));
  }
  return pairs;
}

export async function setInBatches(
  storage: KeyValueStorage,
  pairs: readonly KeyValuePair[],
): Promise<void> {
  for (const batch of splitIntoBatches(pairs)) await storage.setMany(batch);
}

export async function removeInBatches(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
}

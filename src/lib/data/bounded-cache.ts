import type * as v from "valibot";

import type { Database } from "@/src/lib/data/database";
import { createTaskQueue } from "@/src/lib/data/task-queue";

interface BoundedCacheOptions<Value> {
  database: Database;
  name: string;
  capacity: number;
  schema: v.GenericSchema<unknown, Value>;
}

const SEQUENCE_DIGIT_COUNT = 12;

/**
 * A stored cache that evicts its oldest record first.
 *
 * A storage key is `NAME:SEQUENCE:CACHE_KEY`, so the key list alone gives the
 * eviction order, and neither opening nor writing reads a value.
 */
export class BoundedCache<Value> {
  private readonly enqueue = createTaskQueue();
  private readonly prefix: string;
  /** Oldest first; null until first use. */
  private storageKeys: string[] | null = null;

  constructor(private readonly options: BoundedCacheOptions<Value>) {
    this.prefix = `${options.name}:`;
  }

  get(cacheKey: string): Promise<Value | null> {
    return this.enqueue(async () => {
      const storageKeys = await this.loadStorageKeys();
      const matchingKeys = storageKeys.filter(
        (key) => this.getCacheKey(key) === cacheKey,
      );
      const { database, schema } = this.options;
      const { records } = await database.read(matchingKeys.slice(-1), schema);
      return records[0]?.[1] ?? null;
    });
  }

  set(cacheKey: string, value: Value): Promise<void> {
    return this.enqueue(async () => {
      const storageKeys = await this.loadStorageKeys();
      const newKey = `${this.prefix}${this.getNextSequence(storageKeys)}:${cacheKey}`;
      const replacedKeys = storageKeys.filter(
        (key) => this.getCacheKey(key) === cacheKey,
      );
      await this.options.database.write([[newKey, value]]);
      storageKeys.push(newKey);
      await this.removeStorageKeys(replacedKeys);
      const remainingKeys = await this.loadStorageKeys();
      await this.removeStorageKeys(
        remainingKeys.slice(0, -this.options.capacity),
      );
    });
  }

  remove(cacheKeys: readonly string[]): Promise<void> {
    return this.enqueue(async () => {
      const removedCacheKeys = new Set(cacheKeys);
      const storageKeys = await this.loadStorageKeys();
      await this.removeStorageKeys(
        storageKeys.filter((key) =>
          removedCacheKeys.has(this.getCacheKey(key)),
        ),
      );
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.removeStorageKeys(await this.loadStorageKeys());
    });
  }

  private async loadStorageKeys(): Promise<string[]> {
    this.storageKeys ??= (
      await this.options.database.getKeys(this.prefix)
    ).sort();
    return this.storageKeys;
  }

  private async removeStorageKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.options.database.remove(keys);
    const removedKeys = new Set(keys);
    const storageKeys = await this.loadStorageKeys();
    this.storageKeys = storageKeys.filter((key) => !removedKeys.has(key));
  }

  private getCacheKey(storageKey: string): string {
    return storageKey.slice(this.prefix.length + SEQUENCE_DIGIT_COUNT + 1);
  }

  private getNextSequence(storageKeys: readonly string[]): string {
    const lastSequence = storageKeys.at(-1)?.split(":")[1] ?? "0";
    return String(Number(lastSequence) + 1).padStart(SEQUENCE_DIGIT_COUNT, "0");
  }
}

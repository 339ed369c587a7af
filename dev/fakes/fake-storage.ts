import type {
  KeyValuePair,
  KeyValueStorage,
} from "@/src/lib/services/services";

const MEGABYTE = 1024 * 1024;
/** Android stores a larger row, then fails on reading it. */
const MAX_READABLE_ROW_BYTES = 2 * MEGABYTE;

export type StorageOperation = "list" | "read" | "write" | "remove" | "clear";

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** In-memory storage with Android's size limits and iOS's non-atomic batches. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The limit that plugins/with-storage-limit.js sets. */
  capacityBytes = 512 * MEGABYTE;
  writtenByteCount = 0;
  /** Asked before each key of a batch, so a failure leaves the earlier keys applied. */
  shouldFail: (operation: StorageOperation, key: string) => boolean = () =>
    false;
  /** Awaited before each read, to model a slow disk. */
  beforeRead: (keys: readonly string[]) => Promise<void> = () =>
    Promise.resolve();
  private readonly rowSizes = new Map<string, number>();
  private usedByteCount = 0;

  async getKeys(): Promise<string[]> {
    await Promise.resolve();
    this.checkFailure("list", "");
    return [...this.values.keys()];
  }

  async getMany(keys: readonly string[]): Promise<KeyValuePair[]> {
    await this.beforeRead(keys);
    return keys.flatMap((key): KeyValuePair[] => {
      this.checkFailure("read", key);
      if ((this.rowSizes.get(key) ?? 0) > MAX_READABLE_ROW_BYTES) {
        throw new Error(`row ${key} is too big to fit into CursorWindow`);
      }
      const value = this.values.get(key);
      return value === undefined ? [] : [[key, value]];
    });
  }

  async setMany(pairs: readonly KeyValuePair[]): Promise<void> {
    await Promise.resolve();
    for (const [key, value] of pairs) {
      this.checkFailure("write", key);
      const rowSize = countBytes(key + value);
      const growth = rowSize - (this.rowSizes.get(key) ?? 0);
      if (this.usedByteCount + growth > this.capacityBytes) {
        throw new Error(`storage is full at ${this.capacityBytes} bytes`);
      }
      this.values.set(key, value);
      this.rowSizes.set(key, rowSize);
      this.usedByteCount += growth;
      this.writtenByteCount += rowSize;
    }
  }

  async removeMany(keys: readonly string[]): Promise<void> {
    await Promise.resolve();
    for (const key of keys) {
      this.checkFailure("remove", key);
      this.usedByteCount -= this.rowSizes.get(key) ?? 0;
      this.values.delete(key);
      this.rowSizes.delete(key);
    }
  }

  async clear(): Promise<void> {
    await Promise.resolve();
    this.checkFailure("clear", "");
    this.values.clear();
    this.rowSizes.clear();
    this.usedByteCount = 0;
  }

  private checkFailure(operation: StorageOperation, key: string): void {
    if (this.shouldFail(operation, key)) {
      throw new Error(`injected ${operation} failure for key "${key}"`);
    }
  }
}

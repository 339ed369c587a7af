import * as v from "valibot";

import { removeInBatches, splitIntoBatches } from "@/src/lib/data/batches";
import {
  FORMAT_VERSION_KEY,
  getFormatVersion,
  type Migration,
  MIGRATIONS,
  runMigrations,
} from "@/src/lib/data/migrations";
import { createTaskQueue } from "@/src/lib/data/task-queue";
import { recoverStorage, writeTransaction } from "@/src/lib/data/undo-log";
import type {
  KeyValuePair,
  KeyValueStorage,
} from "@/src/lib/services/services";

export type KeyedRecord<Value = unknown> = readonly [key: string, value: Value];

export interface ReadResult<Value> {
  records: KeyedRecord<Value>[];
  /** Records that could not be read or parsed. They stay in storage. */
  unreadableCount: number;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function serializeRecords(records: readonly KeyedRecord[]): KeyValuePair[] {
  return records.map(([key, value]) => [key, JSON.stringify(value)]);
}

/** JSON records, one a key, over a key-value storage. Writes run one at a time, in call order. */
export class Database {
  private readonly enqueue = createTaskQueue();
  private hasVersionKey = false;
  private needsRollback = false;
  private isErased = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly formatVersion: number,
  ) {}

  /** Reverts an interrupted transaction and migrates older data. */
  static async open(
    storage: KeyValueStorage,
    migrations: readonly Migration[] = MIGRATIONS,
  ): Promise<Database> {
    await recoverStorage(storage);
    await runMigrations(storage, migrations);
    return new Database(storage, getFormatVersion(migrations));
  }

  /** Never lists the keys of an uncommitted transaction. */
  getKeys(prefix: string): Promise<string[]> {
    return this.enqueue(async () => {
      if (this.needsRollback) await this.recover();
      const keys = await this.storage.getKeys();
      return keys.filter((key) => key.startsWith(prefix));
    });
  }

  async read<Value>(
    keys: readonly string[],
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<ReadResult<Value>> {
    const result: ReadResult<Value> = { records: [], unreadableCount: 0 };
    for (const batch of splitIntoBatches(keys)) {
      for (const [key, text] of await this.readBatch(batch)) {
        const parsed = v.safeParse(schema, parseJson(text));
        if (parsed.success) result.records.push([key, parsed.output]);
        else result.unreadableCount += 1;
      }
    }
    return result;
  }

  /** Writes all of `records` or none. */
  write(records: readonly KeyedRecord[]): Promise<void> {
    return this.runWrite(async () => {
      const pairs = serializeRecords(records);
      if (pairs.length === 0) return;
      if (pairs.length === 1) return this.storage.setMany(pairs);
      this.needsRollback = true;
      try {
        await writeTransaction(this.storage, pairs);
      } finally {
        // After a commit this only removes the undo log. If it fails, the next write or launch repeats it.
        await this.recover().catch(() => undefined);
      }
    });
  }

  remove(keys: readonly string[]): Promise<void> {
    return this.runWrite(() => removeInBatches(this.storage, keys));
  }

  /** Removes every key. Later writes are discarded, so that a request in flight cannot store anything. */
  erase(): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.clear();
      this.isErased = true;
    });
  }

  /** One bad row fails a whole batch on Android, so a failed batch is read key by key. A failed key reads as "". */
  private async readBatch(keys: readonly string[]): Promise<KeyValuePair[]> {
    try {
      return await this.storage.getMany(keys);
    } catch {
      const pairs: KeyValuePair[] = [];
      for (const key of keys) {
        const failedRead: KeyValuePair[] = [[key, ""]];
        pairs.push(
          ...(await this.storage.getMany([key]).catch(() => failedRead)),
        );
      }
      return pairs;
    }
  }

  private async recover(): Promise<void> {
    await recoverStorage(this.storage);
    this.needsRollback = false;
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (this.isErased) return;
      if (this.needsRollback) await this.recover();
      if (!this.hasVersionKey) {
        await this.storage.setMany([
          [FORMAT_VERSION_KEY, String(this.formatVersion)],
        ]);
        this.hasVersionKey = true;
      }
      await write();
    });
  }
}

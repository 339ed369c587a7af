import { getInBatches } from "@/src/lib/data/batches";
import { recoverStorage, writeTransaction } from "@/src/lib/data/undo-log";
import type {
  KeyValuePair,
  KeyValueStorage,
} from "@/src/lib/services/services";

export const FORMAT_VERSION_KEY = "format-version";

/** Returns the pairs to write, given every stored pair of the previous version. */
export type Migration = (pairs: readonly KeyValuePair[]) => KeyValuePair[];

/** The migration at index i turns version i + 1 into version i + 2. Append only. */
export const MIGRATIONS: readonly Migration[] = [];

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string, currentVersion: number) {
    super(
      `stored format version ${storedVersion} is not in the range 1 to ${currentVersion}`,
    );
    this.name = "UnsupportedFormatError";
  }
}

export function getFormatVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

/** Applies the pending migrations, and writes their result and the new version in one transaction. */
export async function runMigrations(
  storage: KeyValueStorage,
  migrations: readonly Migration[],
): Promise<void> {
  const [versionPair] = await storage.getMany([FORMAT_VERSION_KEY]);
  // The version is written before the first record, so storage without one is empty.
  if (!versionPair) return;
  const storedVersion = Number(versionPair[1]);
  const currentVersion = getFormatVersion(migrations);
  if (storedVersion === currentVersion) return;
  if (!(storedVersion >= 1 && storedVersion < currentVersion)) {
    throw new UnsupportedFormatError(versionPair[1], currentVersion);
  }

  const values = new Map(await getInBatches(storage, await storage.getKeys()));
  const changes = new Map([[FORMAT_VERSION_KEY, String(currentVersion)]]);
  for (const migrate of migrations.slice(storedVersion - 1)) {
    for (const [key, value] of migrate([...values])) {
      values.set(key, value);
      changes.set(key, value);
    }
  }
  await writeTransaction(storage, [...changes]);
  await recoverStorage(storage);
}

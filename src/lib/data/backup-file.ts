import * as v from "valibot";

import { getFormatVersion, MIGRATIONS } from "@/src/lib/data/migrations";
import {
  entrySchema,
  type SavedRecords,
  turnSchema,
} from "@/src/lib/data/records";
import { type Settings, settingsSchema } from "@/src/lib/data/settings";
import { decodeUtf8 } from "@/src/lib/text/utf8";

export const MAX_BACKUP_MEGABYTES = 200;
const APP_NAME = "hamzaban";
const FORMAT_VERSION = getFormatVersion(MIGRATIONS);

const headerSchema = v.object({
  app: v.literal(APP_NAME),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const contentSchema = v.pipe(
  v.object({
    settings: settingsSchema,
    entries: v.array(entrySchema),
    turns: v.array(turnSchema),
  }),
  v.check(({ entries, turns }) => {
    const entryIds = new Set(entries.map((entry) => entry.id));
    return turns.every((turn) => entryIds.has(turn.entryId));
  }),
);

export interface Backup extends SavedRecords {
  settings: Settings;
}

export type BackupProblem = "notUtf8" | "foreign" | "damaged" | "newer";

export function serializeBackup(backup: Backup, exportedAt: Date): string {
  return JSON.stringify({
    app: APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    ...backup,
  });
}

/** Validates the whole file, and returns its content or what is wrong with it. */
export function parseBackup(bytes: Uint8Array): Backup | BackupProblem {
  const text = decodeUtf8(bytes);
  if (text === null) return "notUtf8";

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return text.slice(0, 100).includes(`"${APP_NAME}"`) ? "damaged" : "foreign";
  }

  if (!v.is(headerSchema, json)) return "foreign";
  if (json.formatVersion > FORMAT_VERSION) return "newer";
  const content = v.safeParse(contentSchema, json, { abortEarly: true });
  return content.success ? content.output : "damaged";
}

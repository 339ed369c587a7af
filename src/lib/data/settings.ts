import * as v from "valibot";

import type { Database, KeyedRecord } from "@/src/lib/data/database";

export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5 } as const;
export const HISTORY_LIMIT_RANGE = { min: 100, max: 2000 } as const;

export const settingsSchema = v.object({
  defaultDirection: v.picklist(["fa-en", "en-fa"]),
  autoSpeak: v.boolean(),
  speechRate: v.pipe(
    v.number(),
    v.minValue(SPEECH_RATE_RANGE.min),
    v.maxValue(SPEECH_RATE_RANGE.max),
  ),
  historyLimit: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(HISTORY_LIMIT_RANGE.min),
    v.maxValue(HISTORY_LIMIT_RANGE.max),
  ),
  crashReporting: v.boolean(),
  theme: v.picklist(["system", "light", "dark"]),
  interfaceLanguage: v.picklist(["system", "en", "fa"]),
  /** Null shows romanization in the English interface only. */
  romanization: v.nullable(v.boolean()),
  /** Whether the server reads Persian aloud when the phone has no Persian voice. */
  basicVoice: v.boolean(),
  phraseRegister: v.picklist(["spoken", "written"]),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultDirection: "en-fa",
  autoSpeak: true,
  speechRate: 1,
  historyLimit: 500,
  crashReporting: false,
  theme: "system",
  interfaceLanguage: "system",
  romanization: null,
  basicVoice: false,
  phraseRegister: "spoken",
};

const KEY_PREFIX = "setting:";

export interface LoadedSettings {
  settings: Settings;
  unreadableCount: number;
}

/** Each setting has its own key, so a damaged one takes its default and leaves the others as they are. */
export async function loadSettings(
  database: Database,
): Promise<LoadedSettings> {
  const results = await Promise.all(
    Object.entries(settingsSchema.entries).map(([name, schema]) =>
      database.read<unknown>([KEY_PREFIX + name], schema),
    ),
  );
  const storedValues = results
    .flatMap(({ records }) => records)
    .map(([key, value]) => [key.slice(KEY_PREFIX.length), value] as const);
  return {
    settings: { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedValues) },
    unreadableCount: results.filter((result) => result.unreadableCount > 0)
      .length,
  };
}

export function toSettingRecords(changes: Partial<Settings>): KeyedRecord[] {
  return Object.entries(changes).map(([name, value]) => [
    KEY_PREFIX + name,
    value,
  ]);
}

import manifest from "@/assets/word-pack/manifest.json";
import type { SortedTable } from "@/src/lib/lexicon/sorted-table";

export type WordPackInfo = {
  /** A hash of the pack's content. */
  version: string;
  englishCount: number;
  persianCount: number;
  phraseCount: number;
};

/* eslint-disable @typescript-eslint/no-require-imports -- An import would load every table at start-up. */
const TABLE_LOADERS = {
  "english-entries": (): unknown =>
    require("@/assets/word-pack/english-entries.json"),
  "english-forms": (): unknown =>
    require("@/assets/word-pack/english-forms.json"),
  "english-inflections": (): unknown =>
    require("@/assets/word-pack/english-inflections.json"),
  "english-words": (): unknown =>
    require("@/assets/word-pack/english-words.json"),
  "finglish-stems": (): unknown =>
    require("@/assets/word-pack/finglish-stems.json"),
  "persian-details": (): unknown =>
    require("@/assets/word-pack/persian-details.json"),
  "persian-entries": (): unknown =>
    require("@/assets/word-pack/persian-entries.json"),
  "persian-homographs": (): unknown =>
    require("@/assets/word-pack/persian-homographs.json"),
  "persian-stem-kinds": (): unknown =>
    require("@/assets/word-pack/persian-stem-kinds.json"),
  "persian-stems": (): unknown =>
    require("@/assets/word-pack/persian-stems.json"),
  "phrase-keys": (): unknown => require("@/assets/word-pack/phrase-keys.json"),
  phrases: (): unknown => require("@/assets/word-pack/phrases.json"),
};
/* eslint-enable @typescript-eslint/no-require-imports */

export type TableName = keyof typeof TABLE_LOADERS;

const loadedTables: Partial<Record<TableName, SortedTable>> = {};

/** Describes the bundled word pack without loading it. */
export function getWordPackInfo(): WordPackInfo {
  return manifest;
}

/** Returns a table of the word pack, which is loaded on its first use. */
export function getTable(name: TableName): SortedTable {
  return (loadedTables[name] ??= TABLE_LOADERS[name]() as SortedTable);
}

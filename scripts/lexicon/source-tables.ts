import { readdirSync } from "node:fs";
import path from "node:path";

import { readTsv, type TsvRow } from "@/scripts/lexicon/tsv";

export const LEXICON_DIRECTORY = path.resolve(__dirname, "../../lexicon");

/** The columns of the tables in each subdirectory of lexicon/. */
export const SOURCE_COLUMNS = {
  persian: [
    "lemma",
    "romanization",
    "part_of_speech",
    "definitions",
    "forms",
    "synonyms",
    "example",
    "example_translation",
  ],
  english: ["headword", "part_of_speech", "equivalents"],
  phrases: [
    "english",
    "written",
    "written_romanization",
    "spoken",
    "spoken_romanization",
    "variants",
    "match",
    "note_en",
    "note_fa",
  ],
} as const;

export type SourceKind = keyof typeof SOURCE_COLUMNS;
export type SourceRow<Kind extends SourceKind> = TsvRow<
  (typeof SOURCE_COLUMNS)[Kind][number]
>;

export function listSourceFiles(
  subdirectory: string,
  extension = ".tsv",
): string[] {
  const directory = path.join(LEXICON_DIRECTORY, subdirectory);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Reads one table of lexicon/grammar/. */
export function readGrammarRows<Column extends string>(
  name: string,
  columns: readonly Column[],
): TsvRow<Column>[] {
  return readTsv(path.join(LEXICON_DIRECTORY, "grammar", name), columns);
}

export function readSourceRows<Kind extends SourceKind>(
  kind: Kind,
): SourceRow<Kind>[] {
  return listSourceFiles(kind).flatMap((file) =>
    readTsv<(typeof SOURCE_COLUMNS)[Kind][number]>(file, SOURCE_COLUMNS[kind]),
  );
}

// Writes assets/word-pack/ from the tables in lexicon/.

import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  readGrammarRows,
  readSourceRows,
  SOURCE_COLUMNS,
} from "@/scripts/lexicon/source-tables";
import { buildEnglishTables } from "@/scripts/lexicon/word-pack/english-tables";
import { listPersianEntries } from "@/scripts/lexicon/word-pack/persian-entries";
import { buildPersianTables } from "@/scripts/lexicon/word-pack/persian-tables";
import { buildPhraseTables } from "@/scripts/lexicon/word-pack/phrase-tables";
import type { TableName, WordPackInfo } from "@/src/lib/lexicon/word-pack";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/word-pack");

function writeJson(name: string, value: unknown): void {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.json`),
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

const persianRows = readSourceRows("persian");
const affixRows = readGrammarRows(
  "persian-affixes.tsv",
  SOURCE_COLUMNS.persian,
);
const englishRows = readSourceRows("english");
const phraseRows = readSourceRows("phrases");
const persianEntries = listPersianEntries(
  [...affixRows, ...persianRows],
  englishRows,
  phraseRows,
);

const tables: Record<TableName, string> = {
  ...buildPersianTables(persianEntries),
  ...buildEnglishTables(englishRows, persianEntries),
  ...buildPhraseTables(phraseRows),
};
const manifest: WordPackInfo = {
  version: createHash("sha256")
    .update(JSON.stringify(tables))
    .digest("hex")
    .slice(0, 8),
  englishCount: new Set(englishRows.map((row) => row.headword)).size,
  persianCount: new Set(persianRows.map((row) => row.lemma)).size,
  phraseCount: phraseRows.length,
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, table] of Object.entries(tables)) writeJson(name, table);
writeJson("manifest", manifest);

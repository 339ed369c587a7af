// Usage: validate-lexicon.ts [--exclude SENTENCES.tsv]... [FILE]...
//
// Prints FILE:LINE: PROBLEM for the given tables, or for all of lexicon/.
// --exclude also reports a sentence that equals a cell of SENTENCES.tsv.
// A correct word that the spell-check lacks, or a correct irregular
// PERSIAN:ROMANIZATION pair, belongs on a line of lexicon/spelling/*.txt.

import path from "node:path";
import { parseArgs } from "node:util";

import {
  checkEnglishRow,
  checkPersianRow,
  checkPhraseRow,
  reportIf,
} from "@/scripts/lexicon/row-checks";
import {
  listSourceFiles,
  readSourceRows,
  SOURCE_COLUMNS,
  type SourceKind,
  type SourceRow,
} from "@/scripts/lexicon/source-tables";
import { createSpellChecker } from "@/scripts/lexicon/spell-checker";
import { readLines } from "@/scripts/lexicon/tsv";
import { parseList } from "@/src/lib/lexicon/cells";
import { buildSearchKey } from "@/src/lib/text/normalization";

/** Shorter sentences, such as "Thank you very much", coincide by necessity. */
const MIN_EXCLUDED_WORD_COUNT = 5;

type Problem = { path: string; lineNumber: number; message: string };

type TableRules<Kind extends SourceKind> = {
  checkRow(row: SourceRow<Kind>): string[];
  /** Two rows with one identity are duplicates. */
  getIdentity(row: SourceRow<Kind>): string;
  getSentences(row: SourceRow<Kind>): string[];
};

function buildSentenceKey(sentence: string): string {
  return buildSearchKey(sentence.replace(/\p{P}/gu, ""));
}

function validateTables<Kind extends SourceKind>(
  kind: Kind,
  excludedSentences: ReadonlySet<string>,
  rules: TableRules<Kind>,
): Problem[] {
  const columns = SOURCE_COLUMNS[kind];
  const problems = listSourceFiles(kind)
    .filter((file) => readLines(file)[0] !== columns.join("\t"))
    .map((file) => ({
      path: file,
      lineNumber: 1,
      message: `header is not: ${columns.join(" ")}`,
    }));

  const firstLocations = new Map<string, string>();
  for (const row of readSourceRows(kind)) {
    const identity = rules.getIdentity(row);
    const firstLocation = firstLocations.get(identity);
    if (!firstLocation) firstLocations.set(identity, formatLocation(row));
    const messages = [
      ...reportIf(
        row.cellCount > columns.length,
        `row has ${row.cellCount} cells, more than ${columns.length}`,
      ),
      ...reportIf(
        firstLocation !== undefined,
        `duplicate of ${firstLocation}: ${identity}`,
      ),
      ...rules.checkRow(row),
      ...rules
        .getSentences(row)
        .filter((sentence) => excludedSentences.has(buildSentenceKey(sentence)))
        .map((sentence) => `equals an excluded sentence: ${sentence}`),
    ];
    problems.push(...messages.map((message) => ({ ...row, message })));
  }
  return problems;
}

function formatLocation(location: Omit<Problem, "message">): string {
  return `${path.relative(".", location.path)}:${location.lineNumber}`;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { exclude: { type: "string", multiple: true } },
    allowPositionals: true,
  });
  const excludedSentences = new Set(
    (values.exclude ?? [])
      .flatMap(readLines)
      .flatMap((line) => line.split("\t").map(buildSentenceKey))
      .filter((key) => key.split(" ").length >= MIN_EXCLUDED_WORD_COUNT),
  );
  const spellChecker = await createSpellChecker();

  const problems = [
    ...validateTables("persian", excludedSentences, {
      checkRow: (row) => checkPersianRow(row, spellChecker),
      getIdentity: (row) =>
        `${row.lemma} ${row.romanization} ${row.part_of_speech}`,
      getSentences: (row) => [row.example, row.example_translation],
    }),
    ...validateTables("english", excludedSentences, {
      checkRow: (row) => checkEnglishRow(row, spellChecker),
      getIdentity: (row) => `${row.headword} ${row.part_of_speech}`,
      getSentences: () => [],
    }),
    ...validateTables("phrases", excludedSentences, {
      checkRow: (row) => checkPhraseRow(row, spellChecker),
      getIdentity: (row) => `${parseList(row.english)[0]} ${row.written}`,
      getSentences: (row) => [row.written, row.spoken],
    }),
  ];

  const selectedFiles = positionals.map((file) => path.resolve(file));
  for (const problem of problems) {
    if (selectedFiles.length > 0 && !selectedFiles.includes(problem.path)) {
      continue;
    }
    console.log(`${formatLocation(problem)}: ${problem.message}`);
    process.exitCode = 1;
  }
}

void main();

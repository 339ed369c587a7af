// Usage: score.ts DIRECTORY [--rows all|odd|even] [--errors SCORER]
//
// Scores the analyze tasks on the TSV files of DIRECTORY, which docs/lexicon.md
// describes. --errors lists the wrong answers of one scorer instead.

import path from "node:path";
import { parseArgs } from "node:util";

import { type Outcome, type Scorer, SCORERS } from "@/scripts/lexicon/scorers";
import { readLines } from "@/scripts/lexicon/tsv";

/** Rows are numbered from 1, after the header. */
const ROW_FILTERS: Record<string, (rowNumber: number) => boolean> = {
  all: () => true,
  odd: (rowNumber) => rowNumber % 2 === 1,
  even: (rowNumber) => rowNumber % 2 === 0,
};

const { values, positionals } = parseArgs({
  options: {
    rows: { type: "string", default: "all" },
    errors: { type: "string" },
  },
  allowPositionals: true,
});
const [directory] = positionals;
const isSelected = ROW_FILTERS[values.rows];
if (!directory || !isSelected) {
  console.error(
    "Usage: score.ts DIRECTORY [--rows all|odd|even] [--errors SCORER]",
  );
  process.exit(2);
}

const runScorer = (scorer: Scorer): Outcome[] =>
  readLines(path.join(directory, scorer.file))
    .filter((_line, rowNumber) => rowNumber > 0 && isSelected(rowNumber))
    .flatMap((line) => scorer.scoreRow(line.split("\t")));

for (const scorer of SCORERS) {
  if (values.errors !== undefined && values.errors !== scorer.name) continue;
  const outcomes = runScorer(scorer);
  const errors = outcomes.filter(({ isCorrect }) => !isCorrect);
  if (values.errors !== undefined) {
    for (const { description } of errors) console.log(description);
  }
  const percentage = (100 * (1 - errors.length / outcomes.length)).toFixed(1);
  console.log(`${scorer.name}\t${percentage}%\tof ${outcomes.length}`);
}

// Usage: analyze.ts TASK
//
// Reads one input a line from stdin, and writes one JSON value a line.

import { createInterface } from "node:readline";

import { ANALYSIS_TASKS } from "@/scripts/lexicon/analysis-tasks";

const [, runTask] =
  Object.entries(ANALYSIS_TASKS).find(([name]) => name === process.argv[2]) ??
  [];

if (runTask) {
  createInterface({ input: process.stdin, crlfDelay: Infinity }).on(
    "line",
    (line) => {
      console.log(JSON.stringify(runTask(line)));
    },
  );
} else {
  console.error(
    `Usage: analyze TASK, where TASK is one of: ${Object.keys(ANALYSIS_TASKS).join(", ")}`,
  );
  process.exitCode = 2;
}

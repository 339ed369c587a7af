import path from "node:path";

import type { SourceRow } from "@/scripts/lexicon/source-tables";
import { groupBy } from "@/scripts/lexicon/word-pack/table-builder";
import { parseForms, parseList } from "@/src/lib/lexicon/cells";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import { segmentWords } from "@/src/lib/text/words";

export type PersianSourceEntry = Omit<
  SourceRow<"persian">,
  "path" | "lineNumber" | "cellCount"
> & {
  cost: number;
};

/** By band, from 1. */
const BAND_COSTS = [2, 3.2, 4, 4.8, 5.5];
const DERIVED_COST = 7;
/** How far the use of a word in the lexicon's sentences lowers its cost. */
const USAGE_WEIGHT = 0.6;
const MAX_RARE_WORD_BONUS = 0.6;
const LATER_ROW_COST = 0.3;
const OTHER_READING_COST = 2;
const MAX_DERIVED_DEFINITION_COUNT = 4;
const VERB_ENDINGS = ["", "م", "ی", "د", "ه", "یم", "ید", "ند"];

/**
 * Gives each row a cost from its band and from its use in the example sentences
 * and phrases, and adds the Persian equivalents that have no row.
 */
export function listPersianEntries(
  persianRows: SourceRow<"persian">[],
  englishRows: SourceRow<"english">[],
  phraseRows: SourceRow<"phrases">[],
): PersianSourceEntry[] {
  const wordCounts = countWords([
    ...persianRows.map((row) => row.example),
    ...phraseRows.flatMap((row) => [row.written, row.spoken]),
  ]);
  // مرد and مردم are no evidence of the verb مردن.
  const commonNonverbs = new Set(
    persianRows
      .filter(
        (row) =>
          row.part_of_speech !== "verb" &&
          getBandCost(row.path) === BAND_COSTS[0],
      )
      .map((row) => buildPersianKey(row.lemma)),
  );
  const verbCounts = new Map(
    [...wordCounts].filter(([key]) => !commonNonverbs.has(key)),
  );
  const entries = [
    ...groupBy(persianRows, (row) => row.lemma).values(),
  ].flatMap((rows) =>
    rows.map((row, index) => ({
      ...row,
      cost:
        getBandCost(row.path) -
        getUsageBonus(
          row,
          row.part_of_speech === "verb" ? verbCounts : wordCounts,
        ) +
        index * LATER_ROW_COST +
        (row.romanization === rows[0]?.romanization ? 0 : OTHER_READING_COST),
    })),
  );
  return [...entries, ...deriveEntries(persianRows, englishRows)];
}

/** A table without a band holds affixes, which are as common as band 1. */
function getBandCost(file: string): number {
  const band = Number.parseInt(path.basename(file), 10) || 1;
  return BAND_COSTS[band - 1] ?? Math.max(...BAND_COSTS);
}

/** The uses of a rare word's spelling are mostly those of a common homograph. */
function getUsageBonus(
  row: SourceRow<"persian">,
  wordCounts: Map<string, number>,
): number {
  const bonus = USAGE_WEIGHT * Math.log(1 + countUses(row, wordCounts));
  return row.example === "" ? Math.min(bonus, MAX_RARE_WORD_BONUS) : bonus;
}

function countWords(sentences: string[]): Map<string, number> {
  const keys = sentences
    .flatMap(segmentWords)
    .filter(({ kind }) => kind === "word")
    .map(({ text }) => buildPersianKey(text));
  return new Map(
    [...groupBy(keys, (key) => key)].map(([key, uses]) => [key, uses.length]),
  );
}

function countUses(
  row: SourceRow<"persian">,
  wordCounts: Map<string, number>,
): number {
  const forms = parseForms(row.forms);
  const stem = forms.find(({ kind }) => kind === "stem");
  const words = stem
    ? [row.lemma.slice(0, -1), `می${stem.text}`].flatMap((base) =>
        VERB_ENDINGS.map((ending) => base + ending),
      )
    : [row.lemma];
  return words.reduce(
    (sum, word) => sum + (wordCounts.get(buildPersianKey(word)) ?? 0),
    0,
  );
}

/** Reverses the English table for equivalents that the Persian table lacks. */
function deriveEntries(
  persianRows: SourceRow<"persian">[],
  englishRows: SourceRow<"english">[],
): PersianSourceEntry[] {
  const knownKeys = new Set(
    persianRows
      .flatMap((row) => [
        row.lemma,
        ...parseForms(row.forms).map(({ text }) => text),
      ])
      .map(buildPersianKey),
  );
  const pairs = englishRows
    .flatMap((row) =>
      parseList(row.equivalents).map((lemma, rank) => ({ lemma, rank, row })),
    )
    .filter(
      ({ lemma, row }) =>
        isDerivable(lemma, row) && !knownKeys.has(buildPersianKey(lemma)),
    )
    .sort((a, b) => a.rank - b.rank);
  const groups = groupBy(
    pairs,
    ({ lemma, row }) => `${buildPersianKey(lemma)} ${row.part_of_speech}`,
  );
  return [...groups.values()].flatMap(([first, ...others]) => {
    if (!first) return [];
    const headwords = [first, ...others].map(({ row }) => row.headword);
    return {
      lemma: first.lemma,
      romanization: "",
      part_of_speech: first.row.part_of_speech,
      definitions: [...new Set(headwords)]
        .slice(0, MAX_DERIVED_DEFINITION_COUNT)
        .join("|"),
      forms: "",
      synonyms: "",
      example: "",
      example_translation: "",
      cost: DERIVED_COST,
    };
  });
}

/** The equivalent of a function word is often an inflected form or a clause. */
function isDerivable(lemma: string, row: SourceRow<"english">): boolean {
  if (!/^[\u0621-\u06D3\u200C ]+$/.test(lemma)) return false;
  return row.part_of_speech === "verb"
    ? /[دت]ن$/.test(lemma)
    : ["noun", "adj", "adv", "name", "num"].includes(row.part_of_speech);
}

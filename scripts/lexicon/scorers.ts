import { ANALYSIS_TASKS } from "@/scripts/lexicon/analysis-tasks";
import { parseList } from "@/src/lib/lexicon/cells";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { segmentWords } from "@/src/lib/text/words";

export type Outcome = { isCorrect: boolean; description: string };

export type Scorer = {
  name: string;
  file: string;
  /** Returns one outcome for each item that the row's cells hold. */
  scoreRow(cells: string[]): Outcome[];
};

const TOP_COUNT = 3;
const IPA_SOUNDS: [pattern: RegExp, romanization: string][] = [
  [/[\u0300-\u036F]|[ːʲ‿]/g, ""],
  [/(?<=[ptkcʃ])ʰ/g, ""],
  [/tʃ/g, "ch"],
  [/j/g, "y"],
  [/dʒ/g, "j"],
  [/ʃ/g, "sh"],
  [/ʒ/g, "zh"],
  [/[xχ]/g, "kh"],
  [/[ʁɢɣ]/g, "q"],
  [/[ɦʱʰ]/g, "h"],
  [/[ɹɾ]/g, "r"],
  [/[ɲŋ]/g, "n"],
  [/[ɡɟ]/g, "g"],
  [/[ɒɑ]/g, "ā"],
  [/æ/g, "a"],
  [/ʔ/g, "'"],
];

function listWords(text: string): string[] {
  return segmentWords(text)
    .filter(({ kind }) => kind === "word")
    .map((segment) => segment.text);
}

function scoreCoverage(
  sentence: string,
  task: "offline-en" | "offline-fa",
): Outcome[] {
  return listWords(sentence).map((word) => ({
    isCorrect: ANALYSIS_TASKS[task](word).length > 0,
    description: word,
  }));
}

function scoreTopAnswers(
  input: string,
  actual: string[],
  expected: string[],
): Outcome {
  const top = actual.slice(0, TOP_COUNT);
  const expectedKeys = expected.map(buildPersianKey);
  return {
    isCorrect: top.some((answer) =>
      expectedKeys.includes(buildPersianKey(answer)),
    ),
    description: `${input}: ${top.join("|")} ≠ ${expected.join("|")}`,
  };
}

function convertIpa(ipa: string): string {
  return IPA_SOUNDS.reduce(
    (text, [pattern, sound]) => text.replace(pattern, sound),
    ipa.normalize("NFD"),
  );
}

/** Ignores what transcriptions of one pronunciation differ in. */
function simplifyRomanization(romanization: string): string {
  return romanization
    .replace(/['\s-]/g, "")
    .replace(/iy(?=[āaeou])/g, "i")
    .replace(/ow/g, "o")
    .replace(/nb/g, "mb");
}

/** A reference word is correct if it is in the longest common subsequence. */
function scoreAlignedWords(finglish: string, reference: string): Outcome[] {
  const converted = ANALYSIS_TASKS.finglish(finglish);
  const [actual = [], expected = []] = [converted, reference].map((text) =>
    listWords(
      buildSearchKey(text)
        .replace(/(^| )(ن?می) /g, "$1$2")
        .replace(/ (ها|های|هایی|ی|ای|ام)(?![\u0621-\u06D3])/g, "$1")
        .replace(/هی(?= )/g, "ه"),
    ),
  );
  let previousRow: number[][] = actual.map(() => []);
  for (const [expectedIndex, expectedWord] of expected.entries()) {
    const row: number[][] = [];
    for (const [index, word] of actual.entries()) {
      const [left = [], above = []] = [row[index - 1], previousRow[index]];
      const longer = left.length > above.length ? left : above;
      row.push(
        word === expectedWord
          ? [...(previousRow[index - 1] ?? []), expectedIndex]
          : longer,
      );
    }
    previousRow = row;
  }
  const matched = previousRow.at(-1) ?? [];
  return expected.map((word, index) => ({
    isCorrect: matched.includes(index),
    description: `${word}\t${finglish}\t${converted}`,
  }));
}

export const SCORERS: Scorer[] = [
  {
    name: "english-coverage",
    file: "everyday-sentences.tsv",
    scoreRow: ([english = ""]) => scoreCoverage(english, "offline-en"),
  },
  {
    name: "persian-coverage",
    file: "everyday-sentences.tsv",
    scoreRow: ([, persian = ""]) => scoreCoverage(persian, "offline-fa"),
  },
  {
    name: "word-pairs",
    file: "word-pairs.tsv",
    scoreRow: ([english = "", persian = ""]) => [
      scoreTopAnswers(
        english,
        ANALYSIS_TASKS["offline-en"](english),
        parseList(persian),
      ),
    ],
  },
  {
    name: "lemma",
    file: "fa-inflections.tsv",
    scoreRow: ([form = "", lemma = "", tag = ""]) => {
      if (form === lemma || !["NOUN", "ADJ", "VERB"].includes(tag)) return [];
      // The reference names a verb by its past stem.
      const expected = tag === "VERB" ? `${lemma}ن` : lemma;
      return [scoreTopAnswers(form, ANALYSIS_TASKS.lemma(form), [expected])];
    },
  },
  {
    name: "romanization",
    file: "fa-pronunciations.tsv",
    scoreRow: ([word = "", ipa = ""]) => {
      const actual = ANALYSIS_TASKS.romanize(word);
      const expected = parseList(ipa).map(convertIpa);
      const isCorrect = expected
        .map(simplifyRomanization)
        .includes(simplifyRomanization(actual));
      return [
        {
          isCorrect,
          description: `${word}: ${actual} ≠ ${expected.join("|")}`,
        },
      ];
    },
  },
  {
    name: "finglish-words",
    file: "finglish.tsv",
    scoreRow: ([finglish = "", persian = ""]) =>
      scoreAlignedWords(finglish, persian),
  },
  {
    name: "finglish-suggested",
    file: "finglish.tsv",
    scoreRow: ([finglish = ""]) => [
      {
        isCorrect: ANALYSIS_TASKS["finglish-suggestion"](finglish) !== null,
        description: finglish,
      },
    ],
  },
  {
    name: "english-not-suggested",
    file: "everyday-sentences.tsv",
    scoreRow: ([english = ""]) => [
      {
        isCorrect: ANALYSIS_TASKS["finglish-suggestion"](english) === null,
        description: english,
      },
    ],
  },
];

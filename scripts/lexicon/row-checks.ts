import path from "node:path";

import { isRomanizationConsistent } from "@/scripts/lexicon/romanization-check";
import type { SourceRow } from "@/scripts/lexicon/source-tables";
import type { SpellChecker } from "@/scripts/lexicon/spell-checker";
import { parseForms, parseList } from "@/src/lib/lexicon/cells";
import { PARTS_OF_SPEECH } from "@/src/lib/lexicon/grammar";
import { normalizeText } from "@/src/lib/text/normalization";

const TOPICS_WITH_NOTES = ["idioms", "taarof"];
/** Short vowels, precomposed heh with hamza, teh marbuta, and a bare alef with hamza below. */
const NONSTANDARD_PERSIAN = /[\u064C-\u0653\u06C0\u0629\u0625]/;
const NONSTANDARD_ROMANIZATION = /[^a-zā' ,.!?:;…()"0-9-]|x|c(?!h)|(?:^| )'/;

/** Each check returns one message for each problem of the row. */
export function checkPersianRow(
  row: SourceRow<"persian">,
  spellChecker: SpellChecker,
): string[] {
  const forms = parseForms(row.forms);
  const isSimpleInfinitive =
    row.part_of_speech === "verb" && /^\S+[دت]ن$/.test(row.lemma);
  const spellCheckedCells = [
    row.part_of_speech === "name" ? "" : row.lemma,
    row.definitions,
    row.synonyms,
    row.example,
    row.example_translation,
  ];
  return [
    ...checkRequired(row, ["lemma", "romanization", "definitions"]),
    ...checkPartOfSpeech(row.part_of_speech),
    ...checkLists(row, ["definitions", "forms", "synonyms"]),
    ...checkPersianCells(row, ["lemma", "synonyms", "example"]),
    ...checkRomanization(row.lemma, row.romanization, spellChecker),
    ...forms.flatMap((form) =>
      checkRomanization(form.text, form.romanization, spellChecker),
    ),
    ...reportIf(
      forms.length !== parseList(row.forms).length,
      `forms "${row.forms}" is not a list of KIND=PERSIAN:ROMANIZATION`,
    ),
    ...reportIf(
      isSimpleInfinitive && !forms.some((form) => form.kind === "stem"),
      `verb ${row.lemma} has no stem`,
    ),
    ...reportIf(
      (row.example === "") !== (row.example_translation === ""),
      "example and example_translation must both be present or both be empty",
    ),
    ...checkSpelling(spellCheckedCells, spellChecker),
  ];
}

export function checkEnglishRow(
  row: SourceRow<"english">,
  spellChecker: SpellChecker,
): string[] {
  const equivalents = row.part_of_speech === "name" ? "" : row.equivalents;
  return [
    ...checkRequired(row, ["headword", "equivalents"]),
    ...checkPartOfSpeech(row.part_of_speech),
    ...checkLists(row, ["equivalents"]),
    ...checkPersianCells(row, ["equivalents"]),
    ...checkSpelling([row.headword, equivalents], spellChecker),
  ];
}

/** The dictionary has no spoken forms, so only their romanization checks them. */
export function checkPhraseRow(
  row: SourceRow<"phrases">,
  spellChecker: SpellChecker,
): string[] {
  const needsNotes = TOPICS_WITH_NOTES.includes(path.parse(row.path).name);
  return [
    ...checkRequired(row, [
      "english",
      "written",
      "written_romanization",
      "spoken",
      "spoken_romanization",
    ]),
    ...checkRequired(row, needsNotes ? ["note_en", "note_fa"] : []),
    ...reportIf(
      !["both", "fa", "en"].includes(row.match),
      `match "${row.match}" is not both, fa or en`,
    ),
    ...checkLists(row, ["english", "variants"]),
    ...checkPersianCells(row, ["written", "spoken", "variants", "note_fa"]),
    ...checkRomanization(row.written, row.written_romanization, spellChecker),
    ...checkRomanization(row.spoken, row.spoken_romanization, spellChecker),
    ...checkSpelling([row.english, row.written], spellChecker),
  ];
}

export function reportIf(condition: boolean, message: string): string[] {
  return condition ? [message] : [];
}

function checkRequired<Column extends string>(
  row: Record<NoInfer<Column>, string>,
  columns: Column[],
): string[] {
  return columns.flatMap((column) =>
    reportIf(row[column] === "", `${column} is empty`),
  );
}

function checkPartOfSpeech(value: string): string[] {
  return reportIf(
    !PARTS_OF_SPEECH.some((partOfSpeech) => partOfSpeech === value),
    `part_of_speech "${value}" is unknown`,
  );
}

function checkLists<Column extends string>(
  row: Record<NoInfer<Column>, string>,
  columns: Column[],
): string[] {
  return columns.flatMap((column) => {
    const items = parseList(row[column]);
    return reportIf(
      new Set(items).size < items.length ||
        items.some((item) => item === "" || item !== item.trim()),
      `${column} has a repeated, empty or padded item`,
    );
  });
}

function checkPersianCells<Column extends string>(
  row: Record<NoInfer<Column>, string>,
  columns: Column[],
): string[] {
  return columns.flatMap((column) => {
    const cell = row[column];
    return [
      ...reportIf(
        normalizeText(cell) !== cell || NONSTANDARD_PERSIAN.test(cell),
        `${column} "${cell}" is not in normalized spelling`,
      ),
      ...reportIf(
        cell !== "" && !/[\u0600-\u06FF]/.test(cell),
        `${column} "${cell}" is not Persian`,
      ),
    ];
  });
}

function checkRomanization(
  persian: string,
  romanization: string,
  { allowList }: SpellChecker,
): string[] {
  if (allowList.has(`${persian}:${romanization}`)) return [];
  if (NONSTANDARD_ROMANIZATION.test(romanization)) {
    return [`romanization "${romanization}" has a nonstandard character`];
  }
  return reportIf(
    !isRomanizationConsistent(persian, romanization),
    `romanization does not match the letters: ${persian}:${romanization}`,
  );
}

function checkSpelling(cells: string[], spellChecker: SpellChecker): string[] {
  return [...new Set(spellChecker.findUnknownWords(cells.join(" ")))].map(
    (word) => `unknown word: ${word}`,
  );
}

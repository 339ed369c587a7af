import type { Annotations } from "@/src/lib/data/records";
import type { TranslateResponse } from "@/src/lib/services/translation-api";
import { MAX_TEXT_LENGTH } from "@/src/lib/text/length";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { splitIntoParts } from "@/src/lib/text/parts";

/** About one screen of text. A short first part is translated, and so shown, sooner. */
const FIRST_PART_LENGTH = 800;
const MAX_FILE_NAME_LENGTH = 60;
export const PARAGRAPH_BREAK = "\n\n";

export type ReaderView = "translation" | "bilingual";

/** A paragraph or a line of the source, with its translation. */
export interface ReaderRow extends Annotations {
  sourceText: string;
  targetText: string;
  /** What follows the row: a paragraph break, a line break, or a space where a paragraph was cut. */
  separator: string;
}

/** Splits normalized `text` into the parts to request. Each keeps its trailing whitespace. */
export function splitDocument(text: string): string[] {
  const [firstPart = ""] = splitIntoParts(
    text.slice(0, 2 * FIRST_PART_LENGTH + 1),
    FIRST_PART_LENGTH,
  );
  return [
    firstPart,
    ...splitIntoParts(text.slice(firstPart.length), MAX_TEXT_LENGTH),
  ].filter((part) => part.trim() !== "");
}

/** Splits `row` at `pattern` if both of its texts have the same number of pieces. */
function splitRow(
  row: ReaderRow,
  pattern: RegExp,
  separator: string,
): ReaderRow[] {
  const sourceTexts = row.sourceText.split(pattern);
  const targetTexts = row.targetText.split(pattern);
  if (sourceTexts.length !== targetTexts.length) return [row];
  return sourceTexts.map((sourceText, index) => ({
    sourceText,
    targetText: targetTexts[index] ?? "",
    separator: index === sourceTexts.length - 1 ? row.separator : separator,
  }));
}

/** Surrounds every word and number with spaces, so that `includes` matches only whole ones. */
function buildWordKey(text: string): string {
  return ` ${buildSearchKey(text)} `.replace(/[^\p{L}\p{N}]+/gu, " ");
}

/** Puts each annotation under the rows whose source contains its subject, else under the last row. */
function attachAnnotations(
  rows: ReaderRow[],
  { notes = [], unverifiedNumbers = [] }: Annotations,
): ReaderRow[] {
  if (notes.length + unverifiedNumbers.length === 0) return rows;
  const rowKeys = rows.map((row) => buildWordKey(row.sourceText));

  function belongsToRow(subject: string, rowIndex: number): boolean {
    const subjectKey = buildWordKey(subject);
    if (rowKeys[rowIndex]?.includes(subjectKey)) return true;
    const isLastRow = rowIndex === rows.length - 1;
    return isLastRow && !rowKeys.some((key) => key.includes(subjectKey));
  }

  return rows.map((row, index) => ({
    ...row,
    notes: notes.filter(({ phrase }) => belongsToRow(phrase, index)),
    unverifiedNumbers: unverifiedNumbers.filter((number) =>
      belongsToRow(number, index),
    ),
  }));
}

/** Pairs the paragraphs of `part` with their translations, and also their lines where the server joined none. */
export function alignPart(
  part: string,
  translation: TranslateResponse,
): ReaderRow[] {
  const wholePart: ReaderRow = {
    sourceText: part.trim(),
    targetText: translation.targetText.trim(),
    separator: part.slice(part.trimEnd().length).slice(0, 2),
  };
  const rows = splitRow(wholePart, /\n{2,}/, PARAGRAPH_BREAK).flatMap((row) =>
    row.sourceText.includes(PARAGRAPH_BREAK) ? row : splitRow(row, /\n/, "\n"),
  );
  return attachAnnotations(rows, translation);
}

export function formatRows(
  rows: readonly ReaderRow[],
  view: ReaderView,
): string {
  return rows
    .map(({ sourceText, targetText, separator }) =>
      view === "bilingual"
        ? `${sourceText}\n${targetText}${PARAGRAPH_BREAK}`
        : targetText + separator,
    )
    .join("")
    .trimEnd();
}

/** Returns a .txt name that every file system accepts. `title` may be a page's title or a file's name. */
export function buildFileName(title: string, suffix: string): string {
  const words = title
    .replace(/\.txt$/i, "")
    .replace(/[^\p{L}\p{M}\p{N}\u200C-]+/gu, " ");
  const stem = [...words].slice(0, MAX_FILE_NAME_LENGTH).join("").trim();
  return `${stem || "Hamzaban"} (${suffix}).txt`;
}

import { readFileSync } from "node:fs";

export type TsvRow<Column extends string> = Record<Column, string> & {
  path: string;
  lineNumber: number;
  cellCount: number;
};

export function readLines(path: string): string[] {
  const lines = readFileSync(path, "utf8").split("\n");
  return lines.at(-1) === "" ? lines.slice(0, -1) : lines;
}

/** Reads the rows after the header. Omitted trailing cells are empty. */
export function readTsv<Column extends string>(
  path: string,
  columns: readonly Column[],
): TsvRow<Column>[] {
  return readLines(path)
    .slice(1)
    .map((line, rowIndex) => {
      const cells = line.split("\t");
      const record = Object.fromEntries(
        columns.map((column, index) => [column, cells[index] ?? ""]),
      ) as Record<Column, string>;
      return {
        ...record,
        path,
        lineNumber: rowIndex + 2,
        cellCount: cells.length,
      };
    });
}

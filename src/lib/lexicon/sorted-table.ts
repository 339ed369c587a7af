import {
  decodeTableText,
  encodeTableText,
} from "@/src/lib/lexicon/table-encoding";

/**
 * Rows of tab-separated cells in one string, each encoded by encodeTableText,
 * ending in a line feed and sorted by its first cell, the key. Unlike objects
 * and maps, a string needs no work when it is loaded.
 */
export type SortedTable = string;

export type TableRow = {
  /** The row's position in the table, by which other tables refer to it. */
  offset: number;
  cells: string[];
};

const OFFSET_RADIX = 36;

/** Formats a row's offset as a cell of another table. */
export function formatOffset(offset: number | undefined): string {
  return offset?.toString(OFFSET_RADIX) ?? "";
}

export function parseOffset(cell: string | undefined): number {
  return Number.parseInt(cell ?? "", OFFSET_RADIX);
}

export function readRow(table: SortedTable, offset: number): TableRow {
  const line = table.slice(offset, table.indexOf("\n", offset));
  return { offset, cells: line.split("\t").map(decodeTableText) };
}

export function findRows(table: SortedTable, key: string): TableRow[] {
  return findRowsByPrefix(table, `${key}\t`);
}

export function findRowsByPrefix(
  table: SortedTable,
  prefix: string,
): TableRow[] {
  const encoded = encodeTableText(prefix);
  return readMatchingRows(table, findLowerBound(table, encoded, 0), encoded);
}

export function hasKeyPrefix(table: SortedTable, prefix: string): boolean {
  const encoded = encodeTableText(prefix);
  return table.startsWith(encoded, findLowerBound(table, encoded, 0));
}

/** Returns the rows whose keys start with prefix, as a table of their own. */
export function sliceTable(table: SortedTable, prefix: string): SortedTable {
  const encoded = encodeTableText(prefix);
  const start = findLowerBound(table, encoded, 0);
  return table.slice(start, findLowerBound(table, `${encoded}\x7F`, start));
}

/** Returns the rows whose key is a prefix of text, shortest key first. */
export function findRowsPrefixing(
  table: SortedTable,
  text: string,
  minLength = 1,
): TableRow[] {
  const rows: TableRow[] = [];
  const encoded = encodeTableText(text);
  let offset = 0;
  const firstLength = encodeTableText(text.slice(0, minLength - 1)).length + 1;
  for (let length = firstLength; length <= encoded.length; length++) {
    const prefix = encoded.slice(0, length);
    if (!table.startsWith(prefix, offset)) {
      offset = findLowerBound(table, prefix, offset);
      if (!table.startsWith(prefix, offset)) break;
    }
    if (table[offset + length] === "\t")
      rows.push(...readMatchingRows(table, offset, `${prefix}\t`));
  }
  return rows;
}

function readMatchingRows(
  table: SortedTable,
  start: number,
  prefix: string,
): TableRow[] {
  const rows: TableRow[] = [];
  let offset = start;
  while (offset < table.length && table.startsWith(prefix, offset)) {
    rows.push(readRow(table, offset));
    offset = table.indexOf("\n", offset) + 1;
  }
  return rows;
}

/** Returns the offset of the first row from start that is not below prefix. */
function findLowerBound(
  table: SortedTable,
  prefix: string,
  start: number,
): number {
  let low = start;
  let high = table.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const rowStart = table.lastIndexOf("\n", middle - 1) + 1;
    if (table.slice(rowStart, rowStart + prefix.length) < prefix) {
      low = table.indexOf("\n", middle) + 1;
    } else {
      high = rowStart;
    }
  }
  return low;
}

import type { SortedTable } from "@/src/lib/lexicon/sorted-table";
import { encodeTableText } from "@/src/lib/lexicon/table-encoding";
import type { TableName } from "@/src/lib/lexicon/word-pack";

/** The tables whose names start with Prefix. */
export type Tables<Prefix extends string> = Record<
  Extract<TableName, `${Prefix}${string}`>,
  SortedTable
>;

export type BuiltTable<Item> = {
  table: SortedTable;
  /** The offset of each item's row. */
  offsets: Map<Item, number>;
};

/** Sorts the items' rows by key. Rows with one key keep their order. */
export function buildTable<Item>(
  items: readonly Item[],
  formatRow: (item: Item) => string[],
): BuiltTable<Item> {
  const rows = items
    .map((item) => ({ item, cells: formatRow(item) }))
    .map(({ item, cells }) => ({
      item,
      key: encodeTableText(cells[0] ?? ""),
      line: encodeTableText(cells.join("\t")),
    }))
    .filter(({ key }) => key !== "")
    // Code unit order, as the binary search compares.
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  const offsets = new Map<Item, number>();
  let table = "";
  for (const { item, line } of rows) {
    offsets.set(item, table.length);
    table += `${line}\n`;
  }
  return { table, offsets };
}

export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

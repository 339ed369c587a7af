import fc from "fast-check";

import { buildTable } from "@/scripts/lexicon/word-pack/table-builder";
import {
  findRows,
  findRowsByPrefix,
  findRowsPrefixing,
  sliceTable,
  type TableRow,
} from "@/src/lib/lexicon/sorted-table";

const key = fc.string({
  unit: fc.constantFrom("a", "b", " ", "ب", "B"),
  minLength: 1,
  maxLength: 4,
});

function formatTable(keys: string[]): string {
  return buildTable(keys, (rowKey) => [rowKey, "value"]).table;
}

function expectSameKeysAsFilter(
  search: (table: string, query: string) => TableRow[],
  isMatch: (rowKey: string, query: string) => boolean,
): void {
  fc.assert(
    fc.property(fc.array(key, { maxLength: 60 }), key, (keys, query) => {
      const actual = search(formatTable(keys), query).map(
        ({ cells }) => cells[0],
      );
      const expected = keys.filter((rowKey) => isMatch(rowKey, query));
      expect(actual.sort()).toEqual(expected.sort());
    }),
    { seed: 1, numRuns: 500 },
  );
}

describe("a sorted table", () => {
  it("finds every row of a key", () => {
    expectSameKeysAsFilter(findRows, (rowKey, query) => rowKey === query);
  });

  it("finds every row whose key starts with a prefix", () => {
    expectSameKeysAsFilter(findRowsByPrefix, (rowKey, query) =>
      rowKey.startsWith(query),
    );
  });

  it("finds every row whose key is a prefix of a text", () => {
    expectSameKeysAsFilter(findRowsPrefixing, (rowKey, query) =>
      query.startsWith(rowKey),
    );
  });

  it("slices to the rows of a prefix", () => {
    expectSameKeysAsFilter(
      (table, query) => findRowsByPrefix(sliceTable(table, query), ""),
      (rowKey, query) => rowKey.startsWith(query),
    );
  });
});

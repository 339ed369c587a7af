import { createEntry, createTurn } from "@/dev/fakes/sample-records";
import {
  filterEntries,
  groupByDay,
  type SavedFilter,
} from "@/src/lib/stores/saved-list";

const RECORDS = {
  entries: [
    createEntry({
      id: "alley",
      sourceText: "Our alley",
      targetText: "کوچه\u0654 ما",
    }),
    createEntry({
      id: "room",
      sourceText: "The room",
      targetText: "اتاق ۴۵۶",
      isFavorite: true,
    }),
    createEntry({
      id: "verb",
      kind: "dictionary",
      sourceText: "eat",
      targetText: "نمی\u200Cخورم",
    }),
    createEntry({ id: "talk", kind: "conversation" }),
    createEntry({ id: "open", kind: "conversation", isOpen: true }),
  ],
  turns: [
    createTurn({ id: "1", entryId: "talk", original: "Saffron ice cream" }),
  ],
};

function findIds(filter: Partial<SavedFilter>): string[] {
  return filterEntries(RECORDS, {
    segment: "history",
    kind: "all",
    query: "",
    ...filter,
  }).map(({ id }) => id);
}

test.each([
  ["کوچ\u06C0", "alley"],
  ["456", "room"],
  ["\u0664\u0665\u0666", "room"],
  ["ALLEY our", "alley"],
  ["نمیخورم", "verb"],
  ["نم\u064A خورم", "verb"],
  ["saffron", "talk"],
])("searching for %s finds the entry %s", (query, expected) => {
  expect(findIds({ query })).toEqual([expected]);
});

test("History leaves out the open conversation", () => {
  expect(findIds({})).toEqual(["alley", "room", "verb", "talk"]);
});

test("Favorites lists only starred entries", () => {
  expect(findIds({ segment: "favorites" })).toEqual(["room"]);
});

test("the type filter lists one kind", () => {
  expect(findIds({ kind: "dictionary" })).toEqual(["verb"]);
});

test("a heading starts each local calendar day", () => {
  const entries = [
    new Date(2027, 0, 11, 9),
    new Date(2027, 0, 11, 0, 0),
    new Date(2027, 0, 10, 23, 59),
  ].map((date, index) =>
    createEntry({ id: String(index), updatedAt: date.toISOString() }),
  );

  expect(groupByDay(entries)).toMatchObject([
    { day: new Date(2027, 0, 11) },
    { key: "0", isFirstOfDay: true, isLastOfDay: false },
    { key: "1", isFirstOfDay: false, isLastOfDay: true },
    { day: new Date(2027, 0, 10) },
    { key: "2", isFirstOfDay: true, isLastOfDay: true },
  ]);
});

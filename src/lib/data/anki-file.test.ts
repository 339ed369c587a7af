import { createEntry, createTurn } from "@/dev/fakes/sample-records";
import { serializeAnkiFile } from "@/src/lib/data/anki-file";
import type { SavedRecords } from "@/src/lib/data/records";

function getCardLines(records: SavedRecords): string[] {
  return serializeAnkiFile(records).trimEnd().split("\n").slice(3);
}

test.each([
  ["=SUM(A1)", "&#61;SUM(A1)"],
  ["+98 912", "&#43;98 912"],
  ["-5 degrees", "&#45;5 degrees"],
  ["@name", "&#64;name"],
  ["#tag", "&#35;tag"],
  ['"a" & <b>', "&#34;a&#34; &#38; &#60;b&#62;"],
  ["one\ttwo\nthree", "one&#9;two<br>three"],
])("writes %j so that it stays one text cell", (sourceText, expected) => {
  const entries = [createEntry({ id: "1", sourceText, targetText: "متن" })];

  expect(getCardLines({ entries, turns: [] })).toEqual([`${expected}\tمتن`]);
});

test("writes a card for each translated turn of a conversation", () => {
  const actual = getCardLines({
    entries: [createEntry({ id: "1", kind: "conversation" })],
    turns: [
      createTurn({ id: "a", entryId: "1", original: "Hi", translated: "سلام" }),
      createTurn({ id: "b", entryId: "1", translated: "" }),
    ],
  });

  expect(actual).toEqual(["Hi\tسلام"]);
});

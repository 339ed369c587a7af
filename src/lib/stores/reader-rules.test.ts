import fc from "fast-check";

import {
  alignPart,
  buildFileName,
  formatRows,
  splitDocument,
} from "@/src/lib/stores/reader-rules";
import { countCodePoints, MAX_TEXT_LENGTH } from "@/src/lib/text/length";

function getPairs(part: string, targetText: string): string[][] {
  return alignPart(part, { targetText }).map((row) => [
    row.sourceText,
    row.targetText,
  ]);
}

test("an identity translation of every part restores the document", () => {
  const sentence = fc.constantFrom(
    "Go on.",
    "کجاست؟",
    "🎉 word ".repeat(90) + "!",
  );
  const separator = fc.constantFrom(" ", " ", " ", "\n", "\n\n");
  const pieces = fc.array(fc.tuple(sentence, separator), { size: "large" });
  fc.assert(
    fc.property(pieces, (pairs) => {
      const expected = pairs.flat().join("").trim();

      const parts = splitDocument(expected);
      const rows = parts.flatMap((part) =>
        alignPart(part, { targetText: part }),
      );

      expect(Math.max(...parts.map(countCodePoints))).toBeLessThanOrEqual(
        MAX_TEXT_LENGTH,
      );
      expect(formatRows(rows, "translation")).toBe(expected);
    }),
    { seed: 1 },
  );
});

test("makes the first part short and ends it at a sentence end", () => {
  const [firstPart] = splitDocument("This is one sentence. ".repeat(500));

  expect(firstPart).toBe("This is one sentence. ".repeat(36));
});

test("requests no blank part", () => {
  const parts = splitDocument(`One.${"\n".repeat(12_000)}Two.`);

  expect(parts.map((part) => part.trim())).toEqual(["One.", "Two."]);
});

test("pairs paragraphs, and the lines of a list", () => {
  expect(getPairs("a\n\nb\nc", "A\n\nB\nC")).toEqual([
    ["a", "A"],
    ["b", "B"],
    ["c", "C"],
  ]);
});

test("keeps a paragraph whole when the server joined its lines", () => {
  expect(getPairs("a\nb\nc\n\nd", "A B\nC\n\nD")).toEqual([
    ["a\nb\nc", "A B\nC"],
    ["d", "D"],
  ]);
});

test("keeps a part whole when the paragraph counts differ", () => {
  expect(getPairs("a\n\nb", "A\nB\nC")).toEqual([["a\n\nb", "A\nB\nC"]]);
});

test("puts a number to check under the paragraph that contains it", () => {
  const rows = alignPart("۱۴۵۰ تومان\n\n۴۵ تومان\n\nپایان", {
    targetText: "a\n\nb\n\nc",
    unverifiedNumbers: ["45"],
  });

  expect(rows.map((row) => row.unverifiedNumbers)).toEqual([[], ["45"], []]);
});

test("puts a note whose phrase is in no paragraph under the last one", () => {
  const note = { phrase: "قابلی نداره", en: "Taarof", fa: "تعارف" };

  const rows = alignPart("a\n\nb", { targetText: "A\n\nB", notes: [note] });

  expect(rows.map((row) => row.notes)).toEqual([[], [note]]);
});

test("formats the bilingual view with each translation under its original", () => {
  const rows = alignPart("a\n\nb", { targetText: "A\n\nB" });

  expect(formatRows(rows, "bilingual")).toBe("a\nA\n\nb\nB");
});

test.each([
  ["NOTES.TXT", "NOTES (x).txt"],
  ["../News: 50% off? | Site", "News 50 off Site (x).txt"],
  ["بچه\u200Cها", "بچه\u200Cها (x).txt"],
  ["a".repeat(300), `${"a".repeat(60)} (x).txt`],
  ["", "Hamzaban (x).txt"],
])("builds a file name from the title %#", (title, expected) => {
  expect(buildFileName(title, "x")).toBe(expected);
});

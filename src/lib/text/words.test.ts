import fc from "fast-check";

import { segmentWords, type TextSegment } from "@/src/lib/text/words";

function listSegments(text: string, kind: TextSegment["kind"]): string[] {
  return segmentWords(text)
    .filter((segment) => segment.kind === kind)
    .map((segment) => segment.text);
}

describe("segmentWords", () => {
  it.each([
    ["keeps ZWNJ inside a word", "نمی‌خورم، ممنون", ["نمی‌خورم", "ممنون"]],
    ["keeps diacritics inside a word", "دِرَختِ خانهٔ ما", ["دِرَختِ", "خانهٔ", "ما"]],
    ["keeps an apostrophe inside a word", "'I can’t go'", ["I", "can’t", "go"]],
    ["finds no word in a URL", "see HTTPS://example.org/a now", ["see", "now"]],
  ])("%s", (_title, text, expected) => {
    expect(listSegments(text, "word")).toEqual(expected);
  });

  it("keeps separators inside a number", () => {
    expect(listSegments("۲۵۰٬۰۰۰ at 9:30.", "number")).toEqual([
      "۲۵۰٬۰۰۰",
      "9:30",
    ]);
  });

  it("returns adjacent segments that cover the text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        const actual = segmentWords(text).map(({ start, text: segment }) =>
          text.slice(start, start + segment.length),
        );
        expect(actual.join("")).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

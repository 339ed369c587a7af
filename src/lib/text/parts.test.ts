import fc from "fast-check";

import { countCodePoints } from "@/src/lib/text/length";
import { splitIntoParts } from "@/src/lib/text/parts";

const text = fc.string({
  unit: fc.constantFrom(..."ab ب.؟\n🎉"),
  maxLength: 200,
});
const maxLength = fc.integer({ min: 1, max: 30 });

describe("splitIntoParts", () => {
  it.each([
    ["keeps a text that fits whole", "One. Two.", ["One. Two."]],
    [
      "prefers the end of a paragraph",
      "One.\n\nTwo. Three four five",
      ["One.\n\n", "Two. Three four five"],
    ],
    [
      "cuts after a sentence",
      "One two. Three four five",
      ["One two. ", "Three four five"],
    ],
    [
      "cuts after a Persian question",
      "ایستگاه کجاست؟ من خوبم و تو",
      ["ایستگاه کجاست؟ ", "من خوبم و تو"],
    ],
    [
      "cuts after a word",
      "one two three four fifteen",
      ["one two three four ", "fifteen"],
    ],
    ["cuts a word that is too long", "a".repeat(21), ["a".repeat(20), "a"]],
    [
      "counts an emoji once and keeps it whole",
      "🎉".repeat(21),
      ["🎉".repeat(20), "🎉"],
    ],
    ["returns no part for empty text", "", []],
  ])("%s", (_title, input, expected) => {
    expect(splitIntoParts(input, 20)).toEqual(expected);
  });

  it("loses nothing", () => {
    fc.assert(
      fc.property(text, maxLength, (input, limit) => {
        expect(splitIntoParts(input, limit).join("")).toBe(input);
      }),
      { seed: 1 },
    );
  });

  it("keeps every part within maxLength", () => {
    fc.assert(
      fc.property(text, maxLength, (input, limit) => {
        const lengths = splitIntoParts(input, limit).map(countCodePoints);
        expect(Math.max(0, ...lengths)).toBeLessThanOrEqual(limit);
      }),
      { seed: 1 },
    );
  });

  it("refuses a maxLength below 1", () => {
    expect(() => splitIntoParts("text", 0)).toThrow("maxLength");
  });
});

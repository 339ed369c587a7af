import fc from "fast-check";

import { buildSearchKey, normalizeText } from "@/src/lib/text/normalization";
import vectors from "@/tests/vectors/text-normalization.json";

const text = fc.string({
  unit: fc.constantFrom(
    ..."aA بهیآ\n\r\t۴\u064A\u0643\u0640\u0650\u200B\u200C\u200D\u200E\u200F\uFEFF\uFEFC\u00A0🎉",
  ),
});

describe("normalizeText", () => {
  it.each(vectors)("$name", ({ input, normalized: expected }) => {
    expect(normalizeText(input)).toBe(expected);
  });

  it("changes nothing in normalized text", () => {
    fc.assert(
      fc.property(text, (input) => {
        const expected = normalizeText(input);
        expect(normalizeText(expected)).toBe(expected);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it.each([
    ["نامه\u200Cای", "نام\u200Cهای"],
    ["گ\u064Fل", "گ\u0650ل"],
  ])("keeps %s and %s apart", (first, second) => {
    expect(normalizeText(first)).not.toBe(normalizeText(second));
  });
});

describe("buildSearchKey", () => {
  it.each(vectors)("$name", ({ input, searchKey: expected }) => {
    expect(buildSearchKey(input)).toBe(expected);
  });

  it("is the same before and after normalization", () => {
    fc.assert(
      fc.property(text, (input) => {
        expect(buildSearchKey(normalizeText(input))).toBe(
          buildSearchKey(input),
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

import fc from "fast-check";

import {
  decodeTableText,
  encodeTableText,
} from "@/src/lib/lexicon/table-encoding";

const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme-ascii" }),
  fc.string({
    unit: fc
      .integer({ min: 0x600, max: 0x6ff })
      .map((code) => String.fromCharCode(code)),
  }),
);

describe("the table encoding", () => {
  it("decodes to the text that was encoded", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(decodeTableText(encodeTableText(text))).toBe(text);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it("writes only printable ASCII and tabs", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(encodeTableText(text)).toMatch(/^[\t -~]*$/);
      }),
      { seed: 1 },
    );
  });

  it("takes one character for each Persian letter", () => {
    const text = "نمی\u200Cخریدیم ketāb";

    expect(encodeTableText(text)).toHaveLength(text.length);
  });
});

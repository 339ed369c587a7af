import { suggestHeadwords } from "@/src/lib/lexicon/suggestions";

function listHeadwords(prefix: string): string[] {
  return suggestHeadwords(prefix).map(({ headword }) => headword);
}

describe("suggestHeadwords", () => {
  it.each([
    ["completes English", "boo", "book"],
    ["completes Persian", "کتا", "کتاب"],
    ["completes Persian typed with Arabic letters", "كتا", "کتاب"],
    ["completes a romanization", "keta", "کتاب"],
    ["finds the lemma of an inflected word", "میرم", "رفتن"],
  ])("%s", (_title, prefix, expected) => {
    expect(listHeadwords(prefix)).toContain(expected);
  });

  it("puts an exact match before commoner completions", () => {
    expect(listHeadwords("cab")[0]).toBe("cab");
  });

  it("returns at most limit suggestions", () => {
    expect(suggestHeadwords("a", 3)).toHaveLength(3);
  });

  it("suggests nothing for a text longer than any headword", () => {
    expect(suggestHeadwords("a".repeat(5000))).toEqual([]);
  });

  it.each(["", " ", "123", "\u0640"])("suggests nothing for %j", (prefix) => {
    expect(suggestHeadwords(prefix)).toEqual([]);
  });
});

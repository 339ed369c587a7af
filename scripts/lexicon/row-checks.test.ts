import { checkPersianRow } from "@/scripts/lexicon/row-checks";
import type { SourceRow } from "@/scripts/lexicon/source-tables";
import type { SpellChecker } from "@/scripts/lexicon/spell-checker";

const VALID_ROW: SourceRow<"persian"> = {
  lemma: "رفتن",
  romanization: "raftan",
  part_of_speech: "verb",
  definitions: "go|leave",
  forms: "stem=رو:rav",
  synonyms: "",
  example: "",
  example_translation: "",
  path: "persian/1-re.tsv",
  lineNumber: 2,
  cellCount: 5,
};

const spellChecker: SpellChecker = {
  allowList: new Set(["رفتن:reftān"]),
  findUnknownWords: (text) => (text.includes("leeve") ? ["leeve"] : []),
};

describe("checkPersianRow", () => {
  it("accepts a valid row", () => {
    expect(checkPersianRow(VALID_ROW, spellChecker)).toEqual([]);
  });

  it("accepts an irregular romanization on the allow-list", () => {
    expect(
      checkPersianRow({ ...VALID_ROW, romanization: "reftān" }, spellChecker),
    ).toEqual([]);
  });

  it.each<[Partial<SourceRow<"persian">>, string]>([
    [{ definitions: "" }, "definitions is empty"],
    [{ definitions: "go|go" }, "repeated"],
    [{ definitions: "leeve" }, "unknown word: leeve"],
    [{ part_of_speech: "verbb" }, "part_of_speech"],
    [{ synonyms: "\u0643وچ" }, "normalized spelling"],
    [{ romanization: "raftam" }, "does not match the letters"],
    [{ forms: "" }, "has no stem"],
    [{ forms: "stem=رو:rav|past" }, "KIND=PERSIAN:ROMANIZATION"],
    [{ example: "برو." }, "example_translation"],
  ])("reports %j", (change, expected) => {
    expect(checkPersianRow({ ...VALID_ROW, ...change }, spellChecker)).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

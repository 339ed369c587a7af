import { findLemmas, lookUpWord } from "@/src/lib/lexicon/dictionary";
import type { Language } from "@/src/lib/text/language";

describe("lookUpWord", () => {
  it.each<[string, Language, string]>([
    ["د\u0650ر\u064Eخت", "fa", "درخت"],
    ["سل\u0640\u0640ام", "fa", "سلام"],
    ["پنجره\u200C", "fa", "پنجره"],
    ["نمی\u200Cخریدیم", "fa", "خریدن"],
    ["نمی خریدیم", "fa", "خریدن"],
    ["نمیخریدیم", "fa", "خریدن"],
    ["صحبت کردند", "fa", "صحبت کردن"],
    ["صحبت نخواهم کرد", "fa", "صحبت کردن"],
    ["خونه", "fa", "خانه"],
    ["خانهٔ", "fa", "خانه"],
    ["کتاب ها", "fa", "کتاب"],
    ["افکار", "fa", "فکر"],
    ["برنمی‌گردم", "fa", "برگشتن"],
    ["نیفتاد", "fa", "افتادن"],
    ["بیایید", "fa", "آمدن"],
    ["نیومد", "fa", "آمدن"],
    ["می‌ره", "fa", "رفتن"],
    ["هستیم", "fa", "بودن"],
    ["khooneh", "fa", "خانه"],
    ["children", "en", "child"],
    ["went", "en", "go"],
    ["hoping", "en", "hope"],
    ["stopped", "en", "stop"],
    ["cities", "en", "city"],
    ["gave up", "en", "give up"],
  ])("finds %s in %s under %s", (text, language, expected) => {
    expect(lookUpWord(text, language)?.entry.headword).toBe(expected);
  });

  it("gives a Persian verb's present stem", () => {
    expect(lookUpWord("رفتن", "fa")?.entry.forms).toContainEqual({
      kind: "stem",
      text: "رو",
      romanization: "rav",
    });
  });

  it("gives a common Persian word's example with its translation", () => {
    const actual = lookUpWord("کتاب", "fa")?.entry.senses[0];

    expect(actual?.example).toContain("کتاب");
    expect(actual?.exampleTranslation).toContain("book");
  });

  it("puts the reading that the short vowels show first", () => {
    expect(lookUpWord("گِل", "fa")?.entry.senses[0]?.romanization).toBe("gel");
  });

  it("gives each part of speech of an English word", () => {
    const actual = lookUpWord("book", "en")?.entry.senses.map(
      (sense) => sense.partOfSpeech,
    );

    expect(actual).toEqual(expect.arrayContaining(["noun", "verb"]));
  });

  it("finds nothing for an unknown word", () => {
    expect(lookUpWord("zzxqy", "en")).toBeNull();
  });
});

describe("findLemmas", () => {
  it("lists every lemma of an ambiguous form", () => {
    expect(findLemmas("مردم", "fa")).toEqual(
      expect.arrayContaining(["مردم", "مردن", "مرد"]),
    );
  });
});

import {
  type EnglishForm,
  inflectEnglish,
} from "@/src/lib/lexicon/english/inflection";

describe("inflectEnglish", () => {
  it.each<[string, EnglishForm, string]>([
    ["box", "plural", "boxes"],
    ["city", "plural", "cities"],
    ["child", "plural", "children"],
    ["water", "plural", "water"],
    ["train station", "plural", "train stations"],
    ["piece of bread", "plural", "pieces of bread"],
    ["have", "subject-3s", "has"],
    ["stop", "past", "stopped"],
    ["open", "past", "opened"],
    ["prefer", "past", "preferred"],
    ["give up", "past-participle", "given up"],
    ["make", "present-participle", "making"],
    ["see", "present-participle", "seeing"],
    ["die", "present-participle", "dying"],
    ["happy", "comparative", "happier"],
    ["good", "superlative", "best"],
    ["beautiful", "comparative", "more beautiful"],
    ["twenty", "ordinal", "twentieth"],
  ])("inflects %s for %s as %s", (lemma, form, expected) => {
    expect(inflectEnglish(lemma, form)).toBe(expected);
  });
});

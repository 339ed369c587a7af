import { convertFinglish } from "@/src/lib/lexicon/finglish/conversion";

describe("convertFinglish", () => {
  it.each(["khoone", "khune", "khooneh", "khouneh", "Xune"])(
    "reads the spelling %s",
    (word) => {
      expect(convertFinglish(word)).toBe("خونه");
    },
  );

  it.each([
    ["keeps the spoken register", "farda miam khoone", "فردا میام خونه"],
    [
      "keeps the written register",
      "fardaa be khaane miravam",
      "فردا به خانه می‌روم",
    ],
    ["leaves an ezafe unwritten", "ketabe man", "کتاب من"],
    ["writes a final e as the verb", "hava kheyli sarde", "هوا خیلی سرده"],
    ["joins detached affixes", "ketab ha ro nemi kharam", "کتاب‌ها رو نمی‌خرم"],
    ["keeps the numeral ye apart", "man ye ketab daram", "من یه کتاب دارم"],
    ["joins the halves of a compound", "khosh halam", "خوشحالم"],
    ["repairs one wrong vowel", "bozarg", "بزرگ"],
    ["spells an unknown name by its sounds", "zhaakoopin", "ژاکوپین"],
    ["converts punctuation", "salam, khoobi?", "سلام، خوبی؟"],
    [
      "keeps addresses, digits, abbreviations and emoji",
      "salam @ali_r a@b.ir https://a.ir/x?y 12 SMS 🎉",
      "سلام @ali_r a@b.ir https://a.ir/x?y 12 SMS 🎉",
    ],
  ])("%s", (_title, text, expected) => {
    expect(convertFinglish(text)).toBe(expected);
  });
});

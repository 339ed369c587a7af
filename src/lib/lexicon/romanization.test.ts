import fc from "fast-check";

import { romanizeText, romanizeToString } from "@/src/lib/lexicon/romanization";

describe("romanizeText", () => {
  it.each([
    ["links two nouns", "ایستگاه قطار کجاست؟", "istgāh-e qatār kojāst?"],
    ["links a chain of modifiers", "ماشین قرمز من", "māshin-e qermez-e man"],
    ["links after a silent heh", "خانه من", "khāne-ye man"],
    [
      "links an indefinite adjective",
      "او دختر خوبی است",
      "u dokhtar-e khubi ast",
    ],
    ["links a preposition that was a noun", "زیر میز", "zir-e miz"],
    [
      "does not link a subject to its predicate",
      "شب سرد است.",
      "shab sard ast.",
    ],
    ["does not link a measure", "دو لیوان آب", "do livān āb"],
    ["does not link across punctuation", "کتاب، دفتر", "ketāb, daftar"],
    [
      "reads a written ezafe once",
      "کتاب‌های خانهٔ ما",
      "ketābhā-ye khāne-ye mā",
    ],
    ["reads a detached prefix", "نمی خرم", "nemikharam"],
    ["reads an irregular imperative", "برو", "boro"],
    ["reads a spoken form", "خونه‌م", "khunam"],
    ["reads two words that lack their space", "دراین", "dar in"],
    ["reads a price", "۴۵٬۰۰۰ ریال", "chehel-o panj hezār riyāl"],
    ["reads a time", "ساعت ۹:۳۰", "sā'at-e noh-o si"],
    ["reads a phone number digit by digit", "۰۹۱۲", "sefr noh yek do"],
    ["joins numerals", "بیست و پنج", "bist-o panj"],
    [
      "keeps other scripts and line breaks",
      "Wi-Fi 🎉\nhttps://a.ir/1 آب",
      "Wi-Fi 🎉\nhttps://a.ir/1 āb",
    ],
  ])("%s", (_title, text, expected) => {
    expect(romanizeToString(text)).toBe(expected);
  });

  it.each([
    ["نان و کره", "kare"],
    ["کره جنوبی", "kore"],
    ["ساعت نه", "noh"],
    ["نه، ممنونم", "na,"],
    ["پدرش دیروز مرد", "mord"],
    ["آن مرد آمد", "mard"],
    ["کرم دست", "kerem"],
    ["سرم سنگین است", "saram"],
  ])("reads the homograph in %s as %s", (text, expected) => {
    expect(romanizeToString(text)).toContain(expected);
  });

  it("marks only the word that the lexicon lacks as a guess", () => {
    expect(romanizeText("من ژاکوپین را دیدم")).toEqual([
      { text: "man ", isGuess: false },
      { text: "zhākupin", isGuess: true },
      { text: " rā didam", isGuess: false },
    ]);
  });

  it("leaves no Persian letter or digit", () => {
    const text = fc.string({
      unit: fc.constantFrom(..."آابتدرسعغمنوهیءئةۀ \u200C\u0650۴،؟"),
    });
    fc.assert(
      fc.property(text, (input) => {
        expect(romanizeToString(input)).not.toMatch(
          /[\u0621-\u064A\u0671-\u06FF]/,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

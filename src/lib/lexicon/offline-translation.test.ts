import fc from "fast-check";

import { translateOffline } from "@/src/lib/lexicon/offline-translation";
import type { Language } from "@/src/lib/text/language";

function listTranslations(text: string, language: Language): string[] {
  const actual = translateOffline(text, language);
  return actual ? [actual.targetText, ...actual.alternatives] : [];
}

describe("translateOffline", () => {
  it("describes an inflected Persian word", () => {
    expect(translateOffline("کتاب‌هایم", "fa")).toMatchObject({
      kind: "word",
      targetText: "my books",
      word: {
        lemma: "کتاب",
        romanization: "ketāb",
        partOfSpeech: "noun",
        features: ["plural", "possessive-1s"],
      },
    });
  });

  it.each([
    ["نمی‌خریدیم", "we were not buying"],
    ["خواهم رفت", "I will go"],
    ["رفته بودم", "I had gone"],
    ["نرفته‌اند", "they have not gone"],
    ["نرو", "do not go"],
    ["نمی‌تونم", "I cannot"],
    ["دیدمش", "I saw him/her"],
    ["بزرگ‌ترین", "biggest"],
    ["کجاست", "where is it"],
    ["خودم", "myself"],
    ["بهش", "to him/her"],
    ["پرندگان", "birds"],
    ["نامه‌ای", "a letter"],
    ["نام‌های", "names"],
    ["گُل", "flower"],
    ["گِل", "mud"],
    ["کتاب خانه", "library"],
    ["«كتاب»!", "book"],
  ])("translates %s as %s", (text, expected) => {
    expect(translateOffline(text, "fa")?.targetText).toBe(expected);
  });

  it("offers the other senses of a word", () => {
    expect(listTranslations("شیر", "fa")).toEqual(
      expect.arrayContaining(["milk", "lion", "tap"]),
    );
  });

  it.each([
    ["books", "کتاب‌ها"],
    ["went", "رفت"],
    ["went", "رفتن"],
    ["bigger", "بزرگ‌تر"],
    ["isn’t", "نیست"],
    ["colours", "رنگ"],
    ["teacher's", "معلم"],
    ["WATER!", "آب"],
  ])("translates %s with %s", (text, expected) => {
    expect(listTranslations(text, "en")).toContain(expected);
  });

  it("translates a sign in capitals", () => {
    expect(translateOffline("NO ENTRY", "en")?.targetText).toBe("ورود ممنوع");
  });

  it.each(["قابلی نداره", "دستت درد نکنه", "این چنده؟"])(
    "translates %s from the phrasebook",
    (text) => {
      expect(translateOffline(text, "fa")?.kind).toBe("phrase");
    },
  );

  it("translates a phrase of more than three words", () => {
    expect(translateOffline("i don't speak persian", "en")?.kind).toBe(
      "phrase",
    );
  });

  it("labels words that are no known phrase as word by word", () => {
    expect(translateOffline("گربه درخت", "fa")).toMatchObject({
      kind: "word-by-word",
      targetText: "cat · tree",
    });
  });

  it("does not read two words as one with a suffix", () => {
    expect(translateOffline("به من", "fa")?.kind).toBe("word-by-word");
  });

  it("marks the unknown word among known ones", () => {
    expect(translateOffline("cat zzxqy", "en")).toMatchObject({
      words: [
        { targetText: "گربه" },
        { sourceText: "zzxqy", targetText: null },
      ],
    });
  });

  it.each<[string, string, Language]>([
    ["an unknown word", "zzxqy", "en"],
    ["unknown words", "zzxqy qqxzy", "en"],
    ["a foreign name that resembles a stem with suffixes", "بتمن", "fa"],
    ["a new sentence", "The green cat sleeps under our table", "en"],
    ["a word of the other language", "book", "fa"],
    ["punctuation", "?!", "en"],
    ["empty text", "", "fa"],
  ])("has no answer for %s", (_title, text, language) => {
    expect(translateOffline(text, language)).toBeNull();
  });

  it("never returns an empty translation", () => {
    const text = fc.string({
      unit: fc.constantFrom(..."aeist'-. \t\n|هایمنبرد\u200C\u0650۴🎉"),
    });
    fc.assert(
      fc.property(
        text,
        fc.constantFrom<Language>("fa", "en"),
        (input, language) => {
          expect(listTranslations(input, language)).not.toContain("");
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

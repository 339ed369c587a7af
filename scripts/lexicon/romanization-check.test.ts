import { isRomanizationConsistent } from "@/scripts/lexicon/romanization-check";

describe("isRomanizationConsistent", () => {
  it.each([
    ["خواهر", "khāhar"],
    ["بچه", "bachche"],
    ["لطفاً", "lotfan"],
    ["ایستگاه قطار کجاست؟", "istgāh-e qatār kojāst"],
  ])("accepts %s as %s", (persian, romanization) => {
    expect(isRomanizationConsistent(persian, romanization)).toBe(true);
  });

  it.each([
    ["a short vowel for alef", "کتاب", "ketab"],
    ["a long vowel without its letter", "سفر", "sāfar"],
    ["a wrong consonant", "قطار", "gatār"],
    ["a missing glottal stop", "بعد", "bad"],
    ["a missing word", "صحبت کردن", "sohbat"],
  ])("refuses %s", (_title, persian, romanization) => {
    expect(isRomanizationConsistent(persian, romanization)).toBe(false);
  });
});

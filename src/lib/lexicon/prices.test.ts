import { findPrices } from "@/src/lib/lexicon/prices";

describe("findPrices", () => {
  it("converts toman to rial", () => {
    expect(findPrices("چلوکباب کوبیده ۲۵۰٬۰۰۰ تومان")).toEqual([
      {
        amount: 250_000,
        unit: "toman",
        convertedAmount: 2_500_000,
        convertedUnit: "rial",
      },
    ]);
  });

  it("converts rial to toman", () => {
    expect(findPrices("It costs 455 Rials.")).toEqual([
      {
        amount: 455,
        unit: "rial",
        convertedAmount: 45.5,
        convertedUnit: "toman",
      },
    ]);
  });

  it.each([
    ["\u0664\u0665\u0660\u0660\u0660 \uFDFC", 45_000],
    ["45.000 تومان", 45_000],
    ["۴۵/۰۰۰ تومان", 45_000],
    ["۴۵،۰۰۰ تومان", 45_000],
    ["1 250 000 rials", 1_250_000],
    ["۱۲٫۵ میلیون تومان", 12_500_000],
    ["2.500 میلیون تومان", 2_500_000],
    ["1.1 thousand tomans", 1100],
    ["۵۰ هزار تومنه", 50_000],
    ["۵۰هزارتومان", 50_000],
    ["پنجاه‌هزار تومان", 50_000],
    ["بیست و پنج هزار تومان", 25_000],
    ["دو میلیون و پانصد هزار ریال", 2_500_000],
    ["۲ میلیون و ۵۰۰ هزار تومان", 2_500_000],
    ["یک میلیون و نیم تومان", 1_500_000],
    ["۳ هزار میلیارد ریال", 3e12],
    ["two hundred and twenty-five thousand rials", 225_000],
    ["half a million Iranian rials", 500_000],
    ["50k toman", 50_000],
    ["IRR 450,000", 450_000],
    ["اتاق ۱۲ و ۲۰۰ تومان", 200],
    ["ردیف ۵\n۲۰۰ تومان", 200],
  ])("reads %j as %d", (text, expected) => {
    expect(findPrices(text).map(({ amount }) => amount)).toEqual([expected]);
  });

  it("lists each different price once", () => {
    const actual = findPrices("چای ۲۰ تومان، قهوه ۵۰ تومان، آب ۲۰ تومان");

    expect(actual.map(({ amount }) => amount)).toEqual([20, 50]);
  });

  it.each([
    "۵ سریال",
    "5 trials",
    "چند تومان؟",
    "20 dollars",
    "ساعت ۹:۳۰ تومان",
  ])("finds no price in %s", (text) => {
    expect(findPrices(text)).toEqual([]);
  });
});

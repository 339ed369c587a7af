import { suggestPersianScript } from "@/src/lib/lexicon/finglish/detection";

describe("suggestPersianScript", () => {
  it.each([
    ["salam", "سلام"],
    ["man be to zang mizanam", "من به تو زنگ می‌زنم"],
  ])("suggests Persian script for %s", (text, expected) => {
    expect(suggestPersianScript(text)).toBe(expected);
  });

  it.each([
    "man",
    "bad",
    "hello",
    "to be a man",
    "Ali came",
    "Jamie",
    "Reza is in Shiraz",
    "I'd like ghormeh sabzi",
    "Where is Naqsh-e Jahan?",
    "سلام",
    "https://example.org/salam",
    "",
  ])("suggests nothing for %j", (text) => {
    expect(suggestPersianScript(text)).toBeNull();
  });
});

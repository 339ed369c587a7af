import { detectLanguage, getOtherLanguage } from "@/src/lib/text/language";

describe("detectLanguage", () => {
  it.each([
    ["finds English", "Where is the station?", "en"],
    ["finds Persian", "ایستگاه کجاست؟", "fa"],
    ["follows the majority of the letters", "Wi-Fi اینجا رایگان است!", "fa"],
    [
      "ignores the letters of a URL",
      "ببین https://example.org/a/very/long/path",
      "fa",
    ],
    ["does not count Persian digits as letters", "ok ۱۲۳۴۵۶", "en"],
    ["finds none without letters", "۱۲۳ 456 🎉؟", null],
    ["finds none in a tie", "ab آب", null],
    ["finds none in a third script", "Привет", null],
  ])("%s", (_title, text, expected) => {
    expect(detectLanguage(text)).toBe(expected);
  });
});

describe("getOtherLanguage", () => {
  it("swaps the two languages", () => {
    expect([getOtherLanguage("fa"), getOtherLanguage("en")]).toEqual([
      "en",
      "fa",
    ]);
  });
});

import {
  lookUpWordInText,
  type WordInText,
} from "@/src/lib/lexicon/word-in-text";

function tapWord(text: string, word: string): WordInText | null {
  return lookUpWordInText(text, text.indexOf(word));
}

describe("lookUpWordInText", () => {
  it.each([
    ["ما دیروز صحبت کردیم.", "صحبت", "صحبت کردن"],
    ["ما دیروز صحبت کردیم.", "کردیم", "صحبت کردن"],
    ["لطفاً کمکم کنید", "کمکم", "کمک کردن"],
    ["فردا خواهم رفت", "خواهم", "رفتن"],
    ["من گوشت نمی خورم", "نمی", "خوردن"],
    ["پدرش دیروز مرد.", "مرد", "مردن"],
    ["آن مرد آمد.", "مرد", "مرد"],
    ["He gave it up.", "up", "give up"],
    ["The children slept.", "children", "child"],
  ])("in %s finds %s under %s", (text, word, expected) => {
    expect(tapWord(text, word)?.lookup?.entry.headword).toBe(expected);
  });

  it.each([
    ["We book a room", "verb"],
    ["I lost the book", "noun"],
  ])("reads book in %s as a %s", (text, expected) => {
    expect(tapWord(text, "book")?.lookup?.word.partOfSpeech).toBe(expected);
  });

  it("returns the range of the whole verb in a long text", () => {
    const text = `${"سلام. ".repeat(500)}ما صحبت کردیم.`;

    const actual = tapWord(text, "کردیم");

    expect(text.slice(actual?.start, actual?.end)).toBe("صحبت کردیم");
  });

  it("takes the language from the word's script", () => {
    expect(tapWord("این hotel خوب است", "hotel")?.language).toBe("en");
  });

  it("returns an unknown word without a lookup", () => {
    expect(tapWord("a zzxqy b", "zzxqy")).toMatchObject({
      text: "zzxqy",
      lookup: null,
    });
  });

  it.each([",", "45"])("finds no word at %s", (token) => {
    expect(tapWord("room, 45", token)).toBeNull();
  });
});

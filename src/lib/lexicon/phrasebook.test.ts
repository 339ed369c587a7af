import {
  findIdioms,
  findPhrase,
  getTopicPhrases,
  PHRASE_TOPICS,
  searchPhrases,
} from "@/src/lib/lexicon/phrasebook";
import { getWordPackInfo } from "@/src/lib/lexicon/word-pack";

describe("getTopicPhrases", () => {
  it.each(PHRASE_TOPICS)("has phrases of %s", (topic) => {
    expect(getTopicPhrases(topic)[0]?.topic).toBe(topic);
  });

  it("gives each phrase of the pack an id of its own", () => {
    const ids = PHRASE_TOPICS.flatMap(getTopicPhrases).map(({ id }) => id);

    expect(new Set(ids).size).toBe(getWordPackInfo().phraseCount);
  });
});

describe("searchPhrases", () => {
  it.each(["TAXI where", "تاكسي کجاست", "taksi kojast"])(
    "finds the taxi stand by %s",
    (query) => {
      const actual = searchPhrases(query).map(({ written }) => written.text);

      expect(actual).toContain("ایستگاه تاکسی کجاست؟");
    },
  );

  it.each(["", "?", "zzxqy"])("finds nothing for %j", (query) => {
    expect(searchPhrases(query)).toEqual([]);
  });
});

describe("findPhrase", () => {
  it("finds a phrase in either register", () => {
    const expected = findPhrase("قابلی ندارد", "fa");

    expect(expected).not.toBeNull();
    expect(findPhrase("قابلي نداره!", "fa")).toEqual(expected);
  });

  it("does not translate English by an idiom that it only paraphrases", () => {
    expect(findPhrase("Thank you", "en")?.written.text).not.toContain("درد");
  });
});

describe("findIdioms", () => {
  it("finds each idiom inside a longer message, with its note", () => {
    const actual = findIdioms(
      "سلام علی دستت درد نکنه عزیزم. قابلی نداره، قابلی نداره",
    );

    expect(actual.map(({ topic, note }) => [topic, note !== null])).toEqual([
      ["taarof", true],
      ["taarof", true],
    ]);
  });

  it("finds an idiom of one word when it stands alone", () => {
    expect(findIdioms("سلام، بفرمایید")).toHaveLength(1);
  });

  it("ignores an idiom of one word inside a clause", () => {
    expect(findIdioms("نام خود را بفرمایید")).toEqual([]);
  });
});

import { translateOffline } from "@/src/lib/lexicon/offline-translation";
import { getWordPackInfo } from "@/src/lib/lexicon/word-pack";

let mockLoadCount = 0;

jest.mock("@/assets/word-pack/persian-stems.json", () => {
  mockLoadCount++;
  return jest.requireActual<string>("@/assets/word-pack/persian-stems.json");
});

describe("the word pack", () => {
  it("loads a table on the first lookup, and not on import or for its status", () => {
    getWordPackInfo();
    const countBeforeLookup = mockLoadCount;

    translateOffline("کتاب", "fa");

    expect([countBeforeLookup, mockLoadCount]).toEqual([0, 1]);
  });

  it("has at least the promised numbers of entries", () => {
    const { persianCount, englishCount, phraseCount } = getWordPackInfo();

    expect(persianCount).toBeGreaterThanOrEqual(8000);
    expect(englishCount).toBeGreaterThanOrEqual(9000);
    expect(phraseCount).toBeGreaterThanOrEqual(600);
  });
});

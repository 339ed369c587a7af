import { screen } from "@testing-library/react-native";

import { findCannedEntry } from "@/dev/fakes/canned-answers";
import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import {
  getSavedRowTexts,
  launchApp,
  lookUpWord,
  openTab,
  pressControl,
  setOnline,
  typeText,
} from "@/tests/support/app";

const SEARCH = "Search the dictionary";

function launchDictionary(): Promise<FakeServices> {
  return launchApp(createFakeServices(), "/dictionary");
}

test("an entry shows its phonetic text, translation and example", async () => {
  await launchDictionary();

  await lookUpWord("book");

  expect(screen.getByText("/bʊk/")).toBeOnTheScreen();
  expect(screen.getByText("کتاب، رزرو کردن")).toBeOnTheScreen();
  expect(screen.getByText("“She is reading a good book.”")).toBeOnTheScreen();
});

test("without a recording, the play button uses the device's voice", async () => {
  const services = await launchDictionary();
  await lookUpWord("book");

  await pressControl("Play pronunciation");

  expect(services.synthesizer.utterances).toMatchObject([
    { text: "book", language: "en" },
  ]);
});

test("a headword that the lexicon lacks is translated by the engine", async () => {
  const services = await launchDictionary();
  services.api.findEntry = (word) => {
    const entry = findCannedEntry(word);
    return entry && { ...entry, translations: [] };
  };

  await lookUpWord("book");

  expect(screen.getByText("ترجمهٔ book")).toBeOnTheScreen();
});

test("typing suggests headwords without asking the server", async () => {
  const services = await launchDictionary();

  await typeText(SEARCH, "hospit");

  expect(screen.getByRole("button", { name: "hospital" })).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

test("typing in Persian script switches the language", async () => {
  await launchDictionary();

  await typeText(SEARCH, "کت");

  expect(screen.getByRole("radio", { name: "FA" })).toBeChecked();
});

test("an inflected Persian word is looked up by its lemma", async () => {
  const services = await launchDictionary();

  await lookUpWord("نمی خریدیم");

  expect(services.api.requests[0]?.subject).toBe("خریدن");
  expect(screen.getByRole("heading", { name: "خریدن" })).toBeOnTheScreen();
});

test("a romanized Persian word finds its entry", async () => {
  await launchDictionary();

  await lookUpWord("ketab");

  expect(screen.getByRole("heading", { name: "کتاب" })).toBeOnTheScreen();
});

test("a synonym opens its own entry", async () => {
  await launchDictionary();
  await lookUpWord("book");

  await pressControl("volume");

  expect(screen.getByRole("heading", { name: "volume" })).toBeOnTheScreen();
});

test("a missing word offers close spellings and Translate instead", async () => {
  await launchDictionary();

  await lookUpWord("boookk");
  expect(screen.getByText("No entry for ‹boookk›")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "book" })).toBeOnTheScreen();

  await pressControl("Translate instead");
  expect(screen.getByText("ترجمهٔ boookk")).toBeOnTheScreen();
});

test("a failed lookup shows the Retry toast, not a missing entry", async () => {
  const services = await launchDictionary();
  services.api.errorCode = "dictionary_unavailable";

  await lookUpWord("boookk");

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText(/No entry/)).toBeNull();
});

test("offline, a recent lookup opens its cached entry", async () => {
  const services = await launchDictionary();
  await lookUpWord("book");
  await pressControl("Clear search");
  await setOnline(services, false);

  await pressControl("book");

  expect(screen.getByText("a set of printed pages")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("offline, an irregular form opens its lemma from the word pack", async () => {
  await setOnline(await launchDictionary(), false);

  await lookUpWord("children");

  expect(screen.getByRole("heading", { name: "child" })).toBeOnTheScreen();
});

test("a starred entry appears under Favorites", async () => {
  await launchDictionary();
  await lookUpWord("book");

  await pressControl("Add to Favorites");

  await openTab("Saved");
  await pressControl("Favorites", "radio");
  expect(getSavedRowTexts()).toEqual(["book"]);
});

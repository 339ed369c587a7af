import { screen } from "@testing-library/react-native";

import { findCannedEntry } from "@/dev/fakes/canned-answers";
import { createEntries } from "@/dev/fakes/sample-records";
import {
  getSavedRowTexts,
  launchApp,
  lookUpWord,
  openTab,
  pressControl,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";

test("check 5: clearing history keeps only the starred entry, under Favorites", async () => {
  const entries = createEntries(3).map((entry) => ({
    ...entry,
    isFavorite: entry.id === "1",
  }));
  await launchApp(await createServicesWith({ entries }));
  await openTab("Saved");

  await pressControl("Clear history");
  await pressControl("Clear");

  expect(getSavedRowTexts()).toEqual(["Source 1"]);
  await pressControl("Favorites", "radio");
  expect(getSavedRowTexts()).toEqual(["Source 1"]);
});

test("check 8: looking up a word shows its definitions and a play button that plays its recording", async () => {
  const audioUrl = "https://audio.example.org/book.mp3";
  const services = await launchApp();
  services.api.findEntry = (word) => {
    const entry = findCannedEntry(word);
    return entry && { ...entry, audioUrl };
  };
  await openTab("Dictionary");

  await lookUpWord("book");
  await pressControl("Play pronunciation");

  expect(screen.getByText("noun")).toBeOnTheScreen();
  expect(screen.getByText("a set of printed pages")).toBeOnTheScreen();
  expect(services.audioPlayer.playedUrls).toEqual([audioUrl]);
});

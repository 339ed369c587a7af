import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/fake-services";
import { findPhrase, getTopicPhrases } from "@/src/lib/lexicon/phrasebook";
import {
  getSavedRowTexts,
  launchApp,
  pressControl,
  restartApp,
  translateText,
  typeText,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";

const IDIOM = "قابلی نداره";
const phrase = findPhrase(IDIOM, "fa");

test("a topic opens from the empty Translate screen", async () => {
  await launchApp();

  await pressControl("Hotel");

  expect(
    screen.getByText(getTopicPhrases("hotel")[0]?.english ?? ""),
  ).toBeOnTheScreen();
});

test("the register switches a phrase between spoken and written Persian", async () => {
  await launchApp(createFakeServices(), "/phrasebook");
  await typeText("Search phrases", IDIOM);
  expect(screen.getByText(/^قابلی نداره/)).toBeOnTheScreen();

  await pressControl("Written", "radio");

  expect(screen.getByText(/^قابلی ندارد/)).toBeOnTheScreen();
});

test("a phrase is spoken in Persian", async () => {
  const services = await launchApp(createFakeServices(), "/phrasebook");
  await typeText("Search phrases", IDIOM);

  await pressControl("Read aloud");

  expect(services.synthesizer.utterances).toMatchObject([
    { text: phrase?.spoken.text, language: "fa" },
  ]);
});

test("a starred phrase is saved", async () => {
  const services = await launchApp(createFakeServices(), "/phrasebook");
  await typeText("Search phrases", IDIOM);

  await pressControl("Add to Favorites");

  await restartApp(services, "/saved");
  expect(getSavedRowTexts()).toEqual([phrase?.english]);
});

test("a taarof formula shows its note inside a longer translation", async () => {
  await launchApp(
    await createServicesWith({ settings: { defaultDirection: "fa-en" } }),
  );

  await translateText(`سلام. ${IDIOM}.`);

  expect(screen.getByText(phrase?.note?.en ?? "")).toBeOnTheScreen();
});

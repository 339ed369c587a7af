import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  launchApp,
  launchInPersianDirection,
  pressControl,
  restartApp,
  setOnline,
  translateText,
  typeText,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";

const INPUT = "Text to translate";
const QUESTION = "Where is the train station?";
const ANSWER = "ایستگاه قطار کجاست؟";

test("offline, an inflected word shows its translation and its analysis", async () => {
  await setOnline(await launchInPersianDirection(), false);

  await translateText("کتاب\u200Cهایم");

  expect(screen.getByText("my books")).toBeOnTheScreen();
  expect(screen.getByText("noun · plural + “my”")).toBeOnTheScreen();
});

test("offline, words that are no phrase are labelled word by word", async () => {
  await setOnline(await launchApp(), false);

  await translateText("blue wooden door");

  expect(screen.getByText(/^Word by word/)).toBeOnTheScreen();
});

test("a word-by-word result keeps its label in Detail", async () => {
  const services = await launchApp();
  await setOnline(services, false);
  await translateText("blue wooden door");
  await restartApp(services, "/saved");

  await pressControl(/^blue wooden door/);

  expect(screen.getByText(/^Word by word/)).toBeOnTheScreen();
});

test("Finglish is offered in Persian script, to edit before it is translated", async () => {
  const services = await launchApp();
  await typeText(INPUT, "farda miam khoone");
  await advanceTime(500);

  await pressControl("Write it in Persian script");

  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue(/^فردا می.*ام خونه$/);
  expect(screen.getByLabelText("From Persian")).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

test("a Persian result is romanized", async () => {
  await launchApp();

  await translateText(QUESTION);

  expect(screen.getByText("istgāh-e qatār kojāst?")).toBeOnTheScreen();
});

test("the romanization setting hides it", async () => {
  await launchApp(
    await createServicesWith({ settings: { romanization: false } }),
  );

  await translateText(QUESTION);

  expect(screen.queryByText(/istgāh/)).toBeNull();
});

test("a reading that the lexicon lacks is shown as a guess", async () => {
  const services = await launchApp();
  services.api.getTranslation = () => ({ targetText: "ژفگلمپ کجاست؟" });

  await translateText(QUESTION);

  expect(screen.getByText("Underlined readings are guesses")).toBeOnTheScreen();
});

test("a price in tomans is also given in rials", async () => {
  await launchInPersianDirection();

  await translateText("دو میلیون تومان است.");

  expect(
    screen.getByText("2,000,000 tomans = 20,000,000 rials"),
  ).toBeOnTheScreen();
});

test("tapping a word opens its meaning, and from there the Dictionary", async () => {
  await launchApp();
  await translateText(QUESTION);

  fireEvent.press(screen.getByText("قطار"));
  await advanceTime();
  await advanceTime();
  expect(screen.getByText("qatār")).toBeOnTheScreen();

  await pressControl("Open in Dictionary");
  expect(screen.getByLabelText("Search the dictionary")).toHaveDisplayValue(
    "قطار",
  );
});

test("Show presents the result in large type", async () => {
  await launchApp();
  await translateText(QUESTION);

  await pressControl("Show full screen");

  expect(screen.getAllByText(ANSWER).at(-1)).toHaveStyle({ fontSize: 56 });
});

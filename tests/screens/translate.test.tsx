import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import * as AppTextModule from "@/src/lib/components/app-text";
import { PALETTES } from "@/src/lib/theme";
import {
  advanceTime,
  getSavedRowTexts,
  launchApp,
  launchInPersianDirection,
  openTab,
  pressControl,
  setOnline,
  translateText,
  typeText,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";

const INPUT = "Text to translate";
const QUESTION = "Where is the train station?";
const ANSWER = "ایستگاه قطار کجاست؟";

test("blank input disables Translate", async () => {
  await launchApp();

  await typeText(INPUT, "   ");

  expect(screen.getByRole("button", { name: "Translate" })).toBeDisabled();
});

test("input over 5,000 characters disables Translate and turns the counter red", async () => {
  await launchApp();

  await typeText(INPUT, "a".repeat(5001));

  expect(screen.getByRole("button", { name: "Translate" })).toBeDisabled();
  expect(screen.getByText("5,001 / 5,000")).toHaveStyle({
    color: PALETTES.light.error,
  });
});

test("input over 5,000 characters can be opened in the reader", async () => {
  const services = await launchApp();
  await typeText(INPUT, "A short sentence. ".repeat(300));

  await pressControl("Open in the reader");

  expect(services.api.requests.length).toBeGreaterThan(0);
});

test("a keystroke in a long input renders no text but the counter", async () => {
  await launchApp();
  await typeText(INPUT, "word ".repeat(990));
  await advanceTime(1000);
  const appText = jest.spyOn(AppTextModule, "AppText");

  await typeText(INPUT, `${"word ".repeat(990)}a`);
  await advanceTime(1000);

  const renderedTexts = appText.mock.calls.map(([props]) => props.children);
  appText.mockRestore();
  expect(renderedTexts).toEqual(["4,951 / 5,000"]);
});

test("Persian text with a long URL under EN→FA offers a swap that keeps the text", async () => {
  const text = "این را ببین https://example.org/a/very/long/path/to/an/article";
  await launchApp();
  await typeText(INPUT, text);

  await pressControl("Swap direction?");

  expect(screen.getByLabelText("From Persian")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

test("Persian input runs right to left whatever the direction", async () => {
  await launchApp();

  await typeText(INPUT, ANSWER);

  expect(screen.getByLabelText(INPUT)).toHaveStyle({ textAlign: "right" });
});

test("English text under FA→EN offers a swap", async () => {
  await launchInPersianDirection();

  await typeText(INPUT, QUESTION);

  expect(
    screen.getByRole("button", { name: "Swap direction?" }),
  ).toBeOnTheScreen();
});

test.each([
  ["rate_limited", "Busy, try again in a moment"],
  ["timeout", "The server took too long to answer."],
  ["models_unavailable", /translation models/],
] as const)("the error %s has its own message", async (code, expected) => {
  const services = await launchApp();
  services.api.errorCode = code;

  await translateText(QUESTION);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("Retry translates the kept input", async () => {
  const services = await launchApp();
  services.api.errorCode = "internal_error";
  await translateText("Good morning.");
  services.api.errorCode = null;

  await pressControl("Retry");

  expect(screen.getByText("صبح بخیر.")).toBeOnTheScreen();
  expect(screen.queryByText("Offline")).toBeNull();
});

test("the offline banner follows the connection", async () => {
  const services = await launchApp();

  await setOnline(services, false);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  await setOnline(services, true);
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test("a result is announced to a screen reader", async () => {
  await launchApp();

  await translateText(QUESTION);

  expect(
    jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls,
  ).toContainEqual([ANSWER]);
});

test("the star adds the result to Favorites", async () => {
  await launchApp();
  await translateText(QUESTION);

  await pressControl("Add to Favorites");

  await openTab("Saved");
  await pressControl("Favorites", "radio");
  expect(getSavedRowTexts()).toEqual([QUESTION]);
});

test("Read aloud speaks the result at the set rate", async () => {
  const services = await launchApp(
    await createServicesWith({ settings: { speechRate: 0.7 } }),
  );
  await translateText(QUESTION);

  await pressControl("Read aloud");

  expect(services.synthesizer.utterances).toMatchObject([
    { text: ANSWER, language: "fa", rate: 0.7 },
  ]);
});

test("a Persian result that starts in Latin letters is marked on screen but copied unmarked", async () => {
  const targetText = "Wi-Fi اینجا رایگان است!";
  const services = await launchApp();
  services.api.getTranslation = () => ({ targetText });
  await translateText("Wi-Fi is free here!");

  await pressControl("Copy translation");

  expect(screen.getByText(`\u200F${targetText}`)).toHaveStyle({
    textAlign: "right",
  });
  expect(services.clipboard.text).toBe(targetText);
});

test("a result with an unverified number says which to check", async () => {
  const services = await launchApp();
  services.api.getTranslation = () => ({
    targetText: "اتاق",
    unverifiedNumbers: ["214"],
  });

  await translateText("Room 214");

  expect(
    screen.getByText("Check this number against the original: 214"),
  ).toBeOnTheScreen();
});

test("Reply empties the input in the other direction", async () => {
  await launchApp();
  await translateText(QUESTION);

  await pressControl("Reply");

  expect(screen.getByLabelText("From Persian")).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue("");
});

test("Send translation shares the result alone", async () => {
  const services = await launchApp();
  await translateText(QUESTION);

  await pressControl("Send translation");

  expect(services.shareSheet.sharedTexts).toEqual([ANSWER]);
});

import { screen } from "@testing-library/react-native";

import {
  getSavedRowTexts,
  launchApp,
  openTab,
  pressControl,
  setOnline,
  translateText,
} from "@/tests/support/app";

const QUESTION = "Where is the station?";
const ANSWER = "ایستگاه کجاست؟";

test("check 1: a first translation shows a Persian result and one History entry", async () => {
  await launchApp();

  await translateText(QUESTION);

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  await openTab("Saved");
  expect(getSavedRowTexts()).toEqual([QUESTION]);
});

test("check 2: swap exchanges source and result, and lays the input out right to left", async () => {
  await launchApp();
  await translateText(QUESTION);

  await pressControl("Swap languages");

  const input = screen.getByLabelText("Text to translate");
  expect(screen.getByLabelText("From Persian")).toBeOnTheScreen();
  expect(input).toHaveDisplayValue(ANSWER);
  expect(input).toHaveStyle({ writingDirection: "rtl", textAlign: "right" });
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test("check 6: a phrase translated online appears offline with the badge", async () => {
  const services = await launchApp();
  await translateText(QUESTION);
  await pressControl("Clear text");
  await setOnline(services, false);

  await translateText(QUESTION);

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(services.api.requests).toHaveLength(1);
});

test("check 7: a new sentence offline shows the connection message and keeps the input", async () => {
  const sentence = "My older sister would like a quiet room with windows";
  await setOnline(await launchApp(), false);

  await translateText(sentence);

  expect(
    screen.getByText(
      "Full sentences need a connection; saved and single-word translations work offline.",
    ),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(sentence)).toBeOnTheScreen();
});

test("check 11: a service failure shows a toast with Retry and writes no History entry", async () => {
  const services = await launchApp();
  services.api.errorCode = "internal_error";

  await translateText(QUESTION);

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
  await openTab("Saved");
  expect(getSavedRowTexts()).toEqual([]);
});

test("check 12: share sends the source and the target to the system sheet", async () => {
  const services = await launchApp();
  await translateText(QUESTION);

  await pressControl("Share");

  expect(services.shareSheet.sharedTexts).toEqual([
    `${QUESTION}\n—\n${ANSWER}`,
  ]);
});

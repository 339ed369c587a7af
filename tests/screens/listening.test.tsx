import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { advanceTime, launchApp, pressControl } from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";
import { SPEAKING_TIME_MS, speakInto } from "@/tests/support/voice";

const SENTENCE = "How much is this rug?";

test("shows the language, the elapsed time and the words so far", async () => {
  await launchApp();
  await pressControl("Voice input");

  await advanceTime(1000);

  expect(screen.getByText("Listening in English")).toBeOnTheScreen();
  expect(screen.getByText("0:01")).toBeOnTheScreen();
  expect(screen.getByText("How much is")).toBeOnTheScreen();
});

test("translates what was heard when Stop is pressed", async () => {
  await launchApp();
  await pressControl("Voice input");
  await advanceTime(SPEAKING_TIME_MS);

  await pressControl("Stop");

  expect(screen.getByDisplayValue(SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText("این قالی چند است؟")).toBeOnTheScreen();
});

test("discards what was heard when Cancel is pressed", async () => {
  const services = await launchApp();
  await pressControl("Voice input");
  await advanceTime(SPEAKING_TIME_MS);

  await pressControl("Cancel");

  expect(screen.getByLabelText("Text to translate")).toHaveDisplayValue("");
  expect(services.recognizer.isOpen).toBe(false);
});

test("releases the microphone when another screen opens", async () => {
  const services = await launchApp();
  await pressControl("Voice input");

  act(() => router.push("/privacy"));
  await advanceTime();

  expect(services.recognizer.isOpen).toBe(false);
});

test('says "Didn\'t catch that." after silence, and listens again on request', async () => {
  const services = await launchApp();
  services.recognizer.spokenTexts.en = "";
  await speakInto("Voice input");
  expect(screen.getByText("Didn't catch that.")).toBeOnTheScreen();
  services.recognizer.spokenTexts.en = SENTENCE;

  await speakInto("Try again");

  expect(screen.getByDisplayValue(SENTENCE)).toBeOnTheScreen();
});

test.each([
  ["network", "Voice input needs a connection"],
  ["busy", "Speech recognition is busy"],
  ["recognizerUnavailable", "Speech recognition isn't available"],
  ["captureFailed", "Couldn't listen"],
] as const)(
  "gives the error %s its own message and a way on",
  async (errorCode, expectedMessage) => {
    const services = await launchApp();
    services.recognizer.errorCode = errorCode;

    await pressControl("Voice input");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  },
);

test("says that the recognizer lacks Persian, and offers typing", async () => {
  const services = await createServicesWith({
    settings: { defaultDirection: "fa-en" },
  });
  services.recognizer.supportedLanguages = ["en"];
  await launchApp(services);

  await pressControl("Voice input");

  expect(
    screen.getByText("This phone can't recognize spoken Persian"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Type instead" })).toBeEnabled();
});

test("tells the user when the recording goes to the server", async () => {
  const services = await launchApp(undefined, "/conversation");
  services.recognizer.supportedLanguages = ["en"];
  services.api.capabilities = { speech: false, transcription: true };

  await pressControl("Speak Persian");

  expect(screen.getByText(/the recording goes to the/)).toBeOnTheScreen();
});

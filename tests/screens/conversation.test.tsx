import { screen } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fake-services";
import {
  advanceTime,
  getSavedRowTexts,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from "@/tests/support/app";
import { sendTurn, speakInto } from "@/tests/support/voice";

const QUESTION = "How much is this rug?";
const PERSIAN_QUESTION = "این قالی چند است؟";
const REPLY = "دو میلیون تومان است.";
const ENGLISH_REPLY = "It is two million tomans.";

function launchConversation(): Promise<FakeServices> {
  return launchApp(undefined, "/conversation");
}

describe("Conversation", () => {
  test("shows a typed turn's original and translation, and empties the field", async () => {
    await launchConversation();

    await sendTurn(REPLY);

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByText(ENGLISH_REPLY)).toBeOnTheScreen();
    expect(screen.getByLabelText("Type in either language")).toHaveDisplayValue(
      "",
    );
  });

  test("keeps an open conversation out of Saved", async () => {
    await launchConversation();
    await sendTurn(QUESTION);

    await openTab("Saved");

    expect(getSavedRowTexts()).toEqual([]);
  });

  test("keeps a failed turn in its bubble until Retry translates it", async () => {
    const services = await launchConversation();
    services.api.errorCode = "rate_limited";
    await sendTurn(QUESTION);
    expect(screen.getByText("Busy, try again in a moment")).toBeOnTheScreen();
    services.api.errorCode = null;

    await pressControl("Retry");

    expect(screen.getByText(PERSIAN_QUESTION)).toBeOnTheScreen();
  });

  test("offers Retry after a restart for a turn whose answer had not arrived", async () => {
    const services = await launchConversation();
    await sendTurn(QUESTION);
    services.api.isPaused = true;
    await sendTurn(REPLY);

    await restartApp(services, "/conversation");

    expect(screen.getByText(PERSIAN_QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  test("labels a word-by-word offline answer, also after a restart", async () => {
    const services = await launchConversation();
    await setOnline(services, false);
    await sendTurn("blue wooden door");

    await restartApp(services, "/conversation");

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText(/^Word by word/)).toBeOnTheScreen();
  });

  test("refuses a turn of 5,001 characters with a message", async () => {
    await launchConversation();

    await typeText("Type in either language", "a".repeat(5001));

    expect(screen.getByText(/up to 5,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("does not read an answer that arrives after the user has left the tab", async () => {
    const services = await launchConversation();
    services.api.isPaused = true;
    await sendTurn(QUESTION);
    await openTab("Saved");

    services.api.requests[0]?.resume();
    await advanceTime();

    expect(services.synthesizer.utterances).toEqual([]);
  });
});

describe("Face to face", () => {
  test("prompts each person in their own language", async () => {
    await launchConversation();

    await pressControl("Face to face");

    expect(
      screen.getByText("دکمه را بزنید و فارسی صحبت کنید"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Tap the mic and speak English")).toBeOnTheScreen();
  });

  test("shows the other person's turn translated", async () => {
    const services = await launchApp(undefined, "/face-to-face");
    services.recognizer.spokenTexts.fa = REPLY;

    await speakInto("صحبت به فارسی");

    expect(screen.getByText(ENGLISH_REPLY)).toBeOnTheScreen();
  });

  test("tells both people, each in their language, that nothing was heard", async () => {
    const services = await launchApp(undefined, "/face-to-face");
    services.recognizer.spokenTexts.fa = "";

    await speakInto("صحبت به فارسی");

    expect(screen.getByText("متوجه نشدم.")).toBeOnTheScreen();
    expect(screen.getByText("Didn't catch that.")).toBeOnTheScreen();
  });
});

describe("Detail of a conversation", () => {
  const EXPECTED_TEXT = `${QUESTION}\n—\n${PERSIAN_QUESTION}\n\n${REPLY}\n—\n${ENGLISH_REPLY}`;

  async function launchDetail(): Promise<FakeServices> {
    const services = await launchConversation();
    await sendTurn(QUESTION);
    await sendTurn(REPLY);
    await pressControl("Clear");
    await openTab("Saved");
    await pressControl(/^How much/);
    return services;
  }

  test("shares every turn with its translation", async () => {
    const services = await launchDetail();

    await pressControl("Share");

    expect(services.shareSheet.sharedTexts).toEqual([EXPECTED_TEXT]);
  });

  test("copies every turn with its translation", async () => {
    const services = await launchDetail();

    await pressControl("Copy conversation");

    expect(services.clipboard.text).toBe(EXPECTED_TEXT);
  });

  test("stars the conversation", async () => {
    await launchDetail();

    await pressControl("Add to Favorites");

    expect(screen.getByLabelText("Remove from Favorites")).toBeOnTheScreen();
  });

  test("replaces every translation on Translate again", async () => {
    const services = await launchDetail();
    services.api.getTranslation = ({ target }) => ({
      targetText: target === "fa" ? "قیمت این فرش چقدر است؟" : "Two million.",
    });

    await pressControl("Translate again");

    expect(screen.getByText("قیمت این فرش چقدر است؟")).toBeOnTheScreen();
    expect(screen.getByText("Two million.")).toBeOnTheScreen();
  });

  test("deletes the conversation", async () => {
    await launchDetail();

    await pressControl("Delete");

    expect(getSavedRowTexts()).toEqual([]);
  });
});

import type { FakeServices } from "@/dev/fakes/fake-services";
import { createEntries } from "@/dev/fakes/sample-records";
import type { Stores } from "@/src/lib/stores/create-stores";
import {
  createServicesWith,
  launchStores,
  type StoredData,
} from "@/tests/support/services";

const QUESTION = "How much is this rug?";
const PERSIAN_QUESTION = "این قالی چند است؟";
const REPLY = "دو میلیون تومان است.";
const ENGLISH_REPLY = "It is two million tomans.";

let services: FakeServices;
let stores: Stores;

async function launch(data?: StoredData): Promise<void> {
  services = await createServicesWith(data);
  stores = await launchStores(services);
}

const getConversation = (): ReturnType<Stores["conversation"]["getState"]> =>
  stores.conversation.getState();
const getSaved = (): ReturnType<Stores["saved"]["getState"]> =>
  stores.saved.getState();
const getTranslations = (): string[] =>
  getSaved().turns.map(({ translated }) => translated);
const getSpokenTexts = (): string[] =>
  services.synthesizer.utterances.map(({ text }) => text);

async function sendTurn(text: string): Promise<void> {
  getConversation().editDraft(text);
  void getConversation().submitDraft();
  await jest.advanceTimersByTimeAsync(0);
}

async function answerRequest(index: number): Promise<void> {
  services.api.requests[index]?.resume();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ["Hello", "en"],
  ["Wi-Fi اینجا رایگان است", "fa"],
  ["۲۵۰", "fa"],
  ["250", "en"],
])("takes the speaker of %s from its script", async (text, expected) => {
  await launch();

  await sendTurn(text);

  expect(getSaved().turns[0]?.speaker).toBe(expected);
});

test.each([
  ["a blank draft", " \u200C "],
  ["a draft of 5,001 code points", "a".repeat(5001)],
])("keeps %s in the field, and adds no turn", async (_name, draft) => {
  await launch();

  await sendTurn(draft);

  expect(getConversation().draft).toBe(draft);
  expect(getSaved().turns).toEqual([]);
});

test("accepts 5,000 code points that take 10,000 UTF-16 units", async () => {
  await launch();

  await sendTurn("🎉".repeat(5000));

  expect(getSaved().turns).toHaveLength(1);
});

test("mirrors the first turn in the conversation's entry", async () => {
  await launch();

  await getConversation().addSpokenTurn("fa", REPLY);
  await sendTurn(QUESTION);

  expect(getSaved().entries).toMatchObject([
    {
      kind: "conversation",
      isOpen: true,
      origin: "voice",
      sourceLang: "fa",
      sourceText: REPLY,
      targetText: ENGLISH_REPLY,
    },
  ]);
});

test("stores and speaks turns in their order when the answers arrive in reverse", async () => {
  await launch();
  services.api.isPaused = true;
  await sendTurn(QUESTION);
  await sendTurn(REPLY);

  await answerRequest(1);
  await answerRequest(0);

  expect(getTranslations()).toEqual([PERSIAN_QUESTION, ENGLISH_REPLY]);
  expect(getSpokenTexts()).toEqual([PERSIAN_QUESTION, ENGLISH_REPLY]);
});

test("keeps the order of turns across a restart when the clock was set back", async () => {
  await launch();
  await sendTurn(QUESTION);
  jest.setSystemTime(Date.now() - 3_600_000);
  await sendTurn(REPLY);

  stores = await launchStores(services);

  expect(getTranslations()).toEqual([PERSIAN_QUESTION, ENGLISH_REPLY]);
});

test("speaks nothing when auto-speak is off", async () => {
  await launch({ settings: { autoSpeak: false } });

  await sendTurn(QUESTION);

  expect(getSpokenTexts()).toEqual([]);
});

test("speaks the turn after a failed one", async () => {
  await launch();
  services.api.errorCode = "internal_error";
  await sendTurn("Could you call a taxi for my friend?");
  services.api.errorCode = null;

  await sendTurn(REPLY);

  expect(getSpokenTexts()).toEqual([ENGLISH_REPLY]);
});

test("starts a new conversation after Clear", async () => {
  await launch();
  await sendTurn(QUESTION);
  await getConversation().endConversation();

  await sendTurn(REPLY);

  expect(getSaved().entries).toMatchObject([
    { sourceText: REPLY, isOpen: true },
    { sourceText: QUESTION, isOpen: undefined },
  ]);
});

test("keeps a conversation at Clear although a full History is newer", async () => {
  await launch({ settings: { historyLimit: 100 } });
  await sendTurn(QUESTION);
  jest.setSystemTime(Date.now() + 86_400_000);
  await getSaved().changeRecords(() => ({ entries: createEntries(100) }));

  await getConversation().endConversation();

  expect(getSaved().entries[0]?.sourceText).toBe(QUESTION);
});

test("completes a cleared conversation with a late answer, silently and without reopening it", async () => {
  await launch();
  services.api.isPaused = true;
  await sendTurn(QUESTION);
  await getConversation().endConversation();

  await answerRequest(0);

  expect(getSaved().entries).toMatchObject([
    { targetText: PERSIAN_QUESTION, isOpen: undefined },
  ]);
  expect(getSpokenTexts()).toEqual([]);
});

test("stores nothing of a late answer to a deleted conversation", async () => {
  await launch();
  services.api.isPaused = true;
  await sendTurn(QUESTION);
  await getConversation().endConversation();
  await getSaved().deleteEntry(getSaved().entries[0]?.id ?? "");

  await answerRequest(0);

  expect([...services.storage.values.values()].join()).not.toMatch(/rug|قالی/);
});

test("returns a typed turn to the field when it cannot be stored", async () => {
  await launch();
  services.storage.shouldFail = (operation) => operation === "write";

  await sendTurn(QUESTION);

  expect(getConversation().draft).toBe(QUESTION);
  expect(stores.toast.getState().toast?.messageKey).toBe("storage.writeFailed");
});

test("puts a spoken turn that cannot be stored ahead of the draft", async () => {
  await launch();
  services.storage.shouldFail = (operation) => operation === "write";
  getConversation().editDraft("And that one?");

  await getConversation().addSpokenTurn("en", QUESTION);

  expect(getConversation().draft).toBe(`${QUESTION} And that one?`);
});

test("answers a repeated turn offline, marked as offline", async () => {
  await launch();
  await sendTurn(QUESTION);
  services.connectivity.setValue(false);

  await sendTurn(QUESTION);

  expect(getSaved().turns[1]).toMatchObject({
    translated: PERSIAN_QUESTION,
    offline: true,
  });
});

test("keeps the translations and shows the error when Translate again fails", async () => {
  await launch();
  await sendTurn(QUESTION);
  const expected = getSaved().turns;
  services.api.errorCode = "timeout";

  await getConversation().translateAgain(getSaved().entries[0]?.id ?? "");

  expect(getSaved().turns).toEqual(expected);
  expect(stores.toast.getState().toast?.messageKey).toBe("errors.timeout");
});

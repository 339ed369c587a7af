import { act, screen } from "@testing-library/react-native";
import type * as Linking from "expo-linking";

import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  restartApp,
} from "@/tests/support/app";

const MESSAGE = "ایستگاه کجاست؟";
const LINK_TEXT = "100% & 50%25 + ۲۰٪ #1 ~41 می\u200Cخرم?\n🎉 a=b";
const LINK_QUERY = `text=${encodeURIComponent(LINK_TEXT)}`;

const urlListeners = new Set<Linking.URLListener>();

beforeEach(() => {
  jest
    .spyOn(jest.requireMock<typeof Linking>("expo-linking"), "addEventListener")
    .mockImplementation((_, listener) => {
      urlListeners.add(listener);
      return { remove: () => urlListeners.delete(listener) } as never;
    });
});

/** Delivers `url` as the system does to a running app. */
async function openUrl(url: string): Promise<void> {
  act(() => urlListeners.forEach((listener) => listener({ url })));
  await advanceTime();
  await advanceTime();
}

function shareToRunningApp(
  services: FakeServices,
  text: string,
): Promise<void> {
  services.incomingShares.pendingText = text;
  return openUrl("hamzaban://expo-sharing");
}

function launchByShare(text: string | null): Promise<FakeServices> {
  const services = createFakeServices();
  services.incomingShares.pendingText = text;
  return launchApp(services, "/expo-sharing");
}

function getMessage(): unknown {
  return screen.getByLabelText("Message").props.value;
}

test("a share on a cold start prefills Import and sends nothing", async () => {
  const services = await launchByShare(MESSAGE);

  expect(getMessage()).toBe(MESSAGE);
  expect(screen.queryByText(/No text was shared/)).toBeNull();
  expect(services.api.requests).toEqual([]);
});

test("a share whose launch URL the router missed still prefills Import", async () => {
  const services = createFakeServices();
  services.incomingShares.pendingText = MESSAGE;

  await launchApp(services);

  expect(getMessage()).toBe(MESSAGE);
});

test("a share on a warm start prefills Import and sends nothing", async () => {
  const services = await launchApp();
  await openTab("Settings");

  await shareToRunningApp(services, MESSAGE);

  expect(getMessage()).toBe(MESSAGE);
  expect(services.api.requests).toEqual([]);
});

test("a share from another tab is translated on the Translate tab", async () => {
  const services = await launchApp();
  await openTab("Settings");
  await shareToRunningApp(services, MESSAGE);

  await pressControl("Translate");

  expect(screen.getByText("Where is the station?")).toBeOnTheScreen();
});

test("a confirmed share is translated once and does not appear again", async () => {
  const services = await launchByShare(MESSAGE);

  await pressControl("Translate");
  await pressControl("Import");

  expect(getMessage()).toBe("");
  expect(services.api.requests).toMatchObject([{ subject: MESSAGE }]);
});

test("a share does not appear again after a restart", async () => {
  const services = await launchByShare(MESSAGE);

  await restartApp(services, "/import");
  await pressControl("Paste message", "radio");

  expect(getMessage()).toBe("");
});

test("a second share reaches an Import screen that is already open", async () => {
  const services = await launchByShare(MESSAGE);

  await shareToRunningApp(services, "Good morning.");

  expect(getMessage()).toBe("Good morning.");
});

test("a shared address opens the Web page option without fetching", async () => {
  const services = await launchByShare("https://example.org/مقاله");

  expect(screen.getByLabelText("Web address")).toHaveDisplayValue(
    "https://example.org/مقاله",
  );
  expect(services.api.requests).toEqual([]);
});

test("a share without text says so and offers the file picker", async () => {
  await launchByShare(null);

  expect(screen.getByText(/No text was shared/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
});

test("the text of a link arrives unchanged on a cold start", async () => {
  await launchApp(undefined, `/import?${LINK_QUERY}`);

  expect(getMessage()).toBe(LINK_TEXT);
});

test("the text of a link arrives unchanged on a warm start", async () => {
  await launchApp();

  await openUrl(`hamzaban://import?${LINK_QUERY}`);

  expect(getMessage()).toBe(LINK_TEXT);
});

test("the same link prefills again after its text was cleared", async () => {
  await launchApp(undefined, `/import?${LINK_QUERY}`);
  await pressControl("Clear message");

  await openUrl(`hamzaban://import?${LINK_QUERY}`);

  expect(getMessage()).toBe(LINK_TEXT);
});

test("a share replaces the text of an earlier link", async () => {
  const services = await launchApp(undefined, `/import?${LINK_QUERY}`);

  await shareToRunningApp(services, MESSAGE);

  expect(getMessage()).toBe(MESSAGE);
});

test("Back after a share on a cold start goes to Translate", async () => {
  await launchByShare(MESSAGE);

  await pressControl("Back");

  expect(screen.getByLabelText("Text to translate")).toBeOnTheScreen();
});

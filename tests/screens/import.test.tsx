import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/fake-services";
import { launchApp, pressControl, typeText } from "@/tests/support/app";

async function chooseFile(content: string | Uint8Array): Promise<void> {
  const services = createFakeServices();
  services.files.setPickedFile("NOTES.TXT", content);
  await launchApp(services, "/import");
  await pressControl("Choose a file");
}

test("translates a file with a BOM and CRLF like a clean one", async () => {
  await chooseFile("\uFEFFصبح بخیر.\r\n\r\nایستگاه کجاست؟\r\n");
  expect(screen.getByText("Preview · Persian")).toBeOnTheScreen();

  await pressControl("Translate");

  expect(screen.getByLabelText("Text to translate").props.value).toBe(
    "صبح بخیر.\n\nایستگاه کجاست؟",
  );
  expect(
    screen.getByText("Good morning. Where is the station?"),
  ).toBeOnTheScreen();
});

test.each([
  ["This file is over 200 KB", "a".repeat(200 * 1024 + 1)],
  ["This file is empty", "\r\n"],
  ["This file isn't UTF-8 text", Uint8Array.of(0x8d, 0xc7, 0xed)],
])("says %j and offers another file", async (expected, content) => {
  await chooseFile(content);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
});

test("shows why a page was refused, and retries the same address", async () => {
  const services = await launchApp(undefined, "/import");
  services.api.errorCode = "site_timeout";
  await pressControl("Web page", "radio");
  await typeText("Web address", "example.org/a");
  await pressControl("Go");
  expect(
    screen.getByText("The site took too long to answer."),
  ).toBeOnTheScreen();

  services.api.errorCode = null;
  await pressControl("Retry");

  expect(screen.getByText("یک روز در اصفهان")).toBeOnTheScreen();
});

test("disables Translate for a blank message", async () => {
  await launchApp(undefined, "/import");
  await pressControl("Paste message", "radio");

  await typeText("Message", " \u200C ");

  expect(screen.getByRole("button", { name: "Translate" })).toBeDisabled();
});

test("offers to import the page that a message links to", async () => {
  await launchApp(undefined, "/import");
  await pressControl("Paste message", "radio");
  await typeText("Message", "Big news: https://example.org/a.");

  await pressControl("Import the linked page instead");

  expect(screen.getByLabelText("Web address")).toHaveDisplayValue(
    "https://example.org/a",
  );
});

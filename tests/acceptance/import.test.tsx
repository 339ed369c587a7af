import { screen } from "@testing-library/react-native";

import { launchApp, pressControl, typeText } from "@/tests/support/app";

test("check 10: a web import previews at most 5,000 characters and prefills Translate", async () => {
  const services = await launchApp();
  const text = "The market opens at eight. ".repeat(185).trim();
  services.api.pageParts = [
    { title: "The market", text, truncated: true, partCount: 2 },
  ];
  await pressControl("Import");
  await pressControl("Web page", "radio");
  await typeText("Web address", "https://example.org/market");

  await pressControl("Get the page");
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText("4,994 / 5,000")).toBeOnTheScreen();
  await pressControl("Translate");

  expect(screen.getByLabelText("Text to translate")).toHaveDisplayValue(text);
  expect(screen.getByLabelText("From English")).toBeOnTheScreen();
});

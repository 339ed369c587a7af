import { screen } from "@testing-library/react-native";

import {
  getSavedRowTexts,
  launchApp,
  openTab,
  pressControl,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";
import { speakInto } from "@/tests/support/voice";

test("check 3: a spoken Persian phrase fills the input and is translated automatically", async () => {
  const services = await createServicesWith({
    settings: { defaultDirection: "fa-en" },
  });
  services.recognizer.spokenTexts.fa = "ایستگاه کجاست؟";
  await launchApp(services);

  await speakInto("Voice input");

  expect(screen.getByDisplayValue("ایستگاه کجاست؟")).toBeOnTheScreen();
  expect(screen.getByText("Where is the station?")).toBeOnTheScreen();
});

test("check 4: a denied microphone shows an explanation whose button opens the settings", async () => {
  const services = await launchApp();
  services.recognizer.isPermissionGranted = false;

  await pressControl("Voice input");

  expect(screen.getByText(/It needs the microphone/)).toBeOnTheScreen();
  await pressControl("Open settings");
  expect(services.systemSettings.openedPages).toEqual(["app"]);
});

test("check 9: an English and a Persian turn, then Clear, leave one conversation of two turns in Saved", async () => {
  await launchApp(undefined, "/conversation");
  await speakInto("Speak English");
  await speakInto("Speak Persian");

  await pressControl("Clear");

  expect(screen.getByText(/Take turns/)).toBeOnTheScreen();
  await openTab("Saved");
  expect(getSavedRowTexts()).toEqual(["How much is this rug?"]);
  expect(screen.getByText(/^2 turns/)).toBeOnTheScreen();
});

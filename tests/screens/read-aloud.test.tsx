import { screen } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fake-services";
import {
  launchApp,
  openTab,
  pressControl,
  translateText,
} from "@/tests/support/app";
import { leaveApp } from "@/tests/support/voice";

async function launchWithResult(): Promise<FakeServices> {
  const services = await launchApp();
  await translateText("Where is the station?");
  return services;
}

test.each([
  ["its button is pressed", () => pressControl("Stop reading")],
  ["its text is cleared", () => pressControl("Clear text")],
  ["another tab opens", () => openTab("Saved")],
  ["the user leaves the app", leaveApp],
])("stops reading when %s", async (_event, causeEvent) => {
  const services = await launchWithResult();
  services.synthesizer.isPaused = true;
  await pressControl("Read aloud");
  expect(services.synthesizer.isPlaying).toBe(true);

  await causeEvent(services);

  expect(services.synthesizer.isPlaying).toBe(false);
});

test("offers the speech settings when there is no Persian voice", async () => {
  const services = await launchWithResult();
  services.synthesizer.installedLanguages = ["en"];

  await pressControl("Read aloud");

  expect(
    screen.getByText("Persian voice not installed on this device"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Use basic voice")).toBeNull();
  await pressControl("Open speech settings");
  expect(services.systemSettings.openedPages).toEqual(["speech"]);
});

test("offers the basic voice once, if the server has it, and then keeps using it", async () => {
  const services = await launchWithResult();
  services.synthesizer.installedLanguages = ["en"];
  services.api.capabilities = { speech: true, transcription: false };
  await pressControl("Read aloud");

  await pressControl("Use basic voice");
  await pressControl("Read aloud");

  expect(services.audioPlayer.playedWavs).toHaveLength(2);
});

import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/fake-services";
import { createEntries } from "@/dev/fakes/sample-records";
import licenses from "@/licenses/packages.json";
import { PALETTES } from "@/src/lib/theme";
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  translateText,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";

test("the theme takes effect at once and survives a restart", async () => {
  const services = await launchApp(createFakeServices(), "/settings");

  await pressControl("Theme");
  await pressControl("Dark", "radio");

  expect(screen.getByText("Version")).toHaveStyle({
    color: PALETTES.dark.text,
  });
  await restartApp(services, "/settings");
  expect(screen.getByText("Version")).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test("the interface language takes effect at once", async () => {
  await launchApp(createFakeServices(), "/settings");

  await pressControl("App language");
  await pressControl("فارسی", "radio");

  expect(screen.getByRole("heading", { name: "تنظیمات" })).toHaveStyle({
    textAlign: "right",
  });
});

test("a Persian phone gets the Persian interface, with romanization off", async () => {
  await launchApp(
    { ...createFakeServices(), getDeviceLanguage: () => "fa" },
    "/settings",
  );

  expect(screen.getByRole("switch", { name: "آوانویسی" })).not.toBeChecked();
});

test("the speech rate is stored in tenths", async () => {
  const services = await launchApp(createFakeServices(), "/settings");

  fireEvent(
    screen.getByLabelText("Speech rate"),
    "slidingComplete",
    1.2000000477,
  );
  await advanceTime();

  expect(services.storage.values.get("setting:speechRate")).toBe("1.2");
});

test("a setting that cannot be stored is reported and keeps its value", async () => {
  const services = await launchApp(createFakeServices(), "/settings");
  services.storage.capacityBytes = 0;

  await pressControl("Auto-speak", "switch");

  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Auto-speak" })).toBeChecked();
});

test("lowering the history limit says how many entries will go, and removes them only when confirmed", async () => {
  const services = await launchApp(
    await createServicesWith({ entries: createEntries(103) }),
    "/settings",
  );
  await pressControl("History limit");

  await pressControl("100", "radio");
  expect(
    screen.getByText(/The 3 oldest entries will be deleted/),
  ).toBeOnTheScreen();
  expect(services.storage.values.has("entry:100")).toBe(true);

  await pressControl("Lower the limit");
  expect(services.storage.values.has("entry:100")).toBe(false);
  expect(services.storage.values.has("entry:99")).toBe(true);
});

test("crash reporting is off until the user turns it on", async () => {
  const services = await launchApp(createFakeServices(), "/settings");
  expect(services.crashReporter.isEnabled).toBe(false);

  await pressControl("Crash reporting", "switch");

  expect(services.crashReporter.isEnabled).toBe(true);
});

test("a build without a DSN says that it cannot report crashes", async () => {
  const services = createFakeServices();
  services.crashReporter.isConfigured = false;

  await launchApp(services, "/settings");

  expect(
    screen.getByRole("switch", { name: "Crash reporting" }),
  ).toBeDisabled();
  expect(
    screen.getByText("This build has nowhere to send reports"),
  ).toBeOnTheScreen();
});

test("Delete all data leaves no key, cached file, consent or text", async () => {
  const services = await launchApp(
    await createServicesWith({ settings: { crashReporting: true } }),
  );
  services.files.hasCachedFiles = true;
  await translateText("A private message");
  await openTab("Settings");

  await pressControl("Delete all data");
  await pressControl("Delete everything");

  expect(screen.getByText("All data deleted")).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
  expect(services.files.hasCachedFiles).toBe(false);
  expect(services.crashReporter.isEnabled).toBe(false);
  await openTab("Translate");
  expect(screen.getByLabelText("Text to translate")).toHaveDisplayValue("");
});

test("an answer that arrives after Delete all data is not stored", async () => {
  const services = await launchApp();
  services.api.isPaused = true;
  await translateText("A private message");
  await openTab("Settings");
  await pressControl("Delete all data");
  await pressControl("Delete everything");

  services.api.requests[0]?.resume();
  await advanceTime();

  expect(services.storage.values.size).toBe(0);
});

test("storage that fails at launch shows the cause, and Retry starts the app", async () => {
  const services = createFakeServices();
  services.storage.shouldFail = () => true;
  await launchApp(services);
  expect(screen.getByText("Couldn't open your saved data")).toBeOnTheScreen();
  services.storage.shouldFail = () => false;

  await pressControl("Retry");

  expect(screen.getByLabelText("Text to translate")).toBeOnTheScreen();
});

test("a package's licence text opens from the list", async () => {
  await launchApp(createFakeServices(), "/licenses");

  await pressControl(new RegExp(licenses.packages[0]?.name ?? ""));

  expect(screen.getByText(/Copyright/i)).toBeOnTheScreen();
});

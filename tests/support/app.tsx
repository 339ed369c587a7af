import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren, ReactElement } from "react";

import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import { ServicesContext } from "@/src/lib/hooks/use-services";
import { createServicesWith } from "@/tests/support/services";

/** Lets pending promises finish and advances the fake clock. */
export async function advanceTime(milliseconds = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app, through the router, on fake services and fake timers. */
export async function launchApp(
  services: FakeServices = createFakeServices(),
  initialUrl = "/",
): Promise<FakeServices> {
  function Wrapper({ children }: PropsWithChildren): ReactElement {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter("./src/app", { wrapper: Wrapper, initialUrl });
  await advanceTime();
  await advanceTime();
  return services;
}

export async function launchInPersianDirection(): Promise<FakeServices> {
  return launchApp(
    await createServicesWith({ settings: { defaultDirection: "fa-en" } }),
  );
}

export async function restartApp(
  services: FakeServices,
  initialUrl?: string,
): Promise<void> {
  screen.unmount();
  await launchApp(services, initialUrl);
}

export async function pressControl(
  name: string | RegExp,
  role = "button",
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  // A sheet that the press mounted opens on the next frame.
  await advanceTime();
}

export function openTab(name: string): Promise<void> {
  return pressControl(name, "tab");
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function translateText(text: string): Promise<void> {
  await typeText("Text to translate", text);
  await pressControl("Translate");
}

export async function setOnline(
  services: FakeServices,
  isOnline: boolean,
): Promise<void> {
  act(() => services.connectivity.setValue(isOnline));
  await advanceTime();
}

/** The source texts of the rows that the Saved tab shows, top first. */
export function getSavedRowTexts(): string[] {
  return screen
    .queryAllByLabelText(/\n/, { normalizer: (label) => label })
    .map((row) => String(row.props.accessibilityLabel).split("\n")[0] ?? "");
}

export async function lookUpWord(word: string): Promise<void> {
  await typeText("Search the dictionary", word);
  fireEvent(screen.getByLabelText("Search the dictionary"), "submitEditing");
  await advanceTime();
}

import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fake-services";
import { createEntries } from "@/dev/fakes/sample-records";
import {
  advanceTime,
  getSavedRowTexts,
  launchApp,
  pressControl,
  restartApp,
  typeText,
} from "@/tests/support/app";
import { createServicesWith } from "@/tests/support/services";

async function launchSaved(
  entryCount: number,
  isFavorite = false,
): Promise<FakeServices> {
  const entries = createEntries(entryCount, { isFavorite });
  return launchApp(await createServicesWith({ entries }), "/saved");
}

async function deleteFirstRow(): Promise<void> {
  const [deleteAction] = screen.getAllByLabelText("Delete", {
    includeHiddenElements: true,
  });
  if (deleteAction) fireEvent.press(deleteAction);
  await advanceTime();
}

test("a fresh install shows the empty state", async () => {
  await launchSaved(0);

  expect(
    screen.getByText("Nothing saved yet — your translations appear here."),
  ).toBeOnTheScreen();
});

test("a row shows its direction and relative time", async () => {
  await launchSaved(1);

  expect(screen.getByText("EN → FA · 1 min ago")).toBeOnTheScreen();
});

test("swipe-deleting the first row twice removes two rows, also after a restart", async () => {
  const services = await launchSaved(3);

  await deleteFirstRow();
  await deleteFirstRow();

  expect(getSavedRowTexts()).toEqual(["Source 2"]);
  await restartApp(services, "/saved");
  expect(getSavedRowTexts()).toEqual(["Source 2"]);
});

test("Undo puts a deleted row back in its position", async () => {
  await launchSaved(2);
  await deleteFirstRow();

  await pressControl("Undo");

  expect(getSavedRowTexts()).toEqual(["Source 0", "Source 1"]);
});

test("a screen reader can delete a row without swiping", async () => {
  await launchSaved(2);

  fireEvent(screen.getByLabelText(/^Source 1/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceTime();

  expect(getSavedRowTexts()).toEqual(["Source 0"]);
});

test("search narrows the list", async () => {
  await launchSaved(3);

  await typeText("Search saved", "source 1");

  expect(getSavedRowTexts()).toEqual(["Source 1"]);
});

test("the list renders only the first rows of a long history", async () => {
  await launchSaved(2000, true);

  expect(getSavedRowTexts().length).toBeLessThan(30);
});

test("an unreadable record is reported while the rest are listed", async () => {
  const services = await createServicesWith({ entries: createEntries(1) });
  await services.storage.setMany([["entry:damaged", "{"]]);

  await launchApp(services, "/saved");

  expect(screen.getByText(/1 saved item couldn't be read/)).toBeOnTheScreen();
  expect(getSavedRowTexts()).toEqual(["Source 0"]);
});

test("Detail deletes its entry and returns to the list", async () => {
  await launchSaved(2);
  await pressControl(/^Source 0/);

  await pressControl("Delete");

  expect(getSavedRowTexts()).toEqual(["Source 1"]);
});

test("Translate again shows a new result on the Translate screen", async () => {
  await launchSaved(1);
  await pressControl(/^Source 0/);

  await pressControl("Translate again");

  expect(screen.getByLabelText("Text to translate")).toHaveDisplayValue(
    "Source 0",
  );
  expect(screen.getByText("ترجمهٔ Source 0")).toBeOnTheScreen();
});

test("a graded flashcard is no longer due, also after a restart", async () => {
  const services = await launchSaved(2, true);
  await pressControl("Review favorites, 2 due");
  await pressControl("Show answer");

  await pressControl("Easy");

  await restartApp(services, "/saved");
  expect(screen.getByLabelText("Review favorites, 1 due")).toBeOnTheScreen();
});

test("a flashcard hides its answer until asked", async () => {
  await launchSaved(1, true);
  await pressControl(/^Review favorites/);
  expect(screen.queryByText("ترجمهٔ 0")).toBeNull();

  await pressControl("Show answer");

  expect(screen.getByText("ترجمهٔ 0")).toBeOnTheScreen();
});

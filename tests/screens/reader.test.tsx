import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import { advanceTime, launchApp, pressControl } from "@/tests/support/app";

const PARAGRAPHS = Array.from(
  { length: 200 },
  (_, index) => `این بند شمارهٔ ${index} از یک متن بلند است.`,
);
const [FIRST_PARAGRAPH = ""] = PARAGRAPHS;

function translateParagraph(paragraph = ""): string {
  return `Translation of ${paragraph}`;
}

async function openLongFile(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  services.files.setPickedFile("book.txt", PARAGRAPHS.join("\r\n\r\n"));
  await launchApp(services, "/import");
  await pressControl("Choose a file");
  await pressControl("Translate in the reader");
  return services;
}

/** Opens the file, answers its first part and leaves the second one pending. */
async function translateFirstPart(): Promise<FakeServices> {
  const services = createFakeServices();
  services.api.isPaused = true;
  await openLongFile(services);
  act(() => services.api.requests[0]?.resume());
  await advanceTime();
  services.api.isPaused = false;
  return services;
}

/** Matches `text` after the direction mark that displayed text can have. */
function queryParagraph(text: string): unknown {
  return screen.queryByText(new RegExp(`^\\W?${text}$`));
}

test("shows the first part and the progress while the rest is translated", async () => {
  await translateFirstPart();

  expect(queryParagraph(translateParagraph(FIRST_PARAGRAPH))).not.toBeNull();
  expect(screen.getByText("Translating part 2 of 3")).toBeOnTheScreen();
});

test("shows the original only in the With original view", async () => {
  await openLongFile();
  expect(queryParagraph(FIRST_PARAGRAPH)).toBeNull();

  await pressControl("With original", "radio");

  expect(queryParagraph(FIRST_PARAGRAPH)).not.toBeNull();
});

test("mounts only the first rows of a long document", async () => {
  await openLongFile();

  expect(screen.getAllByText(/Translation of/).length).toBeLessThan(50);
});

test("shares the whole translation as a text file", async () => {
  const services = await openLongFile();

  await pressControl("Share as a text file");

  expect(services.shareSheet.sharedFiles).toEqual([
    {
      name: "book (translation).txt",
      mimeType: "text/plain",
      content: `\uFEFF${PARAGRAPHS.map(translateParagraph).join("\n\n")}\n`,
    },
  ]);
});

test("marks a shared partial result in its name and its first line", async () => {
  const services = await translateFirstPart();
  await pressControl("Cancel");

  await pressControl("Share the translated parts");

  const [actual] = services.shareSheet.sharedFiles;
  expect(actual?.name).toBe("book (partial translation).txt");
  expect(actual?.content).toMatch(/^\uFEFF\[Partial translation: 1 of 3 parts/);
});

test("continues after Cancel", async () => {
  await translateFirstPart();
  await pressControl("Cancel");
  expect(screen.getByText("Stopped at part 2 of 3")).toBeOnTheScreen();

  await pressControl("Continue");

  expect(screen.getByLabelText("Share as a text file")).toBeEnabled();
});

test("names the failure and finishes after Retry", async () => {
  const services = createFakeServices();
  services.api.errorCode = "timeout";
  await openLongFile(services);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();

  services.api.errorCode = null;
  await pressControl("Retry");

  expect(screen.getByLabelText("Share as a text file")).toBeEnabled();
});

test("shows the numbers to check", async () => {
  const services = createFakeServices();
  services.api.getTranslation = ({ text }) => ({
    targetText: text,
    unverifiedNumbers: ["2"],
  });

  await openLongFile(services);

  expect(screen.getByText(/Check this number.*2/)).toBeOnTheScreen();
});

test("reopens from Import at the reading position, with no new request", async () => {
  const services = await openLongFile();
  fireEvent(screen.UNSAFE_getByType(FlatList), "viewableItemsChanged", {
    viewableItems: [{ key: "120" }],
  });
  await pressControl("Back");

  await pressControl("Continue reading");

  expect(queryParagraph(translateParagraph(PARAGRAPHS[120]))).not.toBeNull();
  expect(screen.getByLabelText("Show earlier text")).toBeOnTheScreen();
  expect(services.api.requests).toHaveLength(3);
});

import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import type { Stores } from "@/src/lib/stores/create-stores";
import type { ImporterStore } from "@/src/lib/stores/importer-store";
import { launchStores } from "@/tests/support/services";

let services: FakeServices;
let stores: Stores;
let importer: ImporterStore;

beforeEach(async () => {
  services = createFakeServices();
  stores = await launchStores(services);
  importer = stores.importer;
});

function pickFile(content: string): Promise<void> {
  services.files.setPickedFile("notes.txt", content);
  return importer.getState().pickFile();
}

function typeMessage(message: string): void {
  importer.getState().selectOption("message");
  importer.getState().editMessage(message);
}

async function fetchPage(): Promise<void> {
  importer.getState().editAddress(" example.org/a ");
  await importer.getState().fetchPage();
}

test.each<[string, string, () => Promise<void> | void]>([
  ["import-file", "fa", () => pickFile("صبح بخیر.")],
  ["import-web", "fa", fetchPage],
  ["typed", "en", () => typeMessage("Good morning.")],
  ["share-in", "fa", () => importer.getState().receiveSharedText("سلام")],
])(
  "prefills Translate with origin %s and the script's language",
  async (origin, sourceLang, prepareText) => {
    await prepareText();

    importer.getState().confirmImport();

    expect(stores.translator.getState()).toMatchObject({ origin, sourceLang });
  },
);

test.each([
  [5000, "translator"],
  [5001, "reader"],
])("sends a text of %i code points to the %s", (length, expected) => {
  typeMessage("🎉".repeat(length));

  expect(importer.getState().confirmImport()).toBe(expected);
});

test("keeps the preview when the picker is cancelled", async () => {
  await pickFile("Good morning.");
  services.files.pickedFile = null;

  await importer.getState().pickFile();

  expect(importer.getState().file).toMatchObject({ text: "Good morning." });
  expect(stores.toast.getState().toast).toBeNull();
});

test("reports a picker that fails", async () => {
  services.files.pickFile = () => Promise.reject(new Error("ENOENT"));

  await importer.getState().pickFile();

  expect(stores.toast.getState().toast?.messageKey).toBe(
    "import.file.problems.unreadable.title",
  );
});

test("ignores the late answer for an edited address", async () => {
  services.api.isPaused = true;
  const request = fetchPage();
  importer.getState().editAddress("example.org/b");

  services.api.requests[0]?.resume();
  await request;

  expect(importer.getState().page).toEqual({ status: "none" });
});

test("starts a page in the reader with its title", async () => {
  await fetchPage();

  importer.getState().openPageInReader();

  expect(stores.reader.getState().source?.text).toMatch(
    /^یک روز در اصفهان\n\n/,
  );
});

test("restores a typed message that a share replaced", () => {
  typeMessage("My draft");
  importer.getState().receiveSharedText("Shared");

  stores.toast.getState().toast?.action?.onPress();

  expect(importer.getState()).toMatchObject({
    message: "My draft",
    messageOrigin: "typed",
  });
});

test("pastes after the message that is already there", async () => {
  typeMessage("First");
  services.clipboard.text = "Second";

  await importer.getState().pasteText();

  expect(importer.getState().message).toBe("First\nSecond");
});

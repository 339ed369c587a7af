import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import { files } from "@/src/lib/services/adapters/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x48, 0x69);

/** Models the picker, which copies the file into the cache under a generated name. */
function createPickedCopy(reportedSize?: number): File {
  const directory = new Directory(Paths.cache, "DocumentPicker");
  directory.create({ idempotent: true, intermediates: true });
  const copy = new File(directory, "1234.txt");
  copy.create({ overwrite: true });
  copy.write(BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri: copy.uri, name: "NOTES.TXT", size: reportedSize, lastModified: 0 },
    ],
  });
  return copy;
}

test("resolves to null when the picker is cancelled", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile("text/plain")).toBeNull();
});

test("returns the original name and the exact size, whatever the provider reports", async () => {
  createPickedCopy(0);

  expect(await files.pickFile("text/plain")).toMatchObject({
    name: "NOTES.TXT",
    sizeBytes: BYTES.length,
  });
});

test("reads the bytes undecoded, then deletes the copy", async () => {
  const copy = createPickedCopy();

  const file = await files.pickFile("text/plain");

  expect(await file?.readBytes()).toEqual(BYTES);
  expect(copy.exists).toBe(false);
});

test("deletes an unread copy with the cached files", async () => {
  const copy = createPickedCopy();

  await files.deleteCachedFiles();

  expect(copy.exists).toBe(false);
});

import { readTextFile, type TextFileResult } from "@/src/lib/stores/text-file";

const PERSIAN_TEXT = "بچه\u200Cها نمی\u200Cخوابند.\n\nچای گرم است.";

function readContent(content: string | Uint8Array): Promise<TextFileResult> {
  const bytes = Buffer.from(content);
  return readTextFile({
    name: "NOTES.TXT",
    sizeBytes: bytes.length,
    readBytes: () => Promise.resolve(bytes),
  });
}

test.each([
  ["no peculiarity", PERSIAN_TEXT],
  ["a BOM", `\uFEFF${PERSIAN_TEXT}`],
  ["CRLF", `${PERSIAN_TEXT.replaceAll("\n", "\r\n")}\r\n`],
  ["CR", PERSIAN_TEXT.replaceAll("\n", "\r")],
  ["trailing spaces", PERSIAN_TEXT.replaceAll("\n", " \t\n")],
  ["Arabic yeh", PERSIAN_TEXT.replaceAll("ی", "\u064A")],
])("reads a file with %s as the clean text", async (_, content) => {
  expect(await readContent(content)).toEqual({ text: PERSIAN_TEXT });
});

test.each([
  ["UTF-16 with a BOM", Buffer.from(`\uFEFF${PERSIAN_TEXT}`, "utf16le")],
  ["Persian UTF-16LE without a BOM", Buffer.from("سلام", "utf16le")],
  ["English UTF-16BE", Buffer.from("Hello", "utf16le").swap16()],
  ["windows-1256", Buffer.from("8DC7ED2090D1E3", "hex")],
  ["windows-1252", Buffer.from("A café", "latin1")],
  ["a ZIP archive", Buffer.from("504B030414000600", "hex")],
])("refuses %s as not UTF-8", async (_, content) => {
  expect(await readContent(content)).toEqual({ problem: "notUtf8" });
});

test.each(["", "\uFEFF", " \r\n\u200C\r\n"])(
  "refuses the content %j as empty",
  async (content) => {
    expect(await readContent(content)).toEqual({ problem: "empty" });
  },
);

test("refuses RTF that is named .txt", async () => {
  const actual = await readContent("{\\rtf1\\ansi Hello}");

  expect(actual).toEqual({ problem: "richText" });
});

test("accepts a file of exactly 200 KB", async () => {
  const text = "a".repeat(200 * 1024);

  expect(await readContent(text)).toEqual({ text });
});

test("refuses a file over 200 KB without reading it", async () => {
  const readBytes = jest.fn();

  const actual = await readTextFile({
    name: "book.txt",
    sizeBytes: 200 * 1024 + 1,
    readBytes,
  });

  expect(actual).toEqual({ problem: "tooLarge" });
  expect(readBytes).not.toHaveBeenCalled();
});

test("reports a failed read as unreadable, not as empty", async () => {
  const actual = await readTextFile({
    name: "cloud.txt",
    sizeBytes: 0,
    readBytes: () => Promise.reject(new Error("EACCES")),
  });

  expect(actual).toEqual({ problem: "unreadable" });
});

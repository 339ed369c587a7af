import fc from "fast-check";

import {
  decodeLinkText,
  findWebAddress,
  isWebAddress,
  resolveImportLink,
} from "@/src/lib/text/import-link";

function getLinkText(link: string): string | null {
  const [, encodedText = ""] = resolveImportLink(link, 7).split("&link=");
  // The router decodes a parameter up to four times; no decoding may change it.
  expect(decodeURIComponent(encodedText)).toBe(encodedText);
  return decodeLinkText(encodedText);
}

test.each([
  "hamzaban://expo-sharing",
  "hamzaban://expo-sharing/",
  "hamzaban-dev://expo-sharing",
  "/expo-sharing",
])("routes the share URL %s to Import", (link) => {
  expect(resolveImportLink(link, 7)).toBe("/import?delivery=7");
});

test.each([
  "hamzaban:///",
  "hamzaban://saved?text=x",
  "hamzaban://import",
  "hamzaban://import?text=",
  "hamzaban://entry/import?text=x",
  "",
])("leaves the link %j unchanged", (link) => {
  expect(resolveImportLink(link, 7)).toBe(link);
});

test("carries any text of a link unchanged", () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: "binary", minLength: 1 }),
        fc.string({ unit: fc.constantFrom(..."%~25&+# \nی"), minLength: 1 }),
      ),
      (expected) => {
        const link = `hamzaban://import?text=${encodeURIComponent(expected)}`;
        expect(getLinkText(link)).toBe(expected);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ["text=100%", "100%"],
  ["text=سلام", "سلام"],
  ["source=chat&text=a+b#end", "a b"],
])("reads the query %s as a form-encoded query", (query, expected) => {
  expect(getLinkText(`hamzaban:///import?${query}`)).toBe(expected);
});

test("returns null for a malformed link parameter", () => {
  expect(decodeLinkText("~E0~A4")).toBeNull();
});

test.each([
  [" https://example.org/مقاله?id=1\n", true],
  ["www.example.org", true],
  ["Read https://example.org", false],
  ["https://example.org is down", false],
  ["", false],
])("isWebAddress(%j) is %s", (text, expected) => {
  expect(isWebAddress(text)).toBe(expected);
});

test.each([
  ["Read this (https://example.org/a).", "https://example.org/a"],
  ["https://example.org/Yazd_(city)، ببین", "https://example.org/Yazd_(city)"],
  ["No address here.", null],
])("finds the address in %j", (text, expected) => {
  expect(findWebAddress(text)).toBe(expected);
});

import {
  clearSharedPayloads,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";

import { incomingShares } from "@/src/lib/services/adapters/sharing";

jest.mock("expo-sharing", () => ({
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const ADDRESS = "https://example.org/a";

/** Models the native module, which returns its payloads until they are cleared. */
function setPayloads(payloads: SharePayload[]): void {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => setPayloads([]));
}

test("returns shared text once", () => {
  setPayloads([{ shareType: "text", value: "سلام" }]);

  expect(incomingShares.takeSharedText()).toBe("سلام");
  expect(incomingShares.takeSharedText()).toBeNull();
});

test("joins a headline and its address", () => {
  setPayloads([
    { shareType: "text", value: "Headline" },
    { shareType: "url", value: ADDRESS },
  ]);

  expect(incomingShares.takeSharedText()).toBe(`Headline\n${ADDRESS}`);
});

test("returns an address that was shared as text and as a URL once", () => {
  setPayloads([
    { shareType: "text", value: ADDRESS },
    { shareType: "url", value: ADDRESS },
  ]);

  expect(incomingShares.takeSharedText()).toBe(ADDRESS);
});

test("clears and ignores a file and blank text", () => {
  setPayloads([
    { shareType: "file", value: "file:///group/notes.txt" },
    { shareType: "text", value: " " },
  ]);

  expect(incomingShares.takeSharedText()).toBeNull();
  expect(getSharedPayloads()).toEqual([]);
});

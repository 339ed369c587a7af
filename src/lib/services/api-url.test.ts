import { requireHttpsUrl } from "@/src/lib/services/api-url";

test("accepts an https address", () => {
  expect(requireHttpsUrl("https://api.example.org")).toBe(
    "https://api.example.org",
  );
});

test.each([undefined, "", "http://api.example.org"])("refuses %j", (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow("EXPO_PUBLIC_API_URL");
});

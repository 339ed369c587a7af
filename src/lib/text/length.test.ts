import { countCodePoints } from "@/src/lib/text/length";

describe("countCodePoints", () => {
  it("counts an emoji outside the BMP once", () => {
    expect(countCodePoints("a🎉ب")).toBe(3);
  });

  it("counts an unpaired surrogate once", () => {
    expect(countCodePoints("\uD83Ca")).toBe(2);
  });
});

import { type ColorToken, PALETTES } from "@/src/lib/theme";

const GROUNDS: ColorToken[] = ["background", "surface", "primaryContainer"];

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ...(["text", "textMuted", "primary", "error"] as const).flatMap((text) =>
    GROUNDS.map((ground): [ColorToken, ColorToken] => [text, ground]),
  ),
  ["text", "surfaceRaised"],
  ["textMuted", "border"],
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["onWarningContainer", "warningContainer"],
  ["onInverseSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, colors) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of 4.5", (text, ground) => {
    expect(
      getContrastRatio(colors[text], colors[ground]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GROUNDS)("the star icon on %s has a contrast of 3", (ground) => {
    expect(
      getContrastRatio(colors.favorite, colors[ground]),
    ).toBeGreaterThanOrEqual(3);
  });
});

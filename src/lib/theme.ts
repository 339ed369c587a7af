export type ColorScheme = "light" | "dark";

const lightColors = {
  background: "#EEF1F2",
  surface: "#FFFFFF",
  /** The selected segment of a segmented control. */
  surfaceRaised: "#FFFFFF",
  text: "#12181A",
  textMuted: "#56636A",
  border: "#D9DFE1",
  primary: "#00727F",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DBF0F2",
  favorite: "#B86E00",
  error: "#C2302A",
  onError: "#FFFFFF",
  warningContainer: "#FFF0D1",
  onWarningContainer: "#6B4300",
  inverseSurface: "#12181A",
  onInverseSurface: "#E8EEF0",
  inversePrimary: "#4FD0DC",
  ripple: "#12181A1F",
  scrim: "#00000073",
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  background: "#0B0F10",
  surface: "#192023",
  surfaceRaised: "#0B0F10",
  text: "#E8EEF0",
  textMuted: "#9BA9AF",
  border: "#2C373B",
  primary: "#4FD0DC",
  onPrimary: "#00262B",
  primaryContainer: "#10343A",
  favorite: "#F5B942",
  error: "#FF8A80",
  onError: "#3B0906",
  warningContainer: "#3A2C0E",
  onWarningContainer: "#F7D48A",
  inverseSurface: "#E8EEF0",
  onInverseSurface: "#12181A",
  inversePrimary: "#00727F",
  ripple: "#E8EEF01F",
  scrim: "#000000A6",
};

export const PALETTES: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { button: 8, card: 12, sheet: 16, pill: 999 } as const;
export const MIN_TARGET_SIZE = 48;
export const MOTION_DURATION_MS = 150;

export const FONT_SIZES = {
  caption: 13,
  body: 16,
  subtitle: 18,
  title: 22,
  display: 28,
} as const;

export type TextSize = keyof typeof FONT_SIZES;
export type TextWeight = "regular" | "medium" | "bold";

/** Persian is set in Vazirmatn, which has one family for each weight. English uses the system font. */
export const PERSIAN_FONT_FAMILIES = {
  regular: "Vazirmatn_400Regular",
  medium: "Vazirmatn_500Medium",
  bold: "Vazirmatn_700Bold",
} as const satisfies Record<TextWeight, string>;

export const SYSTEM_FONT_WEIGHTS = {
  regular: "400",
  medium: "500",
  bold: "700",
} as const satisfies Record<TextWeight, string>;

export const LINE_HEIGHT_RATIOS = { fa: 1.7, en: 1.35 } as const;

/** A translation steps down from 28 to 18 points as it gets longer. */
export function getResultTextSize(text: string): TextSize {
  if (text.length <= 40) return "display";
  return text.length <= 140 ? "title" : "subtitle";
}

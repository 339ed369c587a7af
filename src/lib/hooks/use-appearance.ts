import { createContext, useContext } from "react";

import type { Language } from "@/src/lib/text/language";
import { type Colors, type ColorScheme, PALETTES } from "@/src/lib/theme";

export interface Appearance {
  colorScheme: ColorScheme;
  interfaceLanguage: Language;
}

export const AppearanceContext = createContext<Appearance>({
  colorScheme: "light",
  interfaceLanguage: "en",
});

export function useColors(): Colors {
  return PALETTES[useContext(AppearanceContext).colorScheme];
}

export function useInterfaceLanguage(): Language {
  return useContext(AppearanceContext).interfaceLanguage;
}

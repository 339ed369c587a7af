import { StatusBar } from "expo-status-bar";
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
} from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";

import type { Settings } from "@/src/lib/data/settings";
import {
  type Appearance,
  AppearanceContext,
} from "@/src/lib/hooks/use-appearance";
import { useServices } from "@/src/lib/hooks/use-services";
import { createI18n } from "@/src/lib/i18n";
import { getTextDirection } from "@/src/lib/text/direction";
import { PALETTES } from "@/src/lib/theme";

type AppearanceProviderProps = PropsWithChildren<
  Partial<Pick<Settings, "theme" | "interfaceLanguage">>
>;

/** Resolves the "system" choices, and provides colours, strings and the layout direction. */
export function AppearanceProvider({
  theme = "system",
  interfaceLanguage: languageChoice = "system",
  children,
}: AppearanceProviderProps): ReactElement {
  const { applyNativeTheme, getDeviceLanguage } = useServices();
  useEffect(() => applyNativeTheme(theme), [applyNativeTheme, theme]);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemScheme : theme;
  const interfaceLanguage =
    languageChoice === "system" ? getDeviceLanguage() : languageChoice;

  const i18n = useMemo(
    () => createI18n(interfaceLanguage),
    [interfaceLanguage],
  );
  const appearance = useMemo<Appearance>(
    () => ({ colorScheme, interfaceLanguage }),
    [colorScheme, interfaceLanguage],
  );

  return (
    <AppearanceContext value={appearance}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
        <View
          style={[
            styles.root,
            {
              // Unlike I18nManager.forceRTL, this takes effect without a reload.
              direction: getTextDirection(interfaceLanguage),
              backgroundColor: PALETTES[colorScheme].background,
            },
          ]}
        >
          {children}
        </View>
      </I18nextProvider>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import { Vazirmatn_400Regular } from "@expo-google-fonts/vazirmatn/400Regular";
import { Vazirmatn_500Medium } from "@expo-google-fonts/vazirmatn/500Medium";
import { Vazirmatn_700Bold } from "@expo-google-fonts/vazirmatn/700Bold";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useFonts } from "expo-font";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  KeyboardAvoidingView,
  KeyboardProvider,
} from "react-native-keyboard-controller";

import { AppearanceProvider } from "@/src/lib/components/root/appearance-provider";
import { FailureScreen } from "@/src/lib/components/root/failure-screen";
import { useServices } from "@/src/lib/hooks/use-services";
import { useStartup } from "@/src/lib/hooks/use-startup";
import { StoresContext, useSetting } from "@/src/lib/hooks/use-stores";

const FONTS = { Vazirmatn_400Regular, Vazirmatn_500Medium, Vazirmatn_700Bold };

function InterfaceProviders({ children }: PropsWithChildren): ReactElement {
  const { hideSplashScreen } = useServices();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  return (
    <AppearanceProvider
      theme={useSetting("theme")}
      interfaceLanguage={useSetting("interfaceLanguage")}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardProvider>
          <BottomSheetModalProvider>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              {children}
            </KeyboardAvoidingView>
          </BottomSheetModalProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppearanceProvider>
  );
}

/** Keeps the splash screen up until settings and fonts have loaded. History loads afterwards. */
export function AppProviders({
  children,
}: PropsWithChildren): ReactElement | null {
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  if (startup.status === "loading" || !(areFontsLoaded || fontError)) {
    return null;
  }
  if (startup.status === "failed") {
    return <FailureScreen cause={startup.cause} onRetry={startup.retry} />;
  }
  return (
    // The key discards the state of every component together with the stores.
    <StoresContext key={startup.generation} value={startup.stores}>
      <InterfaceProviders>{children}</InterfaceProviders>
    </StoresContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

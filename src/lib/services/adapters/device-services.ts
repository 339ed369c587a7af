import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Appearance } from "react-native";

import { asyncStorage } from "@/src/lib/services/adapters/async-storage";
import { clipboard } from "@/src/lib/services/adapters/clipboard";
import { createConnectivity } from "@/src/lib/services/adapters/connectivity";
import { createCrashReporter } from "@/src/lib/services/adapters/crash-reporter";
import { files } from "@/src/lib/services/adapters/files";
import { createHttpApi } from "@/src/lib/services/adapters/http-api";
import { lifecycle } from "@/src/lib/services/adapters/lifecycle";
import {
  incomingShares,
  shareSheet,
} from "@/src/lib/services/adapters/sharing";
import { createVoiceServices } from "@/src/lib/services/adapters/voice-services";
import type { Services } from "@/src/lib/services/services";

/** Connects the phone's modules, and holds the splash screen until `hideSplashScreen` is called. */
export function createDeviceServices(apiUrl: string): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    ...createVoiceServices(),
    api: createHttpApi(apiUrl),
    storage: asyncStorage,
    connectivity: createConnectivity(),
    lifecycle,
    clipboard,
    shareSheet,
    incomingShares,
    files,
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    getCurrentTime: () => new Date(),
    getDeviceLanguage: () =>
      getLocales()[0].languageCode === "fa" ? "fa" : "en",
    applyNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    keepScreenOn() {
      const tag = randomUUID();
      // Android rejects both calls once its activity is gone, when there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
    hideSplashScreen: SplashScreen.hide,
  };
}

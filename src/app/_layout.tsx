import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { WordSheet } from "@/src/lib/components/dictionary/word-sheet";
import { AppProviders } from "@/src/lib/components/root/app-providers";
import { VoiceOverlays } from "@/src/lib/components/voice/voice-overlays";

export { CrashScreen as ErrorBoundary } from "@/src/lib/components/root/crash-screen";

/** Puts the tabs under a screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
      <WordSheet />
      <VoiceOverlays />
    </AppProviders>
  );
}

import { usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { ListeningSheet } from "@/src/lib/components/voice/listening-sheet";
import { MissingVoiceDialog } from "@/src/lib/components/voice/missing-voice-dialog";
import { useKeepScreenOn } from "@/src/lib/hooks/use-keep-screen-on";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";

/** Mounted once, at the root. It also stops speech and releases the microphone when the user leaves a screen. */
export function VoiceOverlays(): ReactElement {
  const pathname = usePathname();
  const { stopSpeech } = useStoreActions("speech");
  const { cancelListening } = useStoreActions("listening");
  // A locked screen would cancel the session and discard what was said.
  useKeepScreenOn(
    useStoreState(
      "listening",
      ({ request, failure }) => request !== null && !failure,
    ),
  );

  useEffect(
    () => () => {
      stopSpeech();
      cancelListening();
    },
    [pathname, stopSpeech, cancelListening],
  );

  return (
    <>
      <ListeningSheet />
      <MissingVoiceDialog />
    </>
  );
}

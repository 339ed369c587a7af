import { useEffect, useRef } from "react";

import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { SpeechItem } from "@/src/lib/stores/speech-store";

interface Speech {
  isSpeaking: boolean;
  toggleSpeech: () => void;
}

export function useSpeech(item: SpeechItem): Speech {
  const { speakItem, stopSpeech, stopItem } = useStoreActions("speech");
  const isSpeaking = useStoreState(
    "speech",
    ({ activeItem }) =>
      activeItem?.text === item.text && activeItem.language === item.language,
  );
  const startedItemRef = useRef<SpeechItem>(null);

  // Speech never outlasts the button that can stop it, as when its sheet closes or its text changes.
  useEffect(
    () => () => {
      if (startedItemRef.current) stopItem(startedItemRef.current);
    },
    [item.text, item.language, stopItem],
  );

  return {
    isSpeaking,
    toggleSpeech() {
      if (isSpeaking) return stopSpeech();
      startedItemRef.current = item;
      void speakItem(item);
    },
  };
}

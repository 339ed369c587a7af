import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import type { SpeechItem } from "@/src/lib/stores/speech-store";

interface Speech {
  isSpeaking: boolean;
  toggleSpeech: () => void;
}

export function useSpeech(item: SpeechItem): Speech {
  const { speakItem, stopSpeech } = useStoreActions("speech");
  const isSpeaking = useStoreState(
    "speech",
    ({ activeItem }) =>
      activeItem?.text === item.text && activeItem.language === item.language,
  );
  return {
    isSpeaking,
    toggleSpeech: () => void (isSpeaking ? stopSpeech() : speakItem(item)),
  };
}

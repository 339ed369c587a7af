import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { useSpeech } from "@/src/lib/hooks/use-speech";
import type { SpeechItem } from "@/src/lib/stores/speech-store";
import type { ColorToken } from "@/src/lib/theme";

interface SpeakButtonProps extends SpeechItem {
  color?: ColorToken;
}

export function SpeakButton({
  color = "primary",
  ...item
}: SpeakButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSpeaking, toggleSpeech } = useSpeech(item);
  return (
    <IconButton
      icon={isSpeaking ? "stop" : "speak"}
      label={t(isSpeaking ? "common.stopSpeaking" : "common.speak")}
      color={isSpeaking ? "onPrimary" : color}
      fill={isSpeaking ? "primary" : undefined}
      onPress={toggleSpeech}
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import type { ListeningRequest } from "@/src/lib/stores/listening-store";

export const SPEAKER_BUTTON_DIAMETER = 72;

interface SpeakerButtonProps extends Omit<ListeningRequest, "onResult"> {
  isDisabled?: boolean;
}

/** A speaker's large mic. What it hears becomes a turn. */
export function SpeakerButton({
  isDisabled,
  ...request
}: SpeakerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { startListening } = useStoreActions("listening");
  const { addSpokenTurn } = useStoreActions("conversation");
  const { language } = request;
  return (
    <IconButton
      icon="microphone"
      label={t("conversation.speakIn", {
        language: t(`languages.${language}`),
      })}
      color={language === "fa" ? "onPrimary" : "onInverseSurface"}
      fill={language === "fa" ? "primary" : "inverseSurface"}
      diameter={SPEAKER_BUTTON_DIAMETER}
      disabled={isDisabled}
      onPress={() =>
        startListening({
          ...request,
          onResult: (transcript) => void addSpokenTurn(language, transcript),
        })
      }
    />
  );
}

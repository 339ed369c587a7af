import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";

interface DictationButtonProps {
  onTypeInstead?: () => void;
}

/** The Translate screen's mic. What it hears becomes the input, and is translated. */
export function DictationButton({
  onTypeInstead,
}: DictationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { startListening } = useStoreActions("listening");
  const { fillInput, submitText } = useStoreActions("translator");
  const sourceLang = useStoreState("translator", (state) => state.sourceLang);
  return (
    <IconButton
      icon="microphone"
      label={t("listening.dictate")}
      color="onPrimary"
      fill="primary"
      diameter={56}
      onPress={() =>
        startListening({
          language: sourceLang,
          onTypeInstead,
          onResult(text) {
            fillInput({ text, sourceLang, origin: "voice" });
            void submitText();
          },
        })
      }
    />
  );
}

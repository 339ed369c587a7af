import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/src/lib/components/button";
import { Dialog } from "@/src/lib/components/dialog";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { useSystemSettings } from "@/src/lib/hooks/use-system-settings";

export function MissingVoiceDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { openSpeechSettings } = useSystemSettings();
  const { dismissMissingVoice, acceptBasicVoice } = useStoreActions("speech");
  const missingVoice = useStoreState("speech", (state) => state.missingVoice);
  if (!missingVoice) return null;

  const { item, offersBasicVoice } = missingVoice;
  const steps = t(
    `speech.installSteps.${Platform.OS === "ios" ? "ios" : "android"}`,
    { language: t(`languages.${item.language}`) },
  );
  return (
    <Dialog
      title={t(`speech.missingVoice.${item.language}`)}
      message={
        offersBasicVoice ? `${steps}\n\n${t("speech.basicVoiceOffer")}` : steps
      }
      onClose={dismissMissingVoice}
    >
      {offersBasicVoice && (
        <Button
          label={t("speech.useBasicVoice")}
          onPress={() => void acceptBasicVoice()}
        />
      )}
      <Button
        variant={offersBasicVoice ? "outlined" : "filled"}
        label={t("speech.openSpeechSettings")}
        onPress={() => {
          dismissMissingVoice();
          openSpeechSettings();
        }}
      />
      <Button
        variant="text"
        label={t("common.close")}
        onPress={dismissMissingVoice}
      />
    </Dialog>
  );
}

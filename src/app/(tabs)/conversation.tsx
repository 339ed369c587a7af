import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { Composer } from "@/src/lib/components/conversation/composer";
import { OpenTurnList } from "@/src/lib/components/conversation/turn-list";
import { IconButton } from "@/src/lib/components/icon-button";
import { OfflineBanner } from "@/src/lib/components/notice";
import { Screen } from "@/src/lib/components/screen";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { useOpenTurns } from "@/src/lib/hooks/use-turns";

export default function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const { endConversation } = useStoreActions("conversation");
  const turns = useOpenTurns();
  return (
    <Screen
      isTab
      title={t("tabs.conversation")}
      actions={
        <>
          <IconButton
            icon="faceToFace"
            color="textMuted"
            label={t("conversation.faceToFace.title")}
            onPress={() => router.push("/face-to-face")}
          />
          <Button
            variant="text"
            label={t("conversation.clear")}
            isDisabled={turns.length === 0}
            onPress={() => void endConversation()}
          />
        </>
      }
      footer={
        <>
          <OfflineBanner message={t("conversation.offline")} />
          <Composer />
        </>
      }
    >
      <OpenTurnList turns={turns} />
    </Screen>
  );
}

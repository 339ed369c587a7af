import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FaceToFaceView } from "@/src/lib/components/conversation/face-to-face-view";
import { Screen } from "@/src/lib/components/screen";
import { useKeepScreenOn } from "@/src/lib/hooks/use-keep-screen-on";

export default function FaceToFaceScreen(): ReactElement {
  const { t } = useTranslation();
  useKeepScreenOn();
  return (
    <Screen title={t("conversation.faceToFace.title")}>
      <FaceToFaceView onTypeInstead={() => router.dismissTo("/conversation")} />
    </Screen>
  );
}

import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Button } from "@/src/lib/components/button";
import { OfflineBanner } from "@/src/lib/components/notice";
import { FeaturedTopics } from "@/src/lib/components/phrasebook/topic-grid";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { DirectionBar } from "@/src/lib/components/translate/direction-bar";
import { InputSuggestions } from "@/src/lib/components/translate/input-suggestions";
import { Output } from "@/src/lib/components/translate/output";
import { SourceCard } from "@/src/lib/components/translate/source-card";
import { TranslateActions } from "@/src/lib/components/translate/translate-actions";
import { useStoreActions } from "@/src/lib/hooks/use-stores";

export default function TranslateScreen(): ReactElement {
  const { t } = useTranslation();
  const { startReply } = useStoreActions("translator");
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();

  return (
    <Screen
      isTab
      title={t("common.appName")}
      actions={
        <Button
          variant="text"
          icon="import"
          label={t("translate.import")}
          onPress={() => router.push("/import")}
        />
      }
      footer={<TranslateActions onTypeInstead={focusInput} />}
    >
      <ScreenScrollView keyboardDismissMode="on-drag">
        <OfflineBanner message={t("offline.banner")} />
        <DirectionBar />
        <SourceCard inputRef={inputRef} />
        <InputSuggestions />
        <FeaturedTopics />
        <Output
          onReply={() => {
            startReply();
            focusInput();
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ConversationDetail } from "@/src/lib/components/saved/conversation-detail";
import { TextDetail } from "@/src/lib/components/saved/text-detail";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { leaveScreen } from "@/src/lib/components/screen-header";
import { Skeleton } from "@/src/lib/components/skeleton";
import { useStoreState } from "@/src/lib/hooks/use-stores";

export default function DetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const status = useStoreState("saved", (state) => state.status);
  const entry = useStoreState("saved", ({ entries }) =>
    entries.find((candidate) => candidate.id === id),
  );

  if (entry?.kind === "conversation")
    return <ConversationDetail entry={entry} />;
  if (entry) return <TextDetail entry={entry} />;
  return (
    <Screen title={t("tabs.saved")}>
      <ScreenScrollView>
        {status === "loading" ? (
          <Skeleton label={t("common.loading")} lineCount={4} />
        ) : (
          <EmptyState message={t("detail.missing")}>
            <Button
              variant="outlined"
              label={t("detail.goBack")}
              onPress={leaveScreen}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Notice, OfflineBadge } from "@/src/lib/components/notice";
import { Skeleton } from "@/src/lib/components/skeleton";
import { TranslationAnnotations } from "@/src/lib/components/translation/annotations";
import type { ConversationTurn } from "@/src/lib/data/records";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { useIsWordByWord } from "@/src/lib/hooks/use-word-by-word";
import { SPACING } from "@/src/lib/theme";

interface TurnProps {
  turn: ConversationTurn;
}

function RetryButton({ turn }: TurnProps): ReactElement {
  const { t } = useTranslation();
  const { retryTurn } = useStoreActions("conversation");
  return (
    <Button
      variant="text"
      icon="retry"
      label={t("common.retry")}
      style={styles.retry}
      onPress={() => void retryTurn(turn)}
    />
  );
}

export function useHasTranslation(turn: ConversationTurn): boolean {
  return useStoreState(
    "conversation",
    ({ turnStatuses }) =>
      turn.translated !== "" && turnStatuses[turn.id] !== "translating",
  );
}

/** Stands in for a translation that is on its way or has failed. */
export function MissingTranslation({ turn }: TurnProps): ReactElement {
  const { t } = useTranslation();
  const status = useStoreState(
    "conversation",
    ({ turnStatuses }) => turnStatuses[turn.id],
  );
  if (status === "translating") {
    return (
      <View style={styles.skeleton}>
        <Skeleton label={t("translate.translating")} />
      </View>
    );
  }
  return (
    <View>
      <AppText role="alert" color="error">
        {t(status ?? "conversation.notTranslated")}
      </AppText>
      <RetryButton turn={turn} />
    </View>
  );
}

/** What a reader must know about a turn's translation: its origin, doubtful numbers, idioms and prices. */
export function TurnNotes({
  turn,
  explainsPersian = true,
}: TurnProps & { explainsPersian?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isGloss = useIsWordByWord({
    sourceLang: turn.speaker,
    sourceText: turn.original,
    targetText: turn.translated,
    offline: turn.offline ?? false,
  });
  const isOnline = useStoreState("network", (state) => state.isOnline);
  const persianText = turn.speaker === "fa" ? turn.original : turn.translated;
  return (
    <>
      {isGloss && <Notice icon="info" message={t("offline.wordByWord")} />}
      <TranslationAnnotations
        unverifiedNumbers={turn.unverifiedNumbers}
        {...(explainsPersian && { notes: turn.notes, persianText })}
      />
      {turn.offline && (
        <View style={styles.origin}>
          <OfflineBadge />
          {isGloss && isOnline && <RetryButton turn={turn} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: "flex-end" },
  skeleton: { paddingVertical: SPACING.sm },
  origin: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItem, StyleSheet } from "react-native";

import { TurnBubble } from "@/src/lib/components/conversation/turn-bubble";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ScreenScrollView } from "@/src/lib/components/screen";
import { Skeleton } from "@/src/lib/components/skeleton";
import type { ConversationTurn } from "@/src/lib/data/records";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { SPACING } from "@/src/lib/theme";

interface TurnListProps {
  turns: readonly ConversationTurn[];
}

const renderTurn: ListRenderItem<ConversationTurn> = ({ item }) => (
  <TurnBubble turn={item} />
);

/** A finished conversation, from its first turn. */
export function SavedTurnList({
  turns,
  footer,
}: TurnListProps & { footer: ReactElement }): ReactElement {
  return (
    <FlatList
      data={turns}
      renderItem={renderTurn}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

/** The open conversation. The list is inverted, so that it opens and stays at the latest turn. */
export function OpenTurnList({ turns }: TurnListProps): ReactElement {
  const { t } = useTranslation();
  const isLoading = useStoreState(
    "saved",
    ({ status }) => status === "loading",
  );
  const listRef = useRef<FlatList<ConversationTurn>>(null);
  const newestFirst = useMemo(() => [...turns].reverse(), [turns]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [turns.length]);

  if (turns.length === 0) {
    return (
      <ScreenScrollView keyboardDismissMode="on-drag">
        {isLoading ? (
          <Skeleton label={t("common.loading")} lineCount={3} />
        ) : (
          <EmptyState
            message={t("conversation.empty")}
            detail={t("conversation.emptyDetail")}
          />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirst}
      renderItem={renderTurn}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.invertedContent]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // Keeps a short conversation at the top of the screen.
  invertedContent: { flexGrow: 1, justifyContent: "flex-end" },
});

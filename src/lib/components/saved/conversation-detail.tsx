import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { SavedTurnList } from "@/src/lib/components/conversation/turn-list";
import { IconButton } from "@/src/lib/components/icon-button";
import { DeleteEntryButton } from "@/src/lib/components/saved/delete-entry-button";
import { EntryMetadata } from "@/src/lib/components/saved/entry-summary";
import { Screen } from "@/src/lib/components/screen";
import { StarButton } from "@/src/lib/components/star-button";
import type {
  ConversationTurn,
  TranslationEntry,
} from "@/src/lib/data/records";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import {
  formatSharedTranslation,
  useTextActions,
} from "@/src/lib/hooks/use-text-actions";
import { useTurns } from "@/src/lib/hooks/use-turns";
import { SPACING } from "@/src/lib/theme";

function formatConversation(turns: readonly ConversationTurn[]): string {
  return turns
    .map(({ original, translated }) =>
      translated ? formatSharedTranslation(original, translated) : original,
    )
    .join("\n\n");
}

function TranslateAgainButton({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const { translateAgain } = useStoreActions("conversation");
  const [isBusy, setIsBusy] = useState(false);
  return (
    <Button
      label={t("detail.translateAgain")}
      isBusy={isBusy}
      style={styles.translateAgain}
      onPress={() => {
        setIsBusy(true);
        void translateAgain(entryId).finally(() => setIsBusy(false));
      }}
    />
  );
}

export function ConversationDetail({
  entry,
}: {
  entry: TranslationEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const { toggleFavorite } = useStoreActions("saved");
  const turns = useTurns(entry.id);
  return (
    <Screen
      title={t("detail.titles.conversation")}
      actions={<DeleteEntryButton entryId={entry.id} />}
      footer={
        <View style={styles.actions}>
          <View style={styles.iconButtons}>
            <IconButton
              icon="copy"
              label={t("conversation.copy")}
              onPress={() => copyText(formatConversation(turns))}
            />
            <IconButton
              icon="share"
              label={t("common.share")}
              onPress={() => shareText(formatConversation(turns))}
            />
            <StarButton
              isFavorite={entry.isFavorite}
              color="primary"
              onToggle={() => void toggleFavorite(entry.id)}
            />
          </View>
          <TranslateAgainButton entryId={entry.id} />
        </View>
      }
    >
      <SavedTurnList
        turns={turns}
        footer={<EntryMetadata entry={entry} turnCount={turns.length} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  iconButtons: { flexDirection: "row" },
  translateAgain: { flexGrow: 1 },
});

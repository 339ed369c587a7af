import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Skeleton } from "@/src/lib/components/skeleton";
import { WordPackDetails } from "@/src/lib/components/translate/word-pack-details";
import { ResultCard } from "@/src/lib/components/translation/result-card";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { useTextActions } from "@/src/lib/hooks/use-text-actions";
import type { TranslatorOutput } from "@/src/lib/stores/translator-store";
import { SPACING } from "@/src/lib/theme";

interface OutputProps {
  onReply: () => void;
}

function Result({
  result,
  wordPackMatch,
  onReply,
}: OutputProps & Extract<TranslatorOutput, { status: "done" }>): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useTextActions();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(result.targetText);
  }, [result]);

  return (
    <>
      <ResultCard result={result}>
        {wordPackMatch && (
          <WordPackDetails
            match={wordPackMatch}
            sourceLang={result.sourceLang}
          />
        )}
      </ResultCard>
      <AppText size="caption" color="textMuted" align="center">
        {t("translate.tapHint")}
      </AppText>
      <View style={styles.chatActions}>
        <Button
          variant="text"
          icon="reply"
          label={t("translate.reply")}
          onPress={onReply}
        />
        <Button
          variant="text"
          icon="send"
          label={t("translate.shareAlone")}
          onPress={() => shareText(result.targetText)}
        />
      </View>
    </>
  );
}

export function Output({ onReply }: OutputProps): ReactElement | null {
  const { t } = useTranslation();
  const output = useStoreState("translator", (state) => state.output);
  switch (output.status) {
    case "none":
      return null;
    case "loading":
      return (
        <Card isPadded fill="primaryContainer">
          <Skeleton label={t("translate.translating")} lineCount={3} />
        </Card>
      );
    case "needsConnection":
      return (
        <Card isPadded role="alert" style={styles.connectionCard}>
          <Icon name="offline" />
          <AppText style={styles.connectionText}>
            {t("offline.needsConnection")}
          </AppText>
        </Card>
      );
    case "done":
      return <Result {...output} onReply={onReply} />;
  }
}

const styles = StyleSheet.create({
  connectionCard: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  connectionText: { flex: 1 },
  chatActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.lg,
  },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import type { EntryKind, TranslationEntry } from "@/src/lib/data/records";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { getStartSide } from "@/src/lib/text/direction";
import { SPACING } from "@/src/lib/theme";

const KIND_ICONS: Record<EntryKind, IconName> = {
  text: "translate",
  conversation: "conversation",
  dictionary: "dictionary",
};

/** More than fits on one line; the rest of a long text is never laid out. */
const SNIPPET_LENGTH = 120;

export function getSnippet(text: string): string {
  return text.slice(0, SNIPPET_LENGTH).replace(/\s+/g, " ");
}

interface EntrySummaryProps {
  entry: TranslationEntry;
  turnCount: number;
}

/** The kind, direction or turn count, and age of an entry. */
export function EntryMetadata({
  entry,
  turnCount,
}: EntrySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const subject =
    entry.kind === "conversation"
      ? t("saved.turnCount", { count: turnCount })
      : t(`saved.directionFrom.${entry.sourceLang}`);
  const time = formatRelativeTime(new Date(entry.updatedAt));
  return (
    <View style={styles.metadata}>
      <Icon name={KIND_ICONS[entry.kind]} size={14} />
      <AppText size="caption" color="textMuted" style={styles.metadataText}>
        {t("saved.metadata", { subject, time })}
      </AppText>
      {entry.offline && <Icon name="offline" size={14} />}
      {Boolean(entry.unverifiedNumbers?.length) && (
        <Icon name="warning" color="onWarningContainer" size={14} />
      )}
    </View>
  );
}

export function EntrySummary(props: EntrySummaryProps): ReactElement {
  const { entry } = props;
  const align = getStartSide(useInterfaceLanguage());
  return (
    <>
      <AppText
        language={entry.sourceLang}
        weight="medium"
        align={align}
        numberOfLines={1}
      >
        {getSnippet(entry.sourceText)}
      </AppText>
      <AppText
        language={entry.targetLang}
        color="primary"
        align={align}
        numberOfLines={1}
      >
        {getSnippet(entry.targetText)}
      </AppText>
      <EntryMetadata {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  metadata: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  metadataText: { flexShrink: 1 },
});

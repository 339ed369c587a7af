import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { CharacterCounter } from "@/src/lib/components/character-counter";
import { Skeleton } from "@/src/lib/components/skeleton";
import { detectLanguage } from "@/src/lib/text/language";
import { countCodePoints, MAX_TEXT_LENGTH } from "@/src/lib/text/length";
import { splitIntoParts } from "@/src/lib/text/parts";
import { SPACING } from "@/src/lib/theme";

/** Counts against the limit of one translation. A longer text is no error here: it goes to the reader. */
export function LengthLabel({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  if (length <= MAX_TEXT_LENGTH) return <CharacterCounter count={length} />;
  return (
    <AppText size="caption" color="textMuted">
      {t("import.length", { length })}
    </AppText>
  );
}

interface PreviewCardProps {
  text: string;
  title?: string;
}

/** Shows at most MAX_TEXT_LENGTH characters of `text`. */
export function PreviewCard({ text, title }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useMemo(() => detectLanguage(text) ?? undefined, [text]);
  const [firstPart = "", ...laterParts] = useMemo(
    () => splitIntoParts(text, MAX_TEXT_LENGTH),
    [text],
  );

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <AppText size="caption" weight="medium" color="textMuted">
          {t(`import.preview.${language ?? "unknown"}`)}
        </AppText>
        <LengthLabel text={text} />
      </View>
      {title ? (
        <AppText
          role="heading"
          language={detectLanguage(title) ?? language}
          size="subtitle"
          weight="bold"
        >
          {title}
        </AppText>
      ) : null}
      <AppText language={language}>{firstPart.trim()}</AppText>
      {laterParts.length > 0 && (
        <AppText size="caption" color="textMuted" align="center">
          {t("import.preview.continues")}
        </AppText>
      )}
    </Card>
  );
}

export function PreviewSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded style={styles.card}>
      <Skeleton label={t("common.loading")} lineCount={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});

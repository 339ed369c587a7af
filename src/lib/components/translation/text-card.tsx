import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { OfflineBadge } from "@/src/lib/components/notice";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { Romanization } from "@/src/lib/components/translation/romanization";
import { ShowButton } from "@/src/lib/components/translation/show-button";
import { TappableText } from "@/src/lib/components/translation/tappable-text";
import { useTextActions } from "@/src/lib/hooks/use-text-actions";
import type { Language } from "@/src/lib/text/language";
import { getResultTextSize, SPACING } from "@/src/lib/theme";

/** Longer texts have their actions above them, within reach without scrolling to the end. */
const MAX_LENGTH_FOR_BOTTOM_ACTIONS = 400;

interface TextCardProps extends PropsWithChildren {
  text: string;
  language: Language;
  isResult?: boolean;
  isOffline?: boolean;
  /** Buttons after speak, show and copy. */
  actions?: ReactNode;
}

/** A source or a translation with its actions. Children appear under the text. */
export function TextCard({
  text,
  language,
  isResult = false,
  isOffline = false,
  actions,
  children,
}: TextCardProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const isLong = text.length > MAX_LENGTH_FOR_BOTTOM_ACTIONS;

  const actionRow = (
    <View style={styles.actions}>
      <SpeakButton text={text} language={language} />
      {isResult && <ShowButton text={text} language={language} />}
      <View style={styles.spacer} />
      <IconButton
        icon="copy"
        label={t(isResult ? "common.copyTranslation" : "common.copyOriginal")}
        onPress={() => copyText(text)}
      />
      {actions}
    </View>
  );

  return (
    <Card fill={isResult ? "primaryContainer" : "surface"}>
      <View style={styles.header}>
        <AppText size="caption" weight="medium" color="textMuted">
          {t(`languages.${language}`)}
        </AppText>
        {isOffline && <OfflineBadge />}
      </View>
      {isLong && actionRow}
      <View style={[styles.body, isLong && styles.lastBody]}>
        <TappableText
          text={text}
          language={language}
          size={isResult ? getResultTextSize(text) : "subtitle"}
          weight={isResult && !isLong ? "medium" : "regular"}
        />
        {!isLong && <Romanization text={text} language={language} />}
        {children}
        {isLong && <Romanization text={text} language={language} />}
      </View>
      {!isLong && actionRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  lastBody: { paddingBottom: SPACING.lg },
  actions: { flexDirection: "row", padding: SPACING.xs },
  spacer: { flex: 1 },
});

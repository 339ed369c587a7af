import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { IconButton } from "@/src/lib/components/icon-button";
import { SPACING } from "@/src/lib/theme";

interface ScreenHeaderProps {
  title: string;
  hasBackButton: boolean;
  actions?: ReactNode;
}

/** Goes back, or to the Translate tab when a link opened this screen first. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function ScreenHeader({
  title,
  hasBackButton,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="back"
          color="textMuted"
          label={t("common.back")}
          onPress={leaveScreen}
        />
      )}
      <AppText
        role="heading"
        size="title"
        weight="bold"
        maxFontSizeMultiplier={1.4}
        style={[styles.title, !hasBackButton && styles.titleInset]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
  titleInset: { paddingHorizontal: SPACING.sm },
});

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "@/src/lib/components/app-modal";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { useKeepScreenOn } from "@/src/lib/hooks/use-keep-screen-on";
import type { Language } from "@/src/lib/text/language";
import { type ColorToken, LINE_HEIGHT_RATIOS, SPACING } from "@/src/lib/theme";

interface ShownText {
  text: string;
  language: Language;
}

function getFontSize(text: string): number {
  if (text.length <= 30) return 56;
  if (text.length <= 90) return 44;
  return text.length <= 250 ? 34 : 28;
}

export function FullScreenText({
  text,
  language,
  onClose,
}: ShownText & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fontSize = getFontSize(text);
  useKeepScreenOn();
  return (
    <AppModal onRequestClose={onClose}>
      <View
        style={[
          styles.screen,
          {
            backgroundColor: colors.surface,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText
            language={language}
            weight="bold"
            maxFontSizeMultiplier={1}
            style={{
              fontSize,
              lineHeight: fontSize * LINE_HEIGHT_RATIOS[language],
            }}
          >
            {text}
          </AppText>
        </ScrollView>
        <Button
          variant="outlined"
          label={t("common.close")}
          style={styles.button}
          onPress={onClose}
        />
      </View>
    </AppModal>
  );
}

/** Shows a text full-screen in large type, to hold up to someone. */
export function ShowButton({
  color,
  ...shownText
}: ShownText & { color?: ColorToken }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <>
      <IconButton
        icon="fullScreen"
        color={color}
        label={t("common.show")}
        onPress={() => setIsShown(true)}
      />
      {isShown && (
        <FullScreenText {...shownText} onClose={() => setIsShown(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
  button: { margin: SPACING.md },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";

interface LanguageLabelProps {
  language: Language;
  side: "from" | "to";
}

function LanguageLabel({ language, side }: LanguageLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      language={language}
      weight="bold"
      align="center"
      aria-label={t(`translate.${side}`, {
        language: t(`languages.${language}`),
      })}
      style={styles.label}
    >
      {t(`endonyms.${language}`)}
    </AppText>
  );
}

export function DirectionBar(): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { swapDirection } = useStoreActions("translator");
  const sourceLang = useStoreState("translator", (state) => state.sourceLang);
  return (
    <Card style={styles.bar}>
      <LanguageLabel language={sourceLang} side="from" />
      <IconButton
        icon="swap"
        color="textMuted"
        label={t("translate.swap")}
        onPress={() => {
          playHaptic();
          swapDirection();
        }}
      />
      <LanguageLabel language={getOtherLanguage(sourceLang)} side="to" />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
});

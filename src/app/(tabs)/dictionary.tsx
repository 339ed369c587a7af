import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DictionaryOutput } from "@/src/lib/components/dictionary/dictionary-output";
import { DictionarySearch } from "@/src/lib/components/dictionary/dictionary-search";
import { OfflineBanner } from "@/src/lib/components/notice";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { SPACING } from "@/src/lib/theme";

const LANGUAGES = ["en", "fa"] as const;

export default function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { setLanguage } = useStoreActions("dictionary");
  const language = useStoreState("dictionary", (state) => state.language);
  const status = useStoreState("dictionary", (state) => state.output.status);
  return (
    <Screen
      isTab
      title={t("tabs.dictionary")}
      actions={
        <SegmentedControl
          choices={LANGUAGES.map((value) => ({
            value,
            label: t(`dictionary.languages.${value}`),
          }))}
          value={language}
          style={styles.languages}
          onChange={setLanguage}
        />
      }
      footer={<DictionarySearch />}
    >
      {/* The key scrolls each new entry to its top. */}
      <ScreenScrollView key={status} keyboardDismissMode="on-drag">
        <OfflineBanner message={t("dictionary.offline")} />
        <DictionaryOutput />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languages: { minWidth: 120, marginHorizontal: SPACING.xs },
});

import { Fragment, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card, Divider } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { Romanization } from "@/src/lib/components/translation/romanization";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { suggestHeadwords } from "@/src/lib/lexicon/suggestions";
import { getOtherLanguage } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

/** Headwords that start with `query`, from the word pack, so nothing is sent while the user types. */
export function SuggestionList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { openWord, submitQuery } = useStoreActions("dictionary");
  const suggestions = useMemo(() => suggestHeadwords(query), [query]);
  const searchLabel = t("dictionary.lookUp", { word: query.trim() });

  return (
    <Card>
      {suggestions.map(({ language, headword, romanization, translation }) => (
        <Fragment key={language + headword}>
          <TouchTarget
            label={headword}
            accessibilityHint={translation}
            style={styles.row}
            onPress={() => {
              Keyboard.dismiss();
              void openWord(headword);
            }}
          >
            <View style={styles.headword}>
              <AppText language={language} weight="medium">
                {headword}
              </AppText>
              <Romanization
                text={headword}
                language={language}
                reading={romanization}
                size="caption"
              />
            </View>
            <AppText
              language={getOtherLanguage(language)}
              color="textMuted"
              numberOfLines={1}
              style={styles.text}
            >
              {translation}
            </AppText>
          </TouchTarget>
          <Divider />
        </Fragment>
      ))}
      <TouchTarget
        label={searchLabel}
        style={styles.row}
        onPress={() => {
          Keyboard.dismiss();
          void submitQuery();
        }}
      >
        <AppText weight="medium" color="primary" style={styles.text}>
          {searchLabel}
        </AppText>
        <Icon name="search" color="primary" />
      </TouchTarget>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  headword: {
    maxWidth: "70%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

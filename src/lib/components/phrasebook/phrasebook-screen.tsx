import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { EmptyState } from "@/src/lib/components/empty-state";
import { PhraseRow } from "@/src/lib/components/phrasebook/phrase-row";
import { TopicGrid } from "@/src/lib/components/phrasebook/topic-grid";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { SearchField } from "@/src/lib/components/text-field";
import { useSetting, useStoreActions } from "@/src/lib/hooks/use-stores";
import {
  getTopicPhrases,
  type Phrase,
  PHRASE_TOPICS,
  type PhraseTopic,
  searchPhrases,
} from "@/src/lib/lexicon/phrasebook";
import { SPACING } from "@/src/lib/theme";

const REGISTERS = ["spoken", "written"] as const;

function PhraseList({ phrases }: { phrases: Phrase[] }): ReactElement {
  const { t } = useTranslation();
  const register = useSetting("phraseRegister");
  const { updateSettings } = useStoreActions("settings");
  return (
    <>
      <SegmentedControl
        choices={REGISTERS.map((value) => ({
          value,
          label: t(`phrasebook.registers.${value}`),
        }))}
        value={register}
        style={styles.registers}
        onChange={(phraseRegister) => void updateSettings({ phraseRegister })}
      />
      <FlatList
        data={phrases}
        renderItem={({ item }) => (
          <PhraseRow phrase={item} register={register} />
        )}
        ListHeaderComponent={
          phrases.length === 0 ? null : (
            <AppText size="caption" color="textMuted" align="center">
              {t("phrasebook.showHint")}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState
            message={t("phrasebook.noMatches")}
            detail={t("phrasebook.noMatchesDetail")}
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/** One topic's phrases, or all topics. A search covers every topic. */
export function PhrasebookScreen({
  topic,
}: {
  topic?: PhraseTopic;
}): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const listQuery = useDeferredValue(query);
  const isSearching = listQuery.trim() !== "";
  const phrases = useMemo(() => {
    if (isSearching) return searchPhrases(listQuery);
    return topic ? getTopicPhrases(topic) : null;
  }, [isSearching, listQuery, topic]);

  return (
    <Screen
      title={t(
        topic && !isSearching
          ? `phrasebook.topics.${topic}`
          : "phrasebook.title",
      )}
      footer={
        <SearchField
          label={t("phrasebook.search")}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {phrases ? (
        <PhraseList phrases={phrases} />
      ) : (
        <ScreenScrollView>
          <TopicGrid topics={PHRASE_TOPICS} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  registers: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  list: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

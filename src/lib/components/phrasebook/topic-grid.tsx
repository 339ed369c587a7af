import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { PHRASE_TOPICS, type PhraseTopic } from "@/src/lib/lexicon/phrasebook";
import { RADII, SPACING } from "@/src/lib/theme";

const FEATURED_TOPIC_COUNT = 6;
const MIN_WIDTH_FOR_TWO_COLUMNS = 300;

export function TopicGrid({
  topics,
}: {
  topics: readonly PhraseTopic[];
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis =
    width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS ? "100%" : "40%";
  return (
    <View style={styles.grid}>
      {topics.map((topic) => (
        <TouchTarget
          key={topic}
          label={t(`phrasebook.topics.${topic}`)}
          style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
          onPress={() => router.push(`/phrasebook/${topic}`)}
        >
          <Icon name={topic} />
          <AppText weight="medium" style={styles.label}>
            {t(`phrasebook.topics.${topic}`)}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

/** The first topics, on the Translate screen while its input is empty. */
export function FeaturedTopics(): ReactElement | null {
  const { t } = useTranslation();
  const isInputEmpty = useStoreState("translator", ({ text }) => text === "");
  if (!isInputEmpty) return null;
  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading title={t("phrasebook.heading")} />
        <Button
          variant="text"
          label={t("phrasebook.seeAll")}
          onPress={() => router.push("/phrasebook")}
        />
      </View>
      <TopicGrid topics={PHRASE_TOPICS.slice(0, FEATURED_TOPIC_COUNT)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    minHeight: 56,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});

import { router } from "expo-router";
import { memo, type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Divider } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import {
  EntrySummary,
  getSnippet,
} from "@/src/lib/components/saved/entry-summary";
import { SwipeAction } from "@/src/lib/components/saved/swipe-action";
import { StarButton } from "@/src/lib/components/star-button";
import { TouchTarget } from "@/src/lib/components/touch-target";
import type { TranslationEntry } from "@/src/lib/data/records";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { getTextDirection } from "@/src/lib/text/direction";
import { RADII, SPACING } from "@/src/lib/theme";

interface EntryRowProps {
  entry: TranslationEntry;
  turnCount: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  turnCount,
  isFirstOfDay,
  isLastOfDay,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const direction = getTextDirection(useInterfaceLanguage());
  const { deleteEntry, toggleFavorite } = useStoreActions("saved");
  const swipeableRef = useRef<SwipeableMethods>(null);
  const starLabel = t(entry.isFavorite ? "common.unstar" : "common.star");

  const renderDeleteAction = (): ReactElement => (
    <SwipeAction
      label={t("common.delete")}
      fill="error"
      onPress={() => void deleteEntry(entry.id)}
    >
      <Icon name="delete" color="onError" />
    </SwipeAction>
  );
  const renderStarAction = (): ReactElement => (
    <SwipeAction
      aria-hidden
      label={starLabel}
      fill="favorite"
      onPress={() => {
        swipeableRef.current?.close();
        void toggleFavorite(entry.id);
      }}
    >
      <Icon name={entry.isFavorite ? "star" : "starFilled"} color="surface" />
    </SwipeAction>
  );
  const isRtl = direction === "rtl";

  return (
    <View
      style={[
        styles.container,
        isFirstOfDay && styles.first,
        isLastOfDay && styles.last,
        // Swipeable reads only the native direction flag, so it is laid out left to right and its sides are swapped here.
        { direction: "ltr" },
      ]}
    >
      {!isFirstOfDay && <Divider />}
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRtl ? renderDeleteAction : renderStarAction}
        renderRightActions={isRtl ? renderStarAction : renderDeleteAction}
      >
        <View
          style={[styles.row, { direction, backgroundColor: colors.surface }]}
        >
          <TouchTarget
            label={`${getSnippet(entry.sourceText)}\n${getSnippet(entry.targetText)}`}
            accessibilityActions={[
              { name: "star", label: starLabel },
              { name: "delete", label: t("common.delete") },
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === "delete") void deleteEntry(entry.id);
              if (actionName === "star") void toggleFavorite(entry.id);
            }}
            style={styles.summary}
            onPress={() => router.push(`/entry/${entry.id}`)}
          >
            <EntrySummary entry={entry} turnCount={turnCount} />
          </TouchTarget>
          <StarButton
            isFavorite={entry.isFavorite}
            onToggle={() => void toggleFavorite(entry.id)}
          />
        </View>
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  summary: { flex: 1, gap: 2, padding: SPACING.md },
});

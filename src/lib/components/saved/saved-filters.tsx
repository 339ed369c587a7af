import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/src/lib/components/chip";
import { Notice } from "@/src/lib/components/notice";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import type { SavedFilter } from "@/src/lib/stores/saved-list";
import { SPACING } from "@/src/lib/theme";

const SEGMENTS = ["history", "favorites"] as const;
const KINDS = ["all", "text", "conversation", "dictionary"] as const;

interface SavedFiltersProps {
  filter: SavedFilter;
  hasEntries: boolean;
  onChange: (changes: Partial<SavedFilter>) => void;
}

export function SavedFilters({
  filter,
  hasEntries,
  onChange,
}: SavedFiltersProps): ReactElement {
  const { t } = useTranslation();
  const unreadableCount = useStoreState(
    "saved",
    (state) => state.unreadableCount,
  );
  return (
    <View style={styles.filters}>
      <SegmentedControl
        choices={SEGMENTS.map((value) => ({
          value,
          label: t(`saved.segments.${value}`),
        }))}
        value={filter.segment}
        onChange={(segment) => onChange({ segment })}
      />
      {hasEntries && (
        <ChipRow>
          {KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`saved.kinds.${kind}`)}
              aria-checked={kind === filter.kind}
              isHighlighted={kind === filter.kind}
              onPress={() => onChange({ kind })}
            />
          ))}
        </ChipRow>
      )}
      {unreadableCount > 0 && (
        <Notice
          icon="warning"
          message={t("saved.unreadable", { count: unreadableCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});

import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { RADII, SPACING } from "@/src/lib/theme";

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <TouchTarget
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(choice.value)}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceRaised },
              ]}
            >
              <AppText
                weight="medium"
                color={isSelected ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {choice.label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.card },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.xs,
    borderRadius: RADII.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
});

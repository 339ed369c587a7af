import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/lib/hooks/use-appearance";
import { RADII, SPACING } from "@/src/lib/theme";

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled: boolean;
}

/** The native Switch follows the phone's direction, not the interface language's, so this one is drawn. */
export function SwitchIndicator({
  isOn,
  isDisabled,
}: SwitchIndicatorProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        isDisabled && styles.disabled,
        {
          justifyContent: isOn ? "flex-end" : "flex-start",
          backgroundColor: isOn ? colors.primary : colors.border,
        },
      ]}
    >
      <View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.textMuted },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    flexDirection: "row",
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill },
  disabled: { opacity: 0.38 },
});

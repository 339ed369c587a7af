import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/lib/hooks/use-appearance";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { RADII, SPACING } from "@/src/lib/theme";

const BAR_WIDTH = 4;
const METER_HEIGHT = 48;

/** The microphone's latest levels, as bars that move along and fade out at both ends. */
export function LevelMeter(): ReactElement {
  const colors = useColors();
  const levels = useStoreState("listening", (state) => state.levels);
  const isListening = useStoreState(
    "listening",
    ({ phase }) => phase === "listening",
  );
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => {
        const envelope = Math.sin(
          (Math.PI * (index + 1)) / (levels.length + 1),
        );
        const height = Math.max(BAR_WIDTH, level * envelope * METER_HEIGHT);
        const backgroundColor = isListening ? colors.primary : colors.border;
        return (
          <View key={index} style={[styles.bar, { height, backgroundColor }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  bar: { width: BAR_WIDTH, borderRadius: RADII.pill },
});

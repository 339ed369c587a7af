import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RectButton } from "react-native-gesture-handler";

import { useColors } from "@/src/lib/hooks/use-appearance";
import type { ColorToken } from "@/src/lib/theme";

interface SwipeActionProps extends Pick<ViewProps, "aria-hidden" | "children"> {
  label: string;
  fill: ColorToken;
  onPress: () => void;
}

/**
 * A button behind a Swipeable row. Swipeable's right panel covers its left
 * panel at opacity 0. On Android, React Native's hit test ignores opacity and
 * Gesture Handler's does not, so a TouchTarget here would receive no presses.
 */
export function SwipeAction({
  label,
  fill,
  onPress,
  children,
  ...viewProps
}: SwipeActionProps): ReactElement {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors[fill] }} {...viewProps}>
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        style={styles.button}
        onPress={onPress}
      >
        <View>{children}</View>
      </RectButton>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    width: 80,
    alignItems: "center",
    justifyContent: "center",
  },
});

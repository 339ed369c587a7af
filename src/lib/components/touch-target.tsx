import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useColors } from "@/src/lib/hooks/use-appearance";
import { MIN_TARGET_SIZE } from "@/src/lib/theme";

export interface TouchTargetProps extends Omit<PressableProps, "style"> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 48-point target and a pressed state. */
export function TouchTarget({
  label,
  role = "button",
  style,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      aria-label={label}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== "android" && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    overflow: "hidden",
  },
  pressed: { opacity: 0.6 },
});

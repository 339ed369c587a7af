import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/src/lib/components/icon";
import {
  TouchTarget,
  type TouchTargetProps,
} from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { type ColorToken, MIN_TARGET_SIZE, RADII } from "@/src/lib/theme";

interface IconButtonProps extends Omit<TouchTargetProps, "children"> {
  icon: IconName;
  color?: ColorToken;
  /** Makes it a filled round button. */
  fill?: ColorToken;
  diameter?: number;
}

export function IconButton({
  icon,
  color = "primary",
  fill,
  diameter = MIN_TARGET_SIZE,
  style,
  ...targetProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <TouchTarget
      style={[
        styles.button,
        { width: diameter, height: diameter },
        fill && { backgroundColor: colors[fill] },
        targetProps.disabled && styles.disabled,
        style,
      ]}
      {...targetProps}
    >
      <Icon name={icon} color={color} size={diameter / 2} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.38 },
});

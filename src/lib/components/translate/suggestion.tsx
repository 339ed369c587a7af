import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { RADII, SPACING } from "@/src/lib/theme";

interface SuggestionProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** A one-tap offer under the input. Children explain it. */
export function Suggestion({
  icon,
  title,
  onPress,
  children,
}: SuggestionProps): ReactElement {
  const colors = useColors();
  return (
    <TouchTarget
      label={title}
      aria-live="polite"
      style={[styles.suggestion, { backgroundColor: colors.primaryContainer }]}
      onPress={onPress}
    >
      <Icon name={icon} color="primary" />
      <View style={styles.texts}>
        <AppText weight="medium" color="primary">
          {title}
        </AppText>
        {children}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});

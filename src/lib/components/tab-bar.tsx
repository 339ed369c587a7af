import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { SPACING } from "@/src/lib/theme";

const TABS = [
  { routeName: "index", labelKey: "tabs.translate", icon: "translate" },
  {
    routeName: "conversation",
    labelKey: "tabs.conversation",
    icon: "conversation",
  },
  { routeName: "dictionary", labelKey: "tabs.dictionary", icon: "dictionary" },
  { routeName: "saved", labelKey: "tabs.saved", icon: "star" },
  { routeName: "settings", labelKey: "tabs.settings", icon: "settings" },
] as const;

const NARROW_WINDOW_WIDTH = 360;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "primary" : "textMuted";
        return (
          <TouchTarget
            key={routeName}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            style={[styles.tab, isNarrow && styles.narrowTab]}
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={icon} color={color} />
            <AppText
              size="caption"
              weight={isSelected ? "medium" : "regular"}
              color={color}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={isNarrow ? styles.narrowLabel : styles.label}
            >
              {t(labelKey)}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  narrowTab: { flexBasis: "auto" },
  label: { fontSize: 12, lineHeight: 20 },
  narrowLabel: { fontSize: 11, lineHeight: 20 },
});

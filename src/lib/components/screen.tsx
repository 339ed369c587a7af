import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ToastHost } from "@/src/lib/components/toast-host";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { getTextDirection } from "@/src/lib/text/direction";
import { SPACING } from "@/src/lib/theme";

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** A tab has no back button, and its tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** The main action or search field. It stays above the keyboard, and toasts appear above it. */
  footer?: ReactNode;
}

export function Screen({
  title,
  isTab = false,
  actions,
  footer,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const direction = getTextDirection(useInterfaceLanguage());

  return (
    <View
      style={[
        styles.fill,
        {
          // A native stack screen does not inherit the layout direction.
          direction,
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: isTab || isKeyboardVisible ? 0 : insets.bottom,
        },
      ]}
    >
      <ScreenHeader title={title} hasBackButton={!isTab} actions={actions} />
      <View style={styles.fill}>
        {children}
        {isFocused && <ToastHost />}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** A screen's scrolling content, with the standard margins and gaps. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/src/lib/components/app-text";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import {
  MIN_TARGET_SIZE,
  MOTION_DURATION_MS,
  RADII,
  SPACING,
} from "@/src/lib/theme";

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 5000;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const toast = useStoreState("toast", (state) => state.toast);
  const { hideToast } = useStoreActions("toast");
  const message = toast ? t(toast.messageKey, { ...toast.values }) : "";

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      hideToast,
      BASE_DURATION_MS +
        message.length * DURATION_PER_CHARACTER_MS +
        (toast.action ? ACTION_DURATION_MS : 0),
    );
    return () => clearTimeout(timer);
  }, [toast, message, hideToast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TouchTarget
          label={t(action.labelKey)}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText color="inversePrimary" weight="medium">
            {t(action.labelKey)}
          </AppText>
        </TouchTarget>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  action: { justifyContent: "center", paddingHorizontal: SPACING.sm },
});

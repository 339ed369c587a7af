import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { StarMark } from "@/src/lib/components/star-mark";
import { SPACING } from "@/src/lib/theme";

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps extends PropsWithChildren {
  message: string;
  detail?: string;
}

/** Fills the free space of a scrolling screen. Its children are the way on, usually one button. */
export function EmptyState({
  message,
  detail,
  children,
}: EmptyStateProps): ReactElement {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <StarMark size={isWindowShort ? 64 : 120} />
      <View style={styles.texts}>
        <AppText size="subtitle" align="center">
          {message}
        </AppText>
        {detail && (
          <AppText color="textMuted" align="center">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: { alignSelf: "stretch", gap: SPACING.sm },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { RADII, SPACING } from "@/src/lib/theme";

interface NoticeProps {
  icon: IconName;
  message: string;
}

/** A full-width message that needs attention. */
export function Notice({ icon, message }: NoticeProps): ReactElement {
  return (
    <Card fill="warningContainer" aria-live="polite" style={styles.notice}>
      <Icon name={icon} color="onWarningContainer" size={18} />
      <AppText size="caption" color="onWarningContainer" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

/** A short label on a result. */
export function Badge({ icon, message }: NoticeProps): ReactElement {
  return (
    <Card fill="warningContainer" style={styles.badge}>
      <Icon name={icon} color="onWarningContainer" size={14} />
      <AppText size="caption" weight="medium" color="onWarningContainer">
        {message}
      </AppText>
    </Card>
  );
}

export function OfflineBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="offline" message={t("offline.badge")} />;
}

/** Shows `message` while the phone has no connection. */
export function OfflineBanner({
  message,
}: Pick<NoticeProps, "message">): ReactElement | null {
  const isOnline = useStoreState("network", (state) => state.isOnline);
  return isOnline ? null : <Notice icon="offline" message={message} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.button,
  },
});

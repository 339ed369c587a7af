import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "@/src/lib/components/app-modal";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { getTextDirection } from "@/src/lib/text/direction";
import { RADII, SPACING } from "@/src/lib/theme";

interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  onClose: () => void;
}

/** A modal message that is open while it is mounted. Its children are its buttons, one a row. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const direction = getTextDirection(useInterfaceLanguage());
  return (
    <AppModal transparent onRequestClose={onClose}>
      <View
        style={[
          styles.scrim,
          {
            direction,
            backgroundColor: colors.scrim,
            paddingVertical: Math.max(insets.top, insets.bottom) + SPACING.lg,
          },
        ]}
      >
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" size="subtitle" weight="bold">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </AppModal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, "children"> {
  confirmLabel: string;
  /** The dialog is locked until this settles, and then closes. */
  onConfirm: () => Promise<unknown>;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  return (
    <Dialog
      {...dialogProps}
      onClose={() => {
        if (!isBusy) onClose();
      }}
    >
      <Button
        variant="destructive"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={() => {
          setIsBusy(true);
          void onConfirm().finally(onClose);
        }}
      />
      <Button
        variant="outlined"
        label={t("common.cancel")}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
});

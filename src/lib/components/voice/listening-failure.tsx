import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/voice/button-row";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { useSystemSettings } from "@/src/lib/hooks/use-system-settings";
import type { CaptureFailure } from "@/src/lib/stores/capture-speech";
import type { ListeningRequest } from "@/src/lib/stores/listening-store";
import { SPACING } from "@/src/lib/theme";

interface ListeningFailureProps {
  request: ListeningRequest;
  failure: CaptureFailure;
}

/** Why nothing was heard, and the ways on. */
export function ListeningFailure({
  request,
  failure,
}: ListeningFailureProps): ReactElement {
  const { t } = useTranslation();
  const { startListening, cancelListening } = useStoreActions("listening");
  const { openAppSettings } = useSystemSettings();
  const { cause } = failure;
  const title = t(`listening.failures.${cause}.title`, {
    language: t(`languages.${request.language}`),
  });
  const detail =
    failure.cause === "server"
      ? t(`errors.${failure.errorCode}`)
      : t(`listening.failures.${failure.cause}.detail`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.container}>
      <View role="alert" style={styles.texts}>
        <AppText role="heading" size="subtitle" weight="bold" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {detail}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant={cause === "languageUnsupported" ? "filled" : "outlined"}
          label={t("listening.typeInstead")}
          onPress={() => {
            cancelListening();
            request.onTypeInstead?.();
          }}
        />
        {cause === "permissionDenied" && (
          <Button
            label={t("listening.openSettings")}
            onPress={() => {
              cancelListening();
              openAppSettings();
            }}
          />
        )}
        {cause !== "permissionDenied" && cause !== "languageUnsupported" && (
          <Button
            label={t("listening.tryAgain")}
            onPress={() => startListening(request)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xl },
  texts: { gap: SPACING.sm },
});

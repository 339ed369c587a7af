import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { AppearanceProvider } from "@/src/lib/components/root/appearance-provider";
import { useServices } from "@/src/lib/hooks/use-services";

interface FailureProps {
  cause: "newerFormat" | "storage" | "crash";
  onRetry: () => void;
}

function FailureMessage({ cause, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        message={t(`failure.${cause}.title`)}
        detail={t(`failure.${cause}.detail`)}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** Replaces the whole app, so it depends on no store. */
export function FailureScreen(props: FailureProps): ReactElement {
  const { hideSplashScreen } = useServices();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  return (
    <AppearanceProvider>
      <FailureMessage {...props} />
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

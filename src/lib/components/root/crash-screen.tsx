import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { FailureScreen } from "@/src/lib/components/root/failure-screen";
import { useServices } from "@/src/lib/hooks/use-services";

export function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return <FailureScreen cause="crash" onRetry={() => void retry()} />;
}

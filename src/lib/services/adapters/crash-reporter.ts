import type * as SentryModule from "@sentry/react-native";

import type { CrashReporter } from "@/src/lib/services/services";

/** Keeps the error types and stack frames. Messages, breadcrumbs and requests can quote users' text. */
export function removeUserText(
  event: SentryModule.ErrorEvent,
): SentryModule.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist } = event;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist },
    debug_meta: event.debug_meta,
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        stacktrace: exception.stacktrace,
      })),
    },
  };
}

export function createCrashReporter(
  dsn: string | undefined,
  loadSentry: () => Promise<
    Pick<typeof SentryModule, "init" | "close" | "captureException">
  > = () => import("@sentry/react-native"),
): CrashReporter {
  let sentry: Awaited<ReturnType<typeof loadSentry>> | null = null;
  let hasConsent = false;

  return {
    isConfigured: Boolean(dsn),
    async setEnabled(isEnabled) {
      hasConsent = isEnabled && Boolean(dsn);
      if (!hasConsent) {
        const activeSentry = sentry;
        sentry = null;
        await activeSentry?.close();
        return;
      }
      const loadedSentry = await loadSentry();
      if (!hasConsent || sentry) return;
      sentry = loadedSentry;
      sentry.init({
        dsn,
        // Native crash reports bypass beforeSend.
        enableNative: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        beforeSend: removeUserText,
      });
    },
    reportError(error) {
      sentry?.captureException(error);
    },
  };
}

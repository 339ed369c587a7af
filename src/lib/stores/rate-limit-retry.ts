import { ApiError } from "@/src/lib/services/translation-api";

export const MAX_RATE_LIMIT_RETRIES = 3;
const DEFAULT_DELAY_SECONDS = 5;
/** The length of the server's rate limit window. */
const MAX_DELAY_SECONDS = 60;

interface RetryOptions {
  signal: AbortSignal;
  onWaitingChange: (isWaiting: boolean) => void;
}

/** Returns null unless `error` is a 429. */
function getRetryDelayMs(error: unknown): number | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code !== "rate_limited" && error.code !== "busy") return null;
  const seconds = error.details.retryAfterSeconds ?? DEFAULT_DELAY_SECONDS;
  return Math.min(seconds, MAX_DELAY_SECONDS) * 1000;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    signal.addEventListener("abort", finishWait);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWait);
      resolve();
    }
  });
}

/** Repeats `sendRequest` after the Retry-After delay of a 429, at most MAX_RATE_LIMIT_RETRIES times. */
export async function retryWhenRateLimited<Response>(
  sendRequest: () => Promise<Response>,
  { signal, onWaitingChange }: RetryOptions,
): Promise<Response> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const delayMs = getRetryDelayMs(error);
      const isLastAttempt = retryCount === MAX_RATE_LIMIT_RETRIES;
      if (delayMs === null || isLastAttempt || signal.aborted) throw error;
      onWaitingChange(true);
      await waitForDelay(delayMs, signal);
      if (signal.aborted) throw error;
      onWaitingChange(false);
    }
  }
}

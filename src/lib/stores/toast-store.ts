import type { ParseKeys } from "i18next";
import { createStore, type StoreApi } from "zustand";

import type { ApiErrorCode } from "@/src/lib/services/translation-api";

export interface Toast {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
  action?: { labelKey: ParseKeys; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  /** Shows the message of `code` with a Retry button. */
  showApiError: (code: ApiErrorCode, onRetry: () => void) => void;
  hideToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    showApiError: (code, onRetry) =>
      set({
        toast: {
          messageKey: `errors.${code}`,
          action: { labelKey: "common.retry", onPress: onRetry },
        },
      }),
    hideToast: () => set({ toast: null }),
  }));
}

import { AppState } from "react-native";

import type { AppLifecycle } from "@/src/lib/services/services";

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports "inactive" under its own permission prompts, where the app is still in use.
      if (state !== "inactive") listener(state === "active");
    });
    return () => {
      subscription.remove();
    };
  },
};

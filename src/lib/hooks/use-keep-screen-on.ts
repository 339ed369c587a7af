import { useEffect } from "react";

import { useServices } from "@/src/lib/hooks/use-services";

/** Stops the screen from locking while the calling component is mounted and `isNeeded`. */
export function useKeepScreenOn(isNeeded = true): void {
  const { keepScreenOn } = useServices();
  useEffect(
    () => (isNeeded ? keepScreenOn() : undefined),
    [isNeeded, keepScreenOn],
  );
}

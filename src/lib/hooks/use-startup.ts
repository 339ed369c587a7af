import { useEffect, useState } from "react";

import { UnsupportedFormatError } from "@/src/lib/data/migrations";
import { useServices } from "@/src/lib/hooks/use-services";
import { createStores, type Stores } from "@/src/lib/stores/create-stores";

export type Startup =
  | { status: "loading" }
  | { status: "ready"; stores: Stores; generation: number }
  | { status: "failed"; cause: "newerFormat" | "storage"; retry: () => void };

/** Opens storage and creates the stores; after "Delete all data", creates new ones. */
export function useStartup(): Startup {
  const services = useServices();
  const [attempt, setAttempt] = useState({ number: 0, followsErase: false });
  const [startup, setStartup] = useState<Startup>({ status: "loading" });

  useEffect(() => {
    const controller = new AbortController();
    const restart = (followsErase: boolean): void =>
      setAttempt({ number: attempt.number + 1, followsErase });

    createStores(services, {
      signal: controller.signal,
      onErased: () => restart(true),
    }).then(
      (stores) => {
        if (controller.signal.aborted) return;
        if (attempt.followsErase) {
          stores.toast.getState().showToast({ messageKey: "erase.done" });
        }
        setStartup({ status: "ready", stores, generation: attempt.number });
      },
      (error: unknown) => {
        setStartup({
          status: "failed",
          cause:
            error instanceof UnsupportedFormatError ? "newerFormat" : "storage",
          retry: () => restart(false),
        });
      },
    );
    return () => controller.abort();
  }, [services, attempt]);

  return startup;
}

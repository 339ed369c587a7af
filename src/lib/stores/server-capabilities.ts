import type { Capabilities } from "@/src/lib/services/translation-api";
import type { StoreContext } from "@/src/lib/stores/store-context";

export type CapabilityCheck = (name: keyof Capabilities) => Promise<boolean>;

/** Asks the server until it confirms a capability. One that cannot be confirmed counts as absent. */
export function createCapabilityCheck({
  services,
  network,
}: StoreContext): CapabilityCheck {
  let capabilities: Capabilities | undefined;
  return async (name) => {
    if (!capabilities?.[name] && network.getState().isOnline) {
      capabilities = await services.api
        .getCapabilities()
        .catch(() => capabilities);
    }
    return capabilities?.[name] ?? false;
  };
}

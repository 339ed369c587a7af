import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "@/src/lib/services/services";

export function createConnectivity(): Connectivity {
  // The default reachability probe requests a Google address. Without it, only isConnected is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        listener(state.isConnected !== false);
      }),
  };
}

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { ServicesContext } from "@/src/lib/hooks/use-services";
import type { Services } from "@/src/lib/services/services";

const routes = require.context("./app");

/** Starts the app on `services`. Every entry point calls it once. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}

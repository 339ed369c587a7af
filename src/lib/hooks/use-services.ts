import { createContext, useContext } from "react";

import type { Services } from "@/src/lib/services/services";

/** An entry point provides the device's services or their stand-ins. */
export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext");
  return services;
}

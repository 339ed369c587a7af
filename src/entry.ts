import { createDeviceServices } from "@/src/lib/services/adapters/device-services";
import { requireHttpsUrl } from "@/src/lib/services/api-url";
import { registerApp } from "@/src/register-app";

registerApp(
  createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL)),
);

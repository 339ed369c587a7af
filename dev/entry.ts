/* eslint-disable @typescript-eslint/no-require-imports -- Each side's modules throw when imported on the other platform. */
import "@expo/metro-runtime";

import { NativeModules, Platform } from "react-native";

import type * as BrowserServices from "@/dev/browser/browser-services";
import type * as DeviceServices from "@/src/lib/services/adapters/device-services";
import type { Services } from "@/src/lib/services/services";
import { registerApp } from "@/src/register-app";

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? "8080";

/** The server runs on the host that served the bundle, so a phone on the same network needs no setting. */
function getApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${API_PORT}`;
}

function createDevServices(): Services {
  if (Platform.OS === "web") {
    const { createBrowserServices } =
      require("@/dev/browser/browser-services") as typeof BrowserServices;
    return createBrowserServices(getApiUrl(location.href));
  }
  const { createDeviceServices } =
    require("@/src/lib/services/adapters/device-services") as typeof DeviceServices;
  const sourceCode = NativeModules.SourceCode as {
    getConstants(): { scriptURL: string };
  };
  return createDeviceServices(getApiUrl(sourceCode.getConstants().scriptURL));
}

registerApp(createDevServices());

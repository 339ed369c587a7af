import type { ConfigContext, ExpoConfig } from "expo/config";

const DEVELOPMENT_SUFFIX = ".dev";

/** APP_VARIANT=development builds an app that installs beside the release and may use http. */
export default function createConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const { name, android, ios } = config;

  if (process.env.APP_VARIANT === "development") {
    return {
      ...config,
      name: `${name} Dev`,
      android: { ...android, package: android?.package + DEVELOPMENT_SUFFIX },
      ios: {
        ...ios,
        bundleIdentifier: ios?.bundleIdentifier + DEVELOPMENT_SUFFIX,
      },
    };
  }

  return {
    ...config,
    android: {
      ...android,
      blockedPermissions: [
        ...(android?.blockedPermissions ?? []),
        // Only the development menu draws over other apps.
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    ios: {
      ...ios,
      infoPlist: {
        ...ios?.infoPlist,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: false,
        },
      },
    },
  };
}

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const modulePathIgnorePatterns = ["<rootDir>/dev/package.json"];

/** Screen and adapter tests run once for each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/{src,tests}/**/*.test.tsx",
      "<rootDir>/src/lib/services/adapters/**/*.test.ts",
    ],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro bundles the source. In the compiled build, Babel does not recognize the worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // The first screen test on a cold transform cache takes about a minute.
  testTimeout: 180_000,
  projects: [
    {
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,dev,scripts,tests}/**/*.test.ts"],
      testPathIgnorePatterns: ["/src/lib/services/adapters/", "/tests/e2e/"],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};

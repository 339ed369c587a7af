import "react-native-gesture-handler/jestSetup";

import { AccessibilityInfo } from "react-native";

jest.mock("react-native-keyboard-controller", (): unknown =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.mock("@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1,
}));

// expo-router's testing library installs this mock, which lacks what the real bottom sheet needs.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = jest.requireActual<typeof import("react")>("react");

  function createSharedValue<Value>(initialValue: Value): object {
    const shared = {
      value: initialValue,
      get: (): Value => shared.value,
      set(next: Value | ((current: Value) => Value)): void {
        shared.value = next instanceof Function ? next(shared.value) : next;
      },
      modify(update: (current: Value) => Value): void {
        shared.set(update);
      },
    };
    return shared;
  }

  return {
    ...jest.requireActual<object>("react-native-reanimated/mock"),
    makeMutable: createSharedValue,
    useSharedValue: (value: unknown) =>
      useState(() => createSharedValue(value))[0],
    useReducedMotion: () => false,
  };
});

jest.mock("react-native-reanimated", (): unknown =>
  jest.requireMock("react-native-reanimated/mock"),
);

beforeEach(() => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  for (const method of ["warn", "error"] as const) {
    jest.spyOn(console, method).mockClear();
  }
});

// A warning from React or a library is a defect, so it fails the test that caused it.
afterEach(() => {
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});

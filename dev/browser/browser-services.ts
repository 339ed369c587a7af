import { Dimensions } from "react-native";

import { browserFiles, browserShareSheet } from "@/dev/browser/browser-files";
import {
  createFakeServices,
  type FakeServices,
} from "@/dev/fakes/fake-services";
import { asyncStorage } from "@/src/lib/services/adapters/async-storage";
import { clipboard } from "@/src/lib/services/adapters/clipboard";
import { createHttpApi } from "@/src/lib/services/adapters/http-api";
import type { Services } from "@/src/lib/services/services";

declare global {
  /** Set by browser automation before the app starts. */
  var automation: { apiUrl: string; fontScale: number } | undefined;
  /** The stand-ins for the microphone, voices, picker and share sheet, for the console and for automation. */
  var fakes: FakeServices;
}

/** Makes the browser's text fields behave like a phone's: no focus ring, and a height that follows the text. */
const PREVIEW_STYLES =
  "input, textarea { outline: none } textarea { field-sizing: content }";

export function createBrowserServices(defaultApiUrl: string): Services {
  document.head.insertAdjacentHTML(
    "beforeend",
    `<style>${PREVIEW_STYLES}</style>`,
  );
  Dimensions.get("window").fontScale = globalThis.automation?.fontScale ?? 1;
  const fakes = createFakeServices();
  globalThis.fakes = fakes;
  for (const eventName of ["online", "offline"]) {
    addEventListener(eventName, () =>
      fakes.connectivity.setValue(navigator.onLine),
    );
  }

  return {
    ...fakes,
    ...(globalThis.automation
      ? {}
      : { files: browserFiles, shareSheet: browserShareSheet }),
    api: createHttpApi(globalThis.automation?.apiUrl ?? defaultApiUrl),
    storage: asyncStorage,
    clipboard,
    getDeviceLanguage: () =>
      navigator.language.startsWith("fa") ? "fa" : "en",
  };
}

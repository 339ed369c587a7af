import { FakeApi } from "@/dev/fakes/fake-api";
import {
  FakeClipboard,
  FakeCrashReporter,
  FakeDeviceState,
  FakeFileAccess,
  FakeIncomingShares,
  FakeShareSheet,
} from "@/dev/fakes/fake-device";
import { FakeStorage } from "@/dev/fakes/fake-storage";
import {
  createFakeVoiceServices,
  type FakeVoiceServices,
} from "@/dev/fakes/fake-voice-services";
import type { Services } from "@/src/lib/services/services";

export type FakeServices = Services &
  FakeVoiceServices & {
    api: FakeApi;
    storage: FakeStorage;
    connectivity: FakeDeviceState;
    lifecycle: FakeDeviceState;
    clipboard: FakeClipboard;
    shareSheet: FakeShareSheet;
    incomingShares: FakeIncomingShares;
    files: FakeFileAccess;
    crashReporter: FakeCrashReporter;
  };

/** A polynomial hash: short and stable, which is all that a stand-in needs. */
function hashText(text: string): Promise<string> {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 131 + text.charCodeAt(index)) % 68_719_476_731;
  }
  return Promise.resolve(`${text.length}-${hash.toString(16)}`);
}

export function createFakeServices(): FakeServices {
  return {
    ...createFakeVoiceServices(),
    api: new FakeApi(),
    storage: new FakeStorage(),
    connectivity: new FakeDeviceState(),
    lifecycle: new FakeDeviceState(),
    clipboard: new FakeClipboard(),
    shareSheet: new FakeShareSheet(),
    incomingShares: new FakeIncomingShares(),
    files: new FakeFileAccess(),
    crashReporter: new FakeCrashReporter(),
    createId: () => Math.random().toString(16).slice(2),
    hashText,
    getCurrentTime: () => new Date(),
    getDeviceLanguage: () => "en",
    applyNativeTheme: () => undefined,
    playHaptic: () => undefined,
    keepScreenOn: () => () => undefined,
    hideSplashScreen: () => undefined,
  };
}

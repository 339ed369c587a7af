import type { TranslationApi } from "@/src/lib/services/translation-api";
import type { VoiceServices } from "@/src/lib/services/voice-services";
import type { Language } from "@/src/lib/text/language";

export type Unsubscribe = () => void;

export type KeyValuePair = readonly [key: string, value: string];

/** `setMany` and `removeMany` are not atomic: a failure may leave any subset applied. */
export interface KeyValueStorage {
  getKeys(): Promise<readonly string[]>;
  /** Omits absent keys. */
  getMany(keys: readonly string[]): Promise<KeyValuePair[]>;
  setMany(pairs: readonly KeyValuePair[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface IncomingShares {
  /** Returns the text that another app shared, once; later calls return null. */
  takeSharedText(): string | null;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileAccess {
  /** Resolves to null when the user cancels. */
  pickFile(mimeType: string): Promise<PickedFile | null>;
  /** Deletes picked, exported and recorded files from the app's cache. */
  deleteCachedFiles(): Promise<void>;
}

export interface CrashReporter {
  /** False when the build has no DSN. */
  readonly isConfigured: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Does nothing while reporting is disabled. */
  reportError(error: unknown): void;
}

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Services extends VoiceServices {
  api: TranslationApi;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  incomingShares: IncomingShares;
  files: FileAccess;
  crashReporter: CrashReporter;
  createId: () => string;
  hashText: (text: string) => Promise<string>;
  getCurrentTime: () => Date;
  getDeviceLanguage: () => Language;
  /** Makes the keyboard, the system bars and native dialogs follow the app's theme. */
  applyNativeTheme: (theme: "system" | "light" | "dark") => void;
  playHaptic: () => void;
  /** Stops the screen from locking until the returned function is called. */
  keepScreenOn: () => Unsubscribe;
  hideSplashScreen: () => void;
}

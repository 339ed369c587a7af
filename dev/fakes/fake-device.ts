import type {
  Clipboard,
  CrashReporter,
  FileAccess,
  IncomingShares,
  OutgoingFile,
  PickedFile,
  ShareSheet,
  Unsubscribe,
} from "@/src/lib/services/services";

/** A boolean state of the device, such as being online or in the foreground. */
export class FakeDeviceState {
  private readonly listeners = new Set<(value: boolean) => void>();
  private value = true;

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value: boolean): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}

export class FakeClipboard implements Clipboard {
  text = "";

  readText(): Promise<string> {
    return Promise.resolve(this.text);
  }

  writeText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: OutgoingFile[] = [];

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}

export class FakeIncomingShares implements IncomingShares {
  pendingText: string | null = null;

  takeSharedText(): string | null {
    const text = this.pendingText;
    this.pendingText = null;
    return text;
  }
}

export class FakeFileAccess implements FileAccess {
  /** What the picker returns; null models a cancelled picker. */
  pickedFile: PickedFile | null = null;
  hasCachedFiles = false;

  setPickedFile(name: string, content: string | Uint8Array): void {
    const bytes =
      typeof content === "string" ? new TextEncoder().encode(content) : content;
    this.pickedFile = {
      name,
      sizeBytes: bytes.length,
      readBytes: () => Promise.resolve(bytes),
    };
  }

  pickFile(): Promise<PickedFile | null> {
    this.hasCachedFiles ||= this.pickedFile !== null;
    return Promise.resolve(this.pickedFile);
  }

  deleteCachedFiles(): Promise<void> {
    this.hasCachedFiles = false;
    return Promise.resolve();
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly reportedErrors: unknown[] = [];
  isConfigured = true;
  isEnabled = false;

  setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
    return Promise.resolve();
  }

  reportError(error: unknown): void {
    if (this.isEnabled) this.reportedErrors.push(error);
  }
}

type Listener = (payload: never) => void;

/** The event side of a native module or shared object, for adapter tests to replay a platform's events. */
export class NativeEvents {
  private readonly listeners = new Map<Listener, string>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  addListener(name: string, listener: Listener): { remove: () => void } {
    this.listeners.set(listener, name);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(name: string, payload?: object): void {
    for (const [listener, listenedName] of [...this.listeners]) {
      if (listenedName === name) listener(payload as never);
    }
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}

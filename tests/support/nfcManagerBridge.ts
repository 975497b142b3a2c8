/** One-way latency between JavaScript and the native module, in fake-timer milliseconds. */
const BRIDGE_LATENCY_MS = 1;

const EVENT_NAMES = [
  'onDiscoverTag',
  'onDiscoverBackgroundTag',
  'onSessionClosed',
  'onStateChanged',
];

export type NativeCallback = (error?: string | null, ...results: unknown[]) => void;

export interface NativeTag {
  supportsIsoDep: boolean;
  /** Returns the response APDU, or null to leave the command unanswered. */
  processApdu(commandApdu: number[]): number[] | null;
}

/** By default the tag answers with the command followed by status word 9000. */
export function createTag(overrides: Partial<NativeTag> = {}): NativeTag {
  return { supportsIsoDep: true, processApdu: (apdu) => [...apdu, 0x90, 0x00], ...overrides };
}

/**
 * Builds the TurboModule that react-native-nfc-manager's JavaScript calls. Calls run in order on
 * one queue, and callbacks and events reach JavaScript asynchronously, in the order of emission.
 */
export function createNativeBridge() {
  const turboModule: Record<string, unknown> = { addListener() {}, removeListeners() {} };
  const eventListeners = new Map<string, (payload: unknown) => void>();
  const calls: { name: string; args: unknown[] }[] = [];
  const injectedErrors = new Map<string, string>();
  const afterCallHooks = new Map<string, () => void>();
  let callQueue: Promise<unknown> = Promise.resolve();

  for (const eventName of EVENT_NAMES) {
    turboModule[eventName] = (listener) => {
      eventListeners.set(eventName, listener);
      return { remove: () => eventListeners.delete(eventName) };
    };
  }

  function takeEntry<Value>(entries: Map<string, Value>, name: string) {
    const value = entries.get(name);
    entries.delete(name);
    return value;
  }

  /** A method that returns a promise blocks the queue until the promise settles. */
  function defineMethod(name: string, method: (...args: any[]) => unknown) {
    async function runCall(args: unknown[], callback: NativeCallback) {
      const injectedError = takeEntry(injectedErrors, name);
      if (injectedError === undefined) {
        await method(...args, callback);
      } else {
        callback(injectedError);
      }
      takeEntry(afterCallHooks, name)?.();
    }

    turboModule[name] = (...argsAndCallback) => {
      const args = JSON.parse(JSON.stringify(argsAndCallback.slice(0, -1)));
      const callback: NativeCallback = (...results) => {
        setTimeout(() => argsAndCallback.at(-1)(...results), BRIDGE_LATENCY_MS);
      };
      calls.push({ name, args });
      setTimeout(() => {
        callQueue = callQueue.then(() => runCall(args, callback));
      }, BRIDGE_LATENCY_MS);
    };
  }

  return {
    turboModule,
    defineMethods(methods: Record<string, (...args: any[]) => unknown>) {
      Object.entries(methods).forEach(([name, method]) => defineMethod(name, method));
    },
    emitEvent(eventName: string, payload: unknown) {
      setTimeout(() => eventListeners.get(eventName)?.(payload), BRIDGE_LATENCY_MS);
    },
    getCallArguments: (name: string) =>
      calls.filter((call) => call.name === name).map((call) => call.args),
    failNextCall: (name: string, nativeError: string) => injectedErrors.set(name, nativeError),
    /** Calls `hook` on the native side, before JavaScript receives the result of the call. */
    runAfterNextCall: (name: string, hook: () => void) => afterCallHooks.set(name, hook),
  };
}

export type NativeBridge = ReturnType<typeof createNativeBridge>;

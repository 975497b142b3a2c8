import type { NfcTransport, OpenConnectionOptions } from '@/types/keyTransport';
import { createListenerSet } from '@/utils/listenerSet';

import { createAndroidPhone } from './nfcManagerAndroid';
import { createNativeBridge, createTag } from './nfcManagerBridge';
import { createIosPhone } from './nfcManagerIos';

const PHONE_FACTORIES = { android: createAndroidPhone, ios: createIosPhone };
type PhoneFactories = typeof PHONE_FACTORIES;

export const COMMAND_APDU = Uint8Array.of(0x00, 0xa1, 0x00, 0x00);
export const EXCHANGE_TIMEOUT_MS = 5000;

/** Advances the fake timers far enough for a series of native calls to complete. */
export function flushNativeCalls() {
  return jest.advanceTimersByTimeAsync(50);
}

/** Exposes the state of `promise` synchronously. */
export function trackPromise<Value>(promise: Promise<Value>) {
  const outcome: { status: string; value?: Value; error?: any } = { status: 'pending' };
  promise.then(
    (value) => Object.assign(outcome, { status: 'fulfilled', value }),
    (error) => Object.assign(outcome, { status: 'rejected', error }),
  );
  return outcome;
}

/** Returns the state of `promise` after pending native calls complete. */
export async function getOutcome<Value>(promise: Promise<Value>) {
  const outcome = trackPromise(promise);
  await flushNativeCalls();
  return outcome;
}

/**
 * Creates the NFC transport on the library's real JavaScript, over a stand-in native module.
 * The library selects its platform at import, so each call starts a new module registry.
 */
export async function setUpNfcTransport<Platform extends keyof PhoneFactories>(
  platform: Platform,
  phoneOptions?: Parameters<PhoneFactories[Platform]>[1],
) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.resetModules();

  const bridge = createNativeBridge();
  const phone = PHONE_FACTORIES[platform](bridge, phoneOptions) as ReturnType<
    PhoneFactories[Platform]
  >;
  const linking = { openSettings: jest.fn(), sendIntent: jest.fn() };
  globalThis.RN$Bridgeless = true;
  jest.doMock('react-native', () => ({
    Linking: linking,
    Platform: { OS: platform },
    TurboModuleRegistry: { get: () => bridge.turboModule },
  }));

  const foregroundListeners = createListenerSet<boolean>();
  const { createNfcTransport } = jest.requireActual('@/transports/nfc/nfcTransport');
  const transport: NfcTransport = createNfcTransport({
    subscribeToForeground: foregroundListeners.subscribe,
  });
  await flushNativeCalls();

  async function requestConnection(options?: OpenConnectionOptions) {
    const abortController = new AbortController();
    const request = await getOutcome(transport.openConnection(abortController.signal, options));
    return Object.assign(request, { abort: () => abortController.abort() });
  }

  async function presentTag(tag = createTag()) {
    phone.presentTag(tag);
    await flushNativeCalls();
  }

  return {
    bridge,
    linking,
    phone,
    transport,
    presentTag,
    requestConnection,
    async connectToTag(tag = createTag()) {
      const request = await requestConnection();
      await presentTag(tag);
      return request.value;
    },
    async enterForeground() {
      foregroundListeners.notifyListeners(true);
      await flushNativeCalls();
    },
  };
}

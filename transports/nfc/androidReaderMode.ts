import NfcManager, { NfcAdapter, NfcEvents, type TagEvent } from 'react-native-nfc-manager';

import type { AppLifecycle } from '@/types/appServices';
import type { Unsubscribe } from '@/types/subscription';
import { createListenerSet } from '@/utils/listenerSet';

const ISO_DEP_TECH_TYPE = 'android.nfc.tech.IsoDep';

/** Reader mode, unlike the library's default foreground dispatch, never pauses the activity. */
const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  // The NDEF check is skipped because a YubiKey's NDEF record carries a Yubico OTP.
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  // Presence check interval in ms. Until a check fails, a removed key still accepts `connect`.
  readerModeDelay: 50,
};

export interface DiscoveredTag {
  supportsIsoDep: boolean;
}

export interface ReaderMode {
  subscribeToDiscovery(listener: (tag: DiscoveredTag) => void): Unsubscribe;
  subscribeToAdapterState(listener: (state: string) => void): Unsubscribe;
}

async function enableReaderMode(): Promise<void> {
  try {
    // Registers the receiver of adapter state events. A repeated call has no further effect.
    await NfcManager.start();
    await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
  } catch {
    // Either the phone has no NFC, which `getAvailability` reports, or no activity exists yet, in
    // which case the next foreground event repeats this call.
  }
}

/**
 * Keeps reader mode on whenever the app is in the foreground. It is never unregistered: Android
 * would rediscover a key that is still on the phone and open its NDEF URL in the browser.
 */
export function startReaderMode(lifecycle: AppLifecycle): ReaderMode {
  const discoveryListeners = createListenerSet<DiscoveredTag>();
  const adapterStateListeners = createListenerSet<string>();

  NfcManager.setEventListener(NfcEvents.DiscoverTag, ({ techTypes = [] }: TagEvent) => {
    discoveryListeners.notifyListeners({ supportsIsoDep: techTypes.includes(ISO_DEP_TECH_TYPE) });
  });
  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }: { state: string }) => {
    if (state === 'on') {
      void enableReaderMode();
    }
    adapterStateListeners.notifyListeners(state);
  });
  // Activity destruction drops the registration and the receiver, even when JavaScript survives.
  lifecycle.subscribeToForeground((isInForeground) => {
    if (isInForeground) {
      void enableReaderMode();
    }
  });
  void enableReaderMode();

  return {
    subscribeToDiscovery: discoveryListeners.subscribe,
    subscribeToAdapterState: adapterStateListeners.subscribe,
  };
}

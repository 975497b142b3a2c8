import { Platform } from 'react-native';

import type { AppLifecycle } from '@/types/appServices';
import type { NfcTransport } from '@/types/keyTransport';

import { createAndroidNfcTransport } from './androidNfcTransport';
import { createIosNfcTransport } from './iosNfcTransport';

/** Call once per process: react-native-nfc-manager keeps a single listener per event. */
export function createNfcTransport(lifecycle: AppLifecycle): NfcTransport {
  return Platform.OS === 'ios' ? createIosNfcTransport() : createAndroidNfcTransport(lifecycle);
}

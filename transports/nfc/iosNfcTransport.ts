import { Linking } from 'react-native';

import type { NfcTransport } from '@/types/keyTransport';

import { createIosSessionDriver } from './iosSessionDriver';
import { getNfcAvailability } from './nfcAvailability';
import { createNfcConnector } from './nfcConnector';

/** iOS polls for tags only under its system sheet, so there is no key-presented event. */
export function createIosNfcTransport(): NfcTransport {
  const connector = createNfcConnector(createIosSessionDriver());

  return {
    getAvailability: getNfcAvailability,
    openConnection: connector.openConnection,
    openSystemSettings: () => Linking.openSettings(),
    // iOS has no NFC switch, so availability never changes.
    subscribeToAvailability: () => () => {},
  };
}

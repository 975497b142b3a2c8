import { Linking } from 'react-native';
import NfcManager from 'react-native-nfc-manager';

import type { AppLifecycle } from '@/types/appServices';
import type { NfcTransport } from '@/types/keyTransport';

import { startReaderMode } from './androidReaderMode';
import { createAndroidSessionDriver } from './androidSessionDriver';
import { getNfcAvailability } from './nfcAvailability';
import { createNfcConnector } from './nfcConnector';

async function openSystemSettings(): Promise<void> {
  const hasOpenedNfcSettings = await NfcManager.goToNfcSetting();
  if (!hasOpenedNfcSettings) {
    await Linking.sendIntent('android.settings.SETTINGS');
  }
}

export function createAndroidNfcTransport(lifecycle: AppLifecycle): NfcTransport {
  const readerMode = startReaderMode(lifecycle);
  const connector = createNfcConnector(createAndroidSessionDriver(readerMode));

  return {
    getAvailability: getNfcAvailability,
    openConnection: connector.openConnection,
    openSystemSettings,

    subscribeToAvailability(listener) {
      const unsubscribeFromAdapter = readerMode.subscribeToAdapterState(() => listener());
      // No adapter state event arrives while the activity is destroyed.
      const unsubscribeFromForeground = lifecycle.subscribeToForeground((isInForeground) => {
        if (isInForeground) {
          listener();
        }
      });
      return () => {
        unsubscribeFromAdapter();
        unsubscribeFromForeground();
      };
    },

    subscribeToKeyPresented(listener) {
      return readerMode.subscribeToDiscovery((tag) => {
        if (tag.supportsIsoDep && connector.isIdle()) {
          listener();
        }
      });
    },
  };
}

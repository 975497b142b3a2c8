// Hermes has no crypto.getRandomValues, which the password unlock needs.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, AppState } from 'react-native';

import { createNfcTransport } from '@/transports/nfc/nfcTransport';
import { createReaderTransport } from '@/transports/reader/readerTransport';
import type { AppServices } from '@/types/appServices';

import { createAppLifecycle } from './appLifecycle';
import { createCameraService } from './camera';
import { clipboardService } from './clipboard';
import { clockService } from './clock';
import { hapticsService } from './haptics';
import { createSettingsStorage } from './settingsStorage';

export function createNativeServices(): AppServices {
  const lifecycle = createAppLifecycle(AppState);
  return {
    transports: { nfc: createNfcTransport(lifecycle), reader: createReaderTransport(lifecycle) },
    appearance: {
      setThemePreference: (preference) =>
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    },
    camera: createCameraService(lifecycle),
    clipboard: clipboardService,
    clock: clockService,
    haptics: hapticsService,
    lifecycle,
    settingsStorage: createSettingsStorage(AsyncStorage),
  };
}

import { createAppLifecycle } from '@/services/appLifecycle';
import { createSettingsStorage, type KeyValueStorage } from '@/services/settingsStorage';
import { createUsbReaderTransport } from '@/transports/reader/usbReaderTransport';
import type { AppServices, ClockStatus } from '@/types/appServices';

import { FakeKey, type FakeKeyOptions } from '../fakeKey';
import type { FakeOathApplet } from '../fakeOathApplet';
import { SAMPLE_KEYS } from '../sampleKeys';
import { SimulatedUsbReader } from '../simulatedUsbReader';
import { FakeAppState } from './fakeAppState';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createTimedClipboard, type SystemClipboard } from './timedClipboard';

export const ACCURATE_CLOCK: ClockStatus = { offsetMs: 0, isAutomaticTimeEnabled: true };

interface StandInOptions {
  storage: KeyValueStorage;
  systemClipboard: SystemClipboard;
  applet?: FakeOathApplet;
  keyOptions?: FakeKeyOptions;
}

/** The services of the preview and the screen tests, with the controls behind them. */
export interface StandIns {
  services: AppServices;
  key: FakeKey;
  reader: SimulatedUsbReader;
  camera: FakeCamera;
  appState: FakeAppState;
  /** Makes `applet` the key that both NFC and the reader reach. */
  setApplet(applet: FakeOathApplet): void;
  /** The app reads the status when it next returns to the foreground. */
  setClockStatus(status: ClockStatus): void;
  /** Sends the app to the background and brings it back. */
  simulateBackgroundCycle(): void;
}

export function createStandIns({
  storage,
  systemClipboard,
  applet = SAMPLE_KEYS.sample(),
  keyOptions,
}: StandInOptions): StandIns {
  const appState = new FakeAppState();
  const lifecycle = createAppLifecycle(appState);
  const key = new FakeKey(applet, keyOptions);
  const reader = new SimulatedUsbReader(applet);
  const camera = createFakeCamera(simulateBackgroundCycle);
  let clockStatus = ACCURATE_CLOCK;

  function simulateBackgroundCycle(): void {
    appState.setState('background');
    setTimeout(() => appState.setState('active'), 100);
  }

  return {
    key,
    reader,
    camera,
    appState,
    simulateBackgroundCycle,
    setApplet(newApplet) {
      key.setApplet(newApplet);
      reader.setApplet(newApplet);
    },
    setClockStatus(status) {
      clockStatus = status;
    },
    services: {
      transports: { nfc: key, reader: createUsbReaderTransport(reader, lifecycle) },
      // A browser has no system dialogs to theme and nothing to vibrate.
      appearance: { setThemePreference: () => undefined },
      haptics: { playHaptic: () => undefined },
      camera,
      clipboard: createTimedClipboard(systemClipboard),
      clock: {
        getClockStatus: () => clockStatus,
        async openDateSettings() {
          clockStatus = ACCURATE_CLOCK;
          simulateBackgroundCycle();
        },
      },
      lifecycle,
      settingsStorage: createSettingsStorage(storage),
    },
  };
}

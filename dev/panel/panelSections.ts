import type { ClockStatus } from '@/types/appServices';

import type { FakeOathApplet } from '../fakeOathApplet';
import { SAMPLE_KEYS, SAMPLE_PASSWORD, type SampleKeyName } from '../sampleKeys';
import { SAMPLE_LINKS } from '../sampleLinks';
import { ACCURATE_CLOCK, type StandIns } from '../standIns/createStandIns';

export interface PanelSection {
  title: string;
  note?: string;
  /** A choice marks its last pressed control, so it suits only state that the app cannot change. */
  kind: 'actions' | 'choice';
  controls: Record<string, () => void>;
}

const MINUTE_MS = 60_000;

export function createPanelSections(standIns: StandIns): PanelSection[] {
  const { key, reader, camera } = standIns;
  // Each key keeps its accounts while another one is in use.
  const appletByName = new Map<SampleKeyName, FakeOathApplet>([['sample', key.applet]]);

  function selectKey(name: SampleKeyName): void {
    const applet = appletByName.get(name) ?? SAMPLE_KEYS[name]();
    appletByName.set(name, applet);
    standIns.setApplet(applet);
  }

  function loseKeyAt(exchangeIndex: number): void {
    key.loseTagAt({ exchangeIndex, timing: 'after' });
    reader.loseKeyAt({ exchangeIndex, timing: 'after' });
  }

  function changeClock(status: ClockStatus): void {
    standIns.setClockStatus(status);
    standIns.simulateBackgroundCycle();
  }

  return [
    {
      title: 'Key',
      kind: 'actions',
      controls: {
        'Press button': () => key.pressButton(),
        'Present key': () => {
          reader.presentKey();
          key.presentKey();
        },
        'Remove key': () => {
          key.removeKey();
          reader.removeKey();
        },
        'Lose at 2nd command': () => loseKeyAt(1),
        'Lose at 3rd command': () => loseKeyAt(2),
      },
    },
    {
      title: 'App',
      kind: 'actions',
      controls: { 'Background and return': standIns.simulateBackgroundCycle },
    },
    {
      title: 'When the app asks for a key over NFC',
      kind: 'choice',
      controls: {
        'Presents itself': () => key.setAutoPresent(true),
        Withheld: () => {
          key.removeKey();
          key.setAutoPresent(false);
        },
      },
    },
    {
      title: 'Which key',
      note: `The password of the locked keys is "${SAMPLE_PASSWORD}".`,
      kind: 'choice',
      controls: {
        Sample: () => selectKey('sample'),
        Empty: () => selectKey('empty'),
        Full: () => selectKey('full'),
        Locked: () => selectKey('locked'),
        'Locked, no retry count': () => selectKey('lockedYubiKey'),
        Second: () => selectKey('second'),
        'Tap is the touch': () => selectKey('nfcTap'),
        NEO: () => selectKey('neo'),
        Unsupported: () => selectKey('unsupported'),
      },
    },
    {
      title: 'Show the camera a QR code',
      note: 'Open Scan QR first.',
      kind: 'actions',
      controls: {
        'TOTP code': () => camera.showCode(SAMPLE_LINKS.totp),
        'HOTP code': () => camera.showCode(SAMPLE_LINKS.hotp),
        'Duplicate code': () => camera.showCode(SAMPLE_LINKS.duplicate),
        'Long name code': () => camera.showCode(SAMPLE_LINKS.longName),
        '7-digit code': () => camera.showCode(SAMPLE_LINKS.sevenDigits),
        'Website code': () => camera.showCode(SAMPLE_LINKS.website),
      },
    },
    {
      title: 'Camera',
      kind: 'actions',
      controls: {
        'Camera works': () => camera.setMode('working'),
        'Camera denied': () => camera.setMode('denied'),
        'No camera': () => camera.setMode('absent'),
      },
    },
    {
      title: 'NFC',
      kind: 'actions',
      controls: {
        'NFC on': () => key.setAvailability('available'),
        'NFC off': () => key.setAvailability('disabled'),
        'No NFC': () => key.setAvailability('absent'),
      },
    },
    {
      title: 'Card reader',
      kind: 'choice',
      controls: {
        'No reader': () => reader.detachReader(),
        'USB-C key': () => reader.attachReader('yubiKey'),
        ACR122U: () => reader.attachReader('acr122u'),
        'Unsupported reader': () => reader.attachReader('tpdu'),
      },
    },
    {
      title: 'USB permission dialog',
      kind: 'choice',
      controls: {
        'USB allowed': () => reader.setPermissionGranted(true),
        'USB refused': () => reader.setPermissionGranted(false),
      },
    },
    {
      title: 'Clock',
      kind: 'actions',
      controls: {
        Accurate: () => changeClock(ACCURATE_CLOCK),
        '7 minutes fast': () =>
          changeClock({ offsetMs: 7 * MINUTE_MS, isAutomaticTimeEnabled: false }),
        'Automatic time off': () => changeClock({ offsetMs: null, isAutomaticTimeEnabled: false }),
      },
    },
  ];
}

import NfcManager, { NfcTech } from 'react-native-nfc-manager';

import { KeyError } from '@/oath/keyError';
import type { TransportAvailability } from '@/types/keyTransport';

export async function getNfcAvailability(): Promise<TransportAvailability> {
  // Android rejects `isSupported` while no activity exists, which says nothing about the hardware.
  const isSupported = await NfcManager.isSupported(NfcTech.IsoDep).catch(() => true);
  if (!isSupported) {
    return 'absent';
  }
  const isEnabled = await NfcManager.isEnabled().catch(() => false);
  return isEnabled ? 'available' : 'disabled';
}

export async function assertNfcAvailable(): Promise<void> {
  const availability = await getNfcAvailability();
  if (availability !== 'available') {
    const code = availability === 'absent' ? 'nfcUnavailable' : 'nfcDisabled';
    throw new KeyError(code, `NFC availability is "${availability}".`);
  }
}

import { useCodeList } from '@/contexts/CodeListContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTransportAvailability } from '@/contexts/TransportAvailabilityContext';
import type { TransportKind } from '@/types/keyTransport';

/** An attached reader is used when it is preferred, gave the listed codes, or NFC is unusable. */
export function useDefaultTransport(): TransportKind {
  const availability = useTransportAvailability();
  const { settings } = useSettings();
  const { codeList } = useCodeList();
  const isReaderPreferred = settings.transport === 'reader' || codeList?.transport === 'reader';
  return availability.reader === 'available' &&
    (isReaderPreferred || availability.nfc !== 'available')
    ? 'reader'
    : 'nfc';
}

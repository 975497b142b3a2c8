import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { TransportKind } from '@/types/keyTransport';

import { useCodeList } from './CodeListContext';
import { useSettings } from './SettingsContext';
import { useTransportAvailability } from './TransportAvailabilityContext';

const DefaultTransportContext = createContext<TransportKind | null>(null);

/**
 * Chooses the transport for reading and saving. An attached reader is used when it is preferred,
 * when NFC is unusable, or when it gave the listed codes and the preference has not changed since.
 */
export function DefaultTransportProvider({ children }: PropsWithChildren): ReactElement {
  const availability = useTransportAvailability();
  const preference = useSettings().settings.transport;
  const isListFromReader = useCodeList().codeList?.transport === 'reader';
  const [preferenceAtRead, setPreferenceAtRead] = useState(preference);
  if (!isListFromReader && preferenceAtRead !== preference) setPreferenceAtRead(preference);

  const isReaderChosen =
    preference === 'reader' || (isListFromReader && preference === preferenceAtRead);
  const usesReader =
    availability.reader === 'available' && (isReaderChosen || availability.nfc !== 'available');

  return (
    <DefaultTransportContext value={usesReader ? 'reader' : 'nfc'}>
      {children}
    </DefaultTransportContext>
  );
}

export function useDefaultTransport(): TransportKind {
  return useRequiredContext(DefaultTransportContext, 'DefaultTransportProvider');
}

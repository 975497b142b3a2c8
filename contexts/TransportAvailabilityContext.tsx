import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useIsInForeground } from '@/hooks/useForeground';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { KeyTransport, TransportAvailability, TransportKind } from '@/types/keyTransport';

import { useServices } from './ServicesContext';

type AvailabilityByTransport = Record<TransportKind, TransportAvailability>;

const TransportAvailabilityContext = createContext<AvailabilityByTransport | null>(null);

/** Asks again on each return to the foreground, because the user may have changed a setting. */
function useAvailability(transport: KeyTransport): TransportAvailability | null {
  const isInForeground = useIsInForeground();
  const [availability, setAvailability] = useState<TransportAvailability | null>(null);

  useEffect(() => {
    const refreshAvailability = (): void => void transport.getAvailability().then(setAvailability);
    refreshAvailability();
    return transport.subscribeToAvailability(refreshAvailability);
  }, [transport, isInForeground]);

  return availability;
}

/** Renders nothing until both transports have answered, so Home opens in the right state. */
export function TransportAvailabilityProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const { transports } = useServices();
  const nfc = useAvailability(transports.nfc);
  const reader = useAvailability(transports.reader);
  const value = useMemo(() => nfc && reader && { nfc, reader }, [nfc, reader]);

  return (
    value && <TransportAvailabilityContext value={value}>{children}</TransportAvailabilityContext>
  );
}

export function useTransportAvailability(): AvailabilityByTransport {
  return useRequiredContext(TransportAvailabilityContext, 'TransportAvailabilityProvider');
}

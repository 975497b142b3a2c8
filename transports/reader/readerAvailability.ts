import type { ReaderEventSource } from '@/types/cardReader';
import type { KeyTransport } from '@/types/keyTransport';

export function createReaderAvailability(
  eventSource: ReaderEventSource,
  listReaders: () => Promise<unknown[]>,
): Pick<KeyTransport, 'getAvailability' | 'subscribeToAvailability'> {
  return {
    async getAvailability() {
      const readers = await listReaders().catch(() => []);
      return readers.length > 0 ? 'available' : 'absent';
    },
    subscribeToAvailability(listener) {
      const subscription = eventSource.addListener('onReadersChanged', () => listener());
      return () => subscription.remove();
    },
  };
}

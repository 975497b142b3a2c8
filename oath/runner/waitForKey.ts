import type { KeyConnection, KeyTransport, OpenConnectionOptions } from '@/types/keyTransport';

import { runUnlessAborted } from '../abort';
import { KeyError } from '../keyError';

const SCAN_TIMEOUT_MS = 30_000;

/** Once `abortSignal` aborts, the connection sends no further command. */
function bindConnectionToSignal(
  connection: KeyConnection,
  abortSignal: AbortSignal,
): KeyConnection {
  return {
    supportsExtendedApdu: connection.supportsExtendedApdu,
    transmitApdu: (commandApdu, timeoutMs) =>
      runUnlessAborted(abortSignal, () => connection.transmitApdu(commandApdu, timeoutMs)),
    showSystemMessage: (text) => connection.showSystemMessage?.(text),
    closeConnection: (closingMessage) => connection.closeConnection(closingMessage),
  };
}

/** Opens a connection, or rejects with `scanTimeout` when no key arrives in time. */
export async function waitForKey(
  transport: KeyTransport,
  abortSignal: AbortSignal,
  options: OpenConnectionOptions,
): Promise<KeyConnection> {
  const scanController = new AbortController();
  const stopScan = (): void => scanController.abort();
  const timeoutTimer = setTimeout(stopScan, SCAN_TIMEOUT_MS);
  abortSignal.addEventListener('abort', stopScan);
  try {
    const connection = await transport.openConnection(scanController.signal, options);
    return bindConnectionToSignal(connection, abortSignal);
  } catch (error) {
    const hasTimedOut = scanController.signal.aborted && !abortSignal.aborted;
    throw hasTimedOut
      ? new KeyError('scanTimeout', `No key was presented within ${SCAN_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(timeoutTimer);
    abortSignal.removeEventListener('abort', stopScan);
  }
}

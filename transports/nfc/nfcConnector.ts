import { KeyError } from '@/oath/keyError';
import type {
  ClosingMessage,
  KeyConnection,
  KeyTransport,
  OpenConnectionOptions,
} from '@/types/keyTransport';

import { createSessionLock } from './sessionLock';
import { createSessionScope, type SessionScope } from './sessionScope';

export type ApduChannel = Omit<KeyConnection, 'closeConnection'>;

/** The platform-specific part of an NFC session. */
export interface SessionDriver {
  /** Waits for a key. Every asynchronous call goes through `scope.runStep`. */
  openChannel(scope: SessionScope, options: OpenConnectionOptions): Promise<ApduChannel>;
  /** Ends the native session in any state, including one that never started. Never rejects. */
  closeSession(closingMessage?: ClosingMessage): Promise<void>;
}

export interface NfcConnector extends Pick<KeyTransport, 'openConnection'> {
  /** True while no connection is requested, open or closing. */
  isIdle(): boolean;
}

/** Without an error message, the iOS sheet would close with its success mark. */
const NO_KEY_MESSAGE: ClosingMessage = { text: 'No key found', isError: true };

/** Runs one native session at a time, and closes it however the connection ends. */
export function createNfcConnector(driver: SessionDriver): NfcConnector {
  const sessionLock = createSessionLock();

  async function openConnection(
    abortSignal: AbortSignal,
    options: OpenConnectionOptions = {},
  ): Promise<KeyConnection> {
    const { acquired, releaseLock } = sessionLock.requestLock();
    const scope = createSessionScope();

    function handleAbort(): void {
      scope.endScope(new KeyError('cancelled', 'abortSignal aborted while waiting for a key.'));
    }

    async function closeConnection(closingMessage?: ClosingMessage): Promise<void> {
      scope.endScope(new KeyError('cancelled', 'The NFC connection was closed.'));
      await acquired;
      await driver.closeSession(closingMessage);
      releaseLock();
    }

    abortSignal.addEventListener('abort', handleAbort);
    if (abortSignal.aborted) {
      handleAbort();
    }
    try {
      await scope.runStep(() => acquired);
      const channel = await scope.runStep(() => driver.openChannel(scope, options));
      return { ...channel, closeConnection };
    } catch (error) {
      // Not awaited, so that an abort rejects at once. The lock delays the next session.
      void closeConnection(NO_KEY_MESSAGE);
      throw error;
    } finally {
      abortSignal.removeEventListener('abort', handleAbort);
    }
  }

  return { openConnection, isIdle: sessionLock.isIdle };
}

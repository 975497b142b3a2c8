import type { ClosingMessage, KeyConnection, KeyTransport } from '@/types/keyTransport';

import { getUnixSeconds } from '../../utils/clock';
import { KeyError, toKeyError } from '../keyError';
import { openOathSession } from '../session';
import type { AccessKeyStore } from './accessKeyStore';
import { type KeyOperation, type OperationContext, TOUCH_WINDOW_MS } from './keyOperation';
import type { OperationDetails, OperationEvent } from './operationState';
import { waitForKey } from './waitForKey';

/** A key gives no "needs touch" status: a CALCULATE that is pending this long waits for one. */
const TOUCH_PROMPT_DELAY_MS = 500;

export interface Attempt<Result> {
  operation: KeyOperation<Result>;
  details: OperationDetails;
  transport: KeyTransport;
  accessKeys: AccessKeyStore;
  abortSignal: AbortSignal;
  dispatchEvent(event: OperationEvent): void;
  reportResult(result: Result): void;
  /** Describes the current state for the iOS system sheet. Undefined once the operation ended. */
  getSystemMessage(): ClosingMessage | undefined;
}

function createContext(
  { overwriteKeyId }: OperationDetails,
  keyId: string,
  reportProgress: (event: OperationEvent) => void,
): OperationContext {
  return {
    overwriteKeyId,
    getUnixSeconds,
    reportWriteSent: () => reportProgress({ type: 'writeSent', keyId }),
    async watchForTouch(calculation) {
      const deadlineMs = Date.now() + TOUCH_WINDOW_MS;
      let didWaitForTouch = false;
      const promptTimer = setTimeout(() => {
        didWaitForTouch = true;
        reportProgress({ type: 'touchRequested', deadlineMs });
      }, TOUCH_PROMPT_DELAY_MS);
      try {
        const code = await calculation;
        return { code, didWaitForTouch };
      } finally {
        clearTimeout(promptTimer);
      }
    },
  };
}

/**
 * One tap: wait for the key, SELECT, unlock, operate, close. The outcome is reported before the
 * connection closes, which takes seconds on iOS. Never rejects.
 */
export async function runAttempt<Result>({
  operation,
  details,
  transport,
  accessKeys,
  abortSignal,
  dispatchEvent,
  reportResult,
  getSystemMessage,
}: Attempt<Result>): Promise<void> {
  if (abortSignal.aborted) return;
  let connection: KeyConnection | undefined;
  let keyId: string | null = null;
  let progressText = '';

  function reportProgress(event: OperationEvent): void {
    dispatchEvent(event);
    const message = getSystemMessage();
    if (!message || message.text === progressText) return;
    progressText = message.text;
    connection?.showSystemMessage?.(progressText);
  }

  try {
    connection = await waitForKey(transport, abortSignal, {
      systemMessage: getSystemMessage()?.text,
      requiresNewDiscovery: details.requiresNewDiscovery,
    });
    reportProgress({ type: 'connected' });
    const session = await openOathSession(connection);
    keyId = session.keyId;
    if (operation.requiredKeyId !== null && operation.requiredKeyId !== keyId) {
      throw new KeyError('differentKey', 'The SELECT salt differs from requiredKeyId');
    }
    await accessKeys.unlockSession(session);
    reportResult(await operation.execute(session, createContext(details, keyId, reportProgress)));
  } catch (error) {
    dispatchEvent({ type: 'failed', error: toKeyError(error), keyId });
  } finally {
    // Without an error message, the iOS sheet would close a cancelled attempt with its success mark.
    await connection?.closeConnection(getSystemMessage() ?? { text: progressText, isError: true });
  }
}

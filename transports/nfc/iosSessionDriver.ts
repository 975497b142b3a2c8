import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import { hasErrorCode, KeyError } from '@/oath/keyError';
import type { ClosingMessage } from '@/types/keyTransport';
import { createListenerSet } from '@/utils/listenerSet';

import { assertNfcAvailable } from './nfcAvailability';
import type { ApduChannel, SessionDriver } from './nfcConnector';
import { mapNfcError } from './nfcErrors';
import type { SessionScope } from './sessionScope';
import { transceiveApdu } from './transceiveApdu';

/** Core NFC can refuse a new session for a few seconds after the previous one closes. */
const BUSY_RETRY_DELAY_MS = 500;
const MAX_BUSY_RETRY_COUNT = 10;
/** Keeps a session that never reports its invalidation from blocking `closeConnection`. */
const INVALIDATION_TIMEOUT_MS = 5000;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Opens the system sheet and resolves when an ISO 7816 tag is connected. */
async function connectToKey(scope: SessionScope, alertMessage?: string): Promise<void> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      await scope.runStep(() => NfcManager.requestTechnology(NfcTech.IsoDep, { alertMessage }));
      return;
    } catch (error) {
      if (!hasErrorCode(error, 'transportBusy') || retryCount === MAX_BUSY_RETRY_COUNT) {
        throw error;
      }
    }
    await scope.runStep(() => waitForDelay(BUSY_RETRY_DELAY_MS));
  }
}

/** Core NFC has no timeout per command, and a command cannot be withdrawn: the scope ends. */
async function transceiveWithTimeout(
  scope: SessionScope,
  commandApdu: Uint8Array,
  timeoutMs: number,
): Promise<Uint8Array> {
  const timeoutId = setTimeout(() => {
    scope.endScope(new KeyError('tagLost', `No response within timeoutMs (${timeoutMs}).`));
  }, timeoutMs);
  try {
    return await Promise.race([transceiveApdu(commandApdu), scope.waitForEnd()]);
  } catch (error) {
    if (error instanceof NfcError.SessionInvalidated) {
      // The `SessionClosed` event follows and names the cause, which may be the user's cancel.
      await scope.waitForEnd();
    }
    throw error;
  } finally {
    clearTimeout(timeoutId);
  }
}

function createChannel(scope: SessionScope): ApduChannel {
  return {
    // Yubico's iOS library sends only short APDUs to the OATH applet, and Core NFC exposes no
    // maximum transceive length. Long responses are chained instead.
    supportsExtendedApdu: false,
    transmitApdu: (commandApdu, timeoutMs) =>
      scope.runStep(() => transceiveWithTimeout(scope, commandApdu, timeoutMs)),
    showSystemMessage(text) {
      // Fails once the sheet has closed, which `transmitApdu` reports.
      scope.runStep(() => NfcManager.setAlertMessageIOS(text)).catch(() => {});
    },
  };
}

/** Resolves when Core NFC reports the invalidation. Rejects when no session is active. */
async function invalidateSession(closingMessage?: ClosingMessage): Promise<void> {
  if (closingMessage?.isError) {
    await NfcManager.invalidateSessionWithErrorIOS(closingMessage.text);
    return;
  }
  if (closingMessage !== undefined) {
    await NfcManager.setAlertMessageIOS(closingMessage.text);
  }
  await NfcManager.invalidateSessionIOS();
}

async function closeSession(closingMessage?: ClosingMessage): Promise<void> {
  try {
    await Promise.race([invalidateSession(closingMessage), waitForDelay(INVALIDATION_TIMEOUT_MS)]);
  } catch {
    // The user or the system has already closed the session.
  }
}

/** `requiresNewDiscovery` needs no handling: each session restarts polling. */
export function createIosSessionDriver(): SessionDriver {
  const sessionClosedListeners = createListenerSet<KeyError>();
  NfcManager.setEventListener(NfcEvents.SessionClosed, (error?: NfcError.NfcErrorBase) => {
    // The library passes null in place of `UserCancel`.
    sessionClosedListeners.notifyListeners(mapNfcError(error ?? new NfcError.UserCancel()));
  });

  return {
    async openChannel(scope, { systemMessage }) {
      await scope.runStep(assertNfcAvailable);
      await connectToKey(scope, systemMessage);
      // Subscribed only now, because an earlier event belongs to a previous or refused session.
      scope.addCleanup(sessionClosedListeners.subscribe(scope.endScope));
      return createChannel(scope);
    },
    closeSession,
  };
}

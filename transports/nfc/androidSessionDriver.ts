import NfcManager, { NfcTech } from 'react-native-nfc-manager';

import { MAX_SHORT_APDU_LENGTH } from '@/oath/apdu';
import { hasErrorCode, KeyError } from '@/oath/keyError';

import type { DiscoveredTag, ReaderMode } from './androidReaderMode';
import { assertNfcAvailable } from './nfcAvailability';
import type { ApduChannel, SessionDriver } from './nfcConnector';
import type { SessionScope } from './sessionScope';
import { transceiveApdu } from './transceiveApdu';

function connectToLastTag(scope: SessionScope): Promise<void> {
  return scope.runStep(() => NfcManager.connect([NfcTech.IsoDep]));
}

/** Resolves with false when no ISO-DEP tag is in the field. */
async function tryConnectToLastTag(scope: SessionScope): Promise<boolean> {
  try {
    await connectToLastTag(scope);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'tagLost')) {
      return false;
    }
    throw error;
  }
}

/**
 * Uses the discovery event and `connect`, not `requestTechnology`. That call sees only later
 * discoveries, so it would miss a key that arrives just after the first `connect` fails.
 */
async function connectToKey(
  scope: SessionScope,
  readerMode: ReaderMode,
  requiresNewDiscovery: boolean,
): Promise<void> {
  const nextDiscovery = new Promise<DiscoveredTag>((resolve) => {
    scope.addCleanup(readerMode.subscribeToDiscovery(resolve));
  });
  if (!requiresNewDiscovery && (await tryConnectToLastTag(scope))) {
    return;
  }
  await scope.runStep(assertNfcAvailable);
  const tag = await scope.runStep(() => nextDiscovery);
  if (!tag.supportsIsoDep) {
    throw new KeyError('unsupportedKey', 'The discovered tag does not support ISO-DEP.');
  }
  await connectToLastTag(scope);
}

function endScopeOnAdapterOff(scope: SessionScope, readerMode: ReaderMode): void {
  const unsubscribe = readerMode.subscribeToAdapterState((state) => {
    if (state === 'turning_off' || state === 'off') {
      scope.endScope(new KeyError('nfcDisabled', `The NFC adapter state changed to "${state}".`));
    }
  });
  scope.addCleanup(unsubscribe);
}

async function createChannel(scope: SessionScope): Promise<ApduChannel> {
  const maxTransceiveLength = await scope.runStep(() => NfcManager.getMaxTransceiveLength());
  // Android keeps the timeout until the tag is closed.
  let nativeTimeoutMs: number | null = null;

  return {
    supportsExtendedApdu: maxTransceiveLength > MAX_SHORT_APDU_LENGTH,
    async transmitApdu(commandApdu, timeoutMs) {
      if (timeoutMs !== nativeTimeoutMs) {
        await scope.runStep(() => NfcManager.setTimeout(timeoutMs));
        nativeTimeoutMs = timeoutMs;
      }
      return scope.runStep(() => transceiveApdu(commandApdu));
    },
  };
}

export function createAndroidSessionDriver(readerMode: ReaderMode): SessionDriver {
  return {
    async openChannel(scope, { requiresNewDiscovery = false }) {
      endScopeOnAdapterOff(scope, readerMode);
      await connectToKey(scope, readerMode, requiresNewDiscovery);
      return createChannel(scope);
    },
    // Queues behind a running `connect` or `transceive`, and leaves reader mode on.
    closeSession: () => NfcManager.cancelTechnologyRequest({ throwOnError: false }),
  };
}

import { runUnlessAborted } from '@/oath/abort';
import { hasErrorCode, KeyError } from '@/oath/keyError';
import type { SmartCardModule, SmartCardSlot } from '@/types/cardReader';
import type { KeyTransport } from '@/types/keyTransport';

import { callNative } from './nativeCall';
import { POLL_INTERVAL_MS, REMOVAL_LATENCY_MS, retryWhileBusy, waitForDelay } from './polling';
import { createReaderAvailability } from './readerAvailability';
import { createReaderConnection } from './readerConnection';

/** The iOS card reader. CryptoTokenKit does the CCID framing and matches replies to commands. */
export function createSmartCardReaderTransport(smartCardModule: SmartCardModule): KeyTransport {
  let abandonedSessionEnd: Promise<void> = Promise.resolve();

  function listSlots(abortSignal: AbortSignal): Promise<SmartCardSlot[]> {
    return callNative('listSlots', () => smartCardModule.listSlots(), abortSignal);
  }

  /** Never rejects: a session that cannot be ended has lost its card. */
  function endSession(): Promise<void> {
    return smartCardModule.endSession().catch(() => undefined);
  }

  /** The native call cannot be cancelled, so a session that begins after the abort is ended. */
  async function beginSession(slotName: string, abortSignal: AbortSignal): Promise<boolean> {
    await runUnlessAborted(abortSignal, () => abandonedSessionEnd);
    const request = smartCardModule.beginSession(slotName);
    try {
      return await callNative('beginSession', () => request, abortSignal);
    } catch (error) {
      abandonedSessionEnd = request.then(endSession, () => undefined);
      throw error;
    }
  }

  /** Resolves with the name of the slot whose session began, or null when no slot has a card. */
  async function connectToFirstCard(abortSignal: AbortSignal): Promise<string | null> {
    const slots = await listSlots(abortSignal);
    if (slots.length === 0) throw new KeyError('readerDisconnected', 'No smart card slot exists');
    const slot = slots.find(({ hasCard }) => hasCard);
    if (!slot) return null;
    const hasBegun = await beginSession(slot.name, abortSignal);
    return hasBegun ? slot.name : null;
  }

  async function waitForCard(abortSignal: AbortSignal): Promise<string> {
    while (true) {
      const slotName = await retryWhileBusy(() => connectToFirstCard(abortSignal), abortSignal);
      if (slotName !== null) return slotName;
      await waitForDelay(POLL_INTERVAL_MS, abortSignal);
    }
  }

  /** CryptoTokenKit's error does not say whether the card or the reader was removed. */
  async function assertCardPresent(slotName: string, abortSignal: AbortSignal): Promise<void> {
    await waitForDelay(REMOVAL_LATENCY_MS, abortSignal);
    const slot = (await listSlots(abortSignal)).find(({ name }) => name === slotName);
    if (!slot) throw new KeyError('readerDisconnected', 'The smart card slot was removed');
    if (!slot.hasCard) throw new KeyError('tagLost', 'The card was removed from its slot');
  }

  async function transmitWithTimeout(
    commandApdu: Uint8Array,
    timeoutMs: number,
    abortSignal: AbortSignal,
  ): Promise<Uint8Array> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => {
        reject(new KeyError('readerFailed', `No response within timeoutMs ${timeoutMs}`));
      }, timeoutMs);
    });
    try {
      return await callNative(
        'transmitApdu',
        () => Promise.race([smartCardModule.transmitApdu(commandApdu), timeout]),
        abortSignal,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    ...createReaderAvailability(smartCardModule, () => smartCardModule.listSlots()),
    async openConnection(abortSignal) {
      const slotName = await waitForCard(abortSignal);
      return createReaderConnection({
        // CryptoTokenKit does not expose the reader's exchange level, and short APDUs suit all.
        supportsExtendedApdu: false,
        async transmitApdu(commandApdu, timeoutMs, closeSignal) {
          try {
            return await transmitWithTimeout(commandApdu, timeoutMs, closeSignal);
          } catch (error) {
            if (hasErrorCode(error, 'readerFailed')) await assertCardPresent(slotName, closeSignal);
            throw error;
          }
        },
        releaseReader: endSession,
      });
    },
  };
}

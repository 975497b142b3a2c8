import { hasErrorCode } from '@/oath/keyError';

import { POLL_INTERVAL_MS, retryWhileBusy, waitForDelay } from '../polling';
import { type CcidChannel, createLimits } from './channel';
import { CommandType, ReplyType } from './message';
import { assertSucceeded, isCardLost } from './replyStatus';

/** An ACR122U takes up to 1 s to report an empty slot. */
const SLOT_COMMAND_TIMEOUT_MS = 3000;

/**
 * Waits until the slot holds a card, then powers it on. The card is powered off first, which
 * locks its applet and restarts its NFC touch window.
 */
export async function activateCard(
  channel: CcidChannel,
  powerSelect: number,
  abortSignal: AbortSignal,
): Promise<void> {
  let hasCard = await retryWhileBusy(() => powerCardOff(channel, abortSignal), abortSignal);
  while (true) {
    if (hasCard && (await powerCardOn(channel, powerSelect, abortSignal))) return;
    await waitForDelay(POLL_INTERVAL_MS, abortSignal);
    hasCard = await sendSlotCommand(channel, CommandType.getSlotStatus, abortSignal);
  }
}

/**
 * The first command of a connection, and so the one that meets an abandoned exchange. Its reply is
 * a SlotStatus, which an abandoned XfrBlock's DataBlock cannot pass for even with an equal bSeq.
 */
async function powerCardOff(channel: CcidChannel, abortSignal: AbortSignal): Promise<boolean> {
  try {
    return await sendSlotCommand(channel, CommandType.iccPowerOff, abortSignal);
  } catch (error) {
    // A reader may accept no command until its queued reply has been read.
    if (hasErrorCode(error, 'readerFailed')) {
      await channel.discardInput(createLimits(POLL_INTERVAL_MS, abortSignal));
    }
    throw error;
  }
}

/** Resolves with false when the card has left or does not answer. */
async function powerCardOn(
  channel: CcidChannel,
  powerSelect: number,
  abortSignal: AbortSignal,
): Promise<boolean> {
  const reply = await channel.sendCommand(
    { type: CommandType.iccPowerOn, parameters: [powerSelect, 0, 0] },
    createLimits(SLOT_COMMAND_TIMEOUT_MS, abortSignal),
  );
  if (isCardLost(reply)) return false;
  assertSucceeded(reply, ReplyType.dataBlock);
  return true;
}

/** Resolves with whether the slot holds a card. */
async function sendSlotCommand(
  channel: CcidChannel,
  type: number,
  abortSignal: AbortSignal,
): Promise<boolean> {
  const limits = createLimits(SLOT_COMMAND_TIMEOUT_MS, abortSignal);
  const reply = await channel.sendCommand({ type }, limits);
  if (isCardLost(reply)) return false;
  assertSucceeded(reply, ReplyType.slotStatus);
  return true;
}

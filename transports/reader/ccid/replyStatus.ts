import { KeyError } from '@/oath/keyError';

import { type CcidReply, createMalformedReplyError } from './message';

const ICC_MUTE_ERROR = 0xfe;

/** True when the slot is empty or its card does not answer. */
export function isCardLost(reply: CcidReply): boolean {
  const isMute = reply.commandStatus === 'failed' && reply.errorCode === ICC_MUTE_ERROR;
  return isMute || !reply.isCardPresent;
}

/** Checks the status before the type, because some readers report any failure as a SlotStatus. */
export function assertSucceeded(reply: CcidReply, expectedType: number): void {
  if (reply.commandStatus === 'failed') {
    throw new KeyError(
      'readerFailed',
      `The CCID command failed with bError 0x${reply.errorCode.toString(16)}`,
    );
  }
  if (reply.type !== expectedType) {
    throw createMalformedReplyError(`bMessageType is not 0x${expectedType.toString(16)}`);
  }
}

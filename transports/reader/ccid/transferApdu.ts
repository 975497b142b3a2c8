import { concatBytes } from '@noble/hashes/utils.js';

import { STATUS_WORD_LENGTH } from '@/oath/apdu';
import { KeyError } from '@/oath/keyError';

import type { CcidChannel, TransferLimits } from './channel';
import { type CcidCommand, CommandType, createMalformedReplyError, ReplyType } from './message';
import { assertSucceeded, isCardLost } from './replyStatus';

const ChainParameter = { complete: 0x00, first: 0x01, last: 0x02, middle: 0x03 } as const;

/** An empty XfrBlock with wLevelParameter 0x0010 requests the next block of a chained response. */
const NEXT_BLOCK_COMMAND: CcidCommand = { type: CommandType.xfrBlock, parameters: [0, 0x10, 0] };

const MAX_RESPONSE_LENGTH = 65_536 + STATUS_WORD_LENGTH;
/** Enough for `MAX_RESPONSE_LENGTH` in the 261-byte blocks of the smallest reader. */
export const MAX_BLOCK_COUNT = 256;

/** Resolves with the response APDU, reassembled when the reader chains it. */
export async function transferApdu(
  channel: CcidChannel,
  commandApdu: Uint8Array,
  limits: TransferLimits,
): Promise<Uint8Array> {
  let command: CcidCommand = { type: CommandType.xfrBlock, payload: commandApdu };
  let response: Uint8Array = new Uint8Array();

  for (let blockIndex = 0; blockIndex < MAX_BLOCK_COUNT; blockIndex++) {
    const reply = await channel.sendCommand(command, limits);
    if (isCardLost(reply)) throw new KeyError('tagLost', 'The card is absent or mute');
    assertSucceeded(reply, ReplyType.dataBlock);

    response = concatBytes(response, reply.payload);
    if (response.length > MAX_RESPONSE_LENGTH) {
      throw createMalformedReplyError(`the response exceeds ${MAX_RESPONSE_LENGTH} bytes`);
    }
    if (isFinalBlock(reply.chainParameter, blockIndex)) {
      if (response.length < STATUS_WORD_LENGTH) {
        throw createMalformedReplyError('the response has no status word');
      }
      return response;
    }
    command = NEXT_BLOCK_COMMAND;
  }
  throw createMalformedReplyError(`the response chain exceeds ${MAX_BLOCK_COUNT} blocks`);
}

function isFinalBlock(chainParameter: number, blockIndex: number): boolean {
  const isFirstBlock = blockIndex === 0;
  if (chainParameter === (isFirstBlock ? ChainParameter.complete : ChainParameter.last))
    return true;
  if (chainParameter === (isFirstBlock ? ChainParameter.first : ChainParameter.middle))
    return false;
  throw createMalformedReplyError(`bChainParameter is invalid for block ${blockIndex}`);
}

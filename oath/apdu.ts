import { concatBytes } from '@noble/hashes/utils.js';

import type { KeyConnection } from '@/types/keyTransport';

import { KeyError } from './keyError';
import { COMMAND_HEADER, type CommandName } from './protocolConstants';
import { createStatusError, hasMoreData, STATUS_SUCCESS } from './statusWord';
import { toDataView } from '../utils/bytes';

const DEFAULT_TIMEOUT_MS = 5_000;
export const STATUS_WORD_LENGTH = 2;
/** Header (4), Lc (1), data (255) and Le (1). */
export const MAX_SHORT_APDU_LENGTH = 261;
/** A full 64-account key needs 19 parts. The bound stops a response that never ends. */
const MAX_RESPONSE_PART_COUNT = 256;

export interface Command {
  name: CommandName;
  data?: Uint8Array;
  /** An extended APDU lets the key answer with more than 256 bytes in one exchange. */
  isExtended?: boolean;
  timeoutMs?: number;
}

/** The length field is Lc when there is data, and Le = maximum when there is none. */
export function encodeApdu({ name, data = new Uint8Array(), isExtended }: Command): Uint8Array {
  const lengthField = isExtended ? [0x00, data.length >> 8, data.length & 0xff] : [data.length];
  return concatBytes(Uint8Array.of(0x00, ...COMMAND_HEADER[name], ...lengthField), data);
}

async function exchangeApdu(
  connection: KeyConnection,
  command: Command,
): Promise<{ data: Uint8Array; statusWord: number }> {
  const commandApdu = encodeApdu(command);
  const response = await connection.transmitApdu(
    commandApdu,
    command.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  );
  const dataLength = response.length - STATUS_WORD_LENGTH;
  if (dataLength < 0) {
    throw new KeyError('malformedResponse', `${command.name} response has no status word`);
  }
  return {
    data: response.subarray(0, dataLength),
    statusWord: toDataView(response).getUint16(dataLength),
  };
}

/** Resolves with the complete response data, following `61xx` chaining. */
export async function sendCommand(
  connection: KeyConnection,
  command: Command,
): Promise<Uint8Array> {
  let response = await exchangeApdu(connection, command);
  const parts = [response.data];
  while (hasMoreData(response.statusWord)) {
    if (parts.length === MAX_RESPONSE_PART_COUNT) {
      throw new KeyError(
        'malformedResponse',
        `${command.name} response exceeds ${MAX_RESPONSE_PART_COUNT} parts`,
      );
    }
    response = await exchangeApdu(connection, { name: 'sendRemaining' });
    if (response.data.length === 0) {
      throw new KeyError('malformedResponse', `${command.name} response has an empty part`);
    }
    parts.push(response.data);
  }
  if (response.statusWord !== STATUS_SUCCESS) {
    throw createStatusError(command.name, response.statusWord);
  }
  return concatBytes(...parts);
}

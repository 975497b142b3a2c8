import { KeyError } from '@/oath/keyError';
import { toDataView } from '@/utils/bytes';

export const HEADER_LENGTH = 10;

export const CommandType = {
  iccPowerOn: 0x62,
  iccPowerOff: 0x63,
  getSlotStatus: 0x65,
  xfrBlock: 0x6f,
} as const;
export const ReplyType = { dataBlock: 0x80, slotStatus: 0x81 } as const;

export interface CcidCommand {
  type: number;
  /** Header bytes 7 to 9, whose meaning depends on `type`. Zero by default. */
  parameters?: readonly [number, number, number];
  payload?: Uint8Array;
}

export interface CcidReply {
  type: number;
  sequenceNumber: number;
  commandStatus: 'succeeded' | 'failed' | 'timeExtension';
  isCardPresent: boolean;
  /** bError. Meaningful only when `commandStatus` is `failed`. */
  errorCode: number;
  /** bChainParameter. Meaningful only in a DataBlock. */
  chainParameter: number;
  payload: Uint8Array;
}

const Offset = {
  bMessageType: 0,
  dwLength: 1,
  bSlot: 5,
  bSeq: 6,
  parameters: 7,
  bStatus: 7,
  bError: 8,
  bChainParameter: 9,
} as const;
const SLOT_INDEX = 0;

// bStatus holds the index into COMMAND_STATUSES in bits 6-7 and the card status in bits 0-1.
const COMMAND_STATUSES = ['succeeded', 'failed', 'timeExtension'] as const;
const COMMAND_STATUS_SHIFT = 6;
const CARD_ABSENT_BIT = 0x02;

export function encodeCommand(command: CcidCommand, sequenceNumber: number): Uint8Array {
  const { type, parameters = [0, 0, 0], payload = new Uint8Array() } = command;
  const message = new Uint8Array(HEADER_LENGTH + payload.length);
  message[Offset.bMessageType] = type;
  toDataView(message).setUint32(Offset.dwLength, payload.length, true);
  message[Offset.bSlot] = SLOT_INDEX;
  message[Offset.bSeq] = sequenceNumber;
  message.set(parameters, Offset.parameters);
  message.set(payload, HEADER_LENGTH);
  return message;
}

/** Returns the length of the whole message that starts with `firstBytes`, header included. */
export function parseMessageLength(firstBytes: Uint8Array): number {
  return HEADER_LENGTH + getHeader(firstBytes).getUint32(Offset.dwLength, true);
}

export function parseReply(message: Uint8Array): CcidReply {
  const header = getHeader(message);
  const type = header.getUint8(Offset.bMessageType);
  const status = header.getUint8(Offset.bStatus);
  const commandStatus = COMMAND_STATUSES[status >> COMMAND_STATUS_SHIFT];

  if (type !== ReplyType.dataBlock && type !== ReplyType.slotStatus) {
    throw createMalformedReplyError('bMessageType is neither DataBlock nor SlotStatus');
  }
  if (parseMessageLength(message) !== message.length) {
    throw createMalformedReplyError('dwLength differs from the payload length');
  }
  if (header.getUint8(Offset.bSlot) !== SLOT_INDEX) {
    throw createMalformedReplyError(`bSlot is not ${SLOT_INDEX}`);
  }
  if (commandStatus === undefined) {
    throw createMalformedReplyError('bStatus holds the reserved command status');
  }
  return {
    type,
    sequenceNumber: header.getUint8(Offset.bSeq),
    commandStatus,
    isCardPresent: (status & CARD_ABSENT_BIT) === 0,
    errorCode: header.getUint8(Offset.bError),
    chainParameter: header.getUint8(Offset.bChainParameter),
    payload: message.subarray(HEADER_LENGTH),
  };
}

/** `defect` quotes no field value: in a misframed message, the header bytes are APDU bytes. */
export function createMalformedReplyError(defect: string): KeyError {
  return new KeyError('readerFailed', `Malformed CCID reply: ${defect}`);
}

function getHeader(message: Uint8Array): DataView {
  if (message.length < HEADER_LENGTH) {
    throw createMalformedReplyError(`the header has ${message.length} of ${HEADER_LENGTH} bytes`);
  }
  return toDataView(message);
}

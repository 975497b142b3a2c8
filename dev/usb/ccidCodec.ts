import { decodeLittleEndian, encodeLittleEndian } from './littleEndian';

export const HEADER_SIZE = 10;

export const MessageType = {
  iccPowerOn: 0x62,
  iccPowerOff: 0x63,
  getSlotStatus: 0x65,
  xfrBlock: 0x6f,
  dataBlock: 0x80,
  slotStatus: 0x81,
} as const;

export interface HostCommand {
  type: number;
  slotIndex: number;
  sequenceNumber: number;
  /** wLevelParameter of an XfrBlock. */
  levelParameter: number;
  /** False when the header is incomplete or dwLength differs from the length of `payload`. */
  hasValidLength: boolean;
  payload: Uint8Array;
}

export interface ReplyFields {
  status: number;
  error?: number;
  chainParameter?: number;
  payload?: Uint8Array;
}

export function decodeHostCommand(bytes: Uint8Array): HostCommand {
  return {
    type: bytes[0] ?? 0,
    slotIndex: bytes[5] ?? 0,
    sequenceNumber: bytes[6] ?? 0,
    levelParameter: decodeLittleEndian(bytes.subarray(8, 10)),
    hasValidLength: decodeLittleEndian(bytes.subarray(1, 5)) === bytes.length - HEADER_SIZE,
    payload: bytes.slice(HEADER_SIZE),
  };
}

export function encodeReply(command: HostCommand, fields: ReplyFields): Uint8Array {
  const { status, error = 0, chainParameter = 0, payload = new Uint8Array() } = fields;
  const hasData = command.type === MessageType.iccPowerOn || command.type === MessageType.xfrBlock;
  return Uint8Array.from([
    hasData ? MessageType.dataBlock : MessageType.slotStatus,
    ...encodeLittleEndian(payload.length, 4),
    command.slotIndex,
    command.sequenceNumber,
    status,
    error,
    chainParameter,
    ...payload,
  ]);
}

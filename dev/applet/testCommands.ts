import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { FakeOathApplet } from '../fakeOathApplet';

// Commands and responses as hexadecimal strings, for the tests of the fakes.

export const SELECT = '00a4040007a0000005272101';
export const LIST = '00a10000';
export const EXTENDED_LIST = '00a10000000000';
export const SEND_REMAINING = '00a5000000';

function encodeNumber(value: number, byteCount: number): string {
  return value.toString(16).padStart(byteCount * 2, '0');
}

/** Also encodes a short command, whose header is followed by a length like a tag. */
export function encodeField(tag: string, value: string): string {
  return tag + encodeNumber(value.length / 2, 1) + value;
}

export function encodeId(id: string): string {
  return encodeField('71', bytesToHex(utf8ToBytes(id)));
}

export function encodeCalculate(id: string, timeStep = 0): string {
  return encodeField('00a20001', encodeId(id) + encodeField('74', encodeNumber(timeStep, 8)));
}

export function encodeCalculateAll(timeStep = 0): string {
  return encodeField('00a40001', encodeField('74', encodeNumber(timeStep, 8)));
}

export async function sendCommand(applet: FakeOathApplet, command: string): Promise<string> {
  return bytesToHex(await applet.processApdu(hexToBytes(command)));
}

import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { hasErrorCode } from '@/oath/keyError';

import { CommandType, encodeCommand, parseReply } from './message';

function parseHex(hex) {
  return parseReply(hexToBytes(hex.replaceAll(' ', '')));
}

function isParsedOrRefused(message) {
  try {
    return parseReply(message).payload.length === message.length - 10;
  } catch (error) {
    return hasErrorCode(error, 'readerFailed');
  }
}

test('encodes GetSlotStatus as in a trace of a YubiKey NEO', () => {
  const message = encodeCommand({ type: CommandType.getSlotStatus }, 0x0a);
  expect(bytesToHex(message)).toBe('6500000000000a000000');
});

test('encodes dwLength in little-endian order', () => {
  const message = encodeCommand({ type: CommandType.xfrBlock, payload: new Uint8Array(0x102) }, 7);
  expect(bytesToHex(message.subarray(0, 10))).toBe('6f020100000007000000');
});

test('parses the power-on reply in a trace of a YubiKey NEO', () => {
  const atr = '3bfc1300008131fe15597562696b65794e454f7233e1';
  expect(parseHex(`80 16000000 00 0b 000000 ${atr}`)).toEqual({
    type: 0x80,
    sequenceNumber: 0x0b,
    commandStatus: 'succeeded',
    isCardPresent: true,
    errorCode: 0,
    chainParameter: 0,
    payload: hexToBytes(atr),
  });
});

test.each([
  ['01', 'succeeded', true],
  ['02', 'succeeded', false],
  ['42', 'failed', false],
  ['80', 'timeExtension', true],
])('parses bStatus %s', (status, commandStatus, isCardPresent) => {
  expect(parseHex(`81 00000000 00 00 ${status} 0000`)).toMatchObject({
    commandStatus,
    isCardPresent,
  });
});

test.each([
  ['an incomplete header', '80 00000000 00'],
  ['an unknown type', '50 00000000 00 00 000000'],
  ['a payload shorter than dwLength', '80 ffffffff 00 00 000000 9000'],
  ['a payload longer than dwLength', '80 01000000 00 00 000000 9000'],
  ['another slot', '80 00000000 01 00 000000'],
  ['the reserved command status', '80 00000000 00 00 c00000'],
])('refuses a reply with %s', (_description, hex) => {
  expect(() => parseHex(hex)).toThrow(expect.objectContaining({ code: 'readerFailed' }));
});

test('parses or refuses arbitrary bytes', () => {
  const withValidFraming = fc
    .uint8Array({ minLength: 4, maxLength: 100 })
    .map((bytes) => Uint8Array.of(0x80, bytes.length - 4, 0, 0, 0, 0, ...bytes));
  const property = fc.property(
    fc.oneof(fc.uint8Array({ size: 'medium' }), withValidFraming),
    (message) => {
      expect(isParsedOrRefused(message)).toBe(true);
    },
  );
  fc.assert(property, { seed: 2102, numRuns: 1000 });
});

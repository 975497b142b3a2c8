import { createView } from '@noble/hashes/utils.js';

import { assertOrFail, StatusWord } from './statusWord';

const HEADER_LENGTH = 4;
const SHORT_LE_LENGTH = 1;
const EXTENDED_LE_LENGTH = 2;
/** A zero byte followed by a 16-bit length. */
const EXTENDED_PREFIX_LENGTH = 3;

export interface CommandApdu {
  cla: number;
  ins: number;
  p1: number;
  p2: number;
  data: Uint8Array;
  isExtended: boolean;
}

export function isExtendedApdu(bytes: Uint8Array): boolean {
  return bytes.length >= HEADER_LENGTH + EXTENDED_PREFIX_LENGTH && bytes[HEADER_LENGTH] === 0;
}

/** Decodes the short and extended forms of ISO 7816-4. The value of Le is ignored. */
export function decodeCommandApdu(bytes: Uint8Array): CommandApdu {
  assertOrFail(bytes.length >= HEADER_LENGTH, StatusWord.wrongLength);
  const header = createView(bytes);
  const isExtended = isExtendedApdu(bytes);
  return {
    cla: header.getUint8(0),
    ins: header.getUint8(1),
    p1: header.getUint8(2),
    p2: header.getUint8(3),
    data: decodeBody(bytes.subarray(HEADER_LENGTH), isExtended),
    isExtended,
  };
}

function decodeBody(body: Uint8Array, isExtended: boolean): Uint8Array {
  const dataOffset = isExtended ? EXTENDED_PREFIX_LENGTH : 1;
  // A body that ends after its first length field holds only Le.
  if (body.length <= dataOffset) return new Uint8Array();

  const lc = isExtended ? createView(body).getUint16(1) : createView(body).getUint8(0);
  const leLength = isExtended ? EXTENDED_LE_LENGTH : SHORT_LE_LENGTH;
  const trailingLength = body.length - dataOffset - lc;
  assertOrFail(
    lc > 0 && (trailingLength === 0 || trailingLength === leLength),
    StatusWord.wrongLength,
  );
  return body.subarray(dataOffset, dataOffset + lc);
}

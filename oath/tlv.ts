import { KeyError } from './keyError';

export interface Tlv {
  tag: number;
  value: Uint8Array;
}

const LONG_FORM_FLAG = 0x80;
const MAX_LENGTH_BYTE_COUNT = 2;

/** Every field that the app sends is shorter than 128 bytes, so its length is one byte. */
export function encodeTlv(tag: number, value: Uint8Array): Uint8Array {
  if (value.length >= LONG_FORM_FLAG) {
    throw new RangeError(`TLV value length ${value.length} does not fit one length byte`);
  }
  return Uint8Array.of(tag, value.length, ...value);
}

export function parseTlvs(bytes: Uint8Array): Tlv[] {
  let offset = 0;

  function readBytes(count: number): Uint8Array {
    if (offset + count > bytes.length) {
      throw new KeyError('malformedResponse', `TLV data ends before offset ${offset + count}`);
    }
    offset += count;
    return bytes.subarray(offset - count, offset);
  }

  function readUnsigned(byteCount: number): number {
    return readBytes(byteCount).reduce((total, byte) => total * 256 + byte, 0);
  }

  function readLength(): number {
    const firstByte = readUnsigned(1);
    if (firstByte < LONG_FORM_FLAG) return firstByte;
    const byteCount = firstByte - LONG_FORM_FLAG;
    if (byteCount === 0 || byteCount > MAX_LENGTH_BYTE_COUNT) {
      throw new KeyError('malformedResponse', `TLV length has ${byteCount} length bytes`);
    }
    return readUnsigned(byteCount);
  }

  const tlvs: Tlv[] = [];
  while (offset < bytes.length) {
    const tag = readUnsigned(1);
    tlvs.push({ tag, value: readBytes(readLength()) });
  }
  return tlvs;
}

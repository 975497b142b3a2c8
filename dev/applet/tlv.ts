import { concatBytes } from '@noble/hashes/utils.js';

import { assertOrFail, StatusWord } from './statusWord';

export const Tag = {
  name: 0x71,
  listEntry: 0x72,
  key: 0x73,
  challenge: 0x74,
  fullResponse: 0x75,
  truncatedResponse: 0x76,
  hotp: 0x77,
  property: 0x78,
  version: 0x79,
  initialCounter: 0x7a,
  algorithm: 0x7b,
  touch: 0x7c,
} as const;

const MAX_ONE_BYTE_LENGTH = 0x7f;

/** Writes a one-byte length, which fits every YKOATH response field. */
export function encodeTlv(tag: number, ...valueParts: Uint8Array[]): Uint8Array {
  const value = concatBytes(...valueParts);
  if (value.length > MAX_ONE_BYTE_LENGTH) {
    throw new RangeError(`TLV value length ${value.length} exceeds ${MAX_ONE_BYTE_LENGTH}`);
  }
  return concatBytes(Uint8Array.of(tag, value.length), value);
}

/** Reads command fields in a fixed order. Any other layout fails with 6A80. */
export class TlvReader {
  private readonly data: Uint8Array;
  private offset = 0;

  constructor(data: Uint8Array) {
    this.data = data;
  }

  hasNextTag(tag: number): boolean {
    return this.data[this.offset] === tag;
  }

  /** Returns a copy of the value, so the host may zero its command buffer afterwards. */
  readValue(tag: number, minLength: number, maxLength = minLength): Uint8Array {
    this.readTag(tag);
    const length = this.readLength();
    const end = this.offset + length;
    assertOrFail(
      length >= minLength && length <= maxLength && end <= this.data.length,
      StatusWord.wrongData,
    );
    const value = Uint8Array.from(this.data.subarray(this.offset, end));
    this.offset = end;
    return value;
  }

  /** Reads a field that has a one-byte value and no length byte. */
  readTaggedByte(tag: number): number {
    this.readTag(tag);
    return this.readByte();
  }

  assertEnd(): void {
    assertOrFail(this.offset === this.data.length, StatusWord.wrongData);
  }

  private readTag(tag: number): void {
    assertOrFail(this.readByte() === tag, StatusWord.wrongData);
  }

  private readLength(): number {
    const firstByte = this.readByte();
    if (firstByte === 0x81) return this.readByte();
    if (firstByte === 0x82) return (this.readByte() << 8) | this.readByte();
    assertOrFail(firstByte <= MAX_ONE_BYTE_LENGTH, StatusWord.wrongData);
    return firstByte;
  }

  private readByte(): number {
    const byte = this.data[this.offset];
    assertOrFail(byte !== undefined, StatusWord.wrongData);
    this.offset += 1;
    return byte;
  }
}

// Expected values that share no code with the app or the fake key.
import { createHmac } from 'node:crypto';

import type { AccountDraft, HashAlgorithm } from '@/types/account';

/** The secrets of RFC 6238, appendix A. The SHA-1 secret is also that of RFC 4226. */
export const RFC_SECRETS = {
  SHA1: encodeUtf8('12345678901234567890'),
  SHA256: encodeUtf8('12345678901234567890123456789012'),
  SHA512: encodeUtf8('1234567890123456789012345678901234567890123456789012345678901234'),
};

export const PROPERTY_OPTIONS = { seed: 6238, numRuns: 300 };

export function encodeUtf8(text: string) {
  return Uint8Array.from(Buffer.from(text, 'utf8'));
}

/** Spaces may separate the fields of `hexText`. */
export function decodeHex(hexText: string) {
  return Uint8Array.from(Buffer.from(hexText.replaceAll(' ', ''), 'hex'));
}

export function encodeHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

/** RFC 4226, section 5.3. `movingFactor` is the counter or the time step. */
export function computeReferenceCode(
  movingFactor: number,
  { secret = RFC_SECRETS.SHA1, algorithm = 'SHA1' as HashAlgorithm, digits = 6 } = {},
) {
  const message = Buffer.alloc(8);
  message.writeBigUInt64BE(BigInt(movingFactor));
  const digest = createHmac(algorithm, secret).update(message).digest();
  const truncatedHash =
    digest.readUInt32BE(digest.readUInt8(digest.length - 1) & 0x0f) & 0x7fffffff;
  return String(truncatedHash).padStart(digits, '0').slice(-digits);
}

export function createDraft(overrides: Partial<AccountDraft> = {}): AccountDraft {
  return {
    issuer: 'Example',
    name: 'alice',
    secret: RFC_SECRETS.SHA1.slice(),
    type: 'totp',
    digits: 6,
    algorithm: 'SHA1',
    period: 30,
    counter: 0,
    requireTouch: false,
    ...overrides,
  };
}

import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { createView } from '@noble/hashes/utils.js';

import type { Credential } from './credential';
import { encodeTlv, Tag } from './tlv';

/** `full`: the HMAC. `truncated`: its 31-bit value. `reduced`: that value modulo 10^digits. */
export type ResponseFormat = 'full' | 'truncated' | 'reduced';

const HASH_FUNCTIONS = { SHA1: sha1, SHA256: sha256, SHA512: sha512 };

/** Returns the response TLV for the HMAC of `message`, a time step or a counter. */
export function calculateOtpResponse(
  { algorithm, secret, digits }: Credential,
  message: Uint8Array,
  format: ResponseFormat,
): Uint8Array {
  const digest = hmac(HASH_FUNCTIONS[algorithm], secret, message);
  if (format === 'full') return encodeTlv(Tag.fullResponse, Uint8Array.of(digits), digest);

  const truncatedValue = truncateDigest(digest);
  const value = format === 'reduced' ? truncatedValue % 10 ** digits : truncatedValue;
  const valueBytes = new Uint8Array(4);
  createView(valueBytes).setUint32(0, value);
  return encodeTlv(Tag.truncatedResponse, Uint8Array.of(digits), valueBytes);
}

export function encodeCounter(counter: number): Uint8Array {
  const bytes = new Uint8Array(8);
  createView(bytes).setBigUint64(0, BigInt(counter));
  return bytes;
}

/** Dynamic truncation, RFC 4226 section 5.3. */
function truncateDigest(digest: Uint8Array): number {
  const view = createView(digest);
  const offset = view.getUint8(digest.length - 1) & 0x0f;
  return view.getUint32(offset) & 0x7fffffff;
}

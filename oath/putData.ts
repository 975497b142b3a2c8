import { concatBytes } from '@noble/hashes/utils.js';

import type { AccountDraft } from '@/types/account';

import { encodeCredentialId } from './credentialId';
import { TAG } from './protocolConstants';
import { encodeTlv } from './tlv';
import { toDataView } from '../utils/bytes';

const TYPE_BITS = { hotp: 0x10, totp: 0x20 };
const ALGORITHM_BITS = { SHA1: 0x01, SHA256: 0x02, SHA512: 0x03 };
const PROPERTY_REQUIRE_TOUCH = 0x02;
/** A key refuses a shorter secret. HMAC pads with zeros too, so padding changes no code. */
const MIN_STORED_SECRET_LENGTH = 14;

function encodeKeyField({ type, algorithm, digits, secret }: AccountDraft): Uint8Array {
  const value = new Uint8Array(2 + Math.max(secret.length, MIN_STORED_SECRET_LENGTH));
  value.set([TYPE_BITS[type] | ALGORITHM_BITS[algorithm], digits]);
  value.set(secret, 2);
  return encodeTlv(TAG.key, value);
}

function encodeCounterField(counter: number): Uint8Array {
  const value = new Uint8Array(4);
  toDataView(value).setUint32(0, counter);
  return encodeTlv(TAG.initialCounter, value);
}

export function encodePutData(draft: AccountDraft): Uint8Array {
  const fields = [encodeTlv(TAG.name, encodeCredentialId(draft)), encodeKeyField(draft)];
  // The property field has no length byte.
  if (draft.requireTouch) fields.push(Uint8Array.of(TAG.property, PROPERTY_REQUIRE_TOUCH));
  if (draft.type === 'hotp' && draft.counter > 0) fields.push(encodeCounterField(draft.counter));
  return concatBytes(...fields);
}

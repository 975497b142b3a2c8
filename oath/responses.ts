import { hex } from '@scure/base';

import { MAX_CREDENTIAL_ID_BYTES } from './credentialId';
import type { FirmwareVersion } from './firmware';
import { KeyError } from './keyError';
import { TAG } from './protocolConstants';
import { parseTlvs, type Tlv } from './tlv';
import { toDataView } from '../utils/bytes';

const MIN_DIGITS = 6;
const MAX_DIGITS = 8;
const HMAC_SHA1_LENGTH = 20;

export interface AppletInfo {
  firmwareVersion: FirmwareVersion;
  salt: Uint8Array;
  /** Present when the applet is protected by a password. */
  unlockChallenge: Uint8Array | null;
}

export type CalculateAllEntry = { rawCredentialId: Uint8Array; digits: number } & (
  { kind: 'code'; code: string } | { kind: 'touch' | 'hotp' }
);

function getTlvValue(
  tlv: Tlv | undefined,
  expectedTag: number,
  expectedLength?: number,
): Uint8Array {
  const tagName = expectedTag.toString(16);
  if (tlv?.tag !== expectedTag) {
    throw new KeyError('malformedResponse', `Expected a TLV with tag ${tagName}`);
  }
  const { length } = tlv.value;
  if (length === 0 || (expectedLength !== undefined && length !== expectedLength)) {
    throw new KeyError('malformedResponse', `TLV with tag ${tagName} has invalid length ${length}`);
  }
  return tlv.value;
}

function parseSingleTlv(data: Uint8Array): Tlv | undefined {
  const tlvs = parseTlvs(data);
  if (tlvs.length > 1) {
    throw new KeyError('malformedResponse', `Expected 1 TLV, received ${tlvs.length}`);
  }
  return tlvs[0];
}

function parseDigits(value: Uint8Array): number {
  const digits = toDataView(value).getUint8(0);
  if (digits < MIN_DIGITS || digits > MAX_DIGITS) {
    throw new KeyError('malformedResponse', `Digit count ${digits} is out of range`);
  }
  return digits;
}

/** Some firmware sends the 31-bit value and some the reduced one. The modulo fits both. */
function parseTruncatedCode(tlv: Tlv | undefined): string {
  const value = getTlvValue(tlv, TAG.truncatedResponse, 5);
  const digits = parseDigits(value);
  const truncatedHash = toDataView(value).getUint32(1) & 0x7fffffff;
  return String(truncatedHash % 10 ** digits).padStart(digits, '0');
}

export function parseSelectResponse(data: Uint8Array): AppletInfo {
  const tlvByTag = new Map(parseTlvs(data).map((tlv) => [tlv.tag, tlv]));
  if (!tlvByTag.has(TAG.version) || !tlvByTag.has(TAG.name)) {
    throw new KeyError('unsupportedKey', 'SELECT response lacks the version or the salt');
  }
  const version = toDataView(getTlvValue(tlvByTag.get(TAG.version), TAG.version, 3));
  const challenge = tlvByTag.get(TAG.challenge);
  return {
    firmwareVersion: [version.getUint8(0), version.getUint8(1), version.getUint8(2)],
    salt: getTlvValue(tlvByTag.get(TAG.name), TAG.name),
    unlockChallenge: challenge ? getTlvValue(challenge, TAG.challenge) : null,
  };
}

export function parseValidateResponse(data: Uint8Array): Uint8Array {
  return getTlvValue(parseSingleTlv(data), TAG.response, HMAC_SHA1_LENGTH);
}

/** Returns the raw credential IDs, without the type byte that precedes each. */
export function parseListResponse(data: Uint8Array): Uint8Array[] {
  return parseTlvs(data).map((tlv) => getTlvValue(tlv, TAG.listEntry).subarray(1));
}

export function parseCalculateResponse(data: Uint8Array): string {
  return parseTruncatedCode(parseSingleTlv(data));
}

function parseCalculateAllEntry(nameTlv?: Tlv, resultTlv?: Tlv): CalculateAllEntry {
  const rawCredentialId = getTlvValue(nameTlv, TAG.name);
  if (rawCredentialId.length > MAX_CREDENTIAL_ID_BYTES) {
    throw new KeyError('malformedResponse', `Credential ID has ${rawCredentialId.length} bytes`);
  }
  if (resultTlv?.tag === TAG.hotp || resultTlv?.tag === TAG.touchRequired) {
    const digits = parseDigits(getTlvValue(resultTlv, resultTlv.tag, 1));
    return { rawCredentialId, digits, kind: resultTlv.tag === TAG.hotp ? 'hotp' : 'touch' };
  }
  const code = parseTruncatedCode(resultTlv);
  return { rawCredentialId, digits: code.length, kind: 'code', code };
}

/** Returns the entries in the key's order, indexed by the hexadecimal form of their raw ID. */
export function parseCalculateAllResponse(data: Uint8Array): Map<string, CalculateAllEntry> {
  const tlvs = parseTlvs(data);
  const entries = new Map<string, CalculateAllEntry>();
  for (let index = 0; index < tlvs.length; index += 2) {
    const entry = parseCalculateAllEntry(tlvs[index], tlvs[index + 1]);
    const hexId = hex.encode(entry.rawCredentialId);
    if (entries.has(hexId)) {
      throw new KeyError('malformedResponse', `Entry ${index / 2} repeats a credential ID`);
    }
    entries.set(hexId, entry);
  }
  return entries;
}

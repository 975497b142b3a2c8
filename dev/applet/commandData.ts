import { createView } from '@noble/hashes/utils.js';

import type { Credential } from './credential';
import { assertOrFail, StatusWord } from './statusWord';
import { Tag, TlvReader } from './tlv';
import { decodeTypeAlgorithm } from './typeAlgorithmByte';

export const CHALLENGE_LENGTH = 8;

const MAX_CHALLENGE_LENGTH = 64;
const MAX_ID_LENGTH = 64;
const MIN_SECRET_LENGTH = 14;
const MAX_SECRET_LENGTH = 64;
/** The type/algorithm byte and the digit count precede the secret. */
const KEY_HEADER_LENGTH = 2;
const COUNTER_LENGTH = 4;
const SHA1_DIGEST_LENGTH = 20;
const DIGIT_COUNTS = [6, 7, 8];
const PROPERTY_REQUIRE_TOUCH = 0x02;

export function decodePutData(data: Uint8Array): Credential {
  const reader = new TlvReader(data);
  const id = readId(reader);
  const key = reader.readValue(
    Tag.key,
    KEY_HEADER_LENGTH + MIN_SECRET_LENGTH,
    KEY_HEADER_LENGTH + MAX_SECRET_LENGTH,
  );
  const { type, algorithm } = decodeTypeAlgorithm(createView(key).getUint8(0));
  const digits = createView(key).getUint8(1);
  assertOrFail(DIGIT_COUNTS.includes(digits), StatusWord.wrongData);

  const properties = reader.hasNextTag(Tag.property) ? reader.readTaggedByte(Tag.property) : 0;
  const hasCounter = type === 'hotp' && reader.hasNextTag(Tag.initialCounter);
  const counter = hasCounter
    ? createView(reader.readValue(Tag.initialCounter, COUNTER_LENGTH)).getUint32(0)
    : 0;
  reader.assertEnd();

  return {
    id,
    secret: key.slice(KEY_HEADER_LENGTH),
    type,
    algorithm,
    digits,
    counter,
    requireTouch: (properties & PROPERTY_REQUIRE_TOUCH) !== 0,
  };
}

export function decodeDeleteData(data: Uint8Array): { id: Uint8Array } {
  const reader = new TlvReader(data);
  const id = readId(reader);
  reader.assertEnd();
  return { id };
}

export function decodeCalculateData(data: Uint8Array): { id: Uint8Array; challenge: Uint8Array } {
  const reader = new TlvReader(data);
  const id = readId(reader);
  const challenge = reader.readValue(Tag.challenge, 0, MAX_CHALLENGE_LENGTH);
  reader.assertEnd();
  return { id, challenge };
}

export function decodeCalculateAllData(data: Uint8Array): { challenge: Uint8Array } {
  const reader = new TlvReader(data);
  const challenge = reader.readValue(Tag.challenge, CHALLENGE_LENGTH);
  reader.assertEnd();
  return { challenge };
}

export function decodeValidateData(data: Uint8Array): {
  hostResponse: Uint8Array;
  hostChallenge: Uint8Array;
} {
  const reader = new TlvReader(data);
  const hostResponse = reader.readValue(Tag.fullResponse, SHA1_DIGEST_LENGTH);
  const hostChallenge = reader.readValue(Tag.challenge, CHALLENGE_LENGTH);
  reader.assertEnd();
  return { hostResponse, hostChallenge };
}

function readId(reader: TlvReader): Uint8Array {
  return reader.readValue(Tag.name, 1, MAX_ID_LENGTH);
}

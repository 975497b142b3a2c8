// The rules that a setup link and the account form share. Messages are shown to the user.
import { base32nopad } from '@scure/base';

import type { HashAlgorithm } from '@/types/account';

import { removeBlankCharacters } from './pastedText';

export type FieldResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export const MAX_INPUT_LENGTH = 4096;
const MIN_SECRET_BYTES = 10;
const MAX_SECRET_BYTES = 64;
const MIN_PERIOD = 15;
const MAX_PERIOD = 120;
const MAX_COUNTER = 2 ** 32 - 1;
const ALGORITHMS: readonly HashAlgorithm[] = ['SHA1', 'SHA256', 'SHA512'];
const PADDED_BASE32 = /^([A-Za-z2-7]*)=*$/;
const SECRET_TOO_LONG = 'Secret is too long. Check that you copied only the secret.';

function acceptValue<Value>(value: Value): FieldResult<Value> {
  return { ok: true, value };
}

function refuseValue(message: string): FieldResult<never> {
  return { ok: false, message };
}

export function parseSecret(text: string): FieldResult<Uint8Array> {
  if (text.length > MAX_INPUT_LENGTH) return refuseValue(SECRET_TOO_LONG);
  const characters = PADDED_BASE32.exec(removeBlankCharacters(text))?.[1];
  if (characters === undefined) return refuseValue('Secret is not valid Base32');
  if (characters === '') return refuseValue('Secret is missing');

  const byteCount = Math.floor((characters.length * 5) / 8);
  if (byteCount < MIN_SECRET_BYTES) {
    return refuseValue('Secret is too short. It needs at least 16 characters.');
  }
  if (byteCount > MAX_SECRET_BYTES) return refuseValue(SECRET_TOO_LONG);

  // Real secrets have non-zero trailing bits, which the decoder accepts only in a whole group.
  const wholeGroups = characters.toUpperCase().padEnd(Math.ceil(characters.length / 8) * 8, 'A');
  return acceptValue(base32nopad.decode(wholeGroups).subarray(0, byteCount));
}

export function formatSecret(secret: Uint8Array): string {
  return base32nopad.encode(secret);
}

function parseWholeNumber(text: string): number {
  return /^[0-9]+$/.test(text) ? Number(text) : NaN;
}

export function parseDigits(text: string): FieldResult<6 | 8> {
  const digits = parseWholeNumber(text);
  return digits === 6 || digits === 8 ? acceptValue(digits) : refuseValue('Digits must be 6 or 8');
}

export function parseAlgorithm(text: string): FieldResult<HashAlgorithm> {
  const algorithmName = text.toUpperCase().replace(/^SHA-/, 'SHA');
  const algorithm = ALGORITHMS.find((candidate) => candidate === algorithmName);
  return algorithm
    ? acceptValue(algorithm)
    : refuseValue('Algorithm must be SHA-1, SHA-256 or SHA-512');
}

export function parsePeriod(text: string): FieldResult<number> {
  const period = parseWholeNumber(text);
  return period >= MIN_PERIOD && period <= MAX_PERIOD
    ? acceptValue(period)
    : refuseValue(`Period must be a whole number from ${MIN_PERIOD} to ${MAX_PERIOD} seconds`);
}

export function parseCounter(text: string): FieldResult<number> {
  const counter = parseWholeNumber(text);
  return counter <= MAX_COUNTER
    ? acceptValue(counter)
    : refuseValue(`Counter must be a whole number from 0 to ${MAX_COUNTER}`);
}

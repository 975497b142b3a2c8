import type { HashAlgorithm, OtpType } from '@/types/account';

import { StatusWord, StatusWordError } from './statusWord';

interface TypeAndAlgorithm {
  type: OtpType;
  algorithm: HashAlgorithm;
}

const TYPES: OtpType[] = ['hotp', 'totp'];
const ALGORITHMS: HashAlgorithm[] = ['SHA1', 'SHA256', 'SHA512'];
const TYPE_BITS: Record<OtpType, number> = { hotp: 0x10, totp: 0x20 };
const ALGORITHM_BITS: Record<HashAlgorithm, number> = { SHA1: 0x01, SHA256: 0x02, SHA512: 0x03 };

export function encodeTypeAlgorithm({ type, algorithm }: TypeAndAlgorithm): Uint8Array {
  return Uint8Array.of(TYPE_BITS[type] | ALGORITHM_BITS[algorithm]);
}

export function decodeTypeAlgorithm(byte: number): TypeAndAlgorithm {
  const type = TYPES.find((candidate) => TYPE_BITS[candidate] === (byte & 0xf0));
  const algorithm = ALGORITHMS.find((candidate) => ALGORITHM_BITS[candidate] === (byte & 0x0f));
  if (!type || !algorithm) throw new StatusWordError(StatusWord.wrongData);
  return { type, algorithm };
}

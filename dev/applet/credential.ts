import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { HashAlgorithm, OtpType } from '@/types/account';

/** An account that an applet holds from the start. Unlike PUT data, it is not validated. */
export interface FakeAccount {
  id: string | Uint8Array;
  secret: Uint8Array;
  /** Default: `totp`. */
  type?: OtpType;
  /** Default: `SHA1`. */
  algorithm?: HashAlgorithm;
  /** Default: 6. */
  digits?: number;
  /** The counter of the next HOTP code. Default: 0. */
  counter?: number;
  /** Default: false. */
  requireTouch?: boolean;
}

export interface Credential extends Required<FakeAccount> {
  id: Uint8Array;
}

export interface FakeAccountSnapshot extends Required<FakeAccount> {
  /** Invalid UTF-8 is replaced by U+FFFD. */
  id: string;
}

export function createCredential(account: FakeAccount): Credential {
  return {
    id: typeof account.id === 'string' ? utf8ToBytes(account.id) : Uint8Array.from(account.id),
    secret: Uint8Array.from(account.secret),
    type: account.type ?? 'totp',
    algorithm: account.algorithm ?? 'SHA1',
    digits: account.digits ?? 6,
    counter: account.counter ?? 0,
    requireTouch: account.requireTouch ?? false,
  };
}

export function createAccountSnapshot(credential: Credential): FakeAccountSnapshot {
  return {
    ...credential,
    id: new TextDecoder('utf-8', { ignoreBOM: true }).decode(credential.id),
    secret: Uint8Array.from(credential.secret),
  };
}

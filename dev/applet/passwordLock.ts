import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { assertOrFail, StatusWord, StatusWordError } from './statusWord';

const PBKDF2_ITERATION_COUNT = 1000;
const ACCESS_KEY_LENGTH = 16;
const MAX_REPORTED_RETRY_COUNT = 0x0f;

/** The mutual authentication of SELECT and VALIDATE, with an optional retry counter. */
export class PasswordLock {
  private readonly accessKey: Uint8Array;
  private readonly retryLimit: number | null;
  private challenge: Uint8Array = new Uint8Array();
  private failureCount = 0;
  private isValidated = false;

  constructor(password: string, salt: Uint8Array, retryLimit: number | null) {
    this.accessKey = pbkdf2(sha1, password, salt, {
      c: PBKDF2_ITERATION_COUNT,
      dkLen: ACCESS_KEY_LENGTH,
    });
    this.retryLimit = retryLimit;
  }

  get isLocked(): boolean {
    return !this.isValidated;
  }

  /** Locks until the host answers `challenge`. */
  startAuthentication(challenge: Uint8Array): void {
    this.challenge = challenge;
    this.isValidated = false;
  }

  /** Unlocks if `hostResponse` is correct, and returns the response to `hostChallenge`. */
  validateHost(hostResponse: Uint8Array, hostChallenge: Uint8Array): Uint8Array {
    assertOrFail(this.failureCount !== this.retryLimit, StatusWord.authenticationBlocked);
    const expectedResponse = hmac(sha1, this.accessKey, this.challenge);
    this.isValidated = bytesToHex(hostResponse) === bytesToHex(expectedResponse);
    if (!this.isValidated) {
      this.failureCount += 1;
      throw new StatusWordError(this.getFailureStatusWord());
    }
    this.failureCount = 0;
    return hmac(sha1, this.accessKey, hostChallenge);
  }

  private getFailureStatusWord(): number {
    if (this.retryLimit === null) return StatusWord.wrongData;
    const retryCount = this.retryLimit - this.failureCount;
    if (retryCount === 0) return StatusWord.authenticationBlocked;
    return StatusWord.verificationFailed | Math.min(retryCount, MAX_REPORTED_RETRY_COUNT);
  }
}

// The only hashing on the phone. It serves the password unlock; the key computes every code.
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { randomBytes } from '@noble/hashes/utils.js';

const PBKDF2_ITERATION_COUNT = 1000;
const ACCESS_KEY_LENGTH = 16;
const HOST_CHALLENGE_LENGTH = 8;

export function deriveAccessKey(password: string, salt: Uint8Array): Uint8Array {
  return pbkdf2(sha1, password, salt, { c: PBKDF2_ITERATION_COUNT, dkLen: ACCESS_KEY_LENGTH });
}

export function computeChallengeResponse(accessKey: Uint8Array, challenge: Uint8Array): Uint8Array {
  return hmac(sha1, accessKey, challenge);
}

export function createHostChallenge(): Uint8Array {
  return randomBytes(HOST_CHALLENGE_LENGTH);
}

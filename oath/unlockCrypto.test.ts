import { createHmac, pbkdf2Sync } from 'node:crypto';

import { decodeHex, encodeHex } from '@/tests/support/oathReference';

import { computeChallengeResponse, deriveAccessKey } from './unlockCrypto';

const SALT = decodeHex('0102030405060708');

test.each([
  ['an ASCII password', 'password'],
  ['a non-ASCII password as UTF-8', 'пароль 🔑'],
  ['a password with its spaces', ' a b '],
  ['a password without normalizing it', 'e\u0301'],
  ['a password longer than a SHA-1 block', 'a'.repeat(100)],
])('derives the access key from %s', (_description, password) => {
  expect(encodeHex(deriveAccessKey(password, SALT))).toBe(
    pbkdf2Sync(password, SALT, 1000, 16, 'sha1').toString('hex'),
  );
});

test('answers a challenge with HMAC-SHA1', () => {
  const accessKey = decodeHex('ed1b5a43d3a86504dd13c9da7606bd35');
  const challenge = decodeHex('1112131415161718');
  expect(encodeHex(computeChallengeResponse(accessKey, challenge))).toBe(
    createHmac('sha1', accessKey).update(challenge).digest('hex'),
  );
});

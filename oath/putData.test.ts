import { createDraft, decodeHex } from '@/tests/support/oathReference';

import { encodePutData } from './putData';

const ID_FIELD = '7106 546573743a61';
const SECRET = '3132333435363738393031323334353637383930';

test.each([
  ['TOTP with SHA-1', {}, `${ID_FIELD} 7316 2106 ${SECRET}`],
  ['SHA-256 and 8 digits', { algorithm: 'SHA256', digits: 8 }, `${ID_FIELD} 7316 2208 ${SECRET}`],
  ['SHA-512', { algorithm: 'SHA512' }, `${ID_FIELD} 7316 2306 ${SECRET}`],
  ['the period in the ID', { period: 60 }, `7109 36302f 546573743a61 7316 2106 ${SECRET}`],
  ['TOTP without its unused counter', { counter: 5 }, `${ID_FIELD} 7316 2106 ${SECRET}`],
  ['HOTP without a counter field for 0', { type: 'hotp' }, `${ID_FIELD} 7316 1106 ${SECRET}`],
  [
    'touch without a length byte, before the counter',
    { type: 'hotp', digits: 8, requireTouch: true, counter: 5 },
    `${ID_FIELD} 7316 1108 ${SECRET} 7802 7a04 00000005`,
  ],
  [
    'the maximum counter',
    { type: 'hotp', counter: 4294967295 },
    `${ID_FIELD} 7316 1106 ${SECRET} 7a04 ffffffff`,
  ],
  [
    'a 10-byte secret with zeros up to 14 bytes',
    { secret: decodeHex('0102030405060708090a') },
    `${ID_FIELD} 7310 2106 0102030405060708090a 00000000`,
  ],
] as const)('encodes %s', (_description, overrides, expectedHex) => {
  const draft = createDraft({ issuer: 'Test', name: 'a', ...overrides });
  expect(encodePutData(draft)).toEqual(decodeHex(expectedHex));
});

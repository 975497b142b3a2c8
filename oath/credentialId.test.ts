import { decodeHex, encodeUtf8 } from '@/tests/support/oathReference';

import { formatCredentialId, isSteamAccount, parseCredentialId } from './credentialId';

describe('formatCredentialId', () => {
  test.each([
    ['Example', 'alice', 'totp', 30, 'Example:alice'],
    ['', 'alice', 'totp', 30, 'alice'],
    ['Example', 'alice', 'totp', 60, '60/Example:alice'],
    ['', 'alice', 'totp', 15, '15/alice'],
    ['Example', 'alice', 'hotp', 60, 'Example:alice'],
    ['', '15/x', 'totp', 30, '30/15/x'],
    ['24/7 Bank', 'alice', 'totp', 30, '30/24/7 Bank:alice'],
    ['Example', '15/x', 'totp', 30, 'Example:15/x'],
    ['', '15/x', 'hotp', 30, '15/x'],
  ] as const)('writes %j and %j (%s, %d s) as %j', (issuer, name, type, period, expectedId) => {
    expect(formatCredentialId({ issuer, name, type, period })).toBe(expectedId);
  });
});

describe('parseCredentialId', () => {
  test.each([
    ['Example:alice', 'totp', 'Example', 'alice', 30],
    ['alice', 'totp', '', 'alice', 30],
    ['60/Example:alice', 'totp', 'Example', 'alice', 60],
    ['A:b:c', 'totp', 'A', 'b:c', 30],
    [':x', 'totp', '', ':x', 30],
    ['Example:', 'totp', 'Example', '', 30],
    ['30/15/x', 'totp', '', '15/x', 30],
    ['1/x', 'totp', '', 'x', 1],
    ['0/x', 'totp', '', '0/x', 30],
    ['2147483648/x', 'totp', '', '2147483648/x', 30],
    ['15/x', 'hotp', '', '15/x', null],
    ['Пример:山田', 'totp', 'Пример', '山田', 30],
  ] as const)('reads %j (%s) as %j, %j and period %s', (id, type, issuer, name, period) => {
    expect(parseCredentialId(encodeUtf8(id), type)).toEqual({
      credentialId: id,
      issuer,
      name,
      period,
    });
  });

  test('keeps a leading byte order mark, which is part of the ID', () => {
    expect(parseCredentialId(encodeUtf8('\ufeffa'), 'totp').credentialId).toBe('\ufeffa');
  });

  test('shows invalid UTF-8 as the replacement character', () => {
    expect(parseCredentialId(decodeHex('41 3a ff 62'), 'totp')).toMatchObject({
      issuer: 'A',
      name: '\ufffdb',
    });
  });

  test('keeps IDs distinct that decode to the same text', () => {
    const credentialIds = ['ff', 'fe', 'efbfbd'].map(
      (hexText) => parseCredentialId(decodeHex(hexText), 'totp').credentialId,
    );
    expect(new Set(credentialIds).size).toBe(3);
  });
});

test.each([
  ['Steam', 'totp', true],
  ['Steam', 'hotp', false],
  ['Steamboat', 'totp', false],
] as const)('isSteamAccount for the issuer %s and the type %s is %s', (issuer, type, expected) => {
  expect(isSteamAccount({ issuer, type })).toBe(expected);
});

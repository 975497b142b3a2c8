import { encodeUtf8 } from '@/tests/support/oathReference';

import { parseAlgorithm, parseCounter, parseDigits, parsePeriod, parseSecret } from './fieldRules';

describe('parseSecret', () => {
  test.each([
    ['uppercase', 'GEZDGNBVGY3TQOJQ'],
    ['mixed case in groups', 'gezd GNBV gy3t QOJQ'],
    ['tabs, line breaks and no-break spaces', '\tGEZD\r\nGNBV\u00a0GY3TQOJQ '],
    ['zero-width characters', '\u202aGEZD\u200bGNBV\u00adGY3TQOJQ\u202c'],
    ['needless padding', 'GEZDGNBVGY3TQOJQ= ='],
    ['a character that completes no byte', 'GEZDGNBVGY3TQOJQ7'],
  ])('decodes %s', (_description, text) => {
    expect(parseSecret(text)).toEqual({ ok: true, value: encodeUtf8('1234567890') });
  });

  test.each([
    ['only spaces', '  ', 'is missing'],
    ['only padding', '====', 'is missing'],
    ['the digit 8', 'GEZDGNBVGY3TQOJ8', 'not valid Base32'],
    ['padding in the middle', 'GEZDGNBV=GY3TQOJQ', 'not valid Base32'],
    ['a letter whose uppercase is ASCII', 'GEZDGNBVGY3TQOJı', 'not valid Base32'],
    ['9 bytes', 'A'.repeat(15), 'too short'],
    ['65 bytes', 'A'.repeat(104), 'too long'],
    ['4,097 characters', 'GEZDGNBVGY3TQOJQ'.padEnd(4097), 'too long'],
  ])('refuses %s', (_description, text, messagePart) => {
    expect(parseSecret(text)).toEqual({ ok: false, message: expect.stringContaining(messagePart) });
  });
});

describe.each([
  ['parseDigits', parseDigits],
  ['parsePeriod', parsePeriod],
  ['parseCounter', parseCounter],
])('%s', (_name, parseNumber) => {
  test.each(['', '-0', '+30', '8.0', '30.5', '3e1', '0x1e', '1,000', '30s', '٣٠', 'Infinity'])(
    'refuses %j',
    (text) => {
      expect(parseNumber(text).ok).toBe(false);
    },
  );
});

test('reads a number with leading zeros as decimal', () => {
  expect(parsePeriod('060')).toEqual({ ok: true, value: 60 });
});

test.each(['', 'MD5', 'SHA', 'SHA224', 'SHA--1'])('refuses the algorithm %j', (text) => {
  expect(parseAlgorithm(text).ok).toBe(false);
});

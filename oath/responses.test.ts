import { decodeHex } from '@/tests/support/oathReference';

import {
  parseCalculateAllResponse,
  parseCalculateResponse,
  parseListResponse,
  parseSelectResponse,
  parseValidateResponse,
} from './responses';

const MALFORMED_RESPONSE = expect.objectContaining({ code: 'malformedResponse' });

describe('SELECT', () => {
  test('parses a locked applet and ignores unknown tags', () => {
    expect(parseSelectResponse(decodeHex('7903 050704 7101 aa 7401 bb 7b01 21'))).toEqual({
      firmwareVersion: [5, 7, 4],
      salt: decodeHex('aa'),
      unlockChallenge: decodeHex('bb'),
    });
  });

  test.each([
    ['no data', ''],
    ['no salt', '7903 040b00 8201 08'],
    ['no version', '7101 aa'],
  ])('reports a response with %s as an unsupported key', (_description, hexText) => {
    expect(() => parseSelectResponse(decodeHex(hexText))).toThrow(
      expect.objectContaining({ code: 'unsupportedKey' }),
    );
  });

  test.each([
    ['a 2-byte version', '7902 0507 7101 aa'],
    ['an empty salt', '7903 050704 7100'],
    ['an empty challenge', '7903 050704 7101 aa 7400'],
  ])('rejects %s', (_description, hexText) => {
    expect(() => parseSelectResponse(decodeHex(hexText))).toThrow(MALFORMED_RESPONSE);
  });
});

describe('CALCULATE', () => {
  test.each([
    ['a 31-bit value', '7605 08 3610f84c', '07081804'],
    ['a reduced value', '7605 08 006c0f4c', '07081804'],
    ['a value with its top bit set', '7605 08 b610f84c', '07081804'],
    ['zero with 6 digits', '7605 06 00000000', '000000'],
    ['leading zeros with 7 digits', '7605 07 0000002a', '0000042'],
  ])('formats %s', (_description, hexText, expectedCode) => {
    expect(parseCalculateResponse(decodeHex(hexText))).toBe(expectedCode);
  });

  test.each([
    ['no data', ''],
    ['another tag', '7505 06 00000001'],
    ['a short value', '7604 06 000001'],
    ['a long value', '7606 06 0000000001'],
    ['5 digits', '7605 05 00000001'],
    ['9 digits', '7605 09 00000001'],
    ['two codes', '7605 06 00000001 7605 06 00000002'],
  ])('rejects %s', (_description, hexText) => {
    expect(() => parseCalculateResponse(decodeHex(hexText))).toThrow(MALFORMED_RESPONSE);
  });
});

describe('CALCULATE ALL', () => {
  test('parses each kind of entry in order', () => {
    const data = decodeHex('7101 63 7605 06 00000001 7101 62 7701 08 7101 61 7c01 07');
    expect([...parseCalculateAllResponse(data)]).toEqual([
      ['63', { rawCredentialId: decodeHex('63'), kind: 'code', digits: 6, code: '000001' }],
      ['62', { rawCredentialId: decodeHex('62'), kind: 'hotp', digits: 8 }],
      ['61', { rawCredentialId: decodeHex('61'), kind: 'touch', digits: 7 }],
    ]);
  });

  test.each([
    ['an ID without a result', '7101 61 7701 06 7101 62'],
    ['a result without an ID', '7605 06 00000001'],
    ['two IDs in a row', '7101 61 7101 62 7701 06'],
    ['an empty ID', '7100 7701 06'],
    ['an ID of 65 bytes', `7141 ${'61'.repeat(65)} 7701 06`],
    ['a repeated ID', '7101 61 7701 06 7101 61 7701 06'],
    ['an unknown result tag', '7101 61 7d01 06'],
    ['an HOTP result without digits', '7101 61 7700'],
    ['a touch result with 0 digits', '7101 61 7c01 00'],
  ])('rejects %s', (_description, hexText) => {
    expect(() => parseCalculateAllResponse(decodeHex(hexText))).toThrow(MALFORMED_RESPONSE);
  });

  test('rejects an entry that is cut at any byte', () => {
    const entry = decodeHex('7103 613a62 7605 06 00000001');
    for (let length = 1; length < entry.length; length += 1) {
      expect(() => parseCalculateAllResponse(entry.subarray(0, length))).toThrow(
        MALFORMED_RESPONSE,
      );
    }
  });
});

describe('LIST', () => {
  test('returns each ID without its type byte', () => {
    expect(parseListResponse(decodeHex('7202 21 61 7203 11 6263'))).toEqual([
      decodeHex('61'),
      decodeHex('6263'),
    ]);
  });

  test.each([
    ['another tag', '7102 21 61'],
    ['an empty entry', '7200'],
  ])('rejects %s', (_description, hexText) => {
    expect(() => parseListResponse(decodeHex(hexText))).toThrow(MALFORMED_RESPONSE);
  });
});

describe('VALIDATE', () => {
  test('rejects a truncated HMAC', () => {
    expect(() => parseValidateResponse(decodeHex(`7513 ${'00'.repeat(19)}`))).toThrow(
      MALFORMED_RESPONSE,
    );
  });
});

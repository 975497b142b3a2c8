import * as fc from 'fast-check';

import { createRecordingConnection, SELECT_RESPONSE } from '@/tests/support/oathConnections';
import { decodeHex, encodeHex, PROPERTY_OPTIONS } from '@/tests/support/oathReference';

import { parseCredentialId } from './credentialId';
import { KeyError } from './keyError';
import { parseOtpauthUri } from './otpauthUri';
import { readCodes } from './readCodes';
import {
  parseCalculateAllResponse,
  parseCalculateResponse,
  parseListResponse,
  parseSelectResponse,
  parseValidateResponse,
} from './responses';
import { openOathSession } from './session';
import { parseTlvs } from './tlv';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 1000 };
const CODE_PATTERN = /^\d{6,8}$/;

/** Random bytes rarely pass the first check, so most inputs are a valid response with edits. */
function createResponseArbitrary(validHex: string) {
  const validBytes = decodeHex(validHex);
  const edit = fc.tuple(fc.nat(validBytes.length), fc.nat(2), fc.uint8Array({ maxLength: 2 }));
  const editedResponse = fc.array(edit, { maxLength: 2 }).map((edits) => {
    const bytes = [...validBytes];
    edits.forEach(([index, deleteCount, newBytes]) =>
      bytes.splice(index, deleteCount, ...newBytes),
    );
    return Uint8Array.from(bytes);
  });
  return fc.oneof(
    { arbitrary: editedResponse, weight: 4 },
    { arbitrary: fc.uint8Array({ maxLength: 300, size: 'max' }), weight: 1 },
  );
}

function assertValueOrKeyError(validHex: string, parseBytes, assertValue) {
  fc.assert(
    fc.property(createResponseArbitrary(validHex), (bytes) => {
      let value;
      try {
        value = parseBytes(bytes);
      } catch (error) {
        expect(error).toBeInstanceOf(KeyError);
        return;
      }
      assertValue(value, bytes);
    }),
    OPTIONS,
  );
}

describe('arbitrary bytes give a valid value or a KeyError', () => {
  test('TLV: the values are views of the input, so memory is bounded by its length', () => {
    assertValueOrKeyError('7102 aabb 72 8101 cc 73 820001 dd 7400', parseTlvs, (tlvs, bytes) => {
      const minimumLength = tlvs.reduce((total, { value }) => total + 2 + value.length, 0);
      expect(minimumLength).toBeLessThanOrEqual(bytes.length);
      tlvs.forEach(({ value }) => expect(value.buffer).toBe(bytes.buffer));
    });
  });

  test('SELECT', () => {
    assertValueOrKeyError('7903 050704 7102 aabb 7402 ccdd', parseSelectResponse, (info) => {
      expect(info.firmwareVersion).toHaveLength(3);
      expect(info.salt.length).toBeGreaterThan(0);
    });
  });

  test('VALIDATE', () => {
    assertValueOrKeyError(`7514 ${'aa'.repeat(20)}`, parseValidateResponse, (hmac) => {
      expect(hmac).toHaveLength(20);
    });
  });

  test('LIST', () => {
    assertValueOrKeyError('7202 21 61 7203 11 6263', parseListResponse, (rawIds, bytes) => {
      rawIds.forEach((rawId) => expect(encodeHex(bytes)).toContain(encodeHex(rawId)));
    });
  });

  test('CALCULATE', () => {
    assertValueOrKeyError('7605 08 3610f84c', parseCalculateResponse, (code) => {
      expect(code).toMatch(CODE_PATTERN);
    });
  });

  test('CALCULATE ALL', () => {
    const validHex = '7101 61 7605 06 3610f84c 7101 62 7701 08 7101 63 7c01 06';
    assertValueOrKeyError(validHex, parseCalculateAllResponse, (entries) => {
      for (const entry of entries.values()) {
        expect([6, 7, 8]).toContain(entry.digits);
        if (entry.kind === 'code') expect(entry.code).toMatch(new RegExp(`^\\d{${entry.digits}}$`));
      }
    });
  });
});

test('a read of a key that repeats any response ends within two chains of 256 parts', async () => {
  const responseArbitrary = fc.oneof(
    createResponseArbitrary('7104 36302f61 7605 06 3610f84c 7101 62 7701 08 9000'),
    createResponseArbitrary('7101 61 6100'),
  );
  await fc.assert(
    fc.asyncProperty(responseArbitrary, async (response) => {
      const connection = createRecordingConnection(() => response);
      connection.transmitApdu.mockResolvedValueOnce(decodeHex(SELECT_RESPONSE));
      await readCodes(await openOathSession(connection), 0).catch((error) =>
        expect(error).toBeInstanceOf(KeyError),
      );
      expect(connection.commandNames.length).toBeLessThanOrEqual(2 * 256);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('credential IDs', () => {
  const rawIdArbitrary = fc
    .array(fc.oneof(fc.constantFrom(...decodeHex('30 31 39 2f 3a')), fc.nat(255)), {
      minLength: 1,
      maxLength: 64,
    })
    .map((bytes) => Uint8Array.from(bytes));

  test('arbitrary bytes give a positive whole period', () => {
    fc.assert(
      fc.property(rawIdArbitrary, (rawId) => {
        const { period } = parseCredentialId(rawId, 'totp');
        expect(Number.isSafeInteger(period) && period > 0).toBe(true);
      }),
      OPTIONS,
    );
  });

  test('different bytes give different IDs', () => {
    fc.assert(
      fc.property(rawIdArbitrary, (rawId) => {
        const otherRawId = rawId.map((byte, index) => (index === 0 ? byte ^ 1 : byte));
        expect(parseCredentialId(rawId, 'totp').credentialId).not.toBe(
          parseCredentialId(otherRawId, 'totp').credentialId,
        );
      }),
      OPTIONS,
    );
  });
});

describe('links', () => {
  const SECRET = 'GEZDGNBVGY3TQOJQ';
  const fragmentArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom('&digits=', '&period=', '&counter=', '&algorithm=', '&secret=', '&issuer='),
      fc.constantFrom('&', '?', '=', '%', '%E2', '%00', ':', '\n', '\ud800', '8', '60', SECRET),
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
    maxLength: 6,
  });
  const linkArbitrary = fc.oneof(
    fragmentArbitrary,
    fc
      .tuple(fragmentArbitrary, fragmentArbitrary)
      .map(([label, suffix]) => `otpauth://totp/${label}?secret=${SECRET}&${suffix}`),
  );

  test('arbitrary text gives a draft within the limits or a refusal that names a field', () => {
    fc.assert(
      fc.property(linkArbitrary, (link) => {
        const result = parseOtpauthUri(link);
        if (!result.ok) {
          expect(result.field).toMatch(/^(link|secret|digits|algorithm|period|counter)$/);
          return;
        }
        const { secret, digits, period, counter } = result.draft;
        expect(secret.length >= 10 && secret.length <= 64).toBe(true);
        expect([6, 8]).toContain(digits);
        expect(period >= 15 && period <= 120).toBe(true);
        expect(counter >= 0 && counter < 2 ** 32).toBe(true);
      }),
      OPTIONS,
    );
  });

  test('no refusal quotes the secret', () => {
    fc.assert(
      fc.property(linkArbitrary, (link) => {
        const result = parseOtpauthUri(link);
        fc.pre(!result.ok);
        expect(JSON.stringify(result)).not.toContain(SECRET.slice(0, 4));
      }),
      OPTIONS,
    );
  });
});

import * as fc from 'fast-check';

import { openFakeSession } from '@/tests/support/oathConnections';
import { computeReferenceCode, PROPERTY_OPTIONS } from '@/tests/support/oathReference';

import { toFormValues, validateAccountForm } from './accountForm';
import { formatCredentialId } from './credentialId';
import { parseOtpauthUri } from './otpauthUri';
import { readCodes } from './readCodes';

/** Favors the characters that have a meaning in a credential ID or a link. */
const labelText = fc.string({
  unit: fc.oneof(
    fc.constantFrom('15/', '0', '/', ':', ' ', '%', '+', '&', '?', '#'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 6,
});

const unvalidatedDraft = fc.record({
  issuer: labelText,
  name: labelText,
  secret: fc.uint8Array({ minLength: 10, maxLength: 64, size: 'max' }),
  type: fc.constantFrom('totp', 'hotp'),
  digits: fc.constantFrom(6, 8),
  algorithm: fc.constantFrom('SHA1', 'SHA256', 'SHA512'),
  period: fc.oneof(fc.constant(30), fc.integer({ min: 15, max: 120 })),
  counter: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  requireTouch: fc.boolean(),
});

/** Drafts that the form accepts. The secret is the generated one, not the form's copy. */
const validDraft = unvalidatedDraft
  .map((draft) => {
    const result = validateAccountForm(toFormValues(draft));
    return result.ok ? { ...result.draft, secret: draft.secret } : null;
  })
  .filter((draft) => draft !== null);

const unixSecondsArbitrary = fc.integer({ min: 0, max: 2 ** 45 }).map((timeMs) => timeMs / 1000);

async function writeAndRead(draft, unixSeconds: number) {
  const { session } = await openFakeSession({ touchMode: 'nfcTap' });
  await session.putCredential(draft);
  const { accounts, codes } = await readCodes(session, unixSeconds);
  return { session, account: accounts[0], listedCode: codes[0].code };
}

test('a valid draft reads back with its label, type, digits and period', async () => {
  await fc.assert(
    fc.asyncProperty(validDraft, async (draft) => {
      const { issuer, name, type, digits } = draft;
      expect((await writeAndRead(draft, 0)).account).toMatchObject({
        credentialId: formatCredentialId(draft),
        issuer,
        name,
        type,
        digits,
        period: type === 'totp' ? draft.period : null,
        requireTouch: type === 'totp' && draft.requireTouch,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a valid draft gives its reference code', async () => {
  await fc.assert(
    fc.asyncProperty(validDraft, unixSecondsArbitrary, async (draft, unixSeconds) => {
      const { session, account, listedCode } = await writeAndRead(draft, unixSeconds);
      const timeStep = draft.type === 'totp' ? Math.floor(unixSeconds / draft.period) : null;
      const code = listedCode ?? (await session.calculateCode(account.rawCredentialId, timeStep));
      expect(code).toBe(computeReferenceCode(timeStep ?? draft.counter, draft));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a valid draft passes through the form unchanged', () => {
  fc.assert(
    fc.property(validDraft, (draft) => {
      expect(validateAccountForm(toFormValues(draft))).toEqual({ ok: true, draft });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the link of a valid draft parses to that draft', () => {
  fc.assert(
    fc.property(validDraft, (draft) => {
      const { issuer, name, type, requireTouch: _requireTouch, ...values } = toFormValues(draft);
      const label = encodeURIComponent(issuer ? `${issuer}:${name}` : name);
      const query = Object.entries({ issuer, ...values })
        .map(([parameterName, value]) => `${parameterName}=${encodeURIComponent(value)}`)
        .join('&');
      expect(parseOtpauthUri(`otpauth://${type}/${label}?${query}`)).toEqual({
        ok: true,
        draft: { ...draft, requireTouch: false },
      });
    }),
    PROPERTY_OPTIONS,
  );
});

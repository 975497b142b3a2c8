import { createDraft } from '@/tests/support/oathReference';

import {
  type AccountFormValues,
  EMPTY_ACCOUNT_FORM,
  getAccountFormErrors,
  toFormValues,
  validateAccountForm,
} from './accountForm';

function createValues(overrides: Partial<AccountFormValues> = {}): AccountFormValues {
  return {
    ...EMPTY_ACCOUNT_FORM,
    issuer: 'Example',
    name: 'alice',
    secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ',
    ...overrides,
  };
}

describe('valid forms', () => {
  test('the defaults are TOTP, SHA-1, 6 digits and 30 s, without touch', () => {
    expect(validateAccountForm(createValues())).toEqual({ ok: true, draft: createDraft() });
  });

  test.each<[string, Partial<AccountFormValues>, object]>([
    ['trims the label', { issuer: ' A ', name: ' b\n' }, { issuer: 'A', name: 'b' }],
    ['trims the period', { period: ' 60 ' }, { period: 60 }],
    ['trims the counter', { type: 'hotp', counter: '5 ' }, { counter: 5 }],
    ['needs no issuer', { issuer: '' }, { issuer: '' }],
    ['allows a colon in a name that has an issuer', { name: 'a:b' }, { name: 'a:b' }],
    ['ignores the hidden period of HOTP', { type: 'hotp', period: 'x' }, { period: 30 }],
    ['ignores the hidden counter of TOTP', { counter: 'x' }, { counter: 0 }],
    ['allows the issuer Steam for HOTP', { type: 'hotp', issuer: 'Steam' }, { issuer: 'Steam' }],
    ['removes a direction override', { name: 'a\u202eb' }, { name: 'ab' }],
  ])('%s', (_description, overrides, draft) => {
    expect(validateAccountForm(createValues(overrides))).toMatchObject({ ok: true, draft });
  });
});

describe('errors', () => {
  test.each<[string, Partial<AccountFormValues>, string, string]>([
    ['a colon in the issuer', { issuer: 'A:B' }, 'issuer', 'colon'],
    ['the issuer Steam', { issuer: ' Steam ' }, 'issuer', 'Steam codes are not supported'],
    ['a blank name', { name: '  ' }, 'name', 'missing'],
    ['an invisible name', { name: '\u200b\u200e' }, 'name', 'missing'],
    ['a colon in a name without an issuer', { issuer: '', name: 'a:b' }, 'name', 'colon'],
    ['an invalid secret', { secret: 'abc1' }, 'secret', 'Secret is not valid Base32'],
    ['a link as the secret', { secret: 'otpauth://totp/a?secret=A' }, 'secret', 'Paste link'],
    ['an empty period', { period: '' }, 'period', '15 to 120'],
    ['a period of 14', { period: '14' }, 'period', '15 to 120'],
    ['a period of 121', { period: '121' }, 'period', '15 to 120'],
    ['a counter of 2^32', { type: 'hotp', counter: '4294967296' }, 'counter', '0 to 4294967295'],
  ])('reports %s on its field alone', (_description, overrides, field, messagePart) => {
    expect(getAccountFormErrors(createValues(overrides))).toEqual({
      [field]: expect.stringContaining(messagePart),
    });
  });

  test('reports every invalid field at once', () => {
    expect(getAccountFormErrors(EMPTY_ACCOUNT_FORM)).toEqual({
      name: 'Account name is missing',
      secret: 'Secret is missing',
    });
  });
});

describe.each<[string, Partial<AccountFormValues>, string]>([
  ['the issuer and its colon', { issuer: 'Example' }, 'a'.repeat(56)],
  ['UTF-8 bytes', { issuer: '' }, '🔑'.repeat(16)],
  ['the period prefix', { issuer: '', period: '120' }, 'a'.repeat(60)],
  ['the prefix "30/"', { issuer: '' }, '15/'.padEnd(61, 'a')],
])('the ID limit counts %s', (_description, overrides, longestName) => {
  test('an excess is reported on the issuer when that is the longer field', () => {
    const result = validateAccountForm({
      ...EMPTY_ACCOUNT_FORM,
      issuer: 'A'.repeat(70),
      name: 'n',
    });
    expect(result.errors).toMatchObject({
      issuer: expect.stringMatching(/^Shorten/),
      name: undefined,
    });
  });

  test('64 bytes fit', () => {
    expect(getAccountFormErrors(createValues({ ...overrides, name: longestName }))).toEqual({});
  });

  test('65 bytes ask the user to shorten the label', () => {
    expect(getAccountFormErrors(createValues({ ...overrides, name: `${longestName}a` }))).toEqual({
      name: expect.stringMatching(/^Shorten the issuer or account name\..* 1 over/),
    });
  });
});

describe('toFormValues', () => {
  test('shows the secret in Base32 and the numbers as text', () => {
    expect(toFormValues(createDraft({ period: 60, counter: 5 }))).toEqual(
      createValues({ period: '60', counter: '5' }),
    );
  });

  test('removes control characters from a scanned label', () => {
    expect(toFormValues(createDraft({ issuer: 'A\u202e', name: 'b\nc' }))).toMatchObject({
      issuer: 'A',
      name: 'b c',
    });
  });
});

import type { FakeAccount } from '@/dev/fakeOathApplet';
import { createFakeAccount, openFakeSession } from '@/tests/support/oathConnections';
import type { CodeResult } from '@/types/account';

import { type CodeList, getRowState, reduceCodeList } from './codeList';
import { readCodes } from './readCodes';

const KEY_ID = 'first';
const OTHER_KEY_ID = 'second';
const transport = 'nfc';
const TOTP_ACCOUNT = createFakeAccount('totp');
const HOTP_ACCOUNT = createFakeAccount('hotp', { type: 'hotp' });
const TOUCH_ACCOUNT = createFakeAccount('touch', { requireTouch: true });
const GENERATED_CODE = '123456';

/** At the default time of 30 s, TOTP_ACCOUNT has the code 287082, valid until 60 s. */
async function createReading(accounts: FakeAccount[], { keyId = KEY_ID, unixSeconds = 30 } = {}) {
  const { session } = await openFakeSession({ accounts });
  return { keyId, ...(await readCodes(session, unixSeconds)) };
}

async function applyRead(list: CodeList | null, accounts: FakeAccount[], options = {}) {
  const reading = await createReading(accounts, options);
  return reduceCodeList(list, { type: 'keyRead', reading, transport });
}

function applyGeneration(list: CodeList | null, account: FakeAccount, keyId = KEY_ID) {
  const credentialId = account.id as string;
  const validTo = account.type === 'hotp' ? null : 60;
  const results: CodeResult[] = [
    { credentialId, code: GENERATED_CODE, validFrom: 30, validTo, state: 'ready' },
  ];
  return reduceCodeList(list, { type: 'codesGenerated', keyId, credentialId, results });
}

async function createGeneratedList(account: FakeAccount) {
  return applyGeneration(await applyRead(null, [account]), account);
}

function getIds(list: CodeList) {
  return list.items.map(({ account }) => account.credentialId);
}

function getCodes(list: CodeList) {
  return list.items.flatMap(({ results }) => results.map(({ code }) => code));
}

describe('keyRead', () => {
  test('records the key and the transport', async () => {
    expect(await applyRead(null, [])).toEqual({ keyId: KEY_ID, transport, items: [] });
  });

  test('sorts by the displayed title and then the name, ignoring case and period', async () => {
    const ids = ['apple:a', 'bare name', '60/Émile:a', 'Host 2:a', 'Host 2:B', '15/Host 10:a'];
    const accounts = ids.map((id) => createFakeAccount(id)).reverse();
    expect(getIds(await applyRead(null, accounts))).toEqual(ids);
  });

  test('keeps the current and the next code of an account', async () => {
    const list = await applyRead(null, [TOTP_ACCOUNT], { unixSeconds: 59 });
    expect(getCodes(list)).toEqual(['287082', '359152']);
  });

  test('replaces the code of a TOTP account', async () => {
    const list = await applyRead(null, [TOTP_ACCOUNT]);
    expect(getCodes(await applyRead(list, [TOTP_ACCOUNT], { unixSeconds: 60 }))).toEqual([
      '359152',
    ]);
  });

  test('drops an account that the key no longer has', async () => {
    const list = await createGeneratedList(HOTP_ACCOUNT);
    expect(getIds(await applyRead(list, [TOTP_ACCOUNT]))).toEqual(['totp']);
  });

  test.each([HOTP_ACCOUNT, TOUCH_ACCOUNT])('keeps the generated code of $id', async (account) => {
    const list = await createGeneratedList(account);
    expect(getCodes(await applyRead(list, [account]))).toEqual([GENERATED_CODE]);
  });

  test('drops a generated code when another key has the same ID', async () => {
    const list = await createGeneratedList(HOTP_ACCOUNT);
    expect(getCodes(await applyRead(list, [HOTP_ACCOUNT], { keyId: OTHER_KEY_ID }))).toEqual([
      null,
    ]);
  });

  test.each([{ digits: 8 }, { type: 'totp', requireTouch: true }] as const)(
    'drops a generated code when the account changed to %j',
    async (changes) => {
      const list = await createGeneratedList(HOTP_ACCOUNT);
      expect(getCodes(await applyRead(list, [{ ...HOTP_ACCOUNT, ...changes }]))).toEqual([null]);
    },
  );
});

describe('codesGenerated', () => {
  test('sets the code of that account alone', async () => {
    const list = await applyRead(null, [HOTP_ACCOUNT, TOUCH_ACCOUNT]);
    expect(getCodes(applyGeneration(list, TOUCH_ACCOUNT))).toEqual([null, GENERATED_CODE]);
  });

  test('ignores a code of another key', async () => {
    const list = await applyRead(null, [HOTP_ACCOUNT]);
    expect(applyGeneration(list, HOTP_ACCOUNT, OTHER_KEY_ID)).toBe(list);
  });

  test('does not restore a cleared list', () => {
    expect(applyGeneration(null, HOTP_ACCOUNT)).toBeNull();
  });
});

describe('accountDeleted', () => {
  test.each([
    ['removes the account', KEY_ID, ['totp']],
    ['ignores a deletion on another key', OTHER_KEY_ID, ['hotp', 'totp']],
  ])('%s', async (_description, keyId, expectedIds) => {
    const list = await applyRead(null, [HOTP_ACCOUNT, TOTP_ACCOUNT]);
    const event = { type: 'accountDeleted', keyId, credentialId: 'hotp' } as const;
    expect(getIds(reduceCodeList(list, event))).toEqual(expectedIds);
  });
});

describe('accountSaved', () => {
  function applySave(list: CodeList, credentialId: string, reading) {
    return reduceCodeList(list, { type: 'accountSaved', credentialId, reading, transport });
  }

  test('lists the new account and keeps the generated codes of the others', async () => {
    const list = await createGeneratedList(HOTP_ACCOUNT);
    const reading = await createReading([HOTP_ACCOUNT, TOTP_ACCOUNT]);
    expect(getCodes(applySave(list, 'totp', reading))).toEqual([GENERATED_CODE, '287082']);
  });

  test('drops the generated code of an overwritten account', async () => {
    const list = await createGeneratedList(HOTP_ACCOUNT);
    expect(getCodes(applySave(list, 'hotp', await createReading([HOTP_ACCOUNT])))).toEqual([null]);
  });

  test('clears the list when the read after the write failed', async () => {
    expect(applySave(await applyRead(null, [TOTP_ACCOUNT]), 'new', null)).toBeNull();
  });
});

describe('writeInterrupted', () => {
  test('clears a list that has the account, which may be overwritten', async () => {
    const list = await applyRead(null, [TOTP_ACCOUNT]);
    expect(reduceCodeList(list, { type: 'writeInterrupted', credentialId: 'totp' })).toBeNull();
  });

  test('keeps a list that does not have the account', async () => {
    const list = await applyRead(null, [TOTP_ACCOUNT]);
    expect(reduceCodeList(list, { type: 'writeInterrupted', credentialId: 'new' })).toBe(list);
  });
});

test('cleared drops the list', async () => {
  expect(reduceCodeList(await applyRead(null, [TOTP_ACCOUNT]), { type: 'cleared' })).toBeNull();
});

describe('getRowState', () => {
  test.each([
    ['a TOTP account in its step', TOTP_ACCOUNT, 59.999, 'ready'],
    ['a TOTP account after its step', TOTP_ACCOUNT, 60, 'expired'],
    ['a TOTP account after the clock went back', TOTP_ACCOUNT, 29, 'expired'],
    ['an HOTP account', HOTP_ACCOUNT, 30, 'needsGeneration'],
    ['a touch account', TOUCH_ACCOUNT, 30, 'needsGeneration'],
    ['a Steam account', createFakeAccount('Steam:a'), 30, 'unsupported'],
    ['a Steam touch account', { ...TOUCH_ACCOUNT, id: 'Steam:a' }, 30, 'unsupported'],
  ])('after a read, for %s', async (_description, account, unixSeconds, expectedState) => {
    const { items } = await applyRead(null, [account]);
    expect(getRowState(items[0], unixSeconds)).toBe(expectedState);
  });

  test.each([
    ['an HOTP account a day later', HOTP_ACCOUNT, 86_400, 'ready'],
    ['a touch account in its step', TOUCH_ACCOUNT, 59, 'ready'],
    ['a touch account after its step', TOUCH_ACCOUNT, 60, 'needsGeneration'],
  ])('after a generation, for %s', async (_description, account, unixSeconds, expectedState) => {
    const { items } = await createGeneratedList(account);
    expect(getRowState(items[0], unixSeconds)).toBe(expectedState);
  });
});

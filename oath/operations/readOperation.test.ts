import { ACCOUNT_IDS } from '@/tests/support/runnerAccounts';
import { setUpRunner } from '@/tests/support/runnerHarness';

test('a reading names its key and lists every account', async () => {
  const { applet, startRead } = setUpRunner();
  const { result } = (await startRead()).outcome;
  expect(result.keyId).toBe(applet.keyId);
  expect(result.accounts.map((account) => account.credentialId)).toEqual(ACCOUNT_IDS);
});

test('a read advances no counter', async () => {
  const { applet, startRead } = setUpRunner();
  const initialAccounts = applet.getAccounts();
  await startRead();
  expect(applet.getAccounts()).toEqual(initialAccounts);
});

import { ACCOUNT_IDS, createApplet, TOTP_ID } from '@/tests/support/runnerAccounts';
import { setUpRunner } from '@/tests/support/runnerHarness';

function getStoredIds(applet) {
  return applet.getAccounts().map(({ id }) => id);
}

test('a delete removes only its account', async () => {
  const { applet, startDelete } = setUpRunner();
  await startDelete(TOTP_ID);
  expect(getStoredIds(applet)).toEqual(ACCOUNT_IDS.filter((id) => id !== TOTP_ID));
});

test('a delete takes two exchanges', async () => {
  const { startDelete, takeCommandNames } = setUpRunner();
  await startDelete(TOTP_ID);
  expect(takeCommandNames()).toEqual(['select', 'delete']);
});

test('another key that stores the same ID is refused', async () => {
  const { key, runner, startDelete } = setUpRunner();
  const secondApplet = createApplet('second');
  key.setApplet(secondApplet);
  await startDelete(TOTP_ID);
  expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'differentKey' });
  expect(getStoredIds(secondApplet)).toEqual(ACCOUNT_IDS);
});

test.each(['before', 'after'])('a retry succeeds after a loss %s DELETE', async (timing) => {
  const { applet, key, retryOperation, startDelete } = setUpRunner();
  key.loseTagAt({ exchangeIndex: 1, timing });
  const request = await startDelete(TOTP_ID);
  expect(request.outcome).toBeUndefined();
  await retryOperation();
  expect(request.outcome.status).toBe('succeeded');
  expect(getStoredIds(applet)).not.toContain(TOTP_ID);
});

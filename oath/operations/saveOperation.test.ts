import {
  ACCOUNT_IDS,
  computeOtp,
  createApplet,
  createDraft,
  getStoredAccount,
  NEW_ID,
  TOTP_ID,
} from '@/tests/support/runnerAccounts';
import { advanceTime, setUpRunner, START_SECONDS } from '@/tests/support/runnerHarness';

import { OathSession } from '../session';

const STORED_LABEL = { issuer: 'GitHub', name: 'alice' };
const PUT_EXCHANGE_INDEX = 2;

function setUpKey(appletOptions) {
  return setUpRunner({ applet: createApplet('first', appletOptions) });
}

test('a save lists, writes and reads in one tap', async () => {
  const { startSave, takeCommandNames } = setUpKey({ accounts: [] });
  await startSave();
  expect(takeCommandNames()).toEqual(['select', 'list', 'put', 'calculateAll']);
});

test('the result holds the code of the new account', async () => {
  const { startSave } = setUpKey({ accounts: [] });
  expect((await startSave()).outcome.result.codes).toMatchObject([
    { credentialId: NEW_ID, code: computeOtp(createDraft(), START_SECONDS / 30) },
  ]);
});

test('the runner state holds no secret', async () => {
  const { runner, startSave } = setUpRunner();
  await startSave();
  expect(runner.getState().details.subject).toEqual({
    kind: 'save',
    label: { issuer: 'Dropbox', name: 'alice' },
  });
});

test('a save succeeds without a reading when the tag is lost after PUT', async () => {
  const { key, startSave } = setUpRunner();
  key.loseTagAt({ exchangeIndex: PUT_EXCHANGE_INDEX + 1, timing: 'before' });
  expect((await startSave()).outcome).toEqual({ status: 'succeeded', result: null });
});

test('a save succeeds without a reading when the read throws an error of another class', async () => {
  jest.spyOn(OathSession.prototype, 'calculateAll').mockRejectedValueOnce(new RangeError());
  const { startSave } = setUpRunner();
  expect((await startSave()).outcome).toEqual({ status: 'succeeded', result: null });
});

test('a full key reports storageFull after PUT', async () => {
  const { cancelOperation, startSave } = setUpKey({ capacity: ACCOUNT_IDS.length });
  const request = await startSave();
  await cancelOperation();
  expect(request.outcome).toEqual({
    status: 'cancelled',
    errorCode: 'storageFull',
    wasWriteSent: true,
  });
});

describe('an overwrite', () => {
  test('asks before PUT', async () => {
    const { runner, startSave, takeCommandNames } = setUpRunner();
    await startSave(STORED_LABEL);
    expect(runner.getState().status).toBe('needsOverwriteConfirmation');
    expect(takeCommandNames()).toEqual(['select', 'list']);
  });

  test('asks when the stored account has another type', async () => {
    const { runner, startSave } = setUpRunner();
    await startSave({ ...STORED_LABEL, type: 'hotp' });
    expect(runner.getState().status).toBe('needsOverwriteConfirmation');
  });

  test('that is declined reports that no PUT was sent', async () => {
    const { cancelOperation, startSave } = setUpRunner();
    const request = await startSave(STORED_LABEL);
    await cancelOperation();
    expect(request.outcome).toEqual({ status: 'cancelled', errorCode: null, wasWriteSent: false });
  });

  test('that is confirmed replaces the secret, also on a full key', async () => {
    const { applet, confirmOverwrite, startSave } = setUpKey({ capacity: ACCOUNT_IDS.length });
    await startSave(STORED_LABEL);
    await confirmOverwrite();
    expect(getStoredAccount(applet, TOTP_ID).secret).toEqual(createDraft().secret);
  });

  test('that is confirmed sends no second LIST', async () => {
    const { confirmOverwrite, startSave, takeCommandNames } = setUpRunner();
    await startSave(STORED_LABEL);
    takeCommandNames();
    await confirmOverwrite();
    expect(takeCommandNames().slice(0, 2)).toEqual(['select', 'put']);
  });

  test('that is confirmed for one key asks again on another', async () => {
    const { confirmOverwrite, key, runner, startSave } = setUpRunner();
    const secondApplet = createApplet('second');
    await startSave(STORED_LABEL);
    key.setApplet(secondApplet);
    await confirmOverwrite();
    expect(runner.getState()).toMatchObject({
      status: 'needsOverwriteConfirmation',
      keyId: secondApplet.keyId,
    });
  });
});

describe('a retried save', () => {
  test.each(['before', 'after'])('does not ask after a loss %s its own PUT', async (timing) => {
    const { applet, key, retryOperation, startSave } = setUpRunner();
    key.loseTagAt({ exchangeIndex: PUT_EXCHANGE_INDEX, timing });
    const request = await startSave();
    await retryOperation();
    expect(request.outcome.status).toBe('succeeded');
    expect(getStoredAccount(applet, NEW_ID).secret).toEqual(createDraft().secret);
  });

  test('asks when the tag was lost before the LIST response', async () => {
    const { key, retryOperation, runner, startSave } = setUpRunner();
    key.loseTagAt({ exchangeIndex: PUT_EXCHANGE_INDEX - 1, timing: 'after' });
    await startSave(STORED_LABEL);
    await retryOperation();
    expect(runner.getState().status).toBe('needsOverwriteConfirmation');
  });

  test('asks on another key that stores the ID', async () => {
    const { key, retryOperation, runner, startSave } = setUpRunner();
    key.loseTagAt({ exchangeIndex: PUT_EXCHANGE_INDEX, timing: 'after' });
    await startSave();
    key.setApplet(createApplet('second', { extraIds: [NEW_ID] }));
    await retryOperation();
    expect(runner.getState().status).toBe('needsOverwriteConfirmation');
  });

  test('that times out still reports the earlier PUT', async () => {
    const { cancelOperation, key, retryOperation, startSave } = setUpRunner();
    key.loseTagAt({ exchangeIndex: PUT_EXCHANGE_INDEX, timing: 'after' });
    const request = await startSave();
    key.setAutoPresent(false);
    await retryOperation();
    await advanceTime(30_000);
    await cancelOperation();
    expect(request.outcome).toMatchObject({ errorCode: 'scanTimeout', wasWriteSent: true });
  });
});

describe('firmware', () => {
  const PREFIX_LABEL = { issuer: 'GitHub', name: 'ali' };

  test.each([
    ['4.2.3', { requireTouch: true }, 'touchUnsupported'],
    ['4.3.0', { algorithm: 'SHA512' }, 'sha512Unsupported'],
    ['4.4.5', { algorithm: 'SHA512' }, 'sha512Unsupported'],
    ['4.0.1', PREFIX_LABEL, 'idPrefixConflict'],
    ['4.3.4', PREFIX_LABEL, 'idPrefixConflict'],
  ])('%s refuses %j with %s before PUT', async (version, overrides, errorCode) => {
    const harness = setUpKey({ firmwareVersion: version.split('.').map(Number) });
    await harness.startSave(overrides);
    expect(harness.runner.getState()).toMatchObject({ status: 'failed', errorCode });
    expect(harness.takeCommandNames()).not.toContain('put');
  });

  test.each([
    ['4.2.4', { requireTouch: true }],
    ['4.3.1', { algorithm: 'SHA512' }],
    ['4.3.5', PREFIX_LABEL],
    ['4.3.4', { issuer: 'GitHub', name: 'alice2' }],
  ])('%s accepts %j', async (version, overrides) => {
    const { startSave } = setUpKey({ firmwareVersion: version.split('.').map(Number) });
    expect((await startSave(overrides)).outcome.status).toBe('succeeded');
  });

  test('with the prefix bug is checked again after a confirmed overwrite', async () => {
    const firmwareVersion = [4, 3, 4];
    const { confirmOverwrite, key, runner, startSave } = setUpKey({ firmwareVersion });
    await startSave(STORED_LABEL);
    key.setApplet(createApplet('first', { firmwareVersion, extraIds: [`${TOTP_ID}2`] }));
    await confirmOverwrite();
    expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'idPrefixConflict' });
  });
});

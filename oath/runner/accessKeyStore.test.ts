import { createApplet, HOTP_ID, PASSWORD } from '@/tests/support/runnerAccounts';
import {
  advanceTime,
  getApduName,
  setUpRunner,
  SUCCESS_DISPLAY_MS,
  TRANSPORT_KINDS,
} from '@/tests/support/runnerHarness';

import * as unlockCrypto from '../unlockCrypto';

afterEach(() => jest.restoreAllMocks());

function setUpLockedKey({ transport, retryLimit } = {}) {
  const applet = createApplet('first', { password: PASSWORD, retryLimit });
  return setUpRunner({ transport, applet });
}

async function unlockKey(harness) {
  await harness.startRead();
  await harness.submitPassword(PASSWORD);
  await advanceTime(SUCCESS_DISPLAY_MS);
  return harness;
}

test('a locked key gets only SELECT before the password prompt', async () => {
  const { runner, startRead, takeCommandNames } = setUpLockedKey();
  await startRead();
  expect(runner.getState()).toMatchObject({ status: 'needsPassword', wasRejected: false });
  expect(takeCommandNames()).toEqual(['select']);
});

test('the right password completes the pending operation', async () => {
  const { startSave, submitPassword } = setUpLockedKey();
  const request = await startSave();
  await submitPassword(PASSWORD);
  expect(request.outcome.status).toBe('succeeded');
});

test.each(TRANSPORT_KINDS)(
  'PBKDF2 runs once over %s, with no open connection',
  async (transport) => {
    const harness = setUpLockedKey({ transport });
    const { deriveAccessKey } = unlockCrypto;
    const connectionStates = [];
    jest.spyOn(unlockCrypto, 'deriveAccessKey').mockImplementation((...args) => {
      connectionStates.push(harness.isConnected());
      return deriveAccessKey(...args);
    });
    await unlockKey(harness);
    await harness.startRead();
    expect(connectionStates).toEqual([false]);
  },
);

test('a later operation validates without a prompt', async () => {
  const { startGenerate, takeCommandNames } = await unlockKey(setUpLockedKey());
  takeCommandNames();
  await startGenerate(HOTP_ID);
  expect(takeCommandNames()).toEqual(['select', 'validate', 'calculate']);
});

test('an access key is not sent to another key', async () => {
  const { key, runner, startRead } = await unlockKey(setUpLockedKey());
  key.setApplet(createApplet('second', { password: PASSWORD }));
  await startRead();
  expect(runner.getState()).toMatchObject({ status: 'needsPassword', wasRejected: false });
});

test('unlocking a second key keeps the access key of the first', async () => {
  const harness = await unlockKey(setUpLockedKey());
  harness.key.setApplet(createApplet('second', { password: PASSWORD }));
  await unlockKey(harness);
  harness.key.setApplet(harness.applet);
  expect((await harness.startRead()).outcome.status).toBe('succeeded');
});

test('a reset locks the key again', async () => {
  const { resetRunner, runner, startRead } = await unlockKey(setUpLockedKey());
  await resetRunner();
  await startRead();
  expect(runner.getState()).toMatchObject({ status: 'needsPassword', wasRejected: false });
});

test('a reset zeroes the access key', async () => {
  const deriveAccessKey = jest.spyOn(unlockCrypto, 'deriveAccessKey');
  const { resetRunner } = await unlockKey(setUpLockedKey());
  await resetRunner();
  expect([...deriveAccessKey.mock.results[0].value]).toEqual(Array(16).fill(0));
});

test('a lost tag during VALIDATE keeps the access key', async () => {
  const { key, retryOperation, startRead, submitPassword } = setUpLockedKey();
  const request = await startRead();
  key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
  await submitPassword(PASSWORD);
  await retryOperation();
  expect(request.outcome.status).toBe('succeeded');
});

test.each([
  [undefined, null],
  [3, 2],
])('with retryLimit %s, a wrong password reports retryCount %s', async (retryLimit, retryCount) => {
  const { runner, startRead, submitPassword } = setUpLockedKey({ retryLimit });
  await startRead();
  await submitPassword('wrong');
  expect(runner.getState()).toMatchObject({
    status: 'needsPassword',
    wasRejected: true,
    retryCount,
  });
});

test('a refused access key is not sent again', async () => {
  const { cancelOperation, startRead, submitPassword, takeCommandNames } = setUpLockedKey();
  await startRead();
  await submitPassword('wrong');
  await cancelOperation();
  takeCommandNames();
  await startRead();
  expect(takeCommandNames()).toEqual(['select']);
});

test('the last wrong password reports a blocked key', async () => {
  const { runner, startRead, submitPassword } = setUpLockedKey({ retryLimit: 1 });
  await startRead();
  await submitPassword('wrong');
  expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'passwordBlocked' });
});

test('a key with an incorrect VALIDATE response gets no further command', async () => {
  const { applet, runner, startSave, submitPassword, takeCommandNames } = setUpLockedKey();
  const processApdu = applet.processApdu.bind(applet);
  applet.processApdu = async (commandApdu) => {
    const response = await processApdu(commandApdu);
    if (getApduName(commandApdu) === 'validate') response[2] ^= 1;
    return response;
  };
  await startSave();
  await submitPassword(PASSWORD);
  expect(runner.getState().errorCode).toBe('keyAuthenticationFailed');
  expect(takeCommandNames().at(-1)).toBe('validate');
});

import { createApplet, PASSWORD, TOUCH_HOTP_ID, TOUCH_ID } from '@/tests/support/runnerAccounts';
import {
  advanceTime,
  setUpRunner,
  START_SECONDS,
  SUCCESS_DISPLAY_MS,
  TRANSPORT_KINDS,
} from '@/tests/support/runnerHarness';

function setUpWithoutKey(transport) {
  const harness = setUpRunner({ transport });
  harness.key.setAutoPresent(false);
  harness.device.removeKey();
  return harness;
}

describe.each(TRANSPORT_KINDS)('over %s', (transport) => {
  test('a read passes through waiting, talking and done to idle', async () => {
    const { runner, startRead } = setUpRunner({ transport });
    const statuses = [];
    runner.subscribe((state) => statuses.push(state.status));
    await startRead();
    await advanceTime(SUCCESS_DISPLAY_MS);
    expect(statuses).toEqual(['waiting', 'talking', 'done', 'idle']);
  });

  test('the wait for a key times out at 30 s', async () => {
    const { runner, startRead } = setUpWithoutKey(transport);
    await startRead();
    await advanceTime(29_999);
    expect(runner.getState().status).toBe('waiting');
    await advanceTime(1);
    expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'scanTimeout' });
  });

  test('a retry gets another 30 s', async () => {
    const { device, retryOperation, startRead } = setUpWithoutKey(transport);
    const request = await startRead();
    await advanceTime(30_000);
    await retryOperation();
    await advanceTime(29_000);
    device.presentKey();
    await advanceTime(250);
    expect(request.outcome.status).toBe('succeeded');
  });

  test('the scan timeout does not interrupt a key that has connected', async () => {
    const { device, pressButton, startGenerate } = setUpWithoutKey(transport);
    const request = await startGenerate(TOUCH_HOTP_ID);
    await advanceTime(29_000);
    device.presentKey();
    await advanceTime(5_000);
    await pressButton();
    expect(request.outcome.status).toBe('succeeded');
  });

  test('the time step is taken when the key connects', async () => {
    const { device, startRead } = setUpWithoutKey(transport);
    await advanceTime(20_000);
    const request = await startRead();
    await advanceTime(15_000);
    device.presentKey();
    await advanceTime(250);
    expect(request.outcome.result.codes[0].validFrom).toBe(START_SECONDS + 30);
  });

  test('a cancel while waiting leaves no timer and no connection', async () => {
    const { cancelOperation, isConnected, startRead } = setUpWithoutKey(transport);
    await startRead();
    await cancelOperation();
    expect(jest.getTimerCount()).toBe(0);
    expect(isConnected()).toBe(false);
  });

  test('a key without the applet is unsupported', async () => {
    const applet = createApplet('first', { hasOathApplet: false });
    const { runner, startRead } = setUpRunner({ transport, applet });
    await startRead();
    expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'unsupportedKey' });
  });
});

test('closing a failed prompt reports its error', async () => {
  const { cancelOperation, key, startRead } = setUpRunner();
  key.loseTagAt({ exchangeIndex: 0, timing: 'before' });
  const request = await startRead();
  await cancelOperation();
  expect(request.outcome).toEqual({
    status: 'cancelled',
    errorCode: 'tagLost',
    wasWriteSent: false,
  });
});

test('a reset during the success display clears its timer', async () => {
  const { resetRunner, startRead } = setUpRunner();
  await startRead();
  await resetRunner();
  expect(jest.getTimerCount()).toBe(0);
});

test('the success display of one read does not end the next', async () => {
  const { key, runner, startRead } = setUpRunner();
  await startRead();
  key.setAutoPresent(false);
  await startRead();
  await advanceTime(SUCCESS_DISPLAY_MS);
  expect(runner.getState().status).toBe('waiting');
});

test('an error of another class fails the attempt as unexpected', async () => {
  const { runner, startOperation } = setUpRunner();
  const execute = () => Promise.reject(new TypeError('Test error'));
  await startOperation({ subject: { kind: 'read' }, requiredKeyId: null, execute });
  expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'unexpected' });
});

test('an operation that follows a cancelled touch wait runs when the USB key is free', async () => {
  const { cancelOperation, startGenerate, startRead } = setUpRunner({ transport: 'reader' });
  await startGenerate(TOUCH_ID);
  await cancelOperation();
  const request = await startRead();
  await advanceTime(16_000);
  expect(request.outcome.status).toBe('succeeded');
});

describe('the system sheet', () => {
  test('shows each state of a save once', async () => {
    const { key, startSave } = setUpRunner();
    await startSave();
    expect(key.systemMessages).toEqual(['waiting', 'talking', 'done']);
  });

  test('shows the touch prompt', async () => {
    const { key, startGenerate } = setUpRunner();
    await startGenerate(TOUCH_ID);
    await advanceTime(500);
    expect(key.systemMessages.at(-1)).toBe('awaitingTouch');
  });

  test('closes with the error', async () => {
    const { key, startRead } = setUpRunner();
    key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
    await startRead();
    expect(key.systemMessages.at(-1)).toBe('tagLost');
  });

  test('closes with the password request', async () => {
    const applet = createApplet('first', { password: PASSWORD });
    const { key, startRead } = setUpRunner({ applet });
    await startRead();
    expect(key.systemMessages.at(-1)).toBe('needsPassword');
  });

  test('of a cancelled operation closes with its own last text', async () => {
    const { key, runner, startGenerate, startRead } = setUpRunner();
    await startGenerate(TOUCH_ID);
    await advanceTime(500);
    key.systemMessages.length = 0;
    runner.cancelOperation();
    await startRead();
    expect(key.systemMessages).toEqual(['awaitingTouch', 'waiting', 'talking', 'done']);
  });
});

import {
  computeOtp,
  computeTotp,
  createApplet,
  getStoredAccount,
  HOTP_ID,
  PASSWORD,
  TOUCH_HOTP_ID,
  TOUCH_ID,
} from '@/tests/support/runnerAccounts';
import {
  advanceTime,
  setClockOffset,
  setUpRunner,
  START_SECONDS,
  SUCCESS_DISPLAY_MS,
  TRANSPORT_KINDS,
} from '@/tests/support/runnerHarness';

function createExpectedResult(applet, validFrom) {
  const code = computeTotp(getStoredAccount(applet, TOUCH_ID), validFrom);
  return { credentialId: TOUCH_ID, code, validFrom, validTo: validFrom + 30, state: 'ready' };
}

describe.each(TRANSPORT_KINDS)('over %s', (transport) => {
  test('an HOTP request sends one CALCULATE, also at the end of a step', async () => {
    const { startGenerate, takeCommandNames } = setUpRunner({ transport });
    setClockOffset(28);
    await startGenerate(HOTP_ID);
    expect(takeCommandNames()).toEqual(['select', 'calculate']);
  });

  test('two HOTP requests give the codes of consecutive counters', async () => {
    const { applet, startGenerate } = setUpRunner({ transport });
    const account = getStoredAccount(applet, HOTP_ID);
    const firstRequest = await startGenerate(HOTP_ID);
    await advanceTime(SUCCESS_DISPLAY_MS);
    const secondRequest = await startGenerate(HOTP_ID);
    expect([...firstRequest.outcome.result, ...secondRequest.outcome.result]).toMatchObject([
      { code: computeOtp(account, account.counter), validTo: null },
      { code: computeOtp(account, account.counter + 1), validTo: null },
    ]);
  });

  test.each([TOUCH_ID, TOUCH_HOTP_ID])('%s prompts for a touch at 500 ms', async (credentialId) => {
    const { runner, startGenerate } = setUpRunner({ transport });
    await startGenerate(credentialId);
    await advanceTime(499);
    expect(runner.getState().status).toBe('talking');
    await advanceTime(1);
    expect(runner.getState()).toMatchObject({
      status: 'awaitingTouch',
      deadlineMs: (START_SECONDS + 15) * 1000,
    });
  });

  test('a press after 14 s gives the code', async () => {
    const { applet, pressButton, startGenerate } = setUpRunner({ transport });
    const request = await startGenerate(TOUCH_ID);
    await advanceTime(14_000);
    await pressButton();
    expect(request.outcome.result).toEqual([createExpectedResult(applet, START_SECONDS)]);
  });

  test('no press within 15 s is a touch timeout', async () => {
    const { runner, startGenerate } = setUpRunner({ transport });
    await startGenerate(TOUCH_ID);
    await advanceTime(15_000);
    expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'touchTimeout' });
  });

  test('a step that ends during the touch wait gives no code', async () => {
    const { pressButton, runner, startGenerate } = setUpRunner({ transport });
    setClockOffset(27);
    await startGenerate(TOUCH_ID);
    await advanceTime(3_000);
    await pressButton();
    expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'codeExpired' });
  });

  test('the retry of an expired code uses the new step', async () => {
    const { applet, pressButton, retryOperation, startGenerate } = setUpRunner({ transport });
    setClockOffset(27);
    const request = await startGenerate(TOUCH_ID);
    await advanceTime(3_000);
    await pressButton();
    await retryOperation();
    await pressButton();
    expect(request.outcome.result).toEqual([createExpectedResult(applet, START_SECONDS + 30)]);
  });

  test('the next step is not requested when it would take a second press', async () => {
    const { applet, pressButton, startGenerate } = setUpRunner({ transport });
    setClockOffset(26);
    const request = await startGenerate(TOUCH_ID);
    await advanceTime(1_000);
    await pressButton();
    expect(request.outcome.result).toEqual([createExpectedResult(applet, START_SECONDS)]);
  });

  test('another key is refused before it is unlocked', async () => {
    const { device, runner, startGenerate, takeCommandNames } = setUpRunner({ transport });
    device.setApplet(createApplet('second', { password: PASSWORD }));
    await startGenerate(HOTP_ID);
    expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'differentKey' });
    expect(takeCommandNames()).toEqual(['select']);
  });
});

test('an HOTP CALCULATE whose response is lost is not repeated', async () => {
  const { key, startGenerate, takeCommandNames } = setUpRunner();
  key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
  await startGenerate(HOTP_ID);
  await advanceTime(60_000);
  expect(takeCommandNames()).toEqual(['select', 'calculate']);
});

test('an account that is no longer stored is reported', async () => {
  const { key, runner, startGenerate } = setUpRunner();
  key.setApplet(createApplet('first', { accounts: [] }));
  await startGenerate(HOTP_ID);
  expect(runner.getState()).toMatchObject({ status: 'failed', errorCode: 'accountNotFound' });
});

describe('when the NFC tap is the touch', () => {
  function setUpHeldKey() {
    const harness = setUpRunner({ applet: createApplet('first', { touchMode: 'nfcTap' }) });
    harness.key.setAutoPresent(false);
    harness.key.presentKey();
    return harness;
  }

  test('an answered CALCULATE shows no touch prompt later', async () => {
    const { runner, startGenerate } = setUpHeldKey();
    await startGenerate(TOUCH_ID);
    await advanceTime(500);
    expect(runner.getState().status).toBe('idle');
  });

  test('the next step is included with under 5 s left', async () => {
    const { applet, key, startGenerate } = setUpHeldKey();
    setClockOffset(26);
    key.presentKey();
    expect((await startGenerate(TOUCH_ID)).outcome.result).toEqual([
      createExpectedResult(applet, START_SECONDS),
      createExpectedResult(applet, START_SECONDS + 30),
    ]);
  });

  test('a key that was held for 15 s gets no second CALCULATE until it is lifted', async () => {
    const { runner, startGenerate, takeCommandNames } = setUpHeldKey();
    await advanceTime(15_000);
    await startGenerate(TOUCH_ID);
    await advanceTime(5_000);
    expect(runner.getState()).toMatchObject({
      status: 'waiting',
      details: { requiresNewDiscovery: true },
    });
    expect(takeCommandNames()).toEqual(['select', 'calculate']);
  });

  test('presenting the key again gives the code and advances the counter once', async () => {
    const { applet, key, startGenerate } = setUpHeldKey();
    await advanceTime(15_000);
    const request = await startGenerate(TOUCH_HOTP_ID);
    key.removeKey();
    key.presentKey();
    await advanceTime();
    const account = getStoredAccount(applet, TOUCH_HOTP_ID);
    expect(request.outcome.result).toMatchObject([{ code: computeOtp(account, 0) }]);
    expect(account.counter).toBe(1);
  });
});

import { flushNativeCalls } from '../support/nfcManagerHarness';
import { IOS_ERRORS } from '../support/nfcManagerIos';
import {
  ACCOUNT_IDS,
  computeOtp,
  computeTotp,
  createDraft,
  getStoredAccount,
  HOTP_ID,
  NEW_ID,
  PASSWORD,
  TOTP_ID,
  TOUCH_ID,
} from '../support/runnerAccounts';
import { setUpNativeRunner } from '../support/runnerNativeNfc';

describe.each(['android', 'ios'])('the runner over the %s transport', (platform) => {
  test('reads every account', async () => {
    const { applet, presentKey, startRead } = await setUpNativeRunner(platform);
    const request = await startRead();
    await presentKey();
    const { accounts, codes } = request.value.result;
    expect(accounts.map(({ credentialId }) => credentialId)).toEqual(ACCOUNT_IDS);
    expect(codes[0].code).toBe(computeTotp(getStoredAccount(applet, TOTP_ID), codes[0].validFrom));
  });

  test('generates an HOTP code', async () => {
    const { applet, presentKey, startGenerate } = await setUpNativeRunner(platform);
    const account = getStoredAccount(applet, HOTP_ID);
    const request = await startGenerate(HOTP_ID);
    await presentKey();
    expect(request.value.result).toMatchObject([{ code: computeOtp(account, account.counter) }]);
  });

  test('saves an account', async () => {
    const { applet, presentKey, startSave } = await setUpNativeRunner(platform);
    const request = await startSave();
    await presentKey();
    expect(request.value.status).toBe('succeeded');
    expect(getStoredAccount(applet, NEW_ID).secret).toEqual(createDraft().secret);
  });

  test('deletes an account', async () => {
    const { applet, presentKey, startDelete } = await setUpNativeRunner(platform);
    const request = await startDelete(TOTP_ID);
    await presentKey();
    expect(request.value.status).toBe('succeeded');
    expect(getStoredAccount(applet, TOTP_ID)).toBeUndefined();
  });

  test('unlocks a key that stays on the phone', async () => {
    const harness = await setUpNativeRunner(platform, { password: PASSWORD });
    const request = await harness.startRead();
    await harness.presentKey();
    harness.runner.submitPassword(PASSWORD);
    await flushNativeCalls();
    expect(request.value.status).toBe('succeeded');
  });

  test('closes the session on a cancel while waiting', async () => {
    const { phone, runner, startRead } = await setUpNativeRunner(platform);
    const request = await startRead();
    runner.cancelOperation();
    await flushNativeCalls();
    expect(request.value.status).toBe('cancelled');
    expect(phone.hasOpenSession()).toBe(false);
  });

  test('sends no DELETE after a cancel during SELECT', async () => {
    const harness = await setUpNativeRunner(platform);
    await harness.startDelete(TOTP_ID);
    harness.runAfterNextExchange(harness.runner.cancelOperation);
    await harness.presentKey();
    expect(getStoredAccount(harness.applet, TOTP_ID)).toBeDefined();
    expect(harness.phone.hasOpenSession()).toBe(false);
  });

  test('reads right after a cancel', async () => {
    const { presentKey, runner, startRead } = await setUpNativeRunner(platform);
    await startRead();
    runner.cancelOperation();
    const request = await startRead();
    await presentKey();
    expect(request.value.status).toBe('succeeded');
  });

  test('reports a key that leaves after SELECT as lost', async () => {
    const harness = await setUpNativeRunner(platform);
    await harness.startRead();
    harness.runAfterNextExchange(harness.phone.removeTag);
    await harness.presentKey();
    expect(harness.runner.getState()).toMatchObject({ status: 'failed', errorCode: 'tagLost' });
  });
});

test('on Android, a touch account on a key that was held for 15 s needs a new tap', async () => {
  const { presentKey, startGenerate } = await setUpNativeRunner('android');
  await presentKey();
  await jest.advanceTimersByTimeAsync(15_000);
  const request = await startGenerate(TOUCH_ID);
  expect(request.status).toBe('pending');
  await presentKey();
  expect(request.value.status).toBe('succeeded');
});

describe('the iOS system sheet', () => {
  test('opens with the position of the antenna', async () => {
    const { phone, startRead } = await setUpNativeRunner('ios');
    await startRead();
    expect(phone.getLastSheet().text).toBe('Hold key to the top of the phone');
  });

  test('closes with the success text', async () => {
    const { phone, presentKey, startSave } = await setUpNativeRunner('ios');
    await startSave();
    await presentKey();
    expect(phone.getLastSheet()).toEqual({ status: 'success', text: 'Saved to your key' });
  });

  test('closes with the error text', async () => {
    const harness = await setUpNativeRunner('ios', { hasOathApplet: false });
    await harness.startRead();
    await harness.presentKey();
    expect(harness.phone.getLastSheet()).toEqual({ status: 'error', text: 'Unsupported key' });
  });

  test('shows no success mark for a cancelled operation', async () => {
    const harness = await setUpNativeRunner('ios');
    await harness.startDelete(TOTP_ID);
    harness.runAfterNextExchange(harness.runner.cancelOperation);
    await harness.presentKey();
    expect(harness.phone.getLastSheet().status).toBe('error');
  });

  test('ends the operation with its Cancel button', async () => {
    const { phone, runner, startRead } = await setUpNativeRunner('ios');
    const request = await startRead();
    phone.dismissSheet(IOS_ERRORS.userCancel);
    await flushNativeCalls();
    expect(request.value).toMatchObject({ status: 'cancelled', errorCode: null });
    expect(runner.getState().status).toBe('idle');
  });
});

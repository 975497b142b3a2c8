import { createGenerateOperation } from '@/oath/operations/generateOperation';

import {
  createApplet,
  getKeyAccount,
  HOTP_ID,
  PASSWORD,
  TOTP_ID,
  TOUCH_ID,
} from '../support/runnerAccounts';
import { advanceTime, setUpRunner, TRANSPORT_KINDS } from '../support/runnerHarness';

const IGNORED = { status: 'ignored' };

describe.each(TRANSPORT_KINDS)('over %s', (transport) => {
  test('two simultaneous requests send one CALCULATE', async () => {
    const { applet, runner, takeCommandNames } = setUpRunner({ transport });
    const operation = createGenerateOperation(getKeyAccount(applet, HOTP_ID), applet.keyId);
    const outcomes = await Promise.all([
      runner.runOperation(operation, transport),
      runner.runOperation(operation, transport),
    ]);
    expect(outcomes).toMatchObject([{ status: 'succeeded' }, IGNORED]);
    expect(takeCommandNames()).toEqual(['select', 'calculate']);
  });

  test('a double press sends one CALCULATE when the key answers between the presses', async () => {
    const { startGenerate, takeCommandNames } = setUpRunner({ transport });
    await startGenerate(HOTP_ID);
    await advanceTime(200);
    expect((await startGenerate(HOTP_ID)).outcome).toEqual(IGNORED);
    expect(takeCommandNames()).toEqual(['select', 'calculate']);
  });

  test('a request during a touch wait leaves that wait running', async () => {
    const { pressButton, startDelete, startGenerate } = setUpRunner({ transport });
    const request = await startGenerate(TOUCH_ID);
    expect((await startDelete(TOTP_ID)).outcome).toEqual(IGNORED);
    await pressButton();
    expect(request.outcome.status).toBe('succeeded');
  });

  test('a request during an error prompt is ignored', async () => {
    const { startGenerate, startRead } = setUpRunner({ transport });
    await startGenerate(TOUCH_ID);
    await advanceTime(15_000);
    expect((await startRead()).outcome).toEqual(IGNORED);
  });

  test('a double press of "Try again" starts one attempt', async () => {
    const { applet, device, retryOperation, runner, startGenerate, takeCommandNames } = setUpRunner(
      { transport },
    );
    device.setApplet(createApplet('second'));
    await startGenerate(HOTP_ID);
    device.setApplet(applet);
    takeCommandNames();
    runner.retryOperation();
    await retryOperation();
    expect(takeCommandNames()).toEqual(['select', 'calculate']);
  });

  test('a double press of "Replace" sends one PUT', async () => {
    const { confirmOverwrite, runner, startSave, takeCommandNames } = setUpRunner({ transport });
    await startSave({ issuer: 'GitHub' });
    runner.confirmOverwrite();
    await confirmOverwrite();
    expect(takeCommandNames().filter((name) => name === 'put')).toHaveLength(1);
  });

  test('a wrong password that is submitted twice uses one attempt', async () => {
    const applet = createApplet('first', { password: PASSWORD, retryLimit: 3 });
    const { runner, startRead, submitPassword } = setUpRunner({ transport, applet });
    await startRead();
    runner.submitPassword('wrong');
    await submitPassword('wrong');
    expect(runner.getState().retryCount).toBe(2);
  });

  test('a request that is cancelled at once sends nothing', async () => {
    const { applet, cancelOperation, runner, takeCommandNames } = setUpRunner({ transport });
    const operation = createGenerateOperation(getKeyAccount(applet, HOTP_ID), applet.keyId);
    void runner.runOperation(operation, transport);
    await cancelOperation();
    expect(takeCommandNames()).toEqual([]);
  });
});

import { OathSession } from '@/oath/session';
import { findCurrentCode } from '@/oath/timeStep';

import {
  computeTotp,
  getStoredAccount,
  MINUTE_ID,
  TOTP_ID,
  TOUCH_ID,
} from '../support/runnerAccounts';
import {
  advanceTime,
  setClockOffset,
  setUpRunner,
  START_SECONDS,
  TRANSPORT_KINDS,
} from '../support/runnerHarness';

/** A read at this offset also calculates the next 30 s and 60 s steps. */
const READ_OFFSET_SECONDS = 57;

/** Returns the code that a row shows at `offsetSeconds`, and the correct code of that time. */
function compareCodes(applet, codes, credentialId, offsetSeconds) {
  const unixSeconds = START_SECONDS + offsetSeconds;
  const results = codes.filter((result) => result.credentialId === credentialId);
  return {
    shownCode: findCurrentCode(results, unixSeconds)?.code,
    correctCode: computeTotp(getStoredAccount(applet, credentialId), unixSeconds),
  };
}

describe.each(TRANSPORT_KINDS)('over %s', (transport) => {
  /** The clock jumps after the read has taken the time, before its first CALCULATE ALL. */
  async function readWithJump(offsetSeconds) {
    const { applet, startRead } = setUpRunner({ transport });
    jest.spyOn(OathSession.prototype, 'calculateAll').mockImplementationOnce(function (timeStep) {
      setClockOffset(offsetSeconds);
      return this.calculateAll(timeStep);
    });
    setClockOffset(READ_OFFSET_SECONDS);
    const { codes } = (await startRead()).outcome.result;
    return (credentialId) => compareCodes(applet, codes, credentialId, offsetSeconds);
  }

  test.each([
    [TOTP_ID, 30],
    [TOTP_ID, 60],
    [TOTP_ID, 89.9],
    [MINUTE_ID, 0],
    [MINUTE_ID, 119.9],
  ])('%s has the correct code after a jump to %d s during a read', async (id, offsetSeconds) => {
    const { shownCode, correctCode } = (await readWithJump(offsetSeconds))(id);
    expect(shownCode).toBe(correctCode);
  });

  test.each([
    [TOTP_ID, -86_400],
    [TOTP_ID, 29.9],
    [TOTP_ID, 90],
    [MINUTE_ID, -0.1],
    [MINUTE_ID, 120],
    [MINUTE_ID, 86_400],
  ])('%s has no code after a jump to %d s during a read', async (id, offsetSeconds) => {
    expect((await readWithJump(offsetSeconds))(id).shownCode).toBeUndefined();
  });

  test.each([-3_600, -1, 30, 3_600])(
    'a jump to %d s during a touch wait gives no code',
    async (offsetSeconds) => {
      const { pressButton, runner, startGenerate } = setUpRunner({ transport });
      await startGenerate(TOUCH_ID);
      await advanceTime(700);
      setClockOffset(offsetSeconds);
      await pressButton();
      await advanceTime(1_000);
      expect(runner.getState().status).toBe('failed');
    },
  );

  test.each([-3_600, 3_600])('a jump to %d s does not move the scan timeout', async (offset) => {
    const { device, key, runner, startRead } = setUpRunner({ transport });
    key.setAutoPresent(false);
    device.removeKey();
    await startRead();
    setClockOffset(offset);
    await advanceTime(29_999);
    expect(runner.getState().status).toBe('waiting');
    await advanceTime(1);
    expect(runner.getState().errorCode).toBe('scanTimeout');
  });
});

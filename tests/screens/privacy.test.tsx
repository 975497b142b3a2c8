// The shared setup fails any test that writes to the log, so these tests need not inspect it.
import { cancelAnimation, withRepeat } from 'react-native-reanimated';

import {
  advanceTime,
  fillField,
  openAddMethod,
  pressAndTapKey,
  pressButton,
  readKey,
  runAction,
  START_SECONDS,
} from '../support/renderApp';
import {
  deleteAccount,
  openFilledForm,
  renderCodes,
  renderWithKey,
  showQrCode,
  submitPassword,
} from '../support/screenFlows';
import {
  calculateTotp,
  createApplet,
  HOTP_ACCOUNT,
  NEW_ACCOUNT,
  NEW_ACCOUNT_LINK,
  PASSWORD,
  RFC_HOTP_CODES,
  RFC_SECRET,
  RFC_SECRET_BASE32,
  TOTP_ACCOUNT,
  TOUCH_ACCOUNT,
} from '../support/screenKeys';
import { getAnnouncements, getRenderedText, getRowCode } from '../support/screenQueries';

const SECRET_TEXTS = [RFC_SECRET_BASE32, RFC_SECRET.toString(), RFC_SECRET.toString('hex')];
const CODES = [TOTP_ACCOUNT, NEW_ACCOUNT]
  .map((account) => calculateTotp(account, START_SECONDS))
  .concat(RFC_HOTP_CODES);
/** Also matches a code that is grouped or spelled out. */
const SENSITIVE_PATTERN = new RegExp(
  [PASSWORD, ...SECRET_TEXTS, ...CODES.map((code) => [...code].join(' ?'))].join('|'),
  'i',
);

/** Each flow starts on the code list of an unlocked key, and stops where it holds the most. */
const FLOW_BY_NAME = {
  copying: () => pressButton(/^GitHub/),
  generating: () => pressAndTapKey(/^Bank/),
  deleting: () => deleteAccount(/^Bank/),
  async scanning(app) {
    await openAddMethod('Scan QR');
    await showQrCode(app, NEW_ACCOUNT_LINK);
  },
  async 'entering a link'() {
    await openAddMethod('Paste link');
    await fillField('Setup link', `${NEW_ACCOUNT_LINK}&digits=7`);
    await pressButton('Next');
  },
  async saving() {
    await openFilledForm();
    await pressAndTapKey('Save');
  },
  async 'a failed save'(app) {
    await openFilledForm();
    // After SELECT, VALIDATE and LIST comes PUT.
    app.key.loseTagAt({ exchangeIndex: 3, timing: 'after' });
    await pressAndTapKey('Save');
  },
  async 'typing a password'(app) {
    app.setApplet(createApplet([], { password: PASSWORD }));
    await readKey();
    await fillField('Password', PASSWORD);
  },
};

async function runFlow(flowName) {
  const app = await renderCodes([TOTP_ACCOUNT, HOTP_ACCOUNT], {
    appletOptions: { password: PASSWORD },
  });
  await submitPassword(PASSWORD);
  await FLOW_BY_NAME[flowName](app);
  return app;
}

describe.each(Object.keys(FLOW_BY_NAME))('after %s', (flowName) => {
  test('storage, route state and spoken or system texts hold nothing sensitive', async () => {
    const app = await runFlow(flowName);

    expect([...app.storedItems]).toEqual([]);
    expect(JSON.stringify(app.view.getRouterState())).not.toMatch(SENSITIVE_PATTERN);
    expect([...getAnnouncements(), ...app.key.systemMessages].join()).not.toMatch(
      SENSITIVE_PATTERN,
    );
  });

  test('the background leaves nothing sensitive rendered', async () => {
    const app = await runFlow(flowName);
    expect(getRenderedText()).toMatch(SENSITIVE_PATTERN);

    await runAction(() => app.appState.setState('background'));
    expect(getRenderedText()).not.toMatch(SENSITIVE_PATTERN);
  });
});

describe('in the background', () => {
  test.each([
    ['a countdown and a toast', () => pressButton(/^GitHub/)],
    ['a waiting prompt', () => pressButton(/^Read key/)],
    ['a touch wait', () => pressAndTapKey(/^AWS/)],
  ])('no timer remains of %s', async (_description, startTimers) => {
    const app = await renderCodes([TOTP_ACCOUNT, TOUCH_ACCOUNT], {
      // The clipboard stand-in clears with a JavaScript timer, which the native module does not.
      storedSettings: { clipboardClearSeconds: 0 },
    });
    await startTimers();
    await runAction(() => app.appState.setState('background'));
    await advanceTime(100);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('every animation loop is cancelled', async () => {
    const app = await renderWithKey();
    await pressButton('Read key');
    await runAction(() => app.appState.setState('background'));

    expect(withRepeat).toHaveBeenCalled();
    expect(cancelAnimation).toHaveBeenCalledTimes(jest.mocked(withRepeat).mock.calls.length);
  });
});

test('the inactive state, as under the iOS NFC sheet, keeps the codes', async () => {
  const app = await renderCodes([TOTP_ACCOUNT]);
  await runAction(() => app.appState.setState('inactive'));
  expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
});

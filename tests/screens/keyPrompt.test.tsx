import { fireEvent, screen, within } from '@testing-library/react-native';

import { KeyError } from '@/oath/keyError';

import {
  advanceTime,
  fillField,
  getButton,
  simulateBackgroundCycle,
  pressAndTapKey,
  pressButton,
  readKey,
  runAction,
  waitUntilEnabled,
} from '../support/renderApp';
import {
  advanceToSecond,
  doublePressButton,
  presentKey,
  pressKeyButton,
  PROMPT_CLOSE_MS,
  renderCodes,
  renderWithKey,
  submitPassword,
} from '../support/screenFlows';
import {
  calculateTotp,
  createAccount,
  createApplet,
  getStoredAccount,
  HOTP_ACCOUNT,
  PASSWORD,
  RFC_HOTP_CODES,
  TOTP_ACCOUNT,
  TOUCH_ACCOUNT,
} from '../support/screenKeys';
import {
  getField,
  getPromptTitle,
  getRowCode,
  getRowTitles,
  HOLD_KEY_TEXT,
  queryPrompt,
} from '../support/screenQueries';

/** The key stays away until the test presents it. */
async function openWaitingPrompt(options = {}) {
  const app = await renderWithKey([TOTP_ACCOUNT], options);
  app.key.setAutoPresent(false);
  await pressButton('Read key');
  return app;
}

describe('waiting and progress', () => {
  test('the prompt asks for the key, shows progress and success, then closes', async () => {
    const app = await openWaitingPrompt({ keyOptions: { exchangeDelayMs: 100 } });
    expect(getPromptTitle()).toBe(HOLD_KEY_TEXT);

    await runAction(() => app.key.presentKey());
    expect(getPromptTitle()).toBe('Reading your key');
    await advanceTime(250);
    expect(getPromptTitle()).toBe('Codes are ready');
    await advanceTime(PROMPT_CLOSE_MS);
    expect(queryPrompt()).toBeNull();
  });

  test('the success state does not delay the codes', async () => {
    const app = await openWaitingPrompt();
    await runAction(() => app.key.presentKey());

    expect(getPromptTitle()).toBe('Codes are ready');
    expect(getRowTitles()).toEqual(['GitHub']);
  });

  test('haptics mark contact and success', async () => {
    const app = await openWaitingPrompt();
    const playHaptic = jest.spyOn(app.services.haptics, 'playHaptic');
    await presentKey(app);
    expect(playHaptic.mock.calls).toEqual([['contact'], ['success']]);
  });

  test('the prompt times out after 30 s', async () => {
    await openWaitingPrompt();
    await advanceTime(29_750);
    expect(getPromptTitle()).toBe(HOLD_KEY_TEXT);
    await advanceTime(250);
    expect(getPromptTitle()).toBe('No key found');
  });
});

describe('cancelling', () => {
  test('Cancel closes the prompt and stops waiting for the key', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await pressButton('Read key');
    await pressAndTapKey('Cancel');

    expect(queryPrompt()).toBeNull();
    expect(app.key.connectionCount).toBe(0);
  });

  test('a response that arrives after Cancel is discarded', async () => {
    const app = await openWaitingPrompt({ keyOptions: { exchangeDelayMs: 200 } });
    await waitUntilEnabled('Cancel');
    await runAction(() => app.key.presentKey());
    await advanceTime(250);
    await pressAndTapKey('Cancel');
    expect(getRowTitles()).toEqual([]);
  });

  test('the second half of a double tap does not land on Cancel', async () => {
    await renderWithKey([TOTP_ACCOUNT]);
    await pressButton('Read key');
    await advanceTime(250);
    await runAction(() => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));
    await advanceTime(1_500);
    expect(getRowTitles()).toEqual(['GitHub']);
  });

  test('a read works straight after Cancel, while the sheet is still closing', async () => {
    await renderWithKey([TOTP_ACCOUNT]);
    await pressButton('Read key');
    await pressButton('Cancel');
    await readKey();
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('the background cancels the operation', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await pressButton('Read key');
    await simulateBackgroundCycle(app);
    await advanceTime(1_500);

    expect(queryPrompt()).toBeNull();
    expect(app.key.connectionCount).toBe(0);
  });
});

describe('errors', () => {
  test('"Try again" after a timeout reads the key', async () => {
    const app = await openWaitingPrompt();
    await advanceTime(30_000);
    app.key.setAutoPresent(true);
    await pressAndTapKey('Try again');
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('a tag lost between the commands of a read shows no partial list', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT, createAccount('60/Portal:alice')]);
    app.key.loseTagAt({ exchangeIndex: 2, timing: 'before' });
    await readKey();

    expect(getPromptTitle()).toBe('Key moved too soon, try again');
    expect(getRowTitles()).toEqual([]);
  });

  test('"Try again" after a lost tag reads the key', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    app.key.loseTagAt({ exchangeIndex: 1, timing: 'before' });
    await readKey();
    await pressAndTapKey('Try again');
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('an unsupported key is reported with the hint for a new key', async () => {
    await renderCodes([], { appletOptions: { hasOathApplet: false } });
    expect(getPromptTitle()).toBe('Unsupported key');
    expect(screen.getByText(/plugged into USB once/)).toBeOnTheScreen();
  });

  test('generate refuses a key other than the listed one', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    const otherApplet = createApplet([HOTP_ACCOUNT]);
    app.setApplet(otherApplet);
    await pressAndTapKey(/^Bank/);

    expect(getPromptTitle()).toBe('This is a different key');
    expect(getStoredAccount(otherApplet, HOTP_ACCOUNT.id).counter).toBe(0);
  });

  test('NFC turned off during the wait is reported in the prompt', async () => {
    const app = await openWaitingPrompt();
    await runAction(() => app.key.setAvailability('disabled'));
    expect(getPromptTitle()).toBe('NFC is off');
  });
});

describe('touch', () => {
  test('the touch prompt counts down from 15 s', async () => {
    const app = await renderCodes([TOUCH_ACCOUNT]);
    await advanceToSecond(2);
    await pressButton(/^AWS/);
    await runAction(() => app.key.presentKey());
    await advanceToSecond(7);

    expect(getPromptTitle()).toBe('Touch your key');
    expect(within(queryPrompt()).getByText('10')).toBeOnTheScreen();
  });

  test('an HOTP account, whose touch flag a read cannot see, also asks for the touch', async () => {
    const app = await renderCodes([{ ...HOTP_ACCOUNT, requireTouch: true }]);
    await pressAndTapKey(/^Bank/);
    expect(getPromptTitle()).toBe('Touch your key');

    await pressKeyButton(app);
    expect(getRowCode('Bank')).toBe(RFC_HOTP_CODES[0]);
  });

  test('a key that has lain on the phone for 15 s must be lifted and presented again', async () => {
    const app = await renderWithKey([TOUCH_ACCOUNT], { appletOptions: { touchMode: 'nfcTap' } });
    app.key.setAutoPresent(false);
    await presentKey(app);
    await advanceToSecond(16);
    await pressButton(/^AWS/);
    expect(getPromptTitle()).toBe('Lift your key, then hold it again');

    await presentKey(app);
    expect(getRowCode('AWS')).toBe(calculateTotp(TOUCH_ACCOUNT));
  });

  test('a code whose step ended during the touch wait is not copied', async () => {
    const app = await renderCodes([TOUCH_ACCOUNT]);
    await advanceToSecond(24);
    await pressAndTapKey(/^AWS/);
    await advanceToSecond(31);
    await pressKeyButton(app);

    expect(app.clipboard.text).toBe('');
    expect(getButton('Try again')).toBeOnTheScreen();
  });
});

describe('password', () => {
  function readLockedKey(appletOptions = {}) {
    return renderCodes([TOTP_ACCOUNT], { appletOptions: { password: PASSWORD, ...appletOptions } });
  }

  test('the right password unlocks the key', async () => {
    await readLockedKey();
    expect(getRowTitles()).toEqual([]);

    await submitPassword(PASSWORD);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('the field is masked and kept from autocorrect and autofill', async () => {
    await readLockedKey();
    expect(getField('Password').props).toMatchObject({
      secureTextEntry: true,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
    });
  });

  test('an empty password is not sent to the key', async () => {
    const app = await readLockedKey();
    await submitPassword('');

    expect(screen.getByText('Password is missing')).toBeOnTheScreen();
    expect(app.key.connectionCount).toBe(1);
  });

  test('a wrong password shows no count when the key reports none', async () => {
    await readLockedKey();
    await submitPassword('wrong');
    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });

  test('a wrong password is removed from the field', async () => {
    await readLockedKey();
    await submitPassword('wrong');
    expect(getField('Password')).toHaveDisplayValue('');
  });

  test('three wrong passwords show the retry count that the key reports', async () => {
    await readLockedKey({ retryLimit: 5 });
    for (const password of ['first', 'second', 'third']) await submitPassword(password);
    expect(screen.getByText('Wrong password. 2 tries left.')).toBeOnTheScreen();
  });

  test('a blocked key offers no further attempt', async () => {
    await readLockedKey({ retryLimit: 1 });
    await submitPassword('wrong');

    expect(getPromptTitle()).toBe('This key is blocked');
    expect(screen.queryByRole('button', { name: /Unlock|Try again/ })).toBeNull();
  });

  test('the next read needs no password', async () => {
    await readLockedKey();
    await submitPassword(PASSWORD);
    await advanceToSecond(30);
    await readKey();
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('the password is asked for again after the background', async () => {
    const app = await readLockedKey();
    await submitPassword(PASSWORD);
    await simulateBackgroundCycle(app);
    await readKey();
    expect(getField('Password')).toBeOnTheScreen();
  });

  test('a double press on Unlock uses one attempt', async () => {
    await readLockedKey({ retryLimit: 5 });
    await fillField('Password', 'wrong');
    await doublePressButton('Unlock');
    await advanceTime(3_000);
    expect(screen.getByText('Wrong password. 4 tries left.')).toBeOnTheScreen();
  });
});

describe('double presses', () => {
  test('on Read key run one read', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await doublePressButton('Read key');
    await advanceTime(3_000);
    expect(app.key.connectionCount).toBe(1);
  });

  test('on the HOTP refresh button advance the counter once', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    await doublePressButton(/^Generate a new code/);
    await advanceTime(3_000);
    expect(getStoredAccount(app.applet, HOTP_ACCOUNT.id).counter).toBe(1);
  });

  test('on "Try again" advance the counter once', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    app.key.loseTagAt({ exchangeIndex: 1, timing: 'before' });
    await pressAndTapKey(/^Bank/);
    await doublePressButton('Try again');
    await advanceTime(3_000);
    expect(getStoredAccount(app.applet, HOTP_ACCOUNT.id).counter).toBe(1);
  });
});

describe('the system NFC sheet', () => {
  test('shows waiting, progress and success', async () => {
    const app = await renderCodes([TOTP_ACCOUNT]);
    expect(app.key.systemMessages).toEqual([HOLD_KEY_TEXT, 'Reading your key', 'Codes are ready']);
  });

  test('closes with the error of a lost tag', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    app.key.loseTagAt({ exchangeIndex: 1, timing: 'before' });
    await readKey();
    expect(app.key.systemMessages.at(-1)).toBe('Key moved too soon, try again');
  });

  test('closes with the error of an unsupported key', async () => {
    const app = await renderCodes([], { appletOptions: { hasOathApplet: false } });
    expect(app.key.systemMessages.at(-1)).toBe('Unsupported key');
  });

  test('closes with the retry count of a wrong password', async () => {
    const app = await renderCodes([], { appletOptions: { password: PASSWORD, retryLimit: 2 } });
    await submitPassword('wrong');
    expect(app.key.systemMessages.at(-1)).toBe('Wrong password. 1 try left.');
  });

  test('asks for the touch', async () => {
    const app = await renderCodes([TOUCH_ACCOUNT]);
    await pressAndTapKey(/^AWS/);
    expect(app.key.systemMessages.at(-1)).toBe('Touch your key');
  });

  test('closes the prompt too when the user cancels it', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    jest
      .spyOn(app.key, 'openConnection')
      .mockRejectedValue(new KeyError('cancelled', 'The user cancelled the system sheet'));
    await readKey();
    expect(queryPrompt()).toBeNull();
  });
});

import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getButton,
  simulateBackgroundCycle,
  openAddMethod,
  pressAndTapKey,
  pressButton,
  pressControl,
  readKey,
  runAction,
} from '../support/renderApp';
import {
  deleteAccount,
  openFilledForm,
  pressKeyButton,
  renderCodes,
  renderWithKey,
  showQrCode,
} from '../support/screenFlows';
import {
  calculateTotp,
  createApplet,
  NEW_ACCOUNT,
  NEW_ACCOUNT_LINK,
  OTHER_TOTP_ACCOUNT,
  RFC_HOTP_CODES,
  TOTP_ACCOUNT,
  TOUCH_ACCOUNT,
} from '../support/screenKeys';
import {
  getPromptTitle,
  getRow,
  getRowCode,
  getRowTitles,
  TEXT_COLOR,
} from '../support/screenQueries';
import { setSystemColorScheme } from '../support/systemColorScheme';

test('an account added from a QR code is saved, and the next read lists its code', async () => {
  const app = await renderWithKey([]);
  await openAddMethod('Scan QR');
  await showQrCode(app, NEW_ACCOUNT_LINK);
  await pressAndTapKey('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await simulateBackgroundCycle(app);
  await readKey();
  expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
});

test('a link with a bad secret is refused inline, and the key is never contacted', async () => {
  const app = await renderWithKey([]);
  await openAddMethod('Paste link');
  await fillField('Setup link', 'otpauth://totp/Test?secret=abc1');
  await pressAndTapKey('Next');

  expect(screen.getByText('Secret is not valid Base32')).toBeOnTheScreen();
  expect(app.key.connectionCount).toBe(0);
});

test('an 8-digit HOTP account gives the reference codes of counters 0 and 1', async () => {
  await renderWithKey([]);
  await openFilledForm();
  await pressControl('radio', 'Type: HOTP');
  await pressControl('radio', 'Digits: 8');
  await fillField('Counter', '0');
  await pressAndTapKey('Save');

  await pressAndTapKey(/^Generate a new code/);
  expect(getRowCode('Dropbox')).toBe(RFC_HOTP_CODES[0]);
  await pressAndTapKey(/^Generate a new code/);
  expect(getRowCode('Dropbox')).toBe(RFC_HOTP_CODES[1]);
});

test('an account saved with touch shows its code only after the key is pressed', async () => {
  const app = await renderWithKey([]);
  await openFilledForm();
  await pressControl('switch', 'Require touch');
  await pressAndTapKey('Save');
  await readKey();
  expect(within(getRow('Dropbox')).getByText('Tap to generate')).toBeOnTheScreen();

  await pressAndTapKey(/^Dropbox/);
  await pressKeyButton(app);
  expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
});

test('a touch account times out when the key is not pressed within 15 s', async () => {
  const app = await renderCodes([TOUCH_ACCOUNT]);
  await runAction(() => app.key.setAutoPresent(false));
  await pressButton(/^AWS/);
  await runAction(() => app.key.presentKey());

  await advanceTime(14_750);
  expect(getPromptTitle()).toBe('Touch your key');
  await advanceTime(250);
  expect(getPromptTitle()).toBe('Touch timed out');
});

test('a tapped code is copied, and the clipboard is empty after 30 s', async () => {
  const app = await renderCodes([TOTP_ACCOUNT], { storedSettings: { clipboardClearSeconds: 30 } });
  await pressButton(/^GitHub/);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(app.clipboard.text).toBe(calculateTotp(TOTP_ACCOUNT));

  await advanceTime(30_000);
  expect(app.clipboard.text).toBe('');
});

test('after one of two accounts is deleted, the next read lists the other', async () => {
  await renderCodes([TOTP_ACCOUNT, OTHER_TOTP_ACCOUNT]);
  await deleteAccount(/^GitHub/);
  await readKey();

  expect(getRowTitles()).toEqual(['Slack']);
});

test('with NFC off, Home says so and offers the system settings', async () => {
  const app = await renderWithKey([], { prepare: ({ key }) => key.setAvailability('disabled') });
  expect(screen.getByText('NFC is off')).toBeOnTheScreen();

  await pressButton('Open NFC settings');
  expect(app.key.settingsOpenCount).toBe(1);
});

test('a key removed during a read gives a retry message and leaves the list unchanged', async () => {
  const app = await renderCodes([TOTP_ACCOUNT]);
  app.setApplet(createApplet([OTHER_TOTP_ACCOUNT]));
  app.key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
  await readKey();
  expect(getPromptTitle()).toBe('Key moved too soon, try again');

  await pressButton('Cancel');
  expect(getRowTitles()).toEqual(['GitHub']);
  expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
});

test('with the System theme, the app turns dark as soon as the phone does', async () => {
  await renderWithKey([], { storedSettings: { theme: 'system' } });
  expect(screen.getByText('Tap your key')).toHaveStyle({ color: TEXT_COLOR.light });

  await runAction(() => setSystemColorScheme('dark'));
  expect(screen.getByText('Tap your key')).toHaveStyle({ color: TEXT_COLOR.dark });
});

test('after the background, the list is cleared and the tap prompt is shown', async () => {
  const app = await renderCodes([TOTP_ACCOUNT]);
  expect(getRowTitles()).toEqual(['GitHub']);

  await simulateBackgroundCycle(app);
  expect(getRowTitles()).toEqual([]);
  expect(screen.getByText('Tap your key')).toBeOnTheScreen();
});

test('with the camera denied, Scan QR links to Paste link and manual entry', async () => {
  await renderWithKey([], { prepare: ({ camera }) => camera.setMode('denied') });
  await openAddMethod('Scan QR');

  expect(screen.getByText('Camera access denied')).toBeOnTheScreen();
  expect(getButton('Paste link')).toBeOnTheScreen();
  expect(getButton('Enter manually')).toBeOnTheScreen();
});

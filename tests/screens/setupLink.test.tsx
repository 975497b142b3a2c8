import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getButton,
  simulateBackgroundCycle,
  openAddMethod,
  pressButton,
  runAction,
} from '../support/renderApp';
import { doublePressButton, renderWithKey, showQrCode } from '../support/screenFlows';
import { NEW_ACCOUNT_LINK, RFC_SECRET_BASE32 } from '../support/screenKeys';
import {
  getAnnouncements,
  getField,
  INCLUDE_HIDDEN,
  UNLEARNED_INPUT_PROPS,
} from '../support/screenQueries';

async function openScanner(cameraMode = 'working') {
  const app = await renderWithKey([], { prepare: ({ camera }) => camera.setMode(cameraMode) });
  await openAddMethod('Scan QR');
  return app;
}

async function openPasteLink() {
  const app = await renderWithKey();
  await openAddMethod('Paste link');
  return app;
}

async function submitLink(link) {
  await fillField('Setup link', link);
  await pressButton('Next');
}

describe('Scan QR', () => {
  function getCameraProps(app) {
    return screen.UNSAFE_getByType(app.camera.CameraView).props;
  }

  test('a setup code opens the form with every value of the link', async () => {
    const app = await openScanner();
    await showQrCode(app, `${NEW_ACCOUNT_LINK}&issuer=Box&digits=8&algorithm=SHA256&period=60`);

    expect(getField('Issuer')).toHaveDisplayValue('Box');
    expect(getField('Account name')).toHaveDisplayValue('dave');
    expect(getField('Secret')).toHaveDisplayValue(RFC_SECRET_BASE32);
    expect(getField('Period')).toHaveDisplayValue('60');
    for (const name of ['Type: TOTP', 'Digits: 8', 'Algorithm: SHA-256']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });

  test('another kind of code is refused', async () => {
    const app = await openScanner();
    await showQrCode(app, 'https://example.com/menu');
    expect(screen.getByText('Not an authenticator setup code')).toBeOnTheScreen();
  });

  test('scanning continues after a refusal', async () => {
    const app = await openScanner();
    await showQrCode(app, 'https://example.com/menu');
    await showQrCode(app, NEW_ACCOUNT_LINK);
    expect(getField('Issuer')).toHaveDisplayValue('Dropbox');
  });

  test('a setup code with a refused value names the field', async () => {
    const app = await openScanner();
    await showQrCode(app, `${NEW_ACCOUNT_LINK}&digits=7`);

    expect(screen.getByText('Not an authenticator setup code')).toBeOnTheScreen();
    expect(screen.getByText('Digits must be 6 or 8')).toBeOnTheScreen();
  });

  test('a refused code that stays in view is announced once', async () => {
    const app = await openScanner();
    await showQrCode(app, 'https://example.com/menu');
    await showQrCode(app, 'https://example.com/menu');
    expect(getAnnouncements()).toEqual(['Not an authenticator setup code']);
  });

  test('of several codes in one frame, only the first reaches the form', async () => {
    const app = await openScanner();
    await runAction(() => {
      app.camera.showCode(NEW_ACCOUNT_LINK);
      app.camera.showCode(`${NEW_ACCOUNT_LINK}&issuer=Second`);
    });
    expect(getField('Issuer')).toHaveDisplayValue('Dropbox');
  });

  test('the camera is released once a code is accepted', async () => {
    const app = await openScanner();
    await showQrCode(app, NEW_ACCOUNT_LINK);
    expect(screen.queryByTestId('camera-view', INCLUDE_HIDDEN)).toBeNull();
  });

  test('the camera stops in the background', async () => {
    const app = await openScanner();
    await runAction(() => app.appState.setState('background'));
    expect(getCameraProps(app).isActive).toBe(false);
  });

  test('the torch turns on and off', async () => {
    const app = await openScanner();
    await pressButton('Turn torch on');
    expect(getCameraProps(app).isTorchOn).toBe(true);
    await pressButton('Turn torch off');
    expect(getCameraProps(app).isTorchOn).toBe(false);
  });

  test('scanning starts when the user returns from allowing the camera', async () => {
    await openScanner('denied');
    await pressButton('Open settings');
    await advanceTime(250);
    expect(screen.getByTestId('camera-view', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test.each([
    ['Paste link', '/add/paste'],
    ['Enter manually', '/add/manual'],
  ])('the denied screen leads to %s', async (buttonName, expectedPath) => {
    const app = await openScanner('denied');
    await pressButton(buttonName);
    expect(app.view.getPathname()).toBe(expectedPath);
  });

  test('a phone without a camera offers the other methods', async () => {
    await openScanner('absent');
    expect(screen.getByText('No camera available')).toBeOnTheScreen();
    expect(getButton('Paste link')).toBeOnTheScreen();
    expect(getButton('Enter manually')).toBeOnTheScreen();
  });
});

describe('Paste link', () => {
  test('a pasted HOTP link opens the form with its counter', async () => {
    const app = await openPasteLink();
    app.clipboard.text = ` otpauth://hotp/Bank:carol?secret=${RFC_SECRET_BASE32}&counter=5\n`;
    await pressButton('Paste');
    await pressButton('Next');

    expect(screen.getByRole('radio', { name: 'Type: HOTP' })).toBeChecked();
    expect(getField('Counter')).toHaveDisplayValue('5');
  });

  test('a double press on Next opens the form with the values of the link', async () => {
    await openPasteLink();
    await fillField('Setup link', NEW_ACCOUNT_LINK);
    await doublePressButton('Next');
    expect(getField('Issuer')).toHaveDisplayValue('Dropbox');
  });

  test('the link is not parsed before Next', async () => {
    await openPasteLink();
    await fillField('Setup link', 'otpauth://totp/Test?secret=abc1');
    expect(screen.queryByText('Secret is not valid Base32')).toBeNull();
  });

  test.each([
    ['an empty field', '', /Paste the setup link/],
    ['a web address', 'https://example.com', /must start with otpauth/],
    ['a refused period', `${NEW_ACCOUNT_LINK}&period=10`, /Period must be/],
    ['a bare secret', RFC_SECRET_BASE32, /choose Enter manually/],
    ['an export', 'otpauth-migration://offline?data=AAAA', /Google Authenticator export/],
  ])('%s gets its own inline message', async (_description, link, expectedMessage) => {
    await openPasteLink();
    await submitLink(link);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the message disappears when the link is edited', async () => {
    await openPasteLink();
    await submitLink('otpauth://totp/Test?secret=abc1');
    await fillField('Setup link', 'otpauth://totp/Test?secret=abc');
    expect(screen.queryByText('Secret is not valid Base32')).toBeNull();
  });

  test('an entered link above 4,096 characters is refused at once', async () => {
    await openPasteLink();
    await fillField('Setup link', NEW_ACCOUNT_LINK.padEnd(4_097, 'A'));

    expect(screen.getByText(/too long/)).toBeOnTheScreen();
  });

  test('Next submits neither an oversized link nor the one that it replaced', async () => {
    const app = await openPasteLink();
    await fillField('Setup link', NEW_ACCOUNT_LINK);
    await submitLink(`${NEW_ACCOUNT_LINK}&image=`.padEnd(9_000, 'A'));
    expect(app.view.getPathname()).toBe('/add/paste');
  });

  test('the second half of a double tap on Next does not land on Save', async () => {
    const app = await openPasteLink();
    await submitLink(NEW_ACCOUNT_LINK);
    await runAction(() => fireEvent.press(getButton('Save')));
    await advanceTime(1_500);
    expect(app.key.connectionCount).toBe(0);
  });

  test('a link that the background cleared is explained', async () => {
    const app = await openPasteLink();
    await fillField('Setup link', NEW_ACCOUNT_LINK);
    await simulateBackgroundCycle(app);
    expect(screen.getByText('Cleared for your safety')).toBeOnTheScreen();
  });

  test.each([
    ['an oversized clipboard', 'A'.repeat(4_097), /too long/],
    ['an empty clipboard', '', /no text to paste/],
  ])('Paste refuses %s and keeps the field', async (_description, text, expectedMessage) => {
    const app = await openPasteLink();
    await fillField('Setup link', 'otpauth://');
    app.clipboard.text = text;
    await pressButton('Paste');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getField('Setup link')).toHaveDisplayValue('otpauth://');
  });

  test('an unreadable clipboard is reported', async () => {
    const app = await openPasteLink();
    jest.spyOn(app.clipboard, 'getStringAsync').mockRejectedValue(new Error('Access denied'));
    await pressButton('Paste');
    expect(screen.getByText('Could not read the clipboard')).toBeOnTheScreen();
  });

  test('a link whose label is too long opens the form with the message', async () => {
    await openPasteLink();
    await submitLink(`otpauth://totp/Example:${'a'.repeat(60)}?secret=${RFC_SECRET_BASE32}`);
    expect(screen.getByText(/Shorten the issuer or account name/)).toBeOnTheScreen();
  });

  test('the field is kept from autocorrect, autofill and keyboard learning', async () => {
    await openPasteLink();
    expect(getField('Setup link').props).toMatchObject(UNLEARNED_INPUT_PROPS);
  });

  test('Back asks before it drops a link', async () => {
    await openPasteLink();
    await fillField('Setup link', NEW_ACCOUNT_LINK);
    await pressButton('Back');
    expect(screen.getByText('Discard this account?')).toBeOnTheScreen();
  });

  test('the background clears the link', async () => {
    const app = await openPasteLink();
    await fillField('Setup link', NEW_ACCOUNT_LINK);
    await simulateBackgroundCycle(app);
    expect(getField('Setup link')).toHaveDisplayValue('');
  });
});

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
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
} from '../support/screenFlows';
import {
  calculateTotp,
  getStoredIds,
  HOTP_ACCOUNT,
  NEW_ACCOUNT,
  OTHER_TOTP_ACCOUNT,
  RFC_HOTP_CODES,
  TOTP_ACCOUNT,
  TOUCH_ACCOUNT,
} from '../support/screenKeys';
import { getPromptTitle, getRowCode } from '../support/screenQueries';

const READER_PREFERRED = { storedSettings: { transport: 'reader' } };

async function renderWithReader(accounts, { modelName = 'yubiKey', ...options } = {}) {
  const app = await renderWithKey(accounts, options);
  await runAction(() => app.reader.attachReader(modelName));
  return app;
}

async function readThroughReader(accounts, options = {}) {
  const app = await renderWithReader(accounts, options);
  await pressAndTapKey('Use card reader');
  return app;
}

describe('choice of transport', () => {
  test('"Use card reader" is shown only while a reader is attached', async () => {
    const app = await renderWithKey();
    expect(screen.queryByText('Use card reader')).toBeNull();
    await runAction(() => app.reader.attachReader());
    expect(screen.getByText('Use card reader')).toBeOnTheScreen();
    await runAction(() => app.reader.detachReader());
    expect(screen.queryByText('Use card reader')).toBeNull();
  });

  test('with NFC preferred, a save uses NFC although a reader is attached', async () => {
    const app = await renderWithReader([]);
    await openFilledForm();
    await pressAndTapKey('Save');

    expect(getStoredIds(app.applet)).toEqual([NEW_ACCOUNT.id]);
    expect(app.reader.commandLog).toEqual([]);
  });

  test('with the reader preferred, a save uses the reader', async () => {
    const app = await renderWithReader([], READER_PREFERRED);
    await openFilledForm();
    await pressAndTapKey('Save');

    expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
    expect(app.key.connectionCount).toBe(0);
  });

  test('with the reader preferred but absent, a read falls back to NFC', async () => {
    await renderCodes([TOTP_ACCOUNT], READER_PREFERRED);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('after the reader is unplugged, the next read falls back to NFC', async () => {
    const app = await readThroughReader([TOTP_ACCOUNT]);
    await runAction(() => app.reader.detachReader());
    await readKey();
    expect(app.key.connectionCount).toBe(1);
  });

  test('with NFC preferred, a list from the reader is read again through the reader', async () => {
    const app = await readThroughReader([TOTP_ACCOUNT]);
    await readKey();
    expect(app.key.connectionCount).toBe(0);
  });

  test('choosing NFC in Settings applies to a list that came from the reader', async () => {
    const app = await readThroughReader([TOTP_ACCOUNT], READER_PREFERRED);
    await pressButton('Settings');
    await pressButton(/^Connection/);
    await pressControl('radio', /^NFC/);
    await pressButton('Back');
    await pressButton('Back');
    await readKey();
    expect(app.key.connectionCount).toBe(1);
  });

  test.each(['disabled', 'absent'])('with NFC %s, a reader gives the codes', async (nfcState) => {
    await readThroughReader([TOTP_ACCOUNT], {
      prepare: ({ key }) => key.setAvailability(nfcState),
    });
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('generate uses NFC for a list that came from NFC, even with the reader preferred', async () => {
    const app = await renderWithReader([HOTP_ACCOUNT], READER_PREFERRED);
    await pressAndTapKey('Use NFC');
    await pressAndTapKey(/^Bank/);

    expect(getRowCode('Bank')).toBe(RFC_HOTP_CODES[0]);
    expect(app.reader.commandLog).toEqual([]);
  });
});

describe('operations over CCID', () => {
  test.each(['yubiKey', 'acr122u'])('a read through the %s model lists the codes', async (name) => {
    const app = await readThroughReader([TOTP_ACCOUNT], { modelName: name });
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
    expect(app.key.connectionCount).toBe(0);
  });

  test('generate waits for a touch', async () => {
    const app = await readThroughReader([TOUCH_ACCOUNT]);
    await pressButton(/^AWS/);
    await advanceTime(10_000);
    expect(getPromptTitle()).toBe('Touch your key');

    await pressKeyButton(app);
    expect(getRowCode('AWS')).toBe(calculateTotp(TOUCH_ACCOUNT));
    expect(app.key.connectionCount).toBe(0);
  });

  test('delete uses the reader that the list came from', async () => {
    const app = await readThroughReader([TOTP_ACCOUNT, OTHER_TOTP_ACCOUNT]);
    await deleteAccount(/^GitHub/);

    expect(getStoredIds(app.applet)).toEqual([OTHER_TOTP_ACCOUNT.id]);
    expect(app.key.connectionCount).toBe(0);
  });

  test('the prompt asks for the key on the reader, and reads it when it arrives', async () => {
    const app = await renderWithReader([TOTP_ACCOUNT], { modelName: 'acr122u' });
    app.reader.removeKey();
    await pressAndTapKey('Use card reader');
    expect(getPromptTitle()).toBe('Put your key on the reader');

    app.reader.presentKey();
    await advanceTime(1_500);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('the pause under the permission dialog does not wipe a draft', async () => {
    const app = await renderWithReader([], READER_PREFERRED);
    const requestPermission = app.reader.requestPermission.bind(app.reader);
    jest.spyOn(app.reader, 'requestPermission').mockImplementation(async (deviceName) => {
      app.appState.setState('background');
      await new Promise((resolve) => setTimeout(resolve, 3_000));
      app.appState.setState('active');
      return requestPermission(deviceName);
    });
    await openFilledForm();
    await pressButton('Save');
    await advanceTime(4_500);

    expect(app.reader.requestPermission).toHaveBeenCalledTimes(1);
    expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
  });
});

describe('errors', () => {
  test('a refused permission has its own message', async () => {
    await readThroughReader([], { prepare: ({ reader }) => reader.setPermissionGranted(false) });
    expect(getPromptTitle()).toBe('USB access denied');
  });

  test('an unsupported reader has its own message', async () => {
    await readThroughReader([], { modelName: 'tpdu' });
    expect(getPromptTitle()).toBe('Unsupported card reader');
  });

  test('a reader that stays empty for 30 s has its own message', async () => {
    const app = await renderWithReader([], { modelName: 'acr122u' });
    app.reader.removeKey();
    await pressButton('Use card reader');
    await advanceTime(30_250);
    expect(getPromptTitle()).toBe('No key on the reader');
  });

  test('unplugging during an operation has its own message', async () => {
    const app = await readThroughReader([TOUCH_ACCOUNT]);
    await pressAndTapKey(/^AWS/);
    await runAction(() => app.reader.detachReader());
    await advanceTime(1_000);
    expect(getPromptTitle()).toBe('Card reader unplugged');
  });
});

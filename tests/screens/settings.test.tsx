import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';

import appConfig from '@/app.json';

import {
  getButton,
  pressButton,
  pressControl,
  readKey,
  renderApp,
  runAction,
} from '../support/renderApp';
import { renderCodes, renderWithKey } from '../support/screenFlows';
import { calculateTotp, TOTP_ACCOUNT } from '../support/screenKeys';
import { INCLUDE_HIDDEN, TEXT_COLOR } from '../support/screenQueries';
import { setSystemColorScheme } from '../support/systemColorScheme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

const DEFAULT_SETTINGS = { theme: 'system', transport: 'nfc', clipboardClearSeconds: 30 };

async function chooseOption(settingName, optionName) {
  await pressButton('Settings');
  await pressButton(settingName);
  await pressControl('radio', optionName);
}

async function returnToHome() {
  await pressButton('Back');
  await pressButton('Back');
}

test('the defaults are System, NFC and 30 seconds', async () => {
  await renderApp({ initialUrl: '/settings' });
  expect(getButton('Theme, System')).toBeOnTheScreen();
  expect(getButton('Connection, NFC')).toBeOnTheScreen();
  expect(getButton('Clear clipboard, After 30 seconds')).toBeOnTheScreen();
});

test('an unknown stored value falls back to its default and leaves the others', async () => {
  await renderApp({
    initialUrl: '/settings',
    storedSettings: { theme: 'sepia', transport: 'reader' },
  });
  expect(getButton('Theme, System')).toBeOnTheScreen();
  expect(getButton('Connection, Card reader')).toBeOnTheScreen();
});

test.each([
  ['Theme', 'Light', { theme: 'light' }],
  ['Connection', 'Card reader', { transport: 'reader' }],
  ['Clear clipboard', 'Off', { clipboardClearSeconds: 0 }],
])('%s: %s is checked, stored and listed', async (settingName, optionName, expectedChange) => {
  const app = await renderWithKey();
  await chooseOption(new RegExp(`^${settingName}`), optionName);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    new RegExp(`^${optionName}`),
  );
  expect(JSON.parse(app.storedItems.get('settings'))).toEqual({
    ...DEFAULT_SETTINGS,
    ...expectedChange,
  });

  await pressButton('Back');
  expect(getButton(`${settingName}, ${optionName}`)).toBeOnTheScreen();
});

test('the Dark theme applies at once', async () => {
  await renderWithKey();
  await chooseOption(/^Theme/, /^Dark/);
  expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: TEXT_COLOR.dark });
});

test('the status bar and system dialogs follow the chosen theme', async () => {
  const app = await renderWithKey();
  const setThemePreference = jest.spyOn(app.services.appearance, 'setThemePreference');
  await chooseOption(/^Theme/, /^Dark/);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(setThemePreference).toHaveBeenLastCalledWith('dark');
});

test("the Light theme ignores the phone's dark mode", async () => {
  await renderWithKey([], { storedSettings: { theme: 'light' } });
  await runAction(() => setSystemColorScheme('dark'));
  expect(screen.getByText('Tap your key')).toHaveStyle({ color: TEXT_COLOR.light });
});

test('nothing is drawn until the stored theme is known, and then only in that theme', async () => {
  let resolveSettings;
  await renderWithKey([], {
    prepare: ({ services }) =>
      jest
        .spyOn(services.settingsStorage, 'readSettings')
        .mockReturnValue(new Promise((resolve) => (resolveSettings = resolve))),
  });
  expect(screen.queryByText(/./, INCLUDE_HIDDEN)).toBeNull();

  await runAction(() => resolveSettings({ ...DEFAULT_SETTINGS, theme: 'dark' }));
  expect(screen.getByText('Tap your key')).toHaveStyle({ color: TEXT_COLOR.dark });
  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([['#000000']]);
});

test('the connection applies to the next operation', async () => {
  const app = await renderCodes([TOTP_ACCOUNT], { prepare: ({ reader }) => reader.attachReader() });
  await chooseOption(/^Connection/, /^Card reader/);
  await returnToHome();
  await readKey();
  expect(app.reader.commandLog).not.toEqual([]);
});

test('the clipboard delay applies to the next copy', async () => {
  const app = await renderCodes([TOTP_ACCOUNT]);
  const copyCode = jest.spyOn(app.services.clipboard, 'copyCode');
  await chooseOption(/^Clear clipboard/, /^After 60 seconds/);
  await returnToHome();
  await pressButton(/^GitHub/);
  expect(copyCode).toHaveBeenCalledWith(calculateTotp(TOTP_ACCOUNT), 60);
});

test('a failed write tells the user', async () => {
  const app = await renderWithKey();
  jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  await chooseOption(/^Theme/, /^Dark/);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

test('About shows the version of the app configuration', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressButton(/About Lazuli/);

  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
});

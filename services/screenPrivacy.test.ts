import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { enableScreenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const preventScreenCapture = jest.mocked(preventScreenCaptureAsync);
const enableAppSwitcherProtection = jest.mocked(enableAppSwitcherProtectionAsync);
const NO_WINDOW_ERROR = new Error('The app has no window yet');

async function launchApp(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  enableScreenPrivacy();
  await jest.runAllTimersAsync();
}

async function changeAppState(appState: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(appState);
  await jest.runAllTimersAsync();
}

/** expo-screen-capture makes one native call per distinct tag. */
function countDistinctTags() {
  return new Set(preventScreenCapture.mock.calls.map(([tag]) => tag)).size;
}

beforeEach(() => {
  jest.useFakeTimers();
  preventScreenCapture.mockReset();
  enableAppSwitcherProtection.mockReset();
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  test('blocks screen capture at launch', async () => {
    await launchApp(platform);

    expect(preventScreenCapture).toHaveBeenCalledTimes(1);
  });

  test('retries until the window exists', async () => {
    preventScreenCapture
      .mockRejectedValueOnce(NO_WINDOW_ERROR)
      .mockRejectedValueOnce(NO_WINDOW_ERROR);

    await launchApp(platform);

    expect(preventScreenCapture).toHaveBeenCalledTimes(3);
  });

  test('stops after 20 failed attempts', async () => {
    preventScreenCapture.mockRejectedValue(NO_WINDOW_ERROR);

    await launchApp(platform);

    expect(preventScreenCapture).toHaveBeenCalledTimes(20);
  });

  test('retries on activation after every attempt has failed', async () => {
    preventScreenCapture.mockRejectedValue(NO_WINDOW_ERROR);
    await launchApp(platform);
    preventScreenCapture.mockReset();

    await changeAppState('active');

    expect(preventScreenCapture).toHaveBeenCalledTimes(1);
  });
});

test('uses a new tag on each Android activation, for a recreated activity', async () => {
  await launchApp('android');

  await changeAppState('background');
  await changeAppState('active');

  expect(countDistinctTags()).toBe(2);
});

test('reuses one tag on iOS, so that the window is protected once', async () => {
  await launchApp('ios');

  await changeAppState('inactive');
  await changeAppState('active');

  expect(countDistinctTags()).toBe(1);
});

test('blurs the iOS app switcher at full intensity', async () => {
  await launchApp('ios');

  expect(enableAppSwitcherProtection.mock.calls).toEqual([[1]]);
});

test('does not request the app switcher blur on Android', async () => {
  await launchApp('android');

  expect(enableAppSwitcherProtection).not.toHaveBeenCalled();
});

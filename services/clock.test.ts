import { Linking, Platform } from 'react-native';

import { clockService } from './clock';

let mockNetworkClockModule = null;

jest.mock('@/modules/network-clock', () => ({
  get networkClockModule() {
    return mockNetworkClockModule;
  },
}));

afterEach(() => {
  mockNetworkClockModule = null;
  jest.restoreAllMocks();
});

test('returns the current native status on each call', () => {
  const initialStatus = { offsetMs: 400_000, isAutomaticTimeEnabled: false };
  const correctedStatus = { offsetMs: 0, isAutomaticTimeEnabled: true };
  mockNetworkClockModule = {
    getClockStatus: jest.fn().mockReturnValueOnce(initialStatus).mockReturnValue(correctedStatus),
  };

  expect(clockService.getClockStatus()).toEqual(initialStatus);
  expect(clockService.getClockStatus()).toEqual(correctedStatus);
});

test('returns null members when the native module is absent', () => {
  expect(clockService.getClockStatus()).toEqual({ offsetMs: null, isAutomaticTimeEnabled: null });
});

test('opens the date settings on Android', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await clockService.openDateSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.DATE_SETTINGS');
});

test('opens the Settings app on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await clockService.openDateSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

import { Linking, Platform } from 'react-native';

import { networkClockModule } from '@/modules/network-clock';
import type { ClockService, ClockStatus } from '@/types/appServices';

const UNKNOWN_CLOCK_STATUS: ClockStatus = { offsetMs: null, isAutomaticTimeEnabled: null };
const DATE_SETTINGS_ACTION = 'android.settings.DATE_SETTINGS';

export const clockService: ClockService = {
  getClockStatus: () => networkClockModule?.getClockStatus() ?? UNKNOWN_CLOCK_STATUS,
  // iOS has no public URL for its date settings.
  openDateSettings: () =>
    Platform.OS === 'android' ? Linking.sendIntent(DATE_SETTINGS_ACTION) : Linking.openSettings(),
};

import { Platform } from 'react-native';

import { createReaderTransport } from './readerTransport';

jest.mock('@/modules/card-reader', () => ({
  requireUsbReaderModule: () => ({ listDevices: mockListDevices }),
  requireSmartCardModule: () => ({ listSlots: mockListSlots }),
}));

const mockListDevices = jest.fn(async () => []);
const mockListSlots = jest.fn(async () => []);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', mockListDevices],
  ['ios', mockListSlots],
])('uses the native module of %s', async (platform, listReaders) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await createReaderTransport({}).getAvailability();
  expect(listReaders).toHaveBeenCalledTimes(1);
});

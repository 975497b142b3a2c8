import { Platform } from 'react-native';

import { requireSmartCardModule, requireUsbReaderModule } from '@/modules/card-reader';
import type { AppLifecycle } from '@/types/appServices';
import type { KeyTransport } from '@/types/keyTransport';

import { createSmartCardReaderTransport } from './smartCardReaderTransport';
import { createUsbReaderTransport } from './usbReaderTransport';

export function createReaderTransport(lifecycle: AppLifecycle): KeyTransport {
  return Platform.OS === 'ios'
    ? createSmartCardReaderTransport(requireSmartCardModule())
    : createUsbReaderTransport(requireUsbReaderModule(), lifecycle);
}

import type { AppLifecycle } from '@/types/appServices';
import type { UsbReaderModule } from '@/types/cardReader';
import type { KeyConnection, KeyTransport } from '@/types/keyTransport';

import { activateCard } from './ccid/activateCard';
import { CcidChannel, createLimits, createSequenceCounter } from './ccid/channel';
import { parseCcidDescriptor } from './ccid/descriptor';
import { transferApdu } from './ccid/transferApdu';
import { createReaderAvailability } from './readerAvailability';
import { createReaderConnection } from './readerConnection';
import { UsbDevice } from './usbDevice';

/** The Android card reader: CCID over the bulk endpoints of a USB device. */
export function createUsbReaderTransport(
  usbModule: UsbReaderModule,
  lifecycle: AppLifecycle,
): KeyTransport {
  // Shared by all connections, so that a late reply to an abandoned command has an outdated bSeq.
  const sequenceCounter = createSequenceCounter();
  let previousAttempt: Promise<unknown> = Promise.resolve();

  async function connectToKey(abortSignal: AbortSignal): Promise<KeyConnection> {
    const device = await UsbDevice.findFirst(usbModule, abortSignal);
    await device.ensurePermission(lifecycle, abortSignal);
    try {
      const { interfaceNumber, rawDescriptors, pipe } = await device.openInterface(abortSignal);
      const descriptor = parseCcidDescriptor(rawDescriptors, interfaceNumber);
      const channel = new CcidChannel(pipe, descriptor.maxMessageLength, sequenceCounter);
      await activateCard(channel, descriptor.powerSelect, abortSignal);
      return createReaderConnection({
        supportsExtendedApdu: descriptor.supportsExtendedApdu,
        transmitApdu: (commandApdu, timeoutMs, closeSignal) =>
          transferApdu(channel, commandApdu, createLimits(timeoutMs, closeSignal)),
        releaseReader: () => device.close(),
      });
    } catch (error) {
      await device.close();
      throw error;
    }
  }

  return {
    ...createReaderAvailability(usbModule, () => usbModule.listDevices()),
    openConnection(abortSignal) {
      // An aborted attempt must finish closing the device before the next one opens it.
      const attempt = previousAttempt.then(() => connectToKey(abortSignal));
      previousAttempt = attempt.catch(() => undefined);
      return attempt;
    },
  };
}

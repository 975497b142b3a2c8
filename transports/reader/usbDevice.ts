import { hasErrorCode, KeyError } from '@/oath/keyError';
import type { AppLifecycle } from '@/types/appServices';
import type { UsbReaderDevice, UsbReaderModule } from '@/types/cardReader';

import type { BulkPipe, TransferLimits } from './ccid/channel';
import { callNative } from './nativeCall';
import { REMOVAL_LATENCY_MS, waitForDelay } from './polling';

interface OpenInterface {
  interfaceNumber: number;
  rawDescriptors: Uint8Array;
  pipe: BulkPipe;
}

/** The smallest wMaxPacketSize that USB allows for a bulk endpoint. */
const MIN_PACKET_SIZE = 8;

function listDevices(
  usbModule: UsbReaderModule,
  abortSignal: AbortSignal,
): Promise<UsbReaderDevice[]> {
  return callNative('listDevices', () => usbModule.listDevices(), abortSignal);
}

/** One attached reader. Translates each failure of the native module into a `KeyError`. */
export class UsbDevice {
  private constructor(
    private readonly usbModule: UsbReaderModule,
    private readonly device: UsbReaderDevice,
  ) {}

  static async findFirst(usbModule: UsbReaderModule, abortSignal: AbortSignal): Promise<UsbDevice> {
    const [device] = await listDevices(usbModule, abortSignal);
    if (!device) throw new KeyError('readerDisconnected', 'No CCID device is attached');
    return new UsbDevice(usbModule, device);
  }

  async ensurePermission(lifecycle: AppLifecycle, abortSignal: AbortSignal): Promise<void> {
    const { deviceName, hasPermission } = this.device;
    if (hasPermission) return;
    const isGranted = await this.callDevice(
      'requestPermission',
      () => lifecycle.runPermissionRequest(() => this.usbModule.requestPermission(deviceName)),
      abortSignal,
    );
    if (isGranted) return;
    await this.assertAttached(abortSignal);
    throw new KeyError('readerPermissionDenied', `USB permission for ${deviceName} was denied`);
  }

  /** The caller calls `close` afterwards, also when this rejects. */
  async openInterface(abortSignal: AbortSignal): Promise<OpenInterface> {
    const { usbModule, device } = this;
    const { interfaceNumber, maxPacketSize } = await this.callDevice(
      'openDevice',
      () => usbModule.openDevice(device.deviceName),
      abortSignal,
    );
    if (maxPacketSize < MIN_PACKET_SIZE) {
      throw new KeyError('readerUnsupported', `maxPacketSize ${maxPacketSize} is invalid`);
    }
    const rawDescriptors = await this.callDevice(
      'getRawDescriptors',
      () => usbModule.getRawDescriptors(),
      abortSignal,
    );
    const pipe: BulkPipe = {
      maxPacketSize,
      writeBytes: (bytes, limits) => this.writeBytes(bytes, limits),
      readBytes: (maxLength, limits) => this.readBytes(maxLength, limits),
    };
    return { interfaceNumber, rawDescriptors, pipe };
  }

  /** Never rejects: a device that cannot be closed is already gone. */
  close(): Promise<void> {
    return this.usbModule.closeDevice().catch(() => undefined);
  }

  private async writeBytes(bytes: Uint8Array, limits: TransferLimits): Promise<void> {
    const timeoutMs = getRemainingTimeMs(limits);
    const writeBulk = async (): Promise<void> => {
      const isWritten = await this.usbModule.writeBulk(bytes, timeoutMs);
      if (!isWritten) throw new KeyError('readerFailed', 'writeBulk failed or timed out');
    };
    return this.callDevice('writeBulk', writeBulk, limits.abortSignal);
  }

  private async readBytes(maxLength: number, limits: TransferLimits): Promise<Uint8Array> {
    const timeoutMs = getRemainingTimeMs(limits);
    const readBulk = async (): Promise<Uint8Array> => {
      const bytes = await this.usbModule.readBulk(maxLength, timeoutMs);
      if (!bytes) throw new KeyError('readerFailed', 'readBulk failed or timed out');
      return bytes;
    };
    return this.callDevice('readBulk', readBulk, limits.abortSignal);
  }

  /** Like `callNative`, but rejects with `readerDisconnected` when a detach caused the failure. */
  private async callDevice<Result>(
    functionName: string,
    callFunction: () => Promise<Result>,
    abortSignal: AbortSignal,
  ): Promise<Result> {
    try {
      return await callNative(functionName, callFunction, abortSignal);
    } catch (error) {
      if (hasErrorCode(error, 'readerFailed')) {
        await this.assertAttached(abortSignal);
        await waitForDelay(REMOVAL_LATENCY_MS, abortSignal);
        await this.assertAttached(abortSignal);
      }
      throw error;
    }
  }

  private async assertAttached(abortSignal: AbortSignal): Promise<void> {
    const { deviceName } = this.device;
    const devices = await listDevices(this.usbModule, abortSignal);
    if (!devices.some((device) => device.deviceName === deviceName)) {
      throw new KeyError('readerDisconnected', `USB device ${deviceName} was detached`);
    }
  }
}

/** Never returns 0, which Android treats as no timeout. */
function getRemainingTimeMs({ deadlineMs }: TransferLimits): number {
  const remainingTimeMs = Math.ceil(deadlineMs - performance.now());
  if (remainingTimeMs <= 0) throw new KeyError('readerFailed', 'The CCID command timed out');
  return remainingTimeMs;
}

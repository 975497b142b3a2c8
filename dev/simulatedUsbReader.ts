import type { ClaimedUsbInterface, UsbReaderDevice, UsbReaderModule } from '@/types/cardReader';

import type { FakeOathApplet } from './fakeOathApplet';
import { createListenerSet } from '../utils/listenerSet';
import { CardSlot, type KeyLoss } from './usb/cardSlot';
import { CcidFirmware } from './usb/ccidFirmware';
import { encodeRawDescriptors } from './usb/rawDescriptors';
import { PACKET_SIZE, READER_MODELS, type ReaderModelName } from './usb/readerModels';

interface AttachedDevice extends UsbReaderDevice {
  firmware: CcidFirmware;
}

/**
 * Android's USB module with a byte-level CCID reader behind it. It starts detached, and shares no
 * framing code with the transport that it tests.
 */
export class SimulatedUsbReader implements UsbReaderModule {
  /** The number of bulk transfers so far, in both directions. */
  transferCount = 0;

  private readonly slot: CardSlot;
  private readonly readerListeners = createListenerSet();
  private attachedDevice: AttachedDevice | null = null;
  private openedDevice: AttachedDevice | null = null;
  private attachCount = 0;
  private isPermissionGranted = true;

  constructor(applet: FakeOathApplet) {
    this.slot = new CardSlot(applet);
  }

  /** A copy of each command APDU, including one during which the key was lost. */
  get commandLog(): Uint8Array[] {
    return this.slot.commandLog;
  }

  /** True from `openDevice` until `closeDevice`, even after a detach. */
  get isOpen(): boolean {
    return this.openedDevice !== null;
  }

  /** Replaces any attached reader. The key is present, and permission must be requested again. */
  attachReader(modelName: ReaderModelName = 'yubiKey'): void {
    this.detachReader();
    this.attachCount += 1;
    this.attachedDevice = {
      deviceName: `/dev/bus/usb/001/${String(this.attachCount).padStart(3, '0')}`,
      hasPermission: false,
      firmware: new CcidFirmware(READER_MODELS[modelName], this.slot),
    };
    this.slot.presentKey();
    this.readerListeners.notifyListeners();
  }

  detachReader(): void {
    if (!this.attachedDevice) return;
    this.attachedDevice.firmware.bulkIn.failPendingRead();
    this.attachedDevice = null;
    this.slot.removeKey();
    this.readerListeners.notifyListeners();
  }

  setApplet(applet: FakeOathApplet): void {
    this.slot.setApplet(applet);
  }

  presentKey(): void {
    this.slot.presentKey();
  }

  /** Empties the slot on every model. `detachReader` simulates unplugging. */
  removeKey(): void {
    this.slot.removeKey();
  }

  /** Sets the answer to the permission dialog. A grant lasts until the reader is detached. */
  setPermissionGranted(isGranted: boolean): void {
    this.isPermissionGranted = isGranted;
  }

  /** Removes the key during one exchange of the next connection, for that connection only. */
  loseKeyAt(keyLoss: KeyLoss): void {
    this.slot.scheduleKeyLoss(keyLoss);
  }

  addListener(_eventName: 'onReadersChanged', listener: () => void): { remove(): void } {
    return { remove: this.readerListeners.subscribe(listener) };
  }

  async listDevices(): Promise<UsbReaderDevice[]> {
    if (!this.attachedDevice) return [];
    const { deviceName, hasPermission } = this.attachedDevice;
    return [{ deviceName, hasPermission }];
  }

  async requestPermission(deviceName: string): Promise<boolean> {
    const device = this.requireAttachedDevice(deviceName);
    device.hasPermission ||= this.isPermissionGranted;
    return device.hasPermission;
  }

  async openDevice(deviceName: string): Promise<ClaimedUsbInterface> {
    const device = this.requireAttachedDevice(deviceName);
    if (!device.hasPermission) throw new Error(`No permission to open ${deviceName}`);
    this.openedDevice = device;
    this.slot.startConnection();
    return { interfaceNumber: device.firmware.model.hidInterfaceCount, maxPacketSize: PACKET_SIZE };
  }

  async getRawDescriptors(): Promise<Uint8Array> {
    return encodeRawDescriptors(this.requireOpenedDevice().firmware.model);
  }

  async writeBulk(bytes: Uint8Array): Promise<boolean> {
    const firmware = this.startTransfer();
    firmware?.receiveMessage(bytes);
    return firmware !== null;
  }

  async readBulk(maxLength: number, timeoutMs: number): Promise<Uint8Array | null> {
    return this.startTransfer()?.bulkIn.readPackets(maxLength, timeoutMs) ?? null;
  }

  /** A key that waits for a touch stays busy until it is pressed, removed or times out. */
  async closeDevice(): Promise<void> {
    this.openedDevice?.firmware.bulkIn.failPendingRead();
    this.openedDevice = null;
  }

  /** Returns null when the open device has been detached. */
  private startTransfer(): CcidFirmware | null {
    const device = this.requireOpenedDevice();
    this.transferCount += 1;
    return device === this.attachedDevice ? device.firmware : null;
  }

  private requireAttachedDevice(deviceName: string): AttachedDevice {
    if (this.attachedDevice?.deviceName !== deviceName) {
      throw new Error(`USB device ${deviceName} is not attached`);
    }
    return this.attachedDevice;
  }

  private requireOpenedDevice(): AttachedDevice {
    if (!this.openedDevice) throw new Error('No USB device is open');
    return this.openedDevice;
  }
}

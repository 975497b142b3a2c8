export interface ReaderEventSource {
  /** `onReadersChanged` follows each attach and detach. */
  addListener(eventName: 'onReadersChanged', listener: () => void): { remove(): void };
}

export interface UsbReaderDevice {
  /** Identifies the device until it is detached. */
  deviceName: string;
  hasPermission: boolean;
}

export interface ClaimedUsbInterface {
  interfaceNumber: number;
  /** wMaxPacketSize of the bulk IN endpoint. */
  maxPacketSize: number;
}

/** Android's USB host API, limited to CCID devices. At most one device is open. */
export interface UsbReaderModule extends ReaderEventSource {
  /** Lists the attached devices that have a CCID interface. */
  listDevices(): Promise<UsbReaderDevice[]>;
  /** Shows the system dialog. Resolves with false on refusal and on detach. */
  requestPermission(deviceName: string): Promise<boolean>;
  /** Opens the device and claims its first CCID interface. */
  openDevice(deviceName: string): Promise<ClaimedUsbInterface>;
  getRawDescriptors(): Promise<Uint8Array>;
  /** Resolves with false on timeout and on failure, which Android does not distinguish. */
  writeBulk(bytes: Uint8Array, timeoutMs: number): Promise<boolean>;
  /**
   * Reads until a short packet arrives or `maxLength` bytes are read. Resolves with an empty array
   * for a zero-length packet, and with null on timeout and on failure.
   */
  readBulk(maxLength: number, timeoutMs: number): Promise<Uint8Array | null>;
  /** Interrupts a pending transfer. Does nothing when no device is open. */
  closeDevice(): Promise<void>;
}

export interface SmartCardSlot {
  name: string;
  hasCard: boolean;
}

/** CryptoTokenKit on iOS. At most one session is open. */
export interface SmartCardModule extends ReaderEventSource {
  listSlots(): Promise<SmartCardSlot[]>;
  /** Resets the card and takes exclusive access. Resolves with false when the slot has no card. */
  beginSession(slotName: string): Promise<boolean>;
  /** Resolves with the response data followed by the status word. Has no timeout. */
  transmitApdu(commandApdu: Uint8Array): Promise<Uint8Array>;
  /** Does nothing when no session is open. */
  endSession(): Promise<void>;
}

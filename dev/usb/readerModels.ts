export type ReaderModelName = 'yubiKey' | 'acr122u' | 'omnikey5022' | 'tpdu';

export interface ReaderModel {
  vendorId: number;
  productId: number;
  /** dwFeatures. */
  features: number;
  /** dwMaxCCIDMessageLength. */
  maxMessageLength: number;
  /** HID interfaces precede the CCID interface, so this is also its interface number. */
  hidInterfaceCount: number;
  /** Whether a zero-length packet follows a reply that fills its last packet. */
  sendsZeroLengthPacket: boolean;
}

export const PACKET_SIZE = 64;

/**
 * The IDs, features and message lengths are those of the real devices. `sendsZeroLengthPacket` is
 * not measured: it varies so that both behaviours are exercised.
 */
export const READER_MODELS: Record<ReaderModelName, ReaderModel> = {
  yubiKey: {
    vendorId: 0x1050,
    productId: 0x0407,
    features: 0x000400fe,
    maxMessageLength: 3072,
    hidInterfaceCount: 2,
    sendsZeroLengthPacket: true,
  },
  acr122u: {
    vendorId: 0x072f,
    productId: 0x2200,
    features: 0x00020040,
    maxMessageLength: 271,
    hidInterfaceCount: 0,
    sendsZeroLengthPacket: false,
  },
  omnikey5022: {
    vendorId: 0x076b,
    productId: 0x5022,
    features: 0x000404ba,
    maxMessageLength: 520,
    hidInterfaceCount: 0,
    sendsZeroLengthPacket: true,
  },
  // Not a particular product.
  tpdu: {
    vendorId: 0xffff,
    productId: 0x0001,
    features: 0x00010030,
    maxMessageLength: 271,
    hidInterfaceCount: 0,
    sendsZeroLengthPacket: false,
  },
};

export function supportsExtendedApdu(model: ReaderModel): boolean {
  return (model.features & 0x00040000) !== 0;
}

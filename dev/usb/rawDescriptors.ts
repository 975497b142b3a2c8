import { encodeLittleEndian } from './littleEndian';
import { PACKET_SIZE, type ReaderModel } from './readerModels';

const DescriptorType = {
  device: 0x01,
  configuration: 0x02,
  interface: 0x04,
  endpoint: 0x05,
  /** Used by both HID and CCID. */
  classSpecific: 0x21,
} as const;
const InterfaceClass = { hid: 0x03, ccid: 0x0b } as const;
const TransferType = { bulk: 0x02, interrupt: 0x03 } as const;
const DIRECTION_IN = 0x80;
const CONFIGURATION_LENGTH = 9;

/** The bytes that Android's `getRawDescriptors` returns for `model`. */
export function encodeRawDescriptors(model: ReaderModel): Uint8Array {
  const hidInterfaces = Array.from({ length: model.hidInterfaceCount }, (_, interfaceNumber) =>
    encodeHidInterface(interfaceNumber),
  );
  const interfaces = [...hidInterfaces.flat(), ...encodeCcidInterface(model)];
  return Uint8Array.from([
    ...encodeDevice(model),
    ...encodeConfiguration(model.hidInterfaceCount + 1, interfaces.length),
    ...interfaces,
  ]);
}

function encodeDescriptor(type: number, ...fields: number[][]): number[] {
  const body = fields.flat();
  return [body.length + 2, type, ...body];
}

function encodeDevice({ vendorId, productId }: ReaderModel): number[] {
  return encodeDescriptor(
    DescriptorType.device,
    [0x00, 0x02, 0, 0, 0, PACKET_SIZE], // bcdUSB to bMaxPacketSize0
    encodeLittleEndian(vendorId, 2),
    encodeLittleEndian(productId, 2),
    [0x00, 0x01, 0, 0, 0, 1], // bcdDevice to bNumConfigurations
  );
}

function encodeConfiguration(interfaceCount: number, interfacesLength: number): number[] {
  return encodeDescriptor(
    DescriptorType.configuration,
    encodeLittleEndian(CONFIGURATION_LENGTH + interfacesLength, 2),
    [interfaceCount, 1, 0, 0x80, 50], // bNumInterfaces to bMaxPower
  );
}

function encodeInterface(
  interfaceNumber: number,
  interfaceClass: number,
  endpointCount: number,
): number[] {
  const fields = [interfaceNumber, 0, endpointCount, interfaceClass, 0, 0, 0];
  return encodeDescriptor(DescriptorType.interface, fields);
}

function encodeEndpoint(address: number, transferType: number): number[] {
  return encodeDescriptor(DescriptorType.endpoint, [address, transferType, PACKET_SIZE, 0, 10]);
}

function encodeHidInterface(interfaceNumber: number): number[] {
  return [
    ...encodeInterface(interfaceNumber, InterfaceClass.hid, 1),
    ...encodeDescriptor(DescriptorType.classSpecific, [0x10, 0x01, 0, 1, 0x22, 0x47, 0]),
    ...encodeEndpoint(DIRECTION_IN | (interfaceNumber + 2), TransferType.interrupt),
  ];
}

function encodeCcidInterface(model: ReaderModel): number[] {
  return [
    ...encodeInterface(model.hidInterfaceCount, InterfaceClass.ccid, 2),
    ...encodeDescriptor(
      DescriptorType.classSpecific,
      [0x10, 0x01, 0, 0x07], // bcdCCID, bMaxSlotIndex, bVoltageSupport
      new Array<number>(34).fill(0), // dwProtocols to dwMechanical
      encodeLittleEndian(model.features, 4),
      encodeLittleEndian(model.maxMessageLength, 4),
      [0xff, 0xff, 0, 0, 0, 1], // bClassGetResponse to bMaxCCIDBusySlots
    ),
    ...encodeEndpoint(1, TransferType.bulk),
    ...encodeEndpoint(DIRECTION_IN | 1, TransferType.bulk),
  ];
}

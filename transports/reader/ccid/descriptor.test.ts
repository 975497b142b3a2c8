import * as fc from 'fast-check';

import { encodeRawDescriptors } from '@/dev/usb/rawDescriptors';
import { READER_MODELS } from '@/dev/usb/readerModels';
import { hasErrorCode } from '@/oath/keyError';

import { parseCcidDescriptor } from './descriptor';

const PROPERTY_OPTIONS = { seed: 2101, numRuns: 1000 };
const UNSUPPORTED = expect.objectContaining({ code: 'readerUnsupported' });
const YUBIKEY_DESCRIPTORS = encodeRawDescriptors(READER_MODELS.yubiKey);

function parseModel(model) {
  return parseCcidDescriptor(encodeRawDescriptors(model), model.hidInterfaceCount);
}

function isParsedOrRefused(rawDescriptors, interfaceNumber) {
  try {
    const { maxMessageLength, powerSelect } = parseCcidDescriptor(rawDescriptors, interfaceNumber);
    return maxMessageLength >= 271 && maxMessageLength <= 65_554 && powerSelect <= 3;
  } catch (error) {
    return hasErrorCode(error, 'readerUnsupported');
  }
}

test.each([
  ['yubiKey', { supportsExtendedApdu: true, maxMessageLength: 3072, powerSelect: 0 }],
  ['omnikey5022', { supportsExtendedApdu: true, maxMessageLength: 520, powerSelect: 0 }],
  ['acr122u', { supportsExtendedApdu: false, maxMessageLength: 271, powerSelect: 1 }],
])('parses the descriptor of model %s', (modelName, expected) => {
  expect(parseModel(READER_MODELS[modelName])).toEqual(expected);
});

test.each([
  [0x06, 2],
  [0x04, 3],
  [0x00, 0],
])('maps bVoltageSupport %i to bPowerSelect %i', (voltageSupport, expected) => {
  const rawDescriptors = encodeRawDescriptors(READER_MODELS.acr122u);
  const ccidDescriptorOffset = 18 + 9 + 9;
  rawDescriptors[ccidDescriptorOffset + 5] = voltageSupport;
  expect(parseCcidDescriptor(rawDescriptors, 0).powerSelect).toBe(expected);
});

test.each([
  ['TPDU level', { features: 0x00010030 }],
  ['character level', { features: 0x00000030 }],
  ['a message limit below one short APDU', { maxMessageLength: 270 }],
])('refuses a reader with %s', (_description, overrides) => {
  expect(() => parseModel({ ...READER_MODELS.acr122u, ...overrides })).toThrow(UNSUPPORTED);
});

test('limits a huge dwMaxCCIDMessageLength to the largest APDU', () => {
  const model = { ...READER_MODELS.yubiKey, maxMessageLength: 0xffffffff };
  expect(parseModel(model).maxMessageLength).toBe(65_554);
});

test('ignores the descriptor of another interface', () => {
  expect(() => parseCcidDescriptor(YUBIKEY_DESCRIPTORS, 0)).toThrow(UNSUPPORTED);
});

test('refuses a truncated CCID descriptor', () => {
  const truncated = YUBIKEY_DESCRIPTORS.subarray(0, -20);
  expect(() => parseCcidDescriptor(truncated, 2)).toThrow(UNSUPPORTED);
});

test('parses or refuses arbitrary bytes', () => {
  const property = fc.property(
    fc.uint8Array({ maxLength: 400, size: 'max' }),
    fc.nat(3),
    (bytes, interfaceNumber) => {
      expect(isParsedOrRefused(bytes, interfaceNumber)).toBe(true);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('parses or refuses valid descriptors with arbitrary bytes replaced', () => {
  const replacement = fc.tuple(fc.nat(YUBIKEY_DESCRIPTORS.length - 1), fc.nat(255));
  const property = fc.property(fc.array(replacement), (replacements) => {
    const bytes = YUBIKEY_DESCRIPTORS.slice();
    for (const [index, value] of replacements) bytes[index] = value;
    expect(isParsedOrRefused(bytes, 2)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

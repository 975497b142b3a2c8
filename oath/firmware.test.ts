import {
  type FirmwareVersion,
  hasPrefixOverwriteBug,
  supportsExtendedApdu,
  supportsSha512,
  supportsTouch,
} from './firmware';

function parseVersion(text: string): FirmwareVersion {
  const [major, minor, patch] = text.split('.').map(Number);
  return [major, minor, patch];
}

test.each([
  ['3.5.0', false],
  ['4.0.0', true],
])('extended APDUs on %s: %s', (version, expected) => {
  expect(supportsExtendedApdu(parseVersion(version))).toBe(expected);
});

test.each([
  ['1.0.2', false],
  ['4.2.3', false],
  ['4.2.4', true],
  ['5.0.0', true],
])('touch on %s: %s', (version, expected) => {
  expect(supportsTouch(parseVersion(version))).toBe(expected);
});

test.each([
  ['4.3.0', false],
  ['4.3.1', true],
  ['4.4.5', false],
  ['5.4.3', true],
])('SHA-512 on %s: %s', (version, expected) => {
  expect(supportsSha512(parseVersion(version))).toBe(expected);
});

test.each([
  ['4.0.0', false],
  ['4.0.1', true],
  ['4.3.4', true],
  ['4.3.5', false],
])('the prefix overwrite bug on %s: %s', (version, expected) => {
  expect(hasPrefixOverwriteBug(parseVersion(version))).toBe(expected);
});

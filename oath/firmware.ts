export type FirmwareVersion = readonly [major: number, minor: number, patch: number];

function toOrdinal([major, minor, patch]: FirmwareVersion): number {
  return (major << 16) | (minor << 8) | patch;
}

function isAtLeast(version: FirmwareVersion, minimum: FirmwareVersion): boolean {
  return toOrdinal(version) >= toOrdinal(minimum);
}

export function supportsExtendedApdu(version: FirmwareVersion): boolean {
  return isAtLeast(version, [4, 0, 0]);
}

/** Older firmware accepts the touch flag and ignores it. */
export function supportsTouch(version: FirmwareVersion): boolean {
  return isAtLeast(version, [4, 2, 4]);
}

export function supportsSha512(version: FirmwareVersion): boolean {
  const isYubiKey4Fips = version[0] === 4 && version[1] === 4;
  return isAtLeast(version, [4, 3, 1]) && !isYubiKey4Fips;
}

/** On this firmware, PUT overwrites a stored credential whose ID starts with the new ID. */
export function hasPrefixOverwriteBug(version: FirmwareVersion): boolean {
  return isAtLeast(version, [4, 0, 1]) && !isAtLeast(version, [4, 3, 5]);
}

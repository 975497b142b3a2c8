export const StatusWord = {
  success: 0x9000,
  /** SW2 is the remaining byte count, or 0 for 256 and more. */
  moreData: 0x6100,
  /** The low four bits are the remaining attempt count. */
  verificationFailed: 0x63c0,
  wrongLength: 0x6700,
  securityStatusNotSatisfied: 0x6982,
  authenticationBlocked: 0x6983,
  noSuchObject: 0x6984,
  wrongData: 0x6a80,
  appletNotFound: 0x6a82,
  storageFull: 0x6a84,
  wrongParameters: 0x6b00,
  instructionUnsupported: 0x6d00,
  classUnsupported: 0x6e00,
} as const;

/** Ends a command. The applet responds with `statusWord` and no data. */
export class StatusWordError extends Error {
  readonly statusWord: number;

  constructor(statusWord: number) {
    super(`Command failed with status word ${statusWord.toString(16)}`);
    this.name = 'StatusWordError';
    this.statusWord = statusWord;
  }
}

export function assertOrFail(condition: boolean, statusWord: number): asserts condition {
  if (!condition) throw new StatusWordError(statusWord);
}

export function encodeStatusWord(statusWord: number): Uint8Array {
  return Uint8Array.of(statusWord >> 8, statusWord & 0xff);
}

export type KeyErrorCode =
  // Waiting for a key
  | 'cancelled'
  | 'scanTimeout'
  | 'transportBusy'
  | 'nfcDisabled'
  | 'nfcUnavailable'
  // Card reader
  | 'readerPermissionDenied'
  | 'readerUnsupported'
  | 'readerDisconnected'
  | 'readerFailed'
  // Any exchange
  | 'tagLost'
  | 'unsupportedKey'
  | 'differentKey'
  | 'malformedResponse'
  | 'commandFailed'
  // Unlock
  | 'passwordRequired'
  | 'wrongPassword'
  | 'passwordBlocked'
  | 'keyAuthenticationFailed'
  // Generate
  | 'touchTimeout'
  | 'accountNotFound'
  | 'codeExpired'
  // Save
  | 'overwriteUnconfirmed'
  | 'storageFull'
  | 'writeRefused'
  | 'touchUnsupported'
  | 'sha512Unsupported'
  | 'idPrefixConflict'
  | 'unexpected';

interface KeyErrorDetails {
  /** Remaining password attempts, when the key reports them. */
  retryCount?: number;
}

/** A failure of a key operation. `message` is technical and never holds a secret or a code. */
export class KeyError extends Error {
  readonly code: KeyErrorCode;
  readonly retryCount: number | null;

  constructor(code: KeyErrorCode, message: string, details: KeyErrorDetails = {}) {
    super(message);
    this.name = 'KeyError';
    this.code = code;
    this.retryCount = details.retryCount ?? null;
  }
}

/** The message of a foreign error may quote its input, such as an APDU, so only its class is named. */
export function toKeyError(error: unknown): KeyError {
  if (error instanceof KeyError) return error;
  const errorName = error instanceof Error ? error.name : typeof error;
  return new KeyError('unexpected', `Key operation threw ${errorName}`);
}

export function hasErrorCode(error: unknown, ...codes: KeyErrorCode[]): error is KeyError {
  return error instanceof KeyError && codes.includes(error.code);
}

import { Platform } from 'react-native';
import { NfcError } from 'react-native-nfc-manager';

import { KeyError, type KeyErrorCode, toKeyError } from '@/oath/keyError';

/** Instances of these classes have an empty message. */
const CODES_BY_CLASS_NAME: [keyof typeof NfcError, KeyErrorCode][] = [
  ['TagConnectionLost', 'tagLost'],
  ['RetryExceeded', 'tagLost'],
  ['TagResponseError', 'tagLost'],
  ['TagNotConnected', 'tagLost'],
  ['UserCancel', 'cancelled'],
  ['Timeout', 'scanTimeout'],
  ['SessionInvalidated', 'scanTimeout'],
  ['Unexpected', 'scanTimeout'],
  ['SystemBusy', 'transportBusy'],
  ['RadioDisabled', 'nfcDisabled'],
  ['UnsupportedFeature', 'nfcUnavailable'],
  // A stale tag on Android; a missing entitlement or an unlisted AID on iOS.
  ['SecurityViolation', Platform.OS === 'android' ? 'tagLost' : 'unexpected'],
];

/** The library reports every other native failure as an `NfcErrorBase` with a message. */
const CODES_BY_MESSAGE_PREFIX: [string, KeyErrorCode][] = [
  // Android
  ['transceive fail', 'tagLost'], // Any I/O failure, including the exchange timeout.
  ['no reference available', 'tagLost'], // `connect` before the first discovery.
  ['unsupported tag api', 'tagLost'], // `connect` after the tag has left the field.
  ['java.lang.SecurityException', 'tagLost'], // A stale tag, from Android 13.
  ['no tech request available', 'tagLost'],
  ['You can only issue one request at a time', 'transportBusy'],
  // iOS
  ['Not connected', 'tagLost'],
  ['Not even registered', 'tagLost'],
  ['Duplicated registration', 'transportBusy'],
  ['Not support in this device', 'nfcUnavailable'],
];

export function mapNfcError(error: unknown): KeyError {
  if (!(error instanceof NfcError.NfcErrorBase)) return toKeyError(error);
  const knownCondition =
    CODES_BY_CLASS_NAME.find(([className]) => error instanceof NfcError[className]) ??
    CODES_BY_MESSAGE_PREFIX.find(([prefix]) => error.message.startsWith(prefix));
  if (knownCondition === undefined) {
    const description = error.message || error.constructor.name;
    return new KeyError('unexpected', `NFC call failed: ${description}.`);
  }
  const [description, code] = knownCondition;
  return new KeyError(code, `NFC call failed: ${description}.`);
}

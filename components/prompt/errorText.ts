import type { IconName } from '@/components/ui/AppIcon';
import type { KeyErrorCode } from '@/oath/keyError';
import type { TransportKind } from '@/types/keyTransport';

import { ANTENNA_POSITION } from './antennaPosition';

export interface ErrorText {
  icon: IconName;
  title: string;
  detail: string;
  /** The same request cannot succeed on this key, so the prompt offers no "Try again". */
  isFinal?: boolean;
}

const GENERIC_FAILURE: ErrorText = {
  icon: 'alert-circle-outline',
  title: 'That did not work',
  detail: 'The key could not finish the request. Remove it, then try again.',
};

const PASSWORD_FAILURE: ErrorText = {
  icon: 'lock-outline',
  title: 'This key is locked',
  detail: 'Try again and enter its password.',
};

const ERROR_TEXT: Record<KeyErrorCode, ErrorText> = {
  cancelled: GENERIC_FAILURE,
  commandFailed: GENERIC_FAILURE,
  overwriteUnconfirmed: GENERIC_FAILURE,
  unexpected: GENERIC_FAILURE,
  passwordRequired: PASSWORD_FAILURE,
  wrongPassword: PASSWORD_FAILURE,
  scanTimeout: {
    icon: 'timer-sand-complete',
    title: 'No key found',
    detail: `Move the key slowly across the ${ANTENNA_POSITION} of the phone. A thick case can block it.`,
  },
  transportBusy: {
    icon: 'timer-sand',
    title: 'NFC is busy',
    detail: 'Wait a moment, then try again.',
  },
  nfcDisabled: {
    icon: 'cellphone-nfc-off',
    title: 'NFC is off',
    detail: 'Turn on NFC in your phone’s quick settings, then try again.',
  },
  nfcUnavailable: {
    icon: 'cellphone-nfc-off',
    title: 'This phone has no NFC. Attach a card reader.',
    detail: 'You can also plug the key itself into the phone.',
    isFinal: true,
  },
  readerPermissionDenied: {
    icon: 'usb',
    title: 'USB access denied',
    detail: 'Try again, and allow Lazuli to use the reader.',
  },
  readerUnsupported: {
    icon: 'usb',
    title: 'Unsupported card reader',
    detail: 'Use another reader, or plug in the key itself.',
  },
  readerDisconnected: {
    icon: 'power-plug-off-outline',
    title: 'Card reader unplugged',
    detail: 'Plug it back in, then try again.',
  },
  readerFailed: {
    icon: 'usb',
    title: 'The reader stopped responding',
    detail: 'Unplug it, plug it back in, then try again.',
  },
  tagLost: {
    icon: 'access-point-off',
    title: 'Key moved too soon, try again',
    detail: 'Hold it flat against the phone for a moment.',
  },
  unsupportedKey: {
    icon: 'key-remove',
    title: 'Unsupported key',
    detail:
      'Lazuli works with YubiKeys that store codes. A new key must be plugged into USB once before NFC works.',
  },
  differentKey: {
    icon: 'key-change',
    title: 'This is a different key',
    detail: 'Use the key that these codes came from.',
  },
  malformedResponse: {
    icon: 'alert-circle-outline',
    title: 'Could not read the key',
    detail: 'Its answer was incomplete. Keep it still and try again.',
  },
  passwordBlocked: {
    icon: 'lock-alert-outline',
    title: 'This key is blocked',
    detail:
      'It has had too many wrong passwords. Only a reset with its maker’s tool unblocks it, and that erases its accounts.',
    isFinal: true,
  },
  keyAuthenticationFailed: {
    icon: 'shield-alert-outline',
    title: 'Could not verify this key',
    detail:
      'It did not prove that it knows your password, so nothing was read from it or saved to it.',
  },
  touchTimeout: {
    icon: 'timer-sand-complete',
    title: 'Touch timed out',
    detail: 'Touch your key within 15 seconds.',
  },
  accountNotFound: {
    icon: 'key-remove',
    title: 'Account not found',
    detail: 'It is no longer on this key. Read the key again to update the list.',
    isFinal: true,
  },
  codeExpired: {
    icon: 'timer-sand-complete',
    title: 'That code just expired',
    detail: 'Nothing was copied. Try again for a fresh one.',
  },
  storageFull: {
    icon: 'database-alert-outline',
    title: 'Key storage full. Delete an account first.',
    detail: 'Press and hold an account in your list to delete it.',
    isFinal: true,
  },
  writeRefused: {
    icon: 'key-remove',
    title: 'The key refused this account',
    detail:
      'Delete any account with the same name first. A FIPS key needs a password and a USB connection.',
    isFinal: true,
  },
  touchUnsupported: {
    icon: 'hand-back-right-off-outline',
    title: 'This key cannot require touch',
    detail: 'Turn off Require touch, or use a newer key.',
    isFinal: true,
  },
  sha512Unsupported: {
    icon: 'key-remove',
    title: 'This key has no SHA-512',
    detail: 'This account needs a newer key.',
    isFinal: true,
  },
  idPrefixConflict: {
    icon: 'form-textbox',
    title: 'Choose another account name',
    detail: 'On this key, it would overwrite an account whose name starts the same way.',
    isFinal: true,
  },
};

const READER_ERROR_TEXT: Partial<Record<KeyErrorCode, Partial<ErrorText>>> = {
  scanTimeout: {
    title: 'No key on the reader',
    detail: 'Lay the key flat on the reader, or plug it in.',
  },
  transportBusy: { title: 'The reader is busy' },
  tagLost: { detail: 'Leave it on the reader for a moment.' },
  unsupportedKey: { detail: 'Lazuli works with YubiKeys that store codes.' },
};

export function getErrorText(errorCode: KeyErrorCode, transport: TransportKind): ErrorText {
  return { ...ERROR_TEXT[errorCode], ...(transport === 'reader' && READER_ERROR_TEXT[errorCode]) };
}

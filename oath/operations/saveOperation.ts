import type { AccountDraft } from '@/types/account';

import { areBytesEqual, startsWithBytes } from '../../utils/bytes';
import { encodeCredentialId } from '../credentialId';
import {
  type FirmwareVersion,
  hasPrefixOverwriteBug,
  supportsSha512,
  supportsTouch,
} from '../firmware';
import { KeyError } from '../keyError';
import type { KeyOperation, OperationContext } from '../runner/keyOperation';
import type { OathSession } from '../session';
import { type KeyReading, readKey } from './readOperation';

function assertFirmwareSupport(draft: AccountDraft, version: FirmwareVersion): void {
  if (draft.requireTouch && !supportsTouch(version)) {
    throw new KeyError('touchUnsupported', `Firmware ${version.join('.')} ignores requireTouch`);
  }
  if (draft.algorithm === 'SHA512' && !supportsSha512(version)) {
    throw new KeyError('sha512Unsupported', `Firmware ${version.join('.')} lacks SHA-512`);
  }
}

/** PUT overwrites silently, so only a LIST in the same connection can protect a stored account. */
async function assertNoUnconfirmedOverwrite(
  session: OathSession,
  context: OperationContext,
  newId: Uint8Array,
): Promise<void> {
  const isOverwriteAllowed = context.overwriteKeyId === session.keyId;
  const hasPrefixBug = hasPrefixOverwriteBug(session.firmwareVersion);
  // No LIST response could stop this PUT.
  if (isOverwriteAllowed && !hasPrefixBug) return;

  const storedIds = await session.listCredentialIds();
  const isPrefixOfStoredId = storedIds.some(
    (storedId) => storedId.length > newId.length && startsWithBytes(storedId, newId),
  );
  if (isPrefixOfStoredId && hasPrefixBug) {
    throw new KeyError('idPrefixConflict', 'The credential ID is a prefix of a stored ID');
  }
  const isStored = storedIds.some((storedId) => areBytesEqual(storedId, newId));
  if (isStored && !isOverwriteAllowed) {
    throw new KeyError('overwriteUnconfirmed', 'The key already stores the credential ID');
  }
}

/** Writes `draft` and reads the codes. The result is null when only that read failed. */
export function createSaveOperation(draft: AccountDraft): KeyOperation<KeyReading | null> {
  return {
    subject: { kind: 'save', label: { issuer: draft.issuer, name: draft.name } },
    requiredKeyId: null,
    async execute(session, context) {
      assertFirmwareSupport(draft, session.firmwareVersion);
      await assertNoUnconfirmedOverwrite(session, context, encodeCredentialId(draft));
      context.reportWriteSent();
      await session.putCredential(draft);
      return readKey(session, context).catch(() => null);
    },
  };
}

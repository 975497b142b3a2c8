import type { KeyAccount } from '@/types/account';

import { hasErrorCode } from '../keyError';
import type { KeyOperation } from '../runner/keyOperation';

/** Deletes one account from the key that listed it. */
export function createDeleteOperation(account: KeyAccount, keyId: string): KeyOperation<void> {
  return {
    subject: { kind: 'delete', label: account },
    requiredKeyId: keyId,
    async execute(session, context) {
      context.reportWriteSent();
      try {
        await session.deleteCredential(account.rawCredentialId);
      } catch (error) {
        // An earlier attempt whose response was lost, or another app, has already deleted it.
        if (!hasErrorCode(error, 'accountNotFound')) throw error;
      }
    },
  };
}

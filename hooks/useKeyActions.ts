import { useMemo } from 'react';

import { useCodeList } from '@/contexts/CodeListContext';
import { useOperationRunner } from '@/contexts/OperationContext';
import { useRowHighlight } from '@/contexts/RowHighlightContext';
import { useToast } from '@/contexts/ToastContext';
import type { KeySource } from '@/oath/codeList';
import { formatCredentialId } from '@/oath/credentialId';
import { getDisplayLabel } from '@/oath/labelText';
import { createDeleteOperation } from '@/oath/operations/deleteOperation';
import { createGenerateOperation } from '@/oath/operations/generateOperation';
import { createReadOperation } from '@/oath/operations/readOperation';
import { createSaveOperation } from '@/oath/operations/saveOperation';
import type { OperationOutcome } from '@/oath/runner/operationRunner';
import type { AccountDraft, KeyAccount } from '@/types/account';
import type { TransportKind } from '@/types/keyTransport';

import { useCopyCode } from './useCopyCode';

interface KeyActions {
  readKey(transport: TransportKind): Promise<void>;
  generateCode(account: KeyAccount, source: KeySource): Promise<void>;
  deleteAccount(account: KeyAccount, source: KeySource): Promise<void>;
  /** Zeroes `draft.secret` when the write ends. */
  saveAccount(draft: AccountDraft, transport: TransportKind): Promise<OperationOutcome<unknown>>;
}

/** Runs each key operation and applies its result to the code list. */
export function useKeyActions(): KeyActions {
  const runner = useOperationRunner();
  const { dispatchListEvent } = useCodeList();
  const { highlightRow } = useRowHighlight();
  const { showToast } = useToast();
  const copyCode = useCopyCode();

  return useMemo<KeyActions>(
    () => ({
      async readKey(transport) {
        const outcome = await runner.runOperation(createReadOperation(), transport);
        if (outcome.status !== 'succeeded') return;
        dispatchListEvent({ type: 'keyRead', reading: outcome.result, transport });
      },

      async generateCode(account, { keyId, transport }) {
        const outcome = await runner.runOperation(
          createGenerateOperation(account, keyId),
          transport,
        );
        if (outcome.status !== 'succeeded') return;
        const { credentialId } = account;
        dispatchListEvent({ type: 'codesGenerated', keyId, credentialId, results: outcome.result });
        await copyCode(outcome.result);
      },

      async deleteAccount(account, { keyId, transport }) {
        const outcome = await runner.runOperation(createDeleteOperation(account, keyId), transport);
        const { credentialId } = account;
        if (outcome.status === 'succeeded') {
          dispatchListEvent({ type: 'accountDeleted', keyId, credentialId });
          showToast({ title: 'Deleted', detail: getDisplayLabel(account).title });
        } else if (outcome.status === 'cancelled' && outcome.wasWriteSent) {
          dispatchListEvent({ type: 'writeInterrupted', credentialId });
          showToast({
            title: 'Delete interrupted',
            detail: 'Read your key to check',
            isError: true,
          });
        }
      },

      async saveAccount(draft, transport) {
        const credentialId = formatCredentialId(draft);
        const outcome = await runner.runOperation(createSaveOperation(draft), transport);
        draft.secret.fill(0);
        if (outcome.status === 'succeeded') {
          const reading = outcome.result;
          dispatchListEvent({ type: 'accountSaved', credentialId, reading, transport });
          highlightRow({ credentialId, reason: 'saved' });
          const detail = reading ? getDisplayLabel(draft).title : 'Read the key to see its code';
          showToast({ title: 'Saved', detail });
        } else if (outcome.status === 'cancelled' && outcome.wasWriteSent) {
          dispatchListEvent({ type: 'writeInterrupted', credentialId });
        }
        return outcome;
      },
    }),
    [copyCode, dispatchListEvent, highlightRow, runner, showToast],
  );
}

import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { useDefaultTransport } from '@/contexts/DefaultTransportContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCopyCode } from '@/hooks/useCopyCode';
import { useKeyActions } from '@/hooks/useKeyActions';
import { type CodeList, getRowState } from '@/oath/codeList';
import type { KeyAccount } from '@/types/account';
import { getUnixSeconds } from '@/utils/clock';

import { AccountList } from './AccountList';
import { AccountMenu } from './AccountMenu';
import type { RowActions } from './AccountRow';
import { DeleteDialog } from './DeleteDialog';

interface Selection {
  account: KeyAccount;
  step: 'menu' | 'confirmDelete';
}

/** One key's accounts and what can be done with each. Mount it anew for each key. */
export function KeyAccounts({ codeList }: { codeList: CodeList }): ReactElement {
  const { keyId, transport, items } = codeList;
  const { haptics } = useServices();
  const { readKey, generateCode, deleteAccount } = useKeyActions();
  const copyCode = useCopyCode();
  const defaultTransport = useDefaultTransport();
  const [selection, setSelection] = useState<Selection | null>(null);
  const clearSelection = useCallback(() => setSelection(null), []);

  const actions = useMemo<RowActions>(() => {
    const rowActions: RowActions = {
      generateCode: (account) => void generateCode(account, { keyId, transport }),
      requestDelete: (account) => setSelection({ account, step: 'confirmDelete' }),
      openMenu(account) {
        haptics.playHaptic('selection');
        setSelection({ account, step: 'menu' });
      },
      pressRow(item) {
        switch (getRowState(item, getUnixSeconds())) {
          case 'ready':
            return void copyCode(item.results);
          case 'expired':
            return void readKey(defaultTransport);
          case 'needsGeneration':
            return rowActions.generateCode(item.account);
          case 'unsupported':
            return rowActions.openMenu(item.account);
        }
      },
    };
    return rowActions;
  }, [copyCode, defaultTransport, generateCode, haptics, keyId, readKey, transport]);

  return (
    <>
      <AccountList items={items} actions={actions} />
      <AccountMenu
        account={selection?.step === 'menu' ? selection.account : null}
        onDelete={actions.requestDelete}
        onDismiss={clearSelection}
      />
      {selection?.step === 'confirmDelete' && (
        <DeleteDialog
          account={selection.account}
          onCancel={clearSelection}
          onConfirm={() => {
            clearSelection();
            void deleteAccount(selection.account, { keyId, transport });
          }}
        />
      )}
    </>
  );
}

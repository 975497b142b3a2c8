import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getDisplayLabel } from '@/oath/labelText';
import type { KeyAccount } from '@/types/account';

interface DeleteDialogProps {
  account: KeyAccount;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteDialog({ account, onConfirm, onCancel }: DeleteDialogProps): ReactElement {
  const { title, subtitle } = getDisplayLabel(account);
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={`Delete ${title}?`}
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {subtitle ? <AppText variant="button">{subtitle}</AppText> : 'This account'} will be erased
      from your key for good. Turn off two-factor sign-in at {subtitle ? title : 'the service'}{' '}
      first, or you may be locked out.
    </ConfirmDialog>
  );
}

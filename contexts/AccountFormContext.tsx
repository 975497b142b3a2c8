import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';

import { useOnBackground } from '@/hooks/useForeground';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { type AccountFormValues, EMPTY_ACCOUNT_FORM, toFormValues } from '@/oath/accountForm';
import type { AccountDraft } from '@/types/account';

interface AccountFormActions {
  /** Fills the form from a scanned or pasted link, and zeroes `draft.secret`. */
  loadDraft(draft: AccountDraft): void;
  updateValues(changes: Partial<AccountFormValues>): void;
  clearForm(): void;
}

type AccountFormContextValue = AccountFormActions & { values: AccountFormValues };

const AccountFormContext = createContext<AccountFormContextValue | null>(null);

/** Holds the only copy of the form, so that a secret never travels in route parameters. */
export function AccountFormProvider({ children }: PropsWithChildren): ReactElement {
  const [values, setValues] = useState(EMPTY_ACCOUNT_FORM);
  const actions = useMemo<AccountFormActions>(
    () => ({
      loadDraft(draft) {
        setValues(toFormValues(draft));
        draft.secret.fill(0);
      },
      updateValues: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
      clearForm: () => setValues(EMPTY_ACCOUNT_FORM),
    }),
    [],
  );
  const value = useMemo(() => ({ ...actions, values }), [actions, values]);

  useOnBackground(actions.clearForm);

  return <AccountFormContext value={value}>{children}</AccountFormContext>;
}

export function useAccountForm(): AccountFormContextValue {
  return useRequiredContext(AccountFormContext, 'AccountFormProvider');
}

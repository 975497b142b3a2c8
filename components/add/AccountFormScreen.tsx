import { router } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useReducer, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { GuardedButton } from '@/components/ui/GuardedButton';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAccountForm } from '@/contexts/AccountFormContext';
import { useDefaultTransport } from '@/contexts/DefaultTransportContext';
import { useServices } from '@/contexts/ServicesContext';
import { useOnBackground } from '@/hooks/useForeground';
import { useKeyActions } from '@/hooks/useKeyActions';
import {
  type AccountFormValues,
  getAccountFormErrors,
  TEXT_FIELD_NAMES,
  validateAccountForm,
} from '@/oath/accountForm';

import { AccountFields, type InputRefs } from './AccountFields';
import { DiscardGuard } from './DiscardGuard';
import { CLEARED_NOTICE, getSaveFailureNotice } from './formNotices';

function useInputRefs(): InputRefs {
  return {
    issuer: useRef<TextInput>(null),
    name: useRef<TextInput>(null),
    secret: useRef<TextInput>(null),
    period: useRef<TextInput>(null),
    counter: useRef<TextInput>(null),
  };
}

/** The one form behind manual entry and the confirmation of a scanned or pasted link. */
export function AccountFormScreen({ title }: { title: string }): ReactElement {
  const { haptics } = useServices();
  const { values, updateValues, clearForm } = useAccountForm();
  const { saveAccount } = useKeyActions();
  const transport = useDefaultTransport();
  const inputRefs = useInputRefs();
  const hasInput = values.issuer !== '' || values.name !== '' || values.secret !== '';
  // Errors appear after the first Save, or at once for a link that needs a correction.
  const [areErrorsVisible, setAreErrorsVisible] = useState(hasInput);
  const [pasteError, setPasteError] = useState<string>();
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const [isSecretRevealed, setIsSecretRevealed] = useState(false);
  // A new key returns the fields to their top, where the notice is.
  const [fieldsKey, remountFields] = useReducer((key: number) => key + 1, 0);
  const fieldErrors = areErrorsVisible ? getAccountFormErrors(values) : {};

  const showNotice = useCallback((newNotice: NoticeProps) => {
    setNotice(newNotice);
    remountFields();
  }, []);

  useEffect(() => clearForm, [clearForm]);
  useOnBackground(
    useCallback(() => {
      setAreErrorsVisible(false);
      setPasteError(undefined);
      setIsSecretRevealed(false);
      if (hasInput) showNotice(CLEARED_NOTICE);
    }, [hasInput, showNotice]),
  );

  function handleChange(changes: Partial<AccountFormValues>): void {
    setPasteError(undefined);
    updateValues(changes);
  }

  async function submitForm(): Promise<void> {
    setPasteError(undefined);
    const result = validateAccountForm(values);
    setAreErrorsVisible(!result.ok);
    if (!result.ok) {
      haptics.playHaptic('error');
      // A masked secret cannot be proofread, and iOS erases one on the first keystroke.
      if (result.errors.secret && values.secret !== '') setIsSecretRevealed(true);
      const invalidFieldName = TEXT_FIELD_NAMES.find((fieldName) => result.errors[fieldName]);
      if (invalidFieldName) inputRefs[invalidFieldName].current?.focus();
      return;
    }

    setNotice(null);
    setIsSecretRevealed(false);
    const outcome = await saveAccount(result.draft, transport);
    if (outcome.status === 'succeeded') {
      clearForm();
      router.dismissTo('/');
    } else if (outcome.status === 'cancelled') {
      if (outcome.wasWriteSent) clearForm();
      const failureNotice = getSaveFailureNotice(outcome, transport);
      if (failureNotice) showNotice(failureNotice);
    }
  }

  return (
    <ScreenFrame
      title={title}
      isForm
      footer={<GuardedButton label="Save" onPress={() => void submitForm()} />}
    >
      <FormScrollView key={fieldsKey}>
        {notice && <Notice {...notice} />}
        <AccountFields
          values={values}
          errors={{ ...fieldErrors, secret: pasteError ?? fieldErrors.secret }}
          inputRefs={inputRefs}
          isSecretRevealed={isSecretRevealed}
          onChangeSecretRevealed={setIsSecretRevealed}
          onChange={handleChange}
          onPasteRefused={setPasteError}
        />
      </FormScrollView>
      <DiscardGuard hasInput={hasInput} />
    </ScreenFrame>
  );
}

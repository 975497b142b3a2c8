import type { ReactElement } from 'react';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { GuardedButton } from '@/components/ui/GuardedButton';
import { PillButton } from '@/components/ui/PillButton';
import { useOperationRunner } from '@/contexts/OperationContext';
import type { ActiveOperation } from '@/oath/runner/operationState';

import { getErrorText } from './errorText';
import { PasswordEntry } from './PasswordEntry';
import { getPasswordError } from './promptText';

export function PromptActions({ state }: { state: ActiveOperation }): ReactElement {
  const { cancelOperation, confirmOverwrite, retryOperation, submitPassword } =
    useOperationRunner();
  const cancelLink = <GuardedButton label="Cancel" variant="text" onPress={cancelOperation} />;

  switch (state.status) {
    case 'waiting':
    case 'talking':
    case 'awaitingTouch':
      return <GuardedButton label="Cancel" variant="secondary" onPress={cancelOperation} />;
    case 'done':
      return <PillButton label="Done" variant="secondary" onPress={cancelOperation} />;
    case 'needsPassword':
      return (
        <>
          <PasswordEntry rejection={getPasswordError(state)} onSubmit={submitPassword} />
          {cancelLink}
        </>
      );
    case 'needsOverwriteConfirmation':
      return (
        <>
          <ConfirmButton label="Replace" onPress={confirmOverwrite} />
          {cancelLink}
        </>
      );
    case 'failed':
      if (getErrorText(state.errorCode, state.details.transport).isFinal) {
        return <GuardedButton label="Close" onPress={cancelOperation} />;
      }
      return (
        <>
          <PillButton label="Try again" onPress={retryOperation} />
          {cancelLink}
        </>
      );
  }
}

import { type ReactElement, useState } from 'react';

import { MaskedField } from '@/components/ui/MaskedField';
import { PillButton } from '@/components/ui/PillButton';

interface PasswordEntryProps {
  /** Why the previous password was refused. */
  rejection: string | undefined;
  onSubmit(password: string): void;
}

export function PasswordEntry({ rejection, onSubmit }: PasswordEntryProps): ReactElement {
  const [password, setPassword] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);

  function submitPassword(): void {
    if (password === '') setWasSubmittedEmpty(true);
    else onSubmit(password);
  }

  return (
    <>
      <MaskedField
        label="Password"
        value={password}
        error={wasSubmittedEmpty && password === '' ? 'Password is missing' : rejection}
        isRevealed={isRevealed}
        onChangeRevealed={setIsRevealed}
        autoFocus
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <PillButton label="Unlock" onPress={submitPassword} />
    </>
  );
}

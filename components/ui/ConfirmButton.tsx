import { type ReactElement, useRef } from 'react';

import { GuardedButton } from './GuardedButton';
import type { PillButtonProps } from './PillButton';

/** Confirms a loss. It calls `onPress` once, however often it is pressed. */
export function ConfirmButton({
  onPress,
  ...buttonProps
}: Pick<PillButtonProps, 'label' | 'onPress' | 'style'>): ReactElement {
  const hasConfirmed = useRef(false);

  function confirmOnce(): void {
    if (hasConfirmed.current) return;
    hasConfirmed.current = true;
    onPress();
  }

  return <GuardedButton {...buttonProps} variant="destructive" onPress={confirmOnce} />;
}

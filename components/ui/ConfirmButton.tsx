import { type ReactElement, useEffect, useRef, useState } from 'react';

import { PillButton, type PillButtonProps } from './PillButton';

export const CONFIRM_ENABLE_DELAY_MS = 400;

/**
 * Confirms a loss, once. It is disabled at first, because it can appear under a finger that is
 * double-tapping the previous button.
 */
export function ConfirmButton({
  onPress,
  ...buttonProps
}: Pick<PillButtonProps, 'label' | 'onPress' | 'style'>): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  const hasConfirmed = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), CONFIRM_ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function confirmOnce(): void {
    if (hasConfirmed.current) return;
    hasConfirmed.current = true;
    onPress();
  }

  return (
    <PillButton
      {...buttonProps}
      variant="destructive"
      isDisabled={!isEnabled}
      onPress={confirmOnce}
    />
  );
}

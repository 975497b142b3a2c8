import { type ReactElement, useEffect, useState } from 'react';

import { PillButton, type PillButtonProps } from './PillButton';

export const DOUBLE_TAP_GUARD_MS = 400;

/**
 * For a button that appears where the previous one was. It is disabled at first, so that the
 * second half of a double tap cannot press it.
 */
export function GuardedButton(buttonProps: Omit<PillButtonProps, 'isDisabled'>): ReactElement {
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return <PillButton {...buttonProps} isDisabled={isDisabled} />;
}

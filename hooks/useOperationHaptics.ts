import { useEffect } from 'react';

import { useOperationRunner } from '@/contexts/OperationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { OperationState } from '@/oath/runner/operationState';
import type { HapticEvent } from '@/types/appServices';

const HAPTIC_BY_STATUS: Partial<Record<OperationState['status'], HapticEvent>> = {
  talking: 'contact',
  done: 'success',
  failed: 'error',
  needsPassword: 'error',
  needsOverwriteConfirmation: 'error',
};

/** Lets a user whose eyes are on the key feel when it connects and when it can be lifted. */
export function useOperationHaptics(): void {
  const { haptics } = useServices();
  const runner = useOperationRunner();

  useEffect(() => {
    let previousStatus = runner.getState().status;
    return runner.subscribe(({ status }) => {
      const hapticEvent = HAPTIC_BY_STATUS[status];
      if (hapticEvent && status !== previousStatus) haptics.playHaptic(hapticEvent);
      previousStatus = status;
    });
  }, [haptics, runner]);
}

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsModalOpen } from '@/contexts/ModalLayerContext';
import { useOperationRunner } from '@/contexts/OperationContext';
import { useServices } from '@/contexts/ServicesContext';

import { useIsInForeground } from './useForeground';
import { useKeyActions } from './useKeyActions';

/** While the screen is visible, holding a key to an Android phone reads it with no button press. */
export function useReadOnKeyPresented(): void {
  const { nfc } = useServices().transports;
  const runner = useOperationRunner();
  const { readKey } = useKeyActions();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isModalOpen = useIsModalOpen();

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    return nfc.subscribeToKeyPresented?.(() => {
      const state = runner.getState();
      // A failed read gives way to the new one. Any other prompt, menu or dialog waits for its answer.
      const hasReadFailed = state.status === 'failed' && state.details.subject.kind === 'read';
      if (hasReadFailed) runner.cancelOperation();
      if (hasReadFailed || state.status === 'done' || !isModalOpen) void readKey('nfc');
    });
  }, [isFocused, isInForeground, isModalOpen, nfc, readKey, runner]);
}

import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back, the Android back button or an iOS swipe drops what the user entered. */
export function DiscardGuard({ hasInput }: { hasInput: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  if (!hasInput && blockedAction) setBlockedAction(null);
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title="Discard this account?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    >
      It has not been saved to your key.
    </ConfirmDialog>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BUTTON_IN_ROW, ButtonRow } from '@/components/ui/ButtonRow';
import { PillButton } from '@/components/ui/PillButton';

/** The ways to add an account without the camera. */
export function OtherMethodButtons(): ReactElement {
  return (
    <ButtonRow>
      <PillButton
        label="Paste link"
        variant="secondary"
        style={BUTTON_IN_ROW}
        onPress={() => router.replace('/add/paste')}
      />
      <PillButton
        label="Enter manually"
        variant="secondary"
        style={BUTTON_IN_ROW}
        onPress={() => router.replace('/add/manual')}
      />
    </ButtonRow>
  );
}

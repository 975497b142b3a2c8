import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusPanel } from '@/components/ui/StatusPanel';

/** It does not show the link that led here, which could hold a secret. */
export function NotFoundScreen(): ReactElement {
  return (
    <ScreenFrame
      title="Lazuli"
      footer={<PillButton label="Go to your codes" onPress={() => router.dismissTo('/')} />}
    >
      <StatusPanel
        icon="link-variant-off"
        headline="Nothing here"
        message="That link does not lead anywhere in Lazuli."
      />
    </ScreenFrame>
  );
}

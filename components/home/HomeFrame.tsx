import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from '@/components/ui/ScreenFrame';

import { ClockWarning } from './ClockWarning';

export function HomeFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <ScreenFrame
      title="Codes"
      leadingAction={{
        icon: 'cog-outline',
        label: 'Settings',
        onPress: () => router.navigate('/settings'),
      }}
      trailingAction={{
        icon: 'plus',
        iconSize: 28,
        label: 'Add account',
        onPress: () => router.navigate('/add'),
      }}
      footer={footer}
    >
      <ClockWarning />
      {children}
    </ScreenFrame>
  );
}

import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribeToForeground, lifecycle.isInForeground);
}

export function useIsAppActive(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribeToActive, lifecycle.isActive);
}

/** Calls `onBackground` synchronously, without waiting for a render that the system may suspend. */
export function useOnBackground(onBackground: () => void): void {
  const { lifecycle } = useServices();
  useEffect(
    () =>
      lifecycle.subscribeToForeground((isInForeground) => {
        if (!isInForeground) onBackground();
      }),
    [lifecycle, onBackground],
  );
}

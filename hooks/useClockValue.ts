import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/types/subscription';
import { getUnixSeconds } from '@/utils/clock';

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setTimeout> | undefined;

/** Ticks land on whole seconds, where time steps begin and end. */
function scheduleTick(): void {
  tickTimer = setTimeout(
    () => {
      scheduleTick();
      tickListeners.forEach((listener) => listener());
    },
    1000 - (Date.now() % 1000),
  );
}

function subscribeToTicks(listener: () => void): Unsubscribe {
  if (tickListeners.size === 0) scheduleTick();
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearTimeout(tickTimer);
  };
}

/**
 * Returns `selectValue` of the current time, and renders again only when that value changes. All
 * callers share one timer, which stops when the last of them unmounts.
 */
export function useClockValue<Value>(selectValue: (unixSeconds: number) => Value): Value {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(Math.floor(getUnixSeconds())));
}

import { useCallback, useEffect, useState } from 'react';

import { useIsAppActive, useOnBackground } from './useForeground';

/**
 * A value that returns to null after its duration, or when the app goes to the background. The
 * duration starts once the user can see the app: the iOS NFC sheet covers it for some seconds.
 */
export function useTransientValue<Value>(): [
  Value | null,
  (value: Value, durationMs: number) => void,
] {
  const [entry, setEntry] = useState<{ value: Value; durationMs: number } | null>(null);
  const isAppActive = useIsAppActive();
  const clearValue = useCallback(() => setEntry(null), []);
  const showValue = useCallback(
    (value: Value, durationMs: number) => setEntry({ value, durationMs }),
    [],
  );

  useOnBackground(clearValue);
  useEffect(() => {
    if (!entry || !isAppActive) return;
    const timer = setTimeout(clearValue, entry.durationMs);
    return () => clearTimeout(timer);
  }, [entry, isAppActive, clearValue]);

  return [entry?.value ?? null, showValue];
}

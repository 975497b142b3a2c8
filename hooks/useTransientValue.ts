import { useCallback, useEffect, useState } from 'react';

import { useOnBackground } from './useForeground';

/** A value that returns to null after its duration, or when the app goes to the background. */
export function useTransientValue<Value>(): [
  Value | null,
  (value: Value, durationMs: number) => void,
] {
  const [entry, setEntry] = useState<{ value: Value; durationMs: number } | null>(null);
  const clearValue = useCallback(() => setEntry(null), []);
  const showValue = useCallback(
    (value: Value, durationMs: number) => setEntry({ value, durationMs }),
    [],
  );

  useOnBackground(clearValue);
  useEffect(() => {
    if (!entry) return;
    const timer = setTimeout(clearValue, entry.durationMs);
    return () => clearTimeout(timer);
  }, [entry, clearValue]);

  return [entry?.value ?? null, showValue];
}

import { useEffect, useState } from 'react';

import { useIsInForeground } from './useForeground';

interface ExitTransition<Value> {
  visibleValue: Value | null;
  /** Increases each time `value` changes from null. */
  entryCount: number;
}

/** Keeps the last `value` for `durationMs` after it becomes null, unless the app is hidden. */
export function useExitTransition<Value>(
  value: Value | null,
  durationMs: number,
): ExitTransition<Value> {
  const isInForeground = useIsInForeground();
  const [state, setState] = useState({ value, visibleValue: value, entryCount: 0 });

  if (value !== state.value) {
    const entryCount = state.value === null ? state.entryCount + 1 : state.entryCount;
    setState({ value, visibleValue: value ?? state.visibleValue, entryCount });
  }
  const isExiting = state.value === null && state.visibleValue !== null;
  if (isExiting && !isInForeground) setState({ ...state, visibleValue: null });

  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(
      () => setState((previous) => ({ ...previous, visibleValue: previous.value })),
      durationMs,
    );
    return () => clearTimeout(timer);
  }, [durationMs, isExiting]);

  return state;
}

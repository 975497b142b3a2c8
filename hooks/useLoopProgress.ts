import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsInForeground } from './useForeground';

/**
 * Runs from 0 to 1, repeatedly. It rests at 1 while `isEnabled` is false, in the background and
 * under reduced motion, so a drawing must be complete at 1.
 */
export function useLoopProgress(durationMs: number, isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(1);
  const isInForeground = useIsInForeground();
  const isMotionReduced = useReducedMotion();
  const isRunning = isEnabled && isInForeground && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(progress);
      progress.set(1);
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}

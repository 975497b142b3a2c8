import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/hooks/useLoopProgress';

const PULSE_DURATION_MS = 2_400;
/** Per loop, each ring grows from its own stop to the next, so the loop has no visible seam. */
const RING_STOPS = [0, 1, 2, 3, 4];
const RING_SCALES = [0.1, 0.37, 0.56, 0.77, 1];
const RING_OPACITIES = [0, 0.2, 0.12, 0.07, 0];

interface PulseRingsProps {
  /** The diameter at which a ring has faded out. */
  size: number;
  color: string;
  isAnimated?: boolean;
}

/** Concentric circles, centred in their parent and behind its other children. */
export function PulseRings({ size, color, isAnimated = true }: PulseRingsProps): ReactElement {
  const progress = useLoopProgress(PULSE_DURATION_MS, isAnimated);
  return (
    <View style={[StyleSheet.absoluteFill, styles.center]}>
      {RING_STOPS.slice(0, -1).map((stop) => (
        <PulseRing key={stop} stop={stop} progress={progress} size={size} color={color} />
      ))}
    </View>
  );
}

type PulseRingProps = PulseRingsProps & { stop: number; progress: SharedValue<number> };

function PulseRing({ stop, progress, size, color }: PulseRingProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(stop + progress.get(), RING_STOPS, RING_OPACITIES),
    transform: [{ scale: interpolate(stop + progress.get(), RING_STOPS, RING_SCALES) }],
  }));
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  return <Animated.View style={[styles.ring, shape, animatedStyle]} />;
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconBadge } from '@/components/ui/IconBadge';
import { useColors } from '@/hooks/useColors';
import { useLoopProgress } from '@/hooks/useLoopProgress';

const ROTATION_DURATION_MS = 900;

/** An arc that circles the key while the app talks to it. */
export function ProgressIllustration({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const progress = useLoopProgress(ROTATION_DURATION_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));
  const arcStyle = {
    borderRadius: size / 2,
    borderColor: colors.divider,
    borderTopColor: colors.accent,
  };

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <IconBadge icon="key-wireless" size={Math.round(size * 0.74)} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.arc, arcStyle, rotationStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  arc: { borderWidth: 6 },
});

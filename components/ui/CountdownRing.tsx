import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useClockValue } from '@/hooks/useClockValue';
import { useColors } from '@/hooks/useColors';
import { EXPIRY_MARGIN_SECONDS } from '@/oath/timeStep';

import { AppText } from './AppText';

interface CountdownRingProps {
  /** Unix seconds. */
  endsAt: number;
  durationSeconds: number;
  size: number;
  strokeWidth: number;
}

/** Fits the three characters that a small ring has room for. */
function formatRemainingTime(seconds: number): string {
  if (seconds < 1000) return String(seconds);
  if (seconds < 3600) return `${Math.floor(seconds / 60)}m`;
  return seconds < 86_400 ? `${Math.floor(seconds / 3600)}h` : `${Math.floor(seconds / 86_400)}d`;
}

export function CountdownRing({
  endsAt,
  durationSeconds,
  size,
  strokeWidth,
}: CountdownRingProps): ReactElement {
  const colors = useColors();
  const remainingSeconds = useClockValue((unixSeconds) =>
    Math.min(Math.max(endsAt - unixSeconds, 0), durationSeconds),
  );
  const color = remainingSeconds <= EXPIRY_MARGIN_SECONDS ? 'warning' : 'accent';
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const fontSize = Math.round(size / 3);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingSeconds} ${remainingSeconds === 1 ? 'second' : 'seconds'} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circleProps} stroke={colors.divider} />
        <Circle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * remainingSeconds) / durationSeconds, circumference]}
        />
      </Svg>
      <AppText
        color={color}
        maxFontSizeMultiplier={1.2}
        style={[styles.seconds, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {formatRemainingTime(remainingSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  seconds: { fontWeight: '500', fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { KeyArtwork } from '@/components/ui/KeyArtwork';
import { PulseRings } from '@/components/ui/PulseRings';
import { useColors } from '@/hooks/useColors';
import { useLoopProgress } from '@/hooks/useLoopProgress';
import { KEY_COLORS_ON_BRAND } from '@/theme/keyArtwork';
import type { TransportKind } from '@/types/keyTransport';

import { ANTENNA_POSITION } from './antennaPosition';

const SLIDE_DURATION_MS = 2_400;
const DRAWING_SIZE = 164;

interface WaitingIllustrationProps {
  transport: TransportKind;
  size: number;
}

/** The key slides onto the phone's antenna, or onto a card reader. */
export function WaitingIllustration({ transport, size }: WaitingIllustrationProps): ReactElement {
  const colors = useColors();
  const progress = useLoopProgress(SLIDE_DURATION_MS);
  const keyOffsetY = transport === 'nfc' && ANTENNA_POSITION === 'top' ? -44 : 4;
  const slideStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 1], [0, 1, 1]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 0.2, 0.4, 1], [76, 30, 16, 16]) },
      { translateY: keyOffsetY + interpolate(progress.get(), [0, 0.2, 0.4, 1], [36, 8, 0, 0]) },
    ],
  }));
  const outlineProps = { fill: 'none', stroke: colors.outline, strokeWidth: 2 };
  const keyColors = {
    ...KEY_COLORS_ON_BRAND,
    body: colors.brand,
    plug: colors.outline,
    hole: colors.onBrand,
  };

  return (
    <View style={[styles.drawing, { transform: [{ scale: size / DRAWING_SIZE }] }]}>
      <PulseRings size={DRAWING_SIZE + 12} color={colors.accent} />
      <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} style={styles.device}>
        {transport === 'nfc' ? (
          <>
            <Rect x={36} y={4} width={92} height={156} rx={18} {...outlineProps} />
            <Rect x={46} y={14} width={26} height={26} rx={8} {...outlineProps} />
            <Circle cx={59} cy={27} r={5} fill={colors.outline} />
          </>
        ) : (
          <>
            <Rect x={26} y={18} width={112} height={122} rx={18} {...outlineProps} />
            <Path
              d="M74 140v8h16v-8M82 148v14"
              strokeLinecap="round"
              strokeLinejoin="round"
              {...outlineProps}
            />
            <Circle cx={42} cy={34} r={4} fill={colors.success} />
          </>
        )}
      </Svg>
      <Animated.View style={slideStyle}>
        <KeyArtwork size={120} colors={keyColors} angle={-58} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  device: { position: 'absolute' },
});

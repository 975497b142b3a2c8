import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppIcon, type IconName } from './AppIcon';

export type BadgeTone = 'accent' | 'success' | 'warning' | 'error';

interface IconBadgeProps {
  icon: IconName;
  size: number;
  tone?: BadgeTone;
}

export function IconBadge({ icon, size, tone = 'accent' }: IconBadgeProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppIcon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_TARGET } from '@/theme/metrics';

import { AppIcon, type IconName } from './AppIcon';

export interface IconActionProps {
  icon: IconName;
  /** Read by a screen reader. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  iconSize,
  style,
}: IconActionProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <AppIcon name={icon} size={iconSize} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

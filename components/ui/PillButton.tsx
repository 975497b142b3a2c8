import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '@/hooks/useColors';
import type { ColorToken } from '@/theme/colors';
import { BUTTON_HEIGHT } from '@/theme/metrics';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const VARIANTS = {
  primary: { background: 'brand', content: 'onBrand' },
  secondary: { background: 'container', content: 'accent' },
  destructive: { background: 'error', content: 'onError' },
  text: { background: null, content: 'accent' },
} satisfies Record<string, { background: ColorToken | null; content: ColorToken }>;

/** Appended to a hexadecimal color: 16% opacity. */
const PRESSED_ALPHA = '29';

export interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps its label when text is enlarged. */
export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  style,
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      rippleColor={`${colors[content]}${PRESSED_ALPHA}`}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.content}>
        {icon && <AppIcon name={icon} size={22} color={content} />}
        <AppText variant="button" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

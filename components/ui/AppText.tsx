import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '@/hooks/useColors';
import type { ColorToken } from '@/theme/colors';
import { type TextVariant, TYPOGRAPHY } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  // A fixed line height never shrinks, so text that is one pixel too tall would fit at no size.
  const lineStyle = textProps.adjustsFontSizeToFit ? { includeFontPadding: false } : { lineHeight };
  return <Text {...textProps} style={[font, lineStyle, { color: colors[color] }, style]} />;
}

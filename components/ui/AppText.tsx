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
  return <Text {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}

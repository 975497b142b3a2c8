import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useColors } from '@/hooks/useColors';
import type { ColorToken } from '@/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export function AppIcon({ name, size = 24, color = 'text' }: AppIconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

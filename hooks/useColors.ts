import { useTheme } from 'react-native-paper';

import type { AppColors } from '@/theme/colors';
import type { AppTheme } from '@/theme/paperThemes';

export function useColors(): AppColors {
  return useTheme<AppTheme>().tokens;
}

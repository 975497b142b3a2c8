import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type AppColors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export type AppTheme = MD3Theme & { tokens: AppColors };

function createTheme(baseTheme: MD3Theme, tokens: AppColors): AppTheme {
  const { surface } = tokens;
  return {
    ...baseTheme,
    tokens,
    colors: {
      ...baseTheme.colors,
      primary: tokens.accent,
      onPrimary: tokens.background,
      background: tokens.background,
      onBackground: tokens.text,
      surface,
      onSurface: tokens.text,
      surfaceVariant: tokens.container,
      onSurfaceVariant: tokens.secondaryText,
      outline: tokens.outline,
      outlineVariant: tokens.divider,
      error: tokens.error,
      backdrop: tokens.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createThemes(
  baseTheme: MD3Theme,
  tokens: AppColors,
): Record<'screen' | 'surface', AppTheme> {
  return {
    screen: createTheme(baseTheme, tokens),
    surface: createTheme(baseTheme, { ...tokens, container: tokens.containerOnSurface }),
  };
}

/** `surface` is for the content of a sheet or dialog, where containers need more contrast. */
export const PAPER_THEMES = {
  light: createThemes(MD3LightTheme, COLORS_BY_SCHEME.light),
  dark: createThemes(MD3DarkTheme, COLORS_BY_SCHEME.dark),
} satisfies Record<ColorScheme, unknown>;

import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { PAPER_THEMES } from '@/theme/paperThemes';

/** Themes the content of a sheet or dialog. */
export function SurfaceTheme({ children }: PropsWithChildren): ReactElement {
  const scheme = useTheme().dark ? 'dark' : 'light';
  return <ThemeProvider theme={PAPER_THEMES[scheme].surface}>{children}</ThemeProvider>;
}

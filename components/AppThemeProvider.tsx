import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { PAPER_THEMES } from '@/theme/paperThemes';

import { SystemBars } from './ui/SystemBars';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useServices();
  const preference = useSettings().settings.theme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = PAPER_THEMES[preference === 'system' ? systemScheme : preference].screen;

  useLayoutEffect(() => appearance.setThemePreference(preference), [appearance, preference]);
  useLayoutEffect(() => void setBackgroundColorAsync(theme.tokens.background), [theme]);

  return (
    <PaperProvider theme={theme}>
      <SystemBars />
      {children}
    </PaperProvider>
  );
}

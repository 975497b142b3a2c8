import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme/metrics';
import { PAPER_THEMES } from '@/theme/paperThemes';

import { PillButton } from './ui/PillButton';
import { StatusPanel } from './ui/StatusPanel';
import { SystemBars } from './ui/SystemBars';

/**
 * Replaces the whole app, providers included, after a render error. It never shows the error,
 * whose message could quote a secret.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const theme = PAPER_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'].screen;
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider theme={theme}>
      <SystemBars />
      <SafeAreaView style={[styles.screen, { backgroundColor: theme.tokens.background }]}>
        <StatusPanel
          icon="alert-circle-outline"
          headline="Something went wrong"
          message="Your accounts are safe on your key. Start again to read them."
        />
        <View style={styles.footer}>
          <PillButton label="Start again" onPress={() => void retry()} />
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { padding: SCREEN_MARGIN },
});

import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppProviders } from '@/components/AppProviders';
import { KeyPromptSheet } from '@/components/prompt/KeyPromptSheet';
import { BRAND_FONT } from '@/components/ui/AccountAvatar';
import { ICON_FONT } from '@/components/ui/AppIcon';
import { useIsModalOpen } from '@/contexts/ModalLayerContext';
import { useColors } from '@/hooks/useColors';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

// Home stays below any screen that a link opens.
export const unstable_settings = { anchor: 'index' };

export default function AppLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...ICON_FONT, ...BRAND_FONT });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders>
      <ScreenStack />
      <KeyPromptSheet />
    </AppProviders>
  );
}

function ScreenStack(): ReactElement {
  const backgroundColor = useColors().background;
  const isModalOpen = useIsModalOpen();
  useEffect(() => hideSplashScreen(), []);

  return (
    <View aria-hidden={isModalOpen} collapsable={false} style={styles.stack}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});

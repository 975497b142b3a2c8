import '@expo/metro-runtime';
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as Clipboard from 'expo-clipboard';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import { ServicesProvider } from '@/contexts/ServicesContext';

import { DevelopmentShell } from './panel/DevelopmentShell';
import { createStandIns } from './standIns/createStandIns';

const standIns = createStandIns({
  storage: AsyncStorage,
  systemClipboard: Clipboard,
  keyOptions: { exchangeDelayMs: 120 },
});
AppState.addEventListener('change', (state) => standIns.appState.setState(state));

const routes = require.context('../app');

function DevelopmentApp(): ReactElement {
  return (
    <DevelopmentShell standIns={standIns}>
      <ServicesProvider services={standIns.services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    </DevelopmentShell>
  );
}

registerRootComponent(DevelopmentApp);

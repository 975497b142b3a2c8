import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import { createNativeServices } from '@/services/nativeServices';
import { enableScreenPrivacy } from '@/services/screenPrivacy';

// The root layout hides the splash screen once the stored theme is known.
void preventAutoHideAsync();
enableScreenPrivacy();

const services = createNativeServices();
const routes = require.context('./app');

function LazuliApp(): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}

registerRootComponent(LazuliApp);

import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountFormProvider } from '@/contexts/AccountFormContext';
import { CodeListProvider } from '@/contexts/CodeListContext';
import { DefaultTransportProvider } from '@/contexts/DefaultTransportContext';
import { ModalLayerProvider } from '@/contexts/ModalLayerContext';
import { OperationProvider } from '@/contexts/OperationContext';
import { RowHighlightProvider } from '@/contexts/RowHighlightContext';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { TransportAvailabilityProvider } from '@/contexts/TransportAvailabilityContext';

import { AppThemeProvider } from './AppThemeProvider';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ToastProvider>
          <SettingsProvider>
            <TransportAvailabilityProvider>
              <OperationProvider>
                <CodeListProvider>
                  <DefaultTransportProvider>
                    <RowHighlightProvider>
                      <AccountFormProvider>
                        <ModalLayerProvider>
                          <AppThemeProvider>{children}</AppThemeProvider>
                        </ModalLayerProvider>
                      </AccountFormProvider>
                    </RowHighlightProvider>
                  </DefaultTransportProvider>
                </CodeListProvider>
              </OperationProvider>
            </TransportAvailabilityProvider>
          </SettingsProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

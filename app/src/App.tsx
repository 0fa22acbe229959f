import './translations';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { BrandedTheme } from './bootstrap/BrandedTheme';
import { queryClient } from './bootstrap/queryClient';
import { DeviceGate } from './components/device/DeviceGate';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './context/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';
import { store } from './store';

export const App = (): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            <BrandedTheme>
              <ErrorBoundary>
                <DeviceGate>
                  <ToastProvider>
                    <RootNavigator />
                  </ToastProvider>
                </DeviceGate>
              </ErrorBoundary>
            </BrandedTheme>
          </QueryClientProvider>
        </Provider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

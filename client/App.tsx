import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/shell/ErrorBoundary.tsx';
import { ThemeProvider } from './components/shell/ThemeProvider.tsx';
import { ToastHost } from './components/shell/ToastHost.tsx';
import { FONTS } from './constants/fonts.ts';
import { DeviceProvider } from './device/DeviceProvider.tsx';
import type { Device } from './device/types.ts';
import { ServicesProvider } from './hooks/useServices.ts';
import { AppNavigator } from './navigation/AppNavigator.tsx';
import { createServices } from './services/createServices.ts';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device: Device }): ReactNode {
  const [services] = useState(() => createServices(device));
  const [hasFonts, fontError] = useFonts(FONTS);

  // If the fonts fail, the app is still usable in the system's.
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider value={device}>
          <ServicesProvider value={services}>
            <QueryClientProvider client={services.queryClient}>
              <I18nextProvider i18n={services.i18n}>
                <ThemeProvider>
                  <ErrorBoundary>
                    <AppNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </ServicesProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

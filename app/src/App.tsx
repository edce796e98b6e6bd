import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/Toast';
import { useAppColorScheme } from '@/hooks/useAppColorScheme';
import { DeviceContext } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LaunchFailureScreen } from '@/screens/LaunchFailureScreen';
import { queryClient } from '@/services/cache/query-client';
import type { DeviceAdapters } from '@/services/device/types';
import type { AppConfig } from '@/services/runtime';
import { networkTransport, type Transport } from '@/services/transport';
import { fontAssets, ThemeProvider } from '@/theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: DeviceAdapters;
  config: AppConfig;
  transport?: Transport;
}

export function App({ device, config, transport = networkTransport }: AppProps) {
  const { status, retryStart } = useServices({ device, config, transport });
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const colorScheme = useAppColorScheme();
  const isReady = status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider colorScheme={colorScheme}>
                {status === 'started' ? (
                  <RootNavigator />
                ) : (
                  <LaunchFailureScreen onRetry={retryStart} />
                )}
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
}

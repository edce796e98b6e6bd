import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';

import { ToastHost } from '@/components/ui/Toast';
import { DeviceContext } from '@/hooks/useDevice';
import '@/i18n';
import { fontAssets, ThemeProvider } from '@/theme';

import { createFakeDevice, type FakeDevice } from './fake-device';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };

beforeAll(() => loadAsync(fontAssets));

/** Renders a shared component as a pushed screen, without the rest of the app. */
export function renderComponent(element: ReactNode, device = createFakeDevice()): FakeDevice {
  render(
    <DeviceContext value={device}>
      <ThemeProvider colorScheme="light">
        <NavigationContainer initialState={INITIAL_STATE}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </ThemeProvider>
    </DeviceContext>,
  );
  return device;
}

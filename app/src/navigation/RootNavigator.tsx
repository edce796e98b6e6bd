import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { APP_NAME } from '@/constants/app';
import { useUserId } from '@/hooks/account/useProfile';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Role } from '@/stores/workspace.store';
import { getNavigationTheme, useActiveColorScheme } from '@/theme';

import { navigationRef } from './navigation-ref';
import { registry } from './registry';
import { RoleTabs } from './RoleTabs';
import { renderScreenLayout } from './RouteErrorBoundary';
import type { RootParamList, RouteName, Screens } from './types';
import { useIntentNavigation, useIntentSources } from './useIntents';

const Stack = createNativeStackNavigator<RootParamList>();

const SIGNED_IN_SCREENS: Screens = {
  Tabs: RoleTabs,
  ...registry.screens,
  ...registry.publicScreens,
};
const SIGNED_OUT_SCREENS: Screens = { ...registry.signedOutScreens, ...registry.publicScreens };

/** Announces once what the offline banner shows on every screen. */
function OfflineAnnouncement() {
  const { t } = useTranslation('ui');
  useAnnouncement(useIsOnline() ? null : t('offline'));
  return null;
}

function SessionNavigator({ isSignedIn, role }: { isSignedIn: boolean; role: Role }) {
  const colorScheme = useActiveColorScheme();
  const [isReady, setIsReady] = useState(false);
  useIntentNavigation(role, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(colorScheme)}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isSignedIn ? 'Tabs' : 'SignIn'}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(
          ([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as RouteName}
              component={component as ComponentType}
            />
          ),
        )}
      </Stack.Navigator>
      <OfflineAnnouncement />
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const userId = useUserId();
  const { role } = useWorkspace();
  useIntentSources();

  // The key unmounts every screen of the previous user or role in the render that changes it.
  return <SessionNavigator key={`${userId}:${role}`} isSignedIn={userId !== null} role={role} />;
}

import { CommonActions } from '@react-navigation/native';

import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigation-ref';
import { TAB_APPEARANCES } from '@/navigation/tabs';
import { startSession } from '@/services/session';

import type { PreviewControls } from './controls.types';

function navigate(routeName: string, params?: object): boolean {
  const route =
    routeName in TAB_APPEARANCES
      ? { name: 'Tabs', params: { screen: routeName, params } }
      : { name: routeName, params };
  if (!navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes(route.name)) {
    return false;
  }
  navigationRef.dispatch(
    CommonActions.navigate(route.name, route.params, { pop: route.name === 'Tabs' }),
  );
  return true;
}

export const previewControls: PreviewControls = {
  isReady: () => navigationRef.isReady(),
  signIn: startSession,
  navigate,
  changeLanguage: async (language) => void (await i18n.changeLanguage(language)),
};

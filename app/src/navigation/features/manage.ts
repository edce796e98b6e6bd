import type { NavigatorScreenParams } from '@react-navigation/native';

import { FollowUpsScreen } from '@/screens/manage/FollowUpsScreen';
import { PropertySettingsScreen } from '@/screens/manage/PropertySettingsScreen';

import { ManageStack } from '../ManageStack';
import type { FeatureRoutes, ManageStackParamList } from '../types';

declare module '../types' {
  interface RouteParams {
    FollowUps: undefined;
    PropertySettings: undefined;
  }
  interface TabParams {
    Manage: NavigatorScreenParams<ManageStackParamList> | undefined;
  }
}

export const manageRoutes: FeatureRoutes = {
  tabs: { Manage: { component: ManageStack } },
  screens: {
    FollowUps: FollowUpsScreen,
    PropertySettings: PropertySettingsScreen,
  },
  notifications: {
    rating_follow_up: (getValue) => ({
      name: 'FollowUps',
      workspace: { type: 'property', propertyId: getValue('propertyId') },
    }),
  },
};

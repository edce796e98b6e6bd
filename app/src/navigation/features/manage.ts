import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';
import { FollowUpsScreen } from '@/screens/manage/FollowUpsScreen';
import { ManageScreen } from '@/screens/manage/ManageScreen';
import { PropertySettingsScreen } from '@/screens/manage/PropertySettingsScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Analytics: undefined;
    FollowUps: undefined;
    PropertySettings: undefined;
  }
}

export const manageRoutes: FeatureRoutes = {
  tabs: { Manage: { component: ManageScreen } },
  screens: {
    Analytics: AnalyticsScreen,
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

import { useUnreadNotificationCount } from '@/hooks/notifications/useNotifications';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    EditProfile: undefined;
    Notifications: undefined;
  }
}

export const accountRoutes: FeatureRoutes = {
  tabs: { Account: { component: AccountScreen, useBadgeCount: useUnreadNotificationCount } },
  screens: { EditProfile: EditProfileScreen, Notifications: NotificationsScreen },
};

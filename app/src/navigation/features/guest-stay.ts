import { JoinStayScreen } from '@/screens/guest-stay/JoinStayScreen';
import { StatementScreen } from '@/screens/guest-stay/StatementScreen';
import { StayGuideScreen } from '@/screens/guest-stay/StayGuideScreen';
import { StayMembersScreen } from '@/screens/guest-stay/StayMembersScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    JoinStay: { code: string } | undefined;
    StayGuide: undefined;
    StayMembers: undefined;
    Statement: undefined;
  }
}

export const guestStayRoutes: FeatureRoutes = {
  tabs: { Home: { component: HomeScreen } },
  screens: {
    JoinStay: JoinStayScreen,
    StayGuide: StayGuideScreen,
    StayMembers: StayMembersScreen,
    Statement: StatementScreen,
  },
  links: {
    join: (code) => ({
      name: 'JoinStay',
      params: { code: code.toUpperCase() },
      workspace: { type: 'guest' },
    }),
  },
  notifications: {
    stay_changed: (getValue) => ({
      name: 'Tabs',
      params: { screen: 'Home' },
      workspace: { type: 'guest', stayId: getValue('stayId') },
    }),
    stay_member_joined: (getValue) => ({
      name: 'StayMembers',
      workspace: { type: 'guest', stayId: getValue('stayId') },
    }),
  },
};

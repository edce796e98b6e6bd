import { InvitationScreen } from '@/screens/team/InvitationScreen';
import { InviteMemberScreen } from '@/screens/team/InviteMemberScreen';
import { StaffAdminScreen } from '@/screens/team/StaffAdminScreen';
import type { TeamScope } from '@/services/queries/teams';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Invitation: { token?: string } | undefined;
    InviteMember: { scope: TeamScope; email?: string };
    StaffAdmin: undefined;
  }
}

export const teamRoutes: FeatureRoutes = {
  screens: { InviteMember: InviteMemberScreen, StaffAdmin: StaffAdminScreen },
  publicScreens: { Invitation: InvitationScreen },
  links: { invitation: (token) => ({ name: 'Invitation', params: { token } }) },
};

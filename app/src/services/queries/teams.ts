import { queryOptions } from '@tanstack/react-query';

import { api, getData } from '../api/client';
import type { Schema } from '../api/types';

export type Team = Schema<'TeamReply'>;
export type TeamMember = Schema<'TeamMemberReply'>;
export type TeamRole = Schema<'TeamRole'>;

/** The team that a screen administers. A null `propertyId` is the platform's agents. */
export interface TeamScope {
  propertyId: string | null;
  /** The roles that the viewer can grant. The first is the default. */
  roles: [TeamRole, ...TeamRole[]];
}

export const TEAMS_KEY = ['teams'];

export function getPropertyTeamQuery(propertyId: string) {
  return queryOptions({
    queryKey: [...TEAMS_KEY, 'property', propertyId],
    queryFn: () =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/team', { params: { path: { propertyId } } }),
      ),
  });
}

export function getPartnerManagersQuery(propertyId: string) {
  return queryOptions({
    queryKey: [...TEAMS_KEY, 'managers', propertyId],
    queryFn: () =>
      getData(
        api.GET('/api/v1/partners/{propertyId}/managers', { params: { path: { propertyId } } }),
      ),
  });
}

export const agentTeamQuery = queryOptions({
  queryKey: [...TEAMS_KEY, 'agents'],
  queryFn: () => getData(api.GET('/api/v1/agents')),
});

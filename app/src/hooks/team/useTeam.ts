import { useMutation, useQuery } from '@tanstack/react-query';

import { refreshProfile } from '@/services/account';
import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import {
  agentTeamQuery,
  getPartnerManagersQuery,
  getPropertyTeamQuery,
  TEAMS_KEY,
} from '@/services/queries/teams';
import { getUserId } from '@/stores/session.store';

function refetchTeams(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TEAMS_KEY });
}

/** A change to the user's own role ends the access to the team that is on screen. */
function refetchAfterRoleChange(userId: string): Promise<unknown> {
  return userId === getUserId() ? refreshProfile() : refetchTeams();
}

export function usePropertyTeam(propertyId: string) {
  return useQuery(getPropertyTeamQuery(propertyId));
}

export function usePartnerManagers(propertyId: string) {
  return useQuery(getPartnerManagersQuery(propertyId));
}

export function useAgentTeam() {
  return useQuery(agentTeamQuery);
}

export function useSetStaffRole(propertyId: string, userId: string) {
  return useMutation({
    mutationFn: (role: Schema<'StaffRole'>) =>
      api.PUT('/api/v1/properties/{propertyId}/team/{userId}/role', {
        params: { path: { propertyId, userId } },
        body: { role },
      }),
    onSuccess: () => refetchAfterRoleChange(userId),
  });
}

export function useDeactivateMember(propertyId: string | null, userId: string) {
  return useMutation({
    mutationFn: () =>
      propertyId === null
        ? api.POST('/api/v1/agents/{userId}/deactivate', { params: { path: { userId } } })
        : api.POST('/api/v1/properties/{propertyId}/team/{userId}/deactivate', {
            params: { path: { propertyId, userId } },
          }),
    onSuccess: () => refetchAfterRoleChange(userId),
  });
}

export function useSendInvitation() {
  return useMutation({
    mutationFn: (body: Schema<'InvitationInput'>) =>
      getData(api.POST('/api/v1/invitations', { body })),
    onSuccess: refetchTeams,
  });
}

export function useResendInvitation(invitationId: string) {
  return useMutation({
    mutationFn: () =>
      getData(
        api.POST('/api/v1/invitations/{invitationId}/resend', {
          params: { path: { invitationId } },
        }),
      ),
    onSuccess: refetchTeams,
  });
}

export function useRevokeInvitation(invitationId: string) {
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/invitations/{invitationId}', { params: { path: { invitationId } } }),
    onSuccess: refetchTeams,
  });
}

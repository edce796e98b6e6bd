import { useMutation, useQuery } from '@tanstack/react-query';

import { refreshProfile } from '@/services/account';
import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { startSession } from '@/services/session';
import { selectWorkspace } from '@/stores/workspace.store';

export type InvitationPreview = Schema<'InvitationPreviewReply'>;

export type Acceptance =
  | { method: 'currentAccount' }
  | { method: 'signIn'; password: string }
  | { method: 'signUp'; name: string; password: string };

export function useInvitationPreview(token: string) {
  return useQuery({
    queryKey: ['invitationPreview', token],
    queryFn: () => getData(api.POST('/api/v1/invitations/lookup', { body: { token } })),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

async function acceptInvitation(token: string, acceptance: Acceptance): Promise<void> {
  if (acceptance.method === 'currentAccount') {
    await api.POST('/api/v1/invitations/accept', { body: { token } });
    await refreshProfile();
  } else if (acceptance.method === 'signIn') {
    const body = { token, password: acceptance.password };
    await startSession(await getData(api.POST('/api/v1/invitations/sign-in', { body })));
  } else {
    const body = { token, name: acceptance.name, password: acceptance.password };
    await startSession(await getData(api.POST('/api/v1/invitations/sign-up', { body })));
  }
}

/** Opens the workspace of the joined team, whose `propertyId` is null for agents. */
export function useAcceptInvitation(token: string, propertyId: string | null) {
  return useMutation({
    mutationFn: (acceptance: Acceptance) => acceptInvitation(token, acceptance),
    onSuccess: () =>
      selectWorkspace(propertyId ? { type: 'property', propertyId } : { type: 'agent' }),
  });
}

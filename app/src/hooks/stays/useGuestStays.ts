import { useMutation, useQuery } from '@tanstack/react-query';

import { useSelectedStayId } from '@/hooks/account/useWorkspace';
import { useNow } from '@/hooks/useNow';
import { api, getData } from '@/services/api/client';
import { queryClient } from '@/services/cache/query-client';
import {
  getStatementQuery,
  guestStaysQuery,
  STAYS_KEY,
  type GuestStay,
} from '@/services/queries/stays';
import { selectWorkspace } from '@/stores/workspace.store';
import { getStayStatus } from '@/utils/stays';

export function useGuestStays() {
  return useQuery(guestStaysQuery);
}

/** A query for the stay that the guest chose, or else the first one. Its data is null without any. */
export function useCurrentStayQuery() {
  const selectedStayId = useSelectedStayId();
  return useQuery({
    ...guestStaysQuery,
    select: (stays) => stays.find(({ id }) => id === selectedStayId) ?? stays[0] ?? null,
  });
}

export function useCurrentStay(): GuestStay | null {
  return useCurrentStayQuery().data ?? null;
}

export function useIsStayActive(stay: GuestStay | null | undefined): boolean {
  const now = useNow();
  return stay ? getStayStatus(stay, now) === 'active' : false;
}

export function useStatement(stayId: string) {
  return useQuery(getStatementQuery(stayId));
}

export function useLookUpStay() {
  return useMutation({
    mutationFn: (code: string) => getData(api.POST('/api/v1/stays/lookup', { body: { code } })),
  });
}

export function useJoinStay() {
  return useMutation({
    mutationFn: (code: string) => getData(api.POST('/api/v1/stays/join', { body: { code } })),
    onSuccess(stay) {
      queryClient.setQueryData(guestStaysQuery.queryKey, (stays = []) => [
        stay,
        ...stays.filter(({ id }) => id !== stay.id),
      ]);
      selectWorkspace({ type: 'guest', stayId: stay.id });
      void queryClient.invalidateQueries({ queryKey: STAYS_KEY });
    },
  });
}

export function useRemoveStayMember(stayId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      api.DELETE('/api/v1/stays/{stayId}/members/{userId}', {
        params: { path: { stayId, userId } },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STAYS_KEY }),
  });
}

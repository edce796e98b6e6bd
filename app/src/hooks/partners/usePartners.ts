import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import { getPagedQueryOptions } from '@/services/api/pagination';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { TEAMS_KEY } from '@/services/queries/teams';

export type Partner = Schema<'PartnerReply'>;

const PARTNERS_KEY = ['partners'];

/** Refetches the partners and their managers. */
export function refetchPartners(): Promise<unknown> {
  return Promise.all(
    [PARTNERS_KEY, TEAMS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export function usePartners(search: string) {
  return useInfiniteQuery({
    ...getPagedQueryOptions([...PARTNERS_KEY, 'list', search], (cursor) =>
      getData(api.GET('/api/v1/partners', { params: { query: { search, cursor } } })),
    ),
    placeholderData: keepPreviousData,
    meta: { isMemoryOnly: search !== '' },
  });
}

export function usePartner(propertyId: string) {
  return useQuery({
    queryKey: [...PARTNERS_KEY, 'detail', propertyId],
    queryFn: () =>
      getData(api.GET('/api/v1/partners/{propertyId}', { params: { path: { propertyId } } })),
  });
}

/** Creates a partner when `propertyId` is undefined. */
export function useSavePartner(propertyId: string | undefined) {
  return useMutation({
    mutationFn: (body: Schema<'PartnerInput'>) =>
      getData(
        propertyId
          ? api.PUT('/api/v1/partners/{propertyId}', { params: { path: { propertyId } }, body })
          : api.POST('/api/v1/partners', { body }),
      ),
    onSuccess: refetchPartners,
  });
}

export function useSetPartnerActive(propertyId: string) {
  return useMutation({
    mutationFn: (isActive: boolean) =>
      api.POST(`/api/v1/partners/{propertyId}/${isActive ? 'reactivate' : 'deactivate'}`, {
        params: { path: { propertyId } },
      }),
    onSuccess: refetchPartners,
  });
}

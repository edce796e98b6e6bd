import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import { getPagedQueryOptions, type PagedData } from '@/services/api/pagination';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { STAYS_KEY } from '@/services/queries/stays';

export type Stay = Schema<'StayReply'>;
export type StayStatus = Schema<'StayStatus'>;

const LIST_KEY = [...STAYS_KEY, 'property'];
const getDetailKey = (stayId: string) => [...STAYS_KEY, 'detail', stayId];

export function usePropertyStays(
  propertyId: string,
  filter: { status?: StayStatus; search?: string },
) {
  return useInfiniteQuery({
    ...getPagedQueryOptions([...LIST_KEY, propertyId, filter], (cursor) =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/stays', {
          params: { path: { propertyId }, query: { ...filter, cursor } },
        }),
      ),
    ),
    meta: { isMemoryOnly: Boolean(filter.search) },
  });
}

function findListedStay(stayId: string): Stay | undefined {
  return queryClient
    .getQueriesData<PagedData<Stay>>({ queryKey: LIST_KEY, type: 'active' })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === stayId);
}

/** It starts from the list's copy, so that the code shows at once, and offline too. */
export function useStay(stayId: string) {
  return useQuery({
    queryKey: getDetailKey(stayId),
    queryFn: () => getData(api.GET('/api/v1/stays/{stayId}', { params: { path: { stayId } } })),
    initialData: () => findListedStay(stayId),
    initialDataUpdatedAt: 0,
  });
}

function storeStay(stay: Stay): void {
  queryClient.setQueryData(getDetailKey(stay.id), stay);
  void queryClient.invalidateQueries({ queryKey: STAYS_KEY });
}

export function useCreateStay(propertyId: string) {
  return useMutation({
    mutationFn: (body: Schema<'StayInput'>) =>
      getData(
        api.POST('/api/v1/properties/{propertyId}/stays', {
          params: { path: { propertyId } },
          body,
        }),
      ),
    onSuccess: storeStay,
  });
}

export function useUpdateStay(stayId: string) {
  return useMutation({
    mutationFn: (body: Schema<'StayInput'>) =>
      getData(api.PUT('/api/v1/stays/{stayId}', { params: { path: { stayId } }, body })),
    onSuccess: storeStay,
  });
}

export function useSetCheckoutTime(stayId: string) {
  return useMutation({
    mutationFn: (body: Schema<'CheckoutTimeInput'>) =>
      getData(
        api.PUT('/api/v1/stays/{stayId}/checkout-time', { params: { path: { stayId } }, body }),
      ),
    onSuccess: storeStay,
  });
}

export function useRotateStayCode(stayId: string) {
  return useMutation({
    mutationFn: () =>
      getData(api.POST('/api/v1/stays/{stayId}/rotate-code', { params: { path: { stayId } } })),
    onSuccess: storeStay,
  });
}

export function useEndStay(stayId: string) {
  return useMutation({
    mutationFn: () =>
      getData(api.POST('/api/v1/stays/{stayId}/end', { params: { path: { stayId } } })),
    onSuccess: storeStay,
  });
}

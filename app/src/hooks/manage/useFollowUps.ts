import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import { getPagedQueryOptions } from '@/services/api/pagination';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

export type FollowUp = Schema<'FollowUpReply'>;

const FOLLOW_UPS_KEY = ['followUps'];

export function useFollowUps(propertyId: string, status: FollowUp['status']) {
  return useInfiniteQuery({
    ...getPagedQueryOptions([...FOLLOW_UPS_KEY, propertyId, status], (cursor) =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/follow-ups', {
          params: { path: { propertyId }, query: { status, cursor } },
        }),
      ),
    ),
    staleTime: 0,
  });
}

export function useCloseFollowUp(ratingId: string) {
  return useMutation({
    mutationFn: (body: Schema<'CloseFollowUpInput'>) =>
      api.POST('/api/v1/follow-ups/{ratingId}/close', { params: { path: { ratingId } }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FOLLOW_UPS_KEY }),
  });
}

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';

export type Overview = Schema<'OverviewReply'>;

const REFETCH_INTERVAL_MS = 60_000;

/** Many screens change what it sums up, so it is refetched on each return to its screen. */
export function useOverview(propertyId: string) {
  return useQuery({
    queryKey: ['overview', propertyId],
    queryFn: () =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/overview', { params: { path: { propertyId } } }),
      ),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

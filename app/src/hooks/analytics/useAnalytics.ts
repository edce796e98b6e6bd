import { useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';

export type Analytics = Schema<'AnalyticsReply'>;
export type AnalyticsRange = Schema<'AnalyticsRange'>;

export function useAnalytics(propertyId: string, days: AnalyticsRange) {
  return useQuery({
    queryKey: ['analytics', propertyId, days],
    queryFn: () =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/analytics', {
          params: { path: { propertyId }, query: { days } },
        }),
      ),
    staleTime: 0,
  });
}

import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useMembership } from '@/hooks/account/useWorkspace';
import { getFinishedQueueQuery, getOpenQueueQuery } from '@/services/queries/queue';
import type { QueueFilters } from '@/utils/queue';

export function useOpenQueue(propertyId: string) {
  return useQuery(getOpenQueueQuery(propertyId));
}

/** Fetches only while the Finished filter is on. */
export function useFinishedQueue(propertyId: string, { section, ...filters }: QueueFilters) {
  return useInfiniteQuery({
    ...getFinishedQueueQuery(propertyId, filters),
    enabled: section === 'finished',
  });
}

/** The requests that nobody has accepted, for the tab's badge. */
export function useNewRequestCount(): number {
  const { data = 0 } = useQuery({
    ...getOpenQueueQuery(useMembership().propertyId),
    select: (requests) => requests.filter(({ status }) => status === 'new').length,
  });
  return data;
}

import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getItems } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

export type ServiceClosure = Schema<'ServiceClosureReply'>;

const CLOSURES_KEY = ['serviceClosures'];

export function useServiceClosures() {
  return useQuery({
    queryKey: CLOSURES_KEY,
    queryFn: () => getItems(api.GET('/api/v1/service-closures')),
  });
}

/** Without `closureId`, saving creates a closure. */
export function useSaveServiceClosure(closureId?: string) {
  return useMutation({
    mutationFn: (body: Schema<'ServiceClosureInput'>) =>
      closureId
        ? api.PUT('/api/v1/service-closures/{closureId}', { params: { path: { closureId } }, body })
        : api.POST('/api/v1/service-closures', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLOSURES_KEY }),
  });
}

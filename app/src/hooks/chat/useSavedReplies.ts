import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

const SAVED_REPLIES_KEY = ['savedReplies'];

function refetchSavedReplies(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SAVED_REPLIES_KEY });
}

/** Without `propertyId`, the replies that the agents share. */
export function useSavedReplies(propertyId: string | undefined) {
  return useQuery({
    queryKey: [...SAVED_REPLIES_KEY, propertyId ?? 'agents'],
    queryFn: () => getData(api.GET('/api/v1/saved-replies', { params: { query: { propertyId } } })),
    select: (page) => page.items,
  });
}

export function useCreateSavedReply() {
  return useMutation({
    mutationFn: (body: Schema<'SavedReplyInput'>) => api.POST('/api/v1/saved-replies', { body }),
    onSuccess: refetchSavedReplies,
  });
}

export function useDeleteSavedReply() {
  return useMutation({
    mutationFn: (savedReplyId: string) =>
      api.DELETE('/api/v1/saved-replies/{savedReplyId}', { params: { path: { savedReplyId } } }),
    onSuccess: refetchSavedReplies,
  });
}

import { useMutation } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { refetchThreads, type ChatThread } from '@/services/queries/chat-threads';

/** Claims an unassigned thread, takes one over from the agent shown, or reopens a closed one. */
export function useClaimThread() {
  return useMutation({
    mutationFn: ({ id, assignee }: ChatThread) =>
      api.POST('/api/v1/chat-threads/{threadId}/claim', {
        params: { path: { threadId: id } },
        body: { expectedAssigneeId: assignee?.id },
      }),
    onSettled: () => void refetchThreads(),
  });
}

export function useResolveThread() {
  return useMutation({
    mutationFn: ({ id, lastMessage }: ChatThread) =>
      api.POST('/api/v1/chat-threads/{threadId}/resolve', {
        params: { path: { threadId: id } },
        body: { lastSequence: lastMessage?.sequence ?? 0 },
      }),
    onSettled: () => void refetchThreads(),
  });
}

import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import { api } from '@/services/api/client';
import {
  getPropertyThreadsQuery,
  getSupportThreadsQuery,
  getThreadQuery,
  inboxCountsQuery,
  ownThreadsQuery,
  refetchThreads,
  type ChatThread,
  type InboxView,
} from '@/services/queries/chat-threads';

export function useThread(threadId: string) {
  return useQuery(getThreadQuery(threadId));
}

export function useOwnThreads() {
  return useQuery(ownThreadsQuery);
}

export function usePropertyThreads(propertyId: string, search: string) {
  return useInfiniteQuery({
    ...getPropertyThreadsQuery(propertyId, search),
    placeholderData: search ? keepPreviousData : undefined,
  });
}

export function useSupportThreads(view: InboxView, search: string) {
  return useInfiniteQuery({
    ...getSupportThreadsQuery(view, search),
    placeholderData: search ? keepPreviousData : undefined,
  });
}

export function useInboxCounts() {
  return useQuery(inboxCountsQuery).data;
}

export function useInboxBadgeCount(): number {
  return useInboxCounts()?.waitingCount ?? 0;
}

/** Unread messages in the threads that the Chat tab lists for the active workspace. */
export function useChatBadgeCount(): number {
  const workspace = useWorkspace();
  const propertyId = 'propertyId' in workspace ? workspace.propertyId : '';
  const { data: ownThreads = [] } = useOwnThreads();
  const { data: propertyThreads = [] } = useInfiniteQuery({
    ...getPropertyThreadsQuery(propertyId),
    enabled: propertyId !== '',
  });
  const threads = propertyId
    ? [...propertyThreads, ...ownThreads.filter(({ kind }) => kind === 'support')]
    : ownThreads;
  return threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

/** Claims an unassigned thread, takes one over from the agent shown, or reopens a closed one. */
export function useClaimThread() {
  return useMutation({
    mutationFn: ({ id, assignee }: ChatThread) =>
      api.POST('/api/v1/chat-threads/{threadId}/claim', {
        params: { path: { threadId: id } },
        body: { expectedAssigneeId: assignee?.id },
      }),
    onError: showErrorToast,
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
    onError: showErrorToast,
    onSettled: () => void refetchThreads(),
  });
}

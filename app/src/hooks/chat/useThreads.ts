import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/hooks/account/useWorkspace';
import {
  getPropertyThreadsQuery,
  getSupportThreadsQuery,
  getThreadQuery,
  inboxCountsQuery,
  ownThreadsQuery,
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

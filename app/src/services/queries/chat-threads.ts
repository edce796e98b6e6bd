import { queryOptions } from '@tanstack/react-query';

import { api, getData, getItems } from '../api/client';
import { getPagedQueryOptions, type PagedData } from '../api/pagination';
import type { Schema } from '../api/types';
import { queryClient } from '../cache/query-client';

export type ChatThread = Schema<'ChatThreadReply'>;
export type InboxView = Schema<'InboxView'>;

export const THREADS_KEY = ['chatThreads'];
const TEAM_THREADS_KEY = [...THREADS_KEY, 'team'];

export const ownThreadsQuery = queryOptions({
  queryKey: [...THREADS_KEY, 'own'],
  queryFn: () => getItems(api.GET('/api/v1/me/chat-threads')),
});

export const inboxCountsQuery = queryOptions({
  queryKey: [...THREADS_KEY, 'inboxCounts'],
  queryFn: () => getData(api.GET('/api/v1/support-threads/counts')),
});

export function getPropertyThreadsQuery(propertyId: string, search = '') {
  const options = getPagedQueryOptions([...TEAM_THREADS_KEY, propertyId, search], (cursor) =>
    getData(
      api.GET('/api/v1/properties/{propertyId}/chat-threads', {
        params: { path: { propertyId }, query: { cursor, search } },
      }),
    ),
  );
  return { ...options, meta: { isMemoryOnly: search !== '' } };
}

export function getSupportThreadsQuery(view: InboxView, search = '') {
  const options = getPagedQueryOptions([...TEAM_THREADS_KEY, view, search], (cursor) =>
    getData(api.GET('/api/v1/support-threads', { params: { query: { view, cursor, search } } })),
  );
  return { ...options, meta: { isMemoryOnly: search !== '' } };
}

function findListedThread(threadId: string): ChatThread | undefined {
  const teamThreads = queryClient
    .getQueriesData<PagedData<ChatThread>>({ queryKey: TEAM_THREADS_KEY })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  const ownThreads = queryClient.getQueryData(ownThreadsQuery.queryKey) ?? [];
  return [...ownThreads, ...teamThreads].find(({ id }) => id === threadId);
}

/** It starts from a list's copy, so that a thread opens at once, and offline. */
export function getThreadQuery(threadId: string) {
  return queryOptions({
    queryKey: [...THREADS_KEY, 'detail', threadId],
    queryFn: () =>
      getData(api.GET('/api/v1/chat-threads/{threadId}', { params: { path: { threadId } } })),
    initialData: () => findListedThread(threadId),
    refetchOnMount: 'always',
  });
}

/** Order, waiting time and unread counts are the server's rules, so events only trigger this. */
export function refetchThreads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

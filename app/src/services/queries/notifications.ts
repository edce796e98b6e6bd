import { queryOptions } from '@tanstack/react-query';

import { api, getData } from '../api/client';
import { getPagedQueryOptions } from '../api/pagination';

export const NOTIFICATIONS_KEY = ['notifications'];

export const notificationListQuery = getPagedQueryOptions(
  [...NOTIFICATIONS_KEY, 'list'],
  (cursor) => getData(api.GET('/api/v1/notifications', { params: { query: { cursor } } })),
);

export const unreadCountQuery = queryOptions({
  queryKey: [...NOTIFICATIONS_KEY, 'unreadCount'],
  queryFn: () => getData(api.GET('/api/v1/notifications/unread-count')),
});

import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { queryClient } from '@/services/cache/query-client';
import {
  notificationListQuery,
  NOTIFICATIONS_KEY,
  unreadCountQuery,
} from '@/services/queries/notifications';

function refetchNotifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

export function useNotifications() {
  return useInfiniteQuery(notificationListQuery);
}

export function useUnreadNotificationCount(): number {
  return useQuery(unreadCountQuery).data?.unreadCount ?? 0;
}

export function useMarkNotificationRead() {
  return useMutation({
    mutationFn: (notificationId: string) =>
      api.POST('/api/v1/notifications/{notificationId}/read', {
        params: { path: { notificationId } },
      }),
    onSuccess: refetchNotifications,
  });
}

/** Takes the newest listed `createdAt`, so that a notification that is not yet shown stays unread. */
export function useMarkAllNotificationsRead() {
  return useMutation({
    mutationFn: (createdUntil: string) =>
      api.POST('/api/v1/notifications/read', { body: { createdUntil } }),
    onSuccess: refetchNotifications,
  });
}

import { useTranslation } from 'react-i18next';

import { NotificationCard } from '@/components/notifications/NotificationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { showErrorToast } from '@/components/ui/Toast';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/notifications/useNotifications';
import type { Schema } from '@/services/api/types';
import { setIntent } from '@/stores/intent.store';

function openNotification({ id, kind, data }: Schema<'NotificationReply'>): void {
  setIntent({ type: 'notification', data: { ...data, kind, notificationId: id } });
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const newest = query.data?.[0];

  const markAllButton = newest && unreadCount > 0 && (
    <IconButton
      icon="done-all"
      label={t('markAllRead')}
      color="$accent"
      disabled={markAllRead.isPending}
      onPress={() =>
        markAllRead.mutate(newest.createdAt, {
          onError: showErrorToast,
        })
      }
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
          trailing={markAllButton}
        />
      }
    >
      <QueryState query={query}>
        {(notifications) => (
          <ListBody
            data={notifications}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <NotificationCard notification={item} onPress={openNotification} />
            )}
            ListEmptyComponent={
              <EmptyState
                artwork="scene-lake-temple"
                icon="notifications"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            }
            pagination={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

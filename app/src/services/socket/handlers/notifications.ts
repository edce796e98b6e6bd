import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { reportError } from '@/services/crash-reports';
import { NOTIFICATIONS_KEY } from '@/services/queries/notifications';
import { getRuntime } from '@/services/runtime';

import { emitSignal } from '../client';
import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'notification:push': Schema<'PushMessage'>;
  }
  interface ClientEvents {
    'notification:ack': { payload: Schema<'NotificationAckInput'>; reply: null };
  }
}

// The server repeats a push until its acknowledgement arrives.
const shownIds = new Set<string>();

function showPush({ title, body, data }: Schema<'PushMessage'>): void {
  const id = data.notificationId;
  if (id === undefined) return;
  emitSignal('notification:ack', { id });
  if (shownIds.has(id)) return;

  shownIds.add(id);
  getRuntime().device.notifications.showNotification({ id, title, body, data }).catch(reportError);
  void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

export const notificationHandlers: SocketHandlers = { 'notification:push': showPush };

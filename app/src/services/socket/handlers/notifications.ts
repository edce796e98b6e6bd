import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { reportError } from '@/services/crash-reports';
import { COMPLIANCE_KEY, CONSULTATIONS_KEY } from '@/services/queries/compliance';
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

// These have no socket event of their own, so their push is what refreshes an open screen.
const STALE_KEY_BY_KIND: Record<string, string[]> = {
  consultation_updated: CONSULTATIONS_KEY,
  report_created: COMPLIANCE_KEY,
};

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
  const staleKey = STALE_KEY_BY_KIND[data.kind ?? ''];
  if (staleKey) void queryClient.invalidateQueries({ queryKey: staleKey });
}

export const notificationHandlers: SocketHandlers = { 'notification:push': showPush };

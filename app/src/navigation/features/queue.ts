import { useNewRequestCount } from '@/hooks/queue/useQueue';
import { ManualRequestScreen } from '@/screens/queue/ManualRequestScreen';
import { QueueScreen } from '@/screens/queue/QueueScreen';
import { RequestWorkScreen } from '@/screens/queue/RequestWorkScreen';
import { SoldOutScreen } from '@/screens/queue/SoldOutScreen';

import type { FeatureRoutes, NotificationResolver } from '../types';

declare module '../types' {
  interface RouteParams {
    RequestWork: { requestId: string };
    /** `stayId` and `note` prefill a new request; `unsentClientId` edits one in the outbox. */
    ManualRequest: { stayId?: string; note?: string; unsentClientId?: string } | undefined;
    SoldOut: undefined;
  }
}

const resolveRequestWork: NotificationResolver = (getValue) => ({
  name: 'RequestWork',
  params: { requestId: getValue('requestId') },
  workspace: { type: 'property', propertyId: getValue('propertyId') },
});

export const queueRoutes: FeatureRoutes = {
  screens: {
    RequestWork: RequestWorkScreen,
    ManualRequest: ManualRequestScreen,
    SoldOut: SoldOutScreen,
  },
  tabs: { Queue: { component: QueueScreen, useBadgeCount: useNewRequestCount } },
  notifications: {
    request_created: resolveRequestWork,
    request_assigned: resolveRequestWork,
    request_overdue: resolveRequestWork,
    request_running_late: resolveRequestWork,
  },
};

import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { STAYS_KEY } from '@/services/queries/stays';

import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'stay:updated': Schema<'StayChangedEvent'>;
  }
}

export const stayHandlers: SocketHandlers = {
  'stay:updated': () => void queryClient.invalidateQueries({ queryKey: STAYS_KEY }),
};

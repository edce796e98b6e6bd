import { useSyncExternalStore } from 'react';

import { getTickTime, subscribeToTicks } from '@/services/clock';

/** The server's time in epoch milliseconds. The component renders again every 10 seconds. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToTicks, getTickTime);
}

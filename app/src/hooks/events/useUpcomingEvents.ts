import { useNow } from '@/hooks/useNow';
import { hasEnded } from '@/utils/events';

import { useEvents } from './useEvents';

/** Leaves out what has ended since the list was cached. */
export function useUpcomingEvents() {
  const query = useEvents();
  const now = useNow();
  const events = (query.data ?? []).filter((event) => !hasEnded(event, now));
  return {
    query,
    datedEvents: events.filter((event) => event.recurrence !== 'daily'),
    dailyEvents: events.filter((event) => event.recurrence === 'daily'),
  };
}

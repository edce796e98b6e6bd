import { useEffect, useEffectEvent } from 'react';

import { addSocketHandlers } from '@/services/socket/client';
import type { ServerEvents } from '@/services/socket/events';

/** Listens while the component is mounted. Cache updates belong in `services/socket/handlers`. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => addSocketHandlers({ [event]: (payload: ServerEvents[Event]) => handleEvent(payload) }),
    [event],
  );
}

import { useShallow } from 'zustand/react/shallow';

import type { OutboxCommand, OutboxEntry } from '@/services/outbox/types';
import { useDeliveredIdsStore, useOutboxStore } from '@/stores/outbox.store';

import { useUserId } from './account/useProfile';

/** The user's unsent entries, oldest first: those of `command`, or all of them without it. */
export function useOutboxEntries<Payload>(
  command?: OutboxCommand<Payload>,
): OutboxEntry<Payload>[] {
  const userId = useUserId();
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter(
        (entry) => entry.userId === userId && (!command || entry.kind === command.kind),
      ),
    ),
  ) as OutboxEntry<Payload>[];
}

/** The id that the server gave to the entry `clientId`, or null until it is delivered. */
export function useDeliveredId(clientId: string | undefined): string | null {
  return useDeliveredIdsStore((ids) => (clientId ? ids[clientId] : null) ?? null);
}

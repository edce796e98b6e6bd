import { useQuery } from '@tanstack/react-query';

import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { api, getData } from '@/services/api/client';
import { fetchAllPages } from '@/services/api/pagination';
import {
  createManualRequestCommand,
  type ManualOrder,
  type Recipient,
} from '@/services/outbox/commands/create-manual-request';
import type { OutboxEntry } from '@/services/outbox/types';
import { STAYS_KEY } from '@/services/queries/stays';

async function fetchRecipients(propertyId: string): Promise<Recipient[]> {
  const stays = await fetchAllPages((cursor) =>
    getData(
      api.GET('/api/v1/properties/{propertyId}/stays', {
        params: { path: { propertyId }, query: { status: 'active', cursor } },
      }),
    ),
  );
  return stays
    .map(({ id, room, guestName }) => ({ stayId: id, room, guestName }))
    .sort((first, second) => first.room.localeCompare(second.room, 'en', { numeric: true }));
}

/** The property's active stays, by room. */
export function useRecipients(propertyId: string) {
  return useQuery({
    queryKey: [...STAYS_KEY, 'recipients', propertyId],
    queryFn: () => fetchRecipients(propertyId),
  });
}

/** Keeps the rooms and the catalogue cached, so that a request can be logged offline. */
export function usePreloadedOrderOptions(propertyId: string): void {
  useRecipients(propertyId);
  useCatalog(propertyId);
}

export function useUnsentManualOrders(propertyId: string): OutboxEntry<ManualOrder>[] {
  return useOutboxEntries(createManualRequestCommand).filter(
    ({ payload }) => payload.propertyId === propertyId,
  );
}

import { useMutation } from '@tanstack/react-query';

import { useGuestStays } from '@/hooks/stays/useGuestStays';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { withdrawOrder } from '@/services/orders';
import { createRequestCommand, type Order } from '@/services/outbox/commands/create-request';
import type { OutboxEntry } from '@/services/outbox/types';
import type { ServiceRequest } from '@/services/queries/service-requests';

export type UnsentOrder = OutboxEntry<Order>;

export function useUnsentOrder(clientId: string | null): UnsentOrder | undefined {
  return useOutboxEntries(createRequestCommand).find((entry) => entry.clientId === clientId);
}

/** An order whose reply was lost is already among `requests`, and is left out. */
export function useUnsentOrders(
  stayId: string,
  requests: readonly ServiceRequest[],
): UnsentOrder[] {
  return useOutboxEntries(createRequestCommand).filter(
    (entry) =>
      entry.payload.stayId === stayId &&
      !requests.some(({ clientId }) => clientId === entry.clientId),
  );
}

/** The unsent orders of stays that the guest was removed from, which no stay's list shows. */
export function useOrphanedOrders(): UnsentOrder[] {
  const { data: stays } = useGuestStays();
  return useOutboxEntries(createRequestCommand).filter(({ payload }) =>
    stays?.every(({ id }) => id !== payload.stayId),
  );
}

export function useWithdrawOrder(stayId: string) {
  return useMutation({ mutationFn: (clientId: string) => withdrawOrder(stayId, clientId) });
}

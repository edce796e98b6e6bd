import { findEntry } from '@/stores/outbox.store';

import { createRequestCommand, type Order } from './outbox/commands/create-request';
import { withdrawRequestCommand } from './outbox/commands/withdraw-request';
import { enqueueCommand, removeEntry } from './outbox/outbox';
import { transitionRequest } from './queries/service-requests';
import { getRuntime } from './runtime';

/** Puts the order in the outbox and returns its client id. */
export function sendOrder(order: Order, photoFileName?: string | null): string {
  const clientId = enqueueCommand(createRequestCommand, order, { photoFileName });
  getRuntime().device.haptics.triggerHaptic('success');
  return clientId;
}

/** Takes an order back, whether it is waiting, in flight or already on the server. */
export async function withdrawOrder(stayId: string, clientId: string): Promise<void> {
  const wasRefused = findEntry(clientId)?.status === 'refused';
  const requestId = await removeEntry(clientId);
  if (requestId !== null) await transitionRequest(requestId, { status: 'cancelled' });
  else if (!wasRefused)
    enqueueCommand(withdrawRequestCommand, { stayId, requestClientId: clientId });
}

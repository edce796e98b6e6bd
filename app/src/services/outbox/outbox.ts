import { randomUUID } from 'expo-crypto';

import { addEntry, findEntry, updateEntry } from '@/stores/outbox.store';
import { getUserId } from '@/stores/session.store';

import { getServerTime } from '../clock';
import { deleteEntries, getDeliveredId } from './entries';
import { flushOutbox, sendPendingEntries, waitForAttempt } from './sender';
import type { OutboxCommand } from './types';

interface EnqueueOptions {
  /** A result of `photos.persistPhoto`. */
  photoFileName?: string | null;
  isUrgent?: boolean;
}

/** Stores the command durably, starts sending it, and returns its client id. */
export function enqueueCommand<Payload>(
  command: OutboxCommand<Payload>,
  payload: NoInfer<Payload>,
  { photoFileName = null, isUrgent = false }: EnqueueOptions = {},
): string {
  const userId = getUserId();
  if (userId === null) throw new Error(`enqueueCommand(${command.kind}) needs a signed-in user.`);

  const clientId = randomUUID();
  addEntry({
    clientId,
    userId,
    kind: command.kind,
    payload,
    createdAt: new Date(getServerTime()).toISOString(),
    queuedAtMs: Date.now(),
    isUrgent,
    photoFileName,
    photoId: null,
    status: 'pending',
    failureCount: 0,
    refusal: null,
  });
  sendPendingEntries();
  return clientId;
}

/** Sends a refused entry again, or confirms one that waited too long. `payload` replaces its own. */
export function retryEntry(clientId: string, payload = findEntry(clientId)?.payload): void {
  updateEntry(clientId, {
    payload,
    status: 'pending',
    queuedAtMs: Date.now(),
    failureCount: 0,
    refusal: null,
  });
  flushOutbox();
}

/**
 * Removes an unsent entry and returns null. An attempt in flight cannot be recalled: if it
 * succeeds, the result is the created entity's id, which the caller can cancel on the server.
 */
export async function removeEntry(clientId: string): Promise<string | null> {
  await waitForAttempt(clientId);
  deleteEntries((entry) => entry.clientId === clientId);
  sendPendingEntries();
  return getDeliveredId(clientId);
}

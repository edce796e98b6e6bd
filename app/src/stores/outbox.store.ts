import { create } from 'zustand';

import type { OutboxEntry } from '@/services/outbox/types';

import { createPersistedStore } from './persisted-store';
import { getUserId } from './session.store';

/** Its scope is the device, because an expired session keeps its entries for the same user. */
export const useOutboxStore = createPersistedStore<{ entries: OutboxEntry[] }>({
  name: 'outbox',
  scope: 'device',
  version: 1,
  initialState: { entries: [] },
});

/** The server's entity id by client id, for the entries that were delivered since the app started. */
export const useDeliveredIdsStore = create<Partial<Record<string, string>>>(() => ({}));

export function getOwnEntries(): OutboxEntry[] {
  const userId = getUserId();
  return useOutboxStore.getState().entries.filter((entry) => entry.userId === userId);
}

export function findEntry(clientId: string): OutboxEntry | undefined {
  return getOwnEntries().find((entry) => entry.clientId === clientId);
}

export function addEntry(entry: OutboxEntry): void {
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

export function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.clientId === clientId ? { ...entry, ...changes } : entry,
    ),
  }));
}

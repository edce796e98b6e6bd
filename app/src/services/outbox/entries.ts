import { useDeliveredIdsStore, useOutboxStore } from '@/stores/outbox.store';

import { getRuntime } from '../runtime';
import type { OutboxEntry } from './types';

export function deleteEntries(isMatch: (entry: OutboxEntry) => boolean): void {
  const { entries } = useOutboxStore.getState();
  if (!entries.some(isMatch)) return;
  useOutboxStore.setState({ entries: entries.filter((entry) => !isMatch(entry)) });
}

/** Also call it when the entity arrives by a socket event, since the direct reply can be lost. */
export function markDelivered(clientId: string, entityId: string): void {
  useDeliveredIdsStore.setState({ [clientId]: entityId });
  deleteEntries((entry) => entry.clientId === clientId);
}

export function getDeliveredId(clientId: string): string | null {
  return useDeliveredIdsStore.getState()[clientId] ?? null;
}

export function getEntryPhotoUri({ photoFileName }: OutboxEntry): string | null {
  return photoFileName && getRuntime().device.photos.getPersistedPhotoUri(photoFileName);
}

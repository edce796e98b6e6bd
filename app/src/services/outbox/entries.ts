import { useDeliveredIdsStore, useOutboxStore } from '@/stores/outbox.store';

import { getRuntime } from '../runtime';
import type { OutboxEntry } from './types';

/** Deletes the matching entries with their photo files. */
export function deleteEntries(isMatch: (entry: OutboxEntry) => boolean): void {
  const { entries } = useOutboxStore.getState();
  const matches = entries.filter(isMatch);
  if (matches.length === 0) return;

  useOutboxStore.setState({ entries: entries.filter((entry) => !isMatch(entry)) });
  for (const { photoFileName } of matches) {
    if (photoFileName) getRuntime().device.photos.deletePersistedPhoto(photoFileName);
  }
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

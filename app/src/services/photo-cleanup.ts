import { useCartStore } from '@/stores/cart.store';
import { useChatDraftsStore } from '@/stores/chat-drafts.store';
import { useOutboxStore } from '@/stores/outbox.store';

import { reportError } from './crash-reports';
import { getRuntime } from './runtime';

function listUsedFileNames(): string[] {
  return [
    ...useOutboxStore.getState().entries,
    ...Object.values(useChatDraftsStore.getState().drafts),
    ...Object.values(useCartStore.getState().carts),
  ].flatMap(({ photoFileName }) => photoFileName ?? []);
}

/** It must not throw: zustand would then skip storing the change that freed the photo. */
function deletePhoto(fileName: string): void {
  try {
    getRuntime().device.photos.deletePersistedPhoto(fileName);
  } catch (error) {
    reportError(error);
  }
}

/**
 * Deletes each persisted photo once no outbox entry, draft or cart refers to it. To move a photo
 * between those stores, add the new reference before removing the old one.
 */
export function startPhotoCleanup(): () => void {
  // The directory is read only here: later it can hold a copy that is about to be referenced.
  let knownFileNames = getRuntime().device.photos.listPersistedPhotos();

  function deleteUnusedPhotos(): void {
    const usedFileNames = listUsedFileNames();
    for (const fileName of new Set(knownFileNames)) {
      if (!usedFileNames.includes(fileName)) deletePhoto(fileName);
    }
    knownFileNames = usedFileNames;
  }

  deleteUnusedPhotos();
  const unsubscribers = [useOutboxStore, useChatDraftsStore, useCartStore].map((store) =>
    store.subscribe(deleteUnusedPhotos),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

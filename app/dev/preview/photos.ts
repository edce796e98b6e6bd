import { pickPhoto } from '@/services/device/photo-picker';
import type { PhotosAdapter } from '@/services/device/types';

import { createTabStorage } from './storage';

const dataUrls = createTabStorage('photo');

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The picker is the phone's own; only the document directory is replaced. */
export const fakePhotos: PhotosAdapter = {
  pickPhoto,
  async persistPhoto(uri) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    dataUrls.setItem(fileName, await readDataUrl(await fetchBlob(uri)));
    return fileName;
  },
  listPersistedPhotos: dataUrls.getAllKeys,
  getPersistedPhotoUri: (fileName) => dataUrls.getItem(fileName) ?? 'data:,',
  deletePersistedPhoto: dataUrls.removeItem,
  createUploadPart: async (uri) =>
    new File([await fetchBlob(uri)], 'photo.jpg', { type: 'image/jpeg' }),
};

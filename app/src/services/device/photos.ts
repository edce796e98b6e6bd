import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { pickPhoto } from './photo-picker';
import type { PhotosAdapter } from './types';

const FILE_NAME_PREFIX = 'photo-';

function getPersistedFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const photos: PhotosAdapter = {
  pickPhoto,
  async persistPhoto(uri) {
    const fileName = `${FILE_NAME_PREFIX}${randomUUID()}.jpg`;
    await new File(uri).copy(getPersistedFile(fileName));
    return fileName;
  },
  listPersistedPhotos: () =>
    Paths.document
      .list()
      .map(({ name }) => name)
      .filter((name) => name.startsWith(FILE_NAME_PREFIX)),
  getPersistedPhotoUri: (fileName) => getPersistedFile(fileName).uri,
  deletePersistedPhoto(fileName) {
    const file = getPersistedFile(fileName);
    if (file.exists) file.delete();
  },
  // Expo's fetch reads a part through `bytes()` and refuses React Native's `{ uri }` parts.
  async createUploadPart(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`No photo exists at uri ${uri}.`);
    return file;
  },
};

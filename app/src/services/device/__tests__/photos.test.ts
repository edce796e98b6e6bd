import { File, Paths } from 'expo-file-system';

import { photos } from '../photos';

jest.mock('../photo-picker', () => ({}));

function createCachedPhoto() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write('jpeg bytes');
  return file;
}

it('keeps a persisted photo after the cache is cleared', async () => {
  const cachedPhoto = createCachedPhoto();
  const fileName = await photos.persistPhoto(cachedPhoto.uri);

  cachedPhoto.delete();

  const part = await photos.createUploadPart(photos.getPersistedPhotoUri(fileName));
  expect(await part.text()).toBe('jpeg bytes');
});

it('refuses to upload a deleted photo', async () => {
  const fileName = await photos.persistPhoto(createCachedPhoto().uri);

  photos.deletePersistedPhoto(fileName);

  await expect(photos.createUploadPart(photos.getPersistedPhotoUri(fileName))).rejects.toThrow(
    'No photo exists',
  );
});

it('ignores the deletion of a missing photo', () => {
  expect(() => photos.deletePersistedPhoto('missing.jpg')).not.toThrow();
});

it('lists the persisted photos and no other document', async () => {
  new File(Paths.document, 'notes.txt').create();
  const fileName = await photos.persistPhoto(createCachedPhoto().uri);

  const fileNames = photos.listPersistedPhotos();

  expect(fileNames).toContain(fileName);
  expect(fileNames).not.toContain('notes.txt');
});

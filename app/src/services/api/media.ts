import type { ImageSource } from 'expo-image';

import { getToken } from '@/stores/session.store';

import { getRuntime } from '../runtime';
import { api, getData } from './client';
import { sendRequest } from './send-request';
import type { Schema } from './types';

// On a weak connection a photo would never finish within the timeout of an ordinary call.
const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads a local photo. Attach it to an entity by sending the reply's `id` as `photoId`. */
export async function uploadPhoto(uri: string): Promise<Schema<'PhotoReply'>> {
  const formData = new FormData();
  formData.append('file', await getRuntime().device.photos.createUploadPart(uri));
  return getData(
    api.POST('/api/v1/photos', {
      // The generated type calls a binary field a string.
      body: { file: uri },
      bodySerializer: () => formData,
      fetch: (request) => sendRequest(request, UPLOAD_TIMEOUT_MS),
    }),
  );
}

/** Returns the `photoId` for a `PhotoField` value, and uploads it unless it is `storedPhoto`. */
export async function resolvePhotoId(
  photoUrl: string | null,
  storedPhoto?: Schema<'PhotoReply'> | null,
): Promise<string | null> {
  if (photoUrl === null) return null;
  return photoUrl === storedPhoto?.url ? storedPhoto.id : (await uploadPhoto(photoUrl)).id;
}

/** An expo-image source. Only a server-relative `url` gets the bearer token. */
export function getImageSource(url: string): ImageSource {
  if (!url.startsWith('/')) return { uri: url };
  const token = getToken();
  return {
    uri: getRuntime().config.apiUrl + url,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
  };
}

import { getLanguage } from '@/i18n';
import { getToken } from '@/stores/session.store';

import type { VideoSource } from '../device/videos.types';
import { getRuntime } from '../runtime';
import { ApiError, createConnectionError } from './errors';
import type { Schema } from './types';

/** `path` is relative to the server. */
export function getVideoSource(path: string): VideoSource {
  return {
    uri: getRuntime().config.apiUrl + path,
    headers: { Authorization: `Bearer ${getToken()}`, 'Accept-Language': getLanguage() },
  };
}

/** The device streams the file, because `fetch` would hold all of it in memory. */
export async function uploadVideo(
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<Schema<'TrainingVideoReply'>> {
  const target = getVideoSource('/api/v1/training-videos');
  const { status, reply } = await getRuntime()
    .device.videos.uploadVideo(uri, target, onProgress)
    .then((response) => ({ status: response.status, reply: JSON.parse(response.body) }))
    .catch(() => Promise.reject(createConnectionError('offline')));
  if (status >= 400) throw new ApiError(status, reply);
  return reply;
}

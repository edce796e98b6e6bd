import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { VideoPlayerProps, VideosAdapter } from '@/services/device/videos.types';

/** A browser's video element cannot send the bearer token, so this one fetches the file first. */
function BrowserVideoPlayer({ source, accessibilityLabel, onEnd, onError }: VideoPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadVideo = useEffectEvent((uri: string) =>
    fetch(uri, { headers: source.headers })
      .then((response) => response.blob())
      .then((blob) => setObjectUrl(URL.createObjectURL(blob)), onError),
  );
  useEffect(() => void loadVideo(source.uri), [source.uri]);

  return (
    <video
      controls
      src={objectUrl}
      aria-label={accessibilityLabel}
      style={{ width: '100%', height: '100%' }}
      onEnded={onEnd}
      onError={onError}
    />
  );
}

export const browserVideos: VideosAdapter = {
  async pickVideo() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
    return asset?.file ? { uri: asset.uri, sizeBytes: asset.file.size } : null;
  },
  async uploadVideo(uri, target) {
    const body = new FormData();
    body.append('file', await (await fetch(uri)).blob());
    const response = await fetch(target.uri, { method: 'POST', headers: target.headers, body });
    return { status: response.status, body: await response.text() };
  },
  VideoPlayer: BrowserVideoPlayer,
};

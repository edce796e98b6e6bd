import { useEventListener } from 'expo';
import { File, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps, VideosAdapter } from './videos.types';

function VideoPlayer({ source, accessibilityLabel, onEnd, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(source);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView player={player} aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />
  );
}

export const videos: VideosAdapter = {
  async pickVideo() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
    return asset ? { uri: asset.uri, sizeBytes: new File(asset.uri).size } : null;
  },
  uploadVideo: (uri, target, onProgress) =>
    new File(uri).upload(target.uri, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: target.headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  VideoPlayer,
};

import type { ComponentType } from 'react';

export interface LocalVideo {
  uri: string;
  sizeBytes: number;
}

export interface VideoSource {
  uri: string;
  headers: Record<string, string>;
}

export interface VideoPlayerProps {
  source: VideoSource;
  accessibilityLabel: string;
  onEnd: () => void;
  onError: () => void;
}

export interface VideosAdapter {
  /** Returns null when the user cancels. */
  pickVideo(): Promise<LocalVideo | null>;
  /** Posts the file as the multipart field `file`. It rejects only when no reply arrives. */
  uploadVideo(
    uri: string,
    target: VideoSource,
    onProgress: (fraction: number) => void,
  ): Promise<{ status: number; body: string }>;
  /** Fills its parent, and shows the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

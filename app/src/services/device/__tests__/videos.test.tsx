import { render } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { videos } from '../videos';

const mockUpload = jest.fn();
const mockListeners: Record<string, (event?: object) => void> = {};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 2048, upload: mockUpload })),
  UploadType: { MULTIPART: 1 },
}));
jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: () => ({
    addListener(name: string, listener: () => void) {
      mockListeners[name] = listener;
      return { remove() {} };
    },
  }),
}));

const SOURCE = { uri: 'https://example.com/video', headers: { Authorization: 'Bearer token' } };

function renderPlayer() {
  const handlers = { onEnd: jest.fn(), onError: jest.fn() };
  render(<videos.VideoPlayer source={SOURCE} accessibilityLabel="Lesson" {...handlers} />);
  return handlers;
}

it('returns the picked video with its size', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: 'file:///a.mp4' }] });

  expect(await videos.pickVideo()).toEqual({ uri: 'file:///a.mp4', sizeBytes: 2048 });
});

it('returns null when the picker is cancelled', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: null });

  expect(await videos.pickVideo()).toBeNull();
});

it('reports upload progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockUpload.mockImplementation((_url, options) =>
    options.onProgress({ bytesSent: 1, totalBytes: 4 }),
  );

  await videos.uploadVideo('file:///a.mp4', SOURCE, onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('reports the end of playback', () => {
  const { onEnd } = renderPlayer();

  mockListeners.playToEnd?.();

  expect(onEnd).toHaveBeenCalled();
});

it('reports a playback error', () => {
  const { onError } = renderPlayer();

  mockListeners.statusChange?.({ status: 'error' });

  expect(onError).toHaveBeenCalled();
});

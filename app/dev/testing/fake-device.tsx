import { View } from 'react-native';

import type {
  DeviceAdapters,
  KeyValueStorage,
  NotificationData,
  PermissionAdapter,
  PhotosAdapter,
  SecureStorage,
} from '@/services/device/types';

import { FakeMapView } from './FakeMapView';

export const FAKE_PHOTO = { uri: 'file:///cache/photo.jpg', width: 1600, height: 1200 };
const FAKE_POSITION = { lat: -8.5069, lng: 115.2625 };

function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function createFakeSecureStorage(): SecureStorage {
  const storage = createFakeKeyValueStorage();
  return {
    getItem: async (key) => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async (key) => storage.removeItem(key),
  };
}

function createFakePhotos(): PhotosAdapter {
  const fileNames = new Set<string>();
  let persistedCount = 0;
  return {
    pickPhoto: jest.fn(async () => ({ status: 'picked' as const, photo: FAKE_PHOTO })),
    persistPhoto: jest.fn(async () => {
      const fileName = `photo-${++persistedCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    }),
    listPersistedPhotos: () => [...fileNames],
    getPersistedPhotoUri: (fileName) => `file:///documents/${fileName}`,
    deletePersistedPhoto: jest.fn((fileName) => void fileNames.delete(fileName)),
    createUploadPart: jest.fn(async () => new Blob(['jpeg'], { type: 'image/jpeg' })),
  };
}

function createGrantedPermission(): PermissionAdapter {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
  };
}

export interface FakeDevice extends DeviceAdapters {
  tapNotification(data: NotificationData): void;
}

/**
 * Device adapters for Jest. Every permission is granted and every method is a `jest.fn`, so a test
 * changes a result with `jest.mocked(device.location.getPosition).mockResolvedValue(null)`.
 * Drive the components with `fireEvent(getByTestId('qr-scanner'), 'scan', text)` and
 * `fireEvent(getByTestId('date-time-picker'), 'change', date)`.
 */
export function createFakeDevice(overrides: Partial<DeviceAdapters> = {}): FakeDevice {
  const tapListeners = new Set<(data: NotificationData) => void>();
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    notifications: {
      ...createGrantedPermission(),
      showNotification: jest.fn(async () => {}),
      addTapListener: (listener) => {
        tapListeners.add(listener);
        return () => void tapListeners.delete(listener);
      },
      consumeColdStartTap: jest.fn(() => null),
      clearNotifications: jest.fn(async () => {}),
    },
    photos: createFakePhotos(),
    videos: {
      pickVideo: jest.fn(async () => ({ uri: 'file:///cache/video.mp4', sizeBytes: 1024 })),
      uploadVideo: jest.fn(async () => ({ status: 201, body: '{"id":"video-1"}' })),
      VideoPlayer: () => <View testID="video-player" />,
    },
    qrScanner: {
      ...createGrantedPermission(),
      ScannerView: () => <View testID="qr-scanner" />,
    },
    DateTimePicker: () => <View testID="date-time-picker" />,
    location: { ...createGrantedPermission(), getPosition: jest.fn(async () => FAKE_POSITION) },
    MapView: FakeMapView,
    WebView: ({ url }) => <View testID="web-view" accessibilityValue={{ text: url }} />,
    haptics: { triggerHaptic: jest.fn() },
    alertSound: { playSound: jest.fn(async () => {}) },
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    links: {
      openUrl: jest.fn(async () => true),
      callPhoneNumber: jest.fn(async () => true),
      openDirections: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    tapNotification: (data) => tapListeners.forEach((listener) => listener(data)),
    ...overrides,
  };
}

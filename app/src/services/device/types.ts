import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MapViewProps } from '../map/types';
import type { VideosAdapter } from './videos.types';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Synchronous storage. The method names match what zustand and TanStack Query persist to. */
export interface KeyValueStorage {
  /** Throws if the stored values cannot be read now. A later call tries again. */
  open?(): void;
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}

/** The keychain or keystore. A key holds only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  /** Showing the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface NotificationsAdapter extends PermissionAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Returns the function that removes `listener`. */
  addTapListener(listener: (data: NotificationData) => void): () => void;
  /** Returns the data of the tap that started the app, once; later calls return null. */
  consumeColdStartTap(): NotificationData | null;
  clearNotifications(): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PickPhotoResult =
  { status: 'picked'; photo: LocalPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotosAdapter {
  /** Returns an upright, downsized JPEG in a cache that the system may clear. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /**
   * Copies the photo to the document directory and returns its file name. Store the name, not a
   * URI: iOS moves that directory when the app is updated.
   */
  persistPhoto(uri: string): Promise<string>;
  listPersistedPhotos(): string[];
  getPersistedPhotoUri(fileName: string): string;
  deletePersistedPhoto(fileName: string): void;
  /** Returns the value for `formData.append('file', part)`. */
  createUploadPart(uri: string): Promise<Blob>;
}

export interface QrScannerProps {
  /** Called once for each distinct code in view. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScannerAdapter extends PermissionAdapter {
  /** The camera preview. Mount it only after permission is granted. */
  ScannerView: ComponentType<QrScannerProps>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  /** An instant. The picker shows and edits it in WITA, whatever the phone's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. Android's dialog ignores it and follows the system language. */
  locale?: string;
  colorScheme?: 'light' | 'dark';
  accentColor?: string;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when Android's dialog closes, with or without a change. The caller unmounts it. */
  onClose: () => void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Returns null when location is switched off or no fix arrives within `timeoutMs`. */
  getPosition(timeoutMs?: number): Promise<Coordinates | null>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsAdapter {
  triggerHaptic(kind: HapticKind): void;
}

export interface AlertSoundAdapter {
  playSound(): Promise<void>;
}

export interface KeepAwakeAdapter {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

/** Each `boolean` result is false when the phone has no app for the action. */
export interface LinksAdapter {
  openUrl(url: string): Promise<boolean>;
  callPhoneNumber(phoneNumber: string): Promise<boolean>;
  /** `destination` is a point, or a name and street address for the maps app to look up. */
  openDirections(destination: Coordinates | string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface WebViewProps {
  /** The view navigates only within the origin of this URL. */
  url: string;
  accessibilityLabel: string;
  /** Called after each page, the first and those that a link or a form leads to. */
  onLoad: () => void;
  onError: () => void;
}

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export interface DeviceAdapters {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  notifications: NotificationsAdapter;
  photos: PhotosAdapter;
  videos: VideosAdapter;
  qrScanner: QrScannerAdapter;
  /** Mount it while the field is open: a dialog on Android, an inline picker on iOS. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  location: LocationAdapter;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
  haptics: HapticsAdapter;
  alertSound: AlertSoundAdapter;
  keepAwake: KeepAwakeAdapter;
  links: LinksAdapter;
}

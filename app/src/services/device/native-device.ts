import { createAlertSound } from './alert-sound';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { createKeyValueStorage } from './key-value-storage';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { qrScanner } from './qr-scanner';
import { secureStorage } from './secure-storage';
import type { DeviceAdapters } from './types';
import { videos } from './videos';
import { WebView } from './WebView';

export function createNativeDevice(): DeviceAdapters {
  return {
    keyValueStorage: createKeyValueStorage(),
    secureStorage,
    notifications: createNotifications(),
    photos,
    videos,
    qrScanner,
    DateTimePicker,
    location,
    MapView,
    WebView,
    haptics,
    alertSound: createAlertSound(),
    keepAwake,
    links,
  };
}

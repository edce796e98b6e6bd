import { createAlertSound } from './alertSound';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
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

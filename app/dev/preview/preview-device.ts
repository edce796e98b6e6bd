import { createAlertSound } from '@/services/device/alert-sound';
import { haptics } from '@/services/device/haptics';
import { keepAwake } from '@/services/device/keep-awake';
import { encodeDestination, links } from '@/services/device/links';
import { location } from '@/services/device/location';
import type { DeviceAdapters } from '@/services/device/types';

import { BrowserMapView } from './BrowserMapView';
import { BrowserWebView } from './BrowserWebView';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeScannerView } from './FakeScannerView';
import { createFakeNotifications } from './notifications';
import { grantedPermission } from './permissions';
import { fakePhotos } from './photos';
import { fakeKeyValueStorage, fakeSecureStorage } from './storage';
import { browserVideos } from './videos';

/** Replaces only what a browser lacks. The other adapters are the phone's own. */
export function createPreviewDevice(): DeviceAdapters {
  const alertSound = createAlertSound();
  return {
    keyValueStorage: fakeKeyValueStorage,
    secureStorage: fakeSecureStorage,
    notifications: createFakeNotifications(),
    photos: fakePhotos,
    videos: browserVideos,
    qrScanner: { ...grantedPermission, ScannerView: FakeScannerView },
    DateTimePicker: FakeDateTimePicker,
    location,
    MapView: BrowserMapView,
    WebView: BrowserWebView,
    haptics,
    alertSound: {
      // A browser refuses to play audio before the first click.
      async playSound() {
        if (navigator.userActivation.hasBeenActive) await alertSound.playSound();
      },
    },
    keepAwake,
    links: {
      ...links,
      openDirections: (destination) =>
        links.openUrl(
          `https://www.openstreetmap.org/search?query=${encodeDestination(destination)}`,
        ),
      openAppSettings: async () => console.info('A phone opens its settings for Tamiu here.'),
      shareText: links.copyText,
    },
  };
}

import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#157575';
const CAMERA_TEXT =
  'Tamiu uses the camera to scan stay and invitation codes and to take photos that you send.';
const PHOTOS_TEXT =
  'Tamiu uploads only the photos and videos that you choose, such as for a chat or a repair request.';
const LOCATION_TEXT =
  'Tamiu uses your location to show places near you and, when you ask, to share it with support.';

const config: ExpoConfig = {
  name: 'Tamiu',
  slug: 'tamiu',
  scheme: 'tamiu',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { id: './assets/locales/id.json' },
  ios: {
    bundleIdentifier: 'id.tamiu.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: 'id.tamiu.app',
    // The cache and the outbox hold a guest's personal data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: before Android 10, expo-image-picker's camera requires it.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-video',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_TEXT, photosPermission: PHOTOS_TEXT, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'id'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#f2f8f8',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#111818' },
      },
    ],
  ],
};

export default config;

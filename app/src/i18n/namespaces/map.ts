import { defineNamespace } from '../define-namespace';

export const map = defineNamespace({
  en: {
    credit: '© GSHHG, GeoNames',
    pin: 'Map pin: {{name}}',
    cluster_one: '{{count}} place. Zoom in',
    cluster_other: '{{count}} places. Zoom in',
    pickOnMap: 'Pick on map',
    pickerHint: 'Drag or tap the map to move the pin',
    usePoint: 'Use this point',
    coordinatesHint: 'Paste from a maps app, like -8.5069, 115.2625',
    invalidCoordinates: 'Enter latitude and longitude, like -8.5069, 115.2625',
    outsideBali: 'This point is outside Bali',
    directions: 'Directions',
    noMapsApp: 'No maps app was found, so the coordinates were copied.',
    addressCopied: 'No maps app was found, so the address was copied.',
  },
  id: {
    credit: '© GSHHG, GeoNames',
    pin: 'Pin peta: {{name}}',
    cluster_one: '{{count}} tempat. Perbesar',
    cluster_other: '{{count}} tempat. Perbesar',
    pickOnMap: 'Pilih di peta',
    pickerHint: 'Geser atau ketuk peta untuk memindahkan pin',
    usePoint: 'Gunakan titik ini',
    coordinatesHint: 'Tempel dari aplikasi peta, misalnya -8.5069, 115.2625',
    invalidCoordinates: 'Masukkan lintang dan bujur, misalnya -8.5069, 115.2625',
    outsideBali: 'Titik ini di luar Bali',
    directions: 'Rute',
    noMapsApp: 'Aplikasi peta tidak ditemukan, jadi koordinatnya disalin.',
    addressCopied: 'Aplikasi peta tidak ditemukan, jadi alamatnya disalin.',
  },
});

import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { LinksAdapter } from './types';

/** `openURL` rejects when no installed app handles `url`. */
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const links: LinksAdapter = {
  openUrl,
  callPhoneNumber: (phoneNumber) => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openDirections: ({ lat, lng }) =>
    openUrl(Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`),
  openAppSettings: () => Linking.openSettings(),
  shareText: async (text) => void (await Share.share({ message: text })),
  copyText: async (text) => void (await Clipboard.setStringAsync(text)),
};

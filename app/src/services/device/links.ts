import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { Coordinates, LinksAdapter } from './types';

/** `openURL` rejects when no installed app handles `url`. */
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

async function callPhoneNumber(phoneNumber: string): Promise<boolean> {
  const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
  if (await openUrl(url)) return true;
  // iOS also reports a failure when the user cancels its call prompt.
  return Platform.OS === 'ios' && Linking.canOpenURL(url).catch(() => false);
}

export function encodeDestination(destination: Coordinates | string): string {
  if (typeof destination === 'string') return encodeURIComponent(destination);
  return `${destination.lat},${destination.lng}`;
}

export const links: LinksAdapter = {
  openUrl,
  callPhoneNumber,
  openDirections(destination) {
    const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
    return openUrl(prefix + encodeDestination(destination));
  },
  openAppSettings: () => Linking.openSettings(),
  shareText: async (text) => void (await Share.share({ message: text })),
  copyText: async (text) => void (await Clipboard.setStringAsync(text)),
};

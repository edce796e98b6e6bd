import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import type { Coordinates } from '@/services/device/types';
import { formatCoordinates } from '@/utils/geography';

import { showToast } from './Toast';

/** Returns a function that hands a point or an address to the maps app, or else copies it. */
export function useDirections(): (destination: Coordinates | string) => Promise<void> {
  const { t } = useTranslation('map');
  const { links } = useDevice();
  return async (destination) => {
    if (await links.openDirections(destination)) return;
    const isAddress = typeof destination === 'string';
    await links.copyText(isAddress ? destination : formatCoordinates(destination));
    showToast({ type: 'info', message: t(isAddress ? 'addressCopied' : 'noMapsApp') });
  };
}

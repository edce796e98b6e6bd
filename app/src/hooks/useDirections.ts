import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import type { Coordinates } from '@/services/device/types';

import { useDevice } from './useDevice';

/** Returns a function that hands coordinates or a street address to the phone's maps app. */
export function useDirections(): (destination: Coordinates | string) => void {
  const { t } = useTranslation('emergency');
  const { links } = useDevice();
  return (destination) => {
    void links.openDirections(destination).then((hasOpened) => {
      if (!hasOpened) showToast({ type: 'error', message: t('noMapsApp') });
    });
  };
}

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useDevice } from '@/hooks/useDevice';
import type { Coordinates } from '@/services/device/types';
import { formatCoordinates } from '@/utils/geography';

/** For an action bar. It hands `destination` to the phone's maps app. */
export function DirectionsButton({ destination }: { destination: Coordinates }) {
  const { t } = useTranslation('map');
  const { links } = useDevice();

  async function openDirections() {
    if (await links.openDirections(destination)) return;
    await links.copyText(formatCoordinates(destination));
    showToast({ type: 'info', message: t('noMapsApp') });
  }

  return <Button label={t('directions')} icon="directions" flex={1} onPress={openDirections} />;
}

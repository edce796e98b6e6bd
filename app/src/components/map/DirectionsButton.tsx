import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDirections } from '@/components/ui/useDirections';
import type { Coordinates } from '@/services/device/types';

/** For an action bar. It hands `destination` to the phone's maps app. */
export function DirectionsButton({ destination }: { destination: Coordinates }) {
  const { t } = useTranslation('map');
  const openDirections = useDirections();
  return (
    <Button
      label={t('directions')}
      icon="directions"
      flex={1}
      onPress={() => openDirections(destination)}
    />
  );
}

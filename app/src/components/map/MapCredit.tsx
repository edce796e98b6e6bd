import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** The licences of the coastline and the towns require it beside every map. */
export function MapCredit() {
  const { t } = useTranslation('map');
  return (
    <Text variant="caption" color="$mapLabel">
      {t('credit')}
    </Text>
  );
}

import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** The licences of the coastline and the towns require it beside every map. */
export function MapCredit() {
  const { t } = useTranslation('map');
  return (
    <YStack paddingHorizontal="$inline" borderRadius="$pill" backgroundColor="$background">
      <Text variant="caption" color="$textSecondary">
        {t('credit')}
      </Text>
    </YStack>
  );
}

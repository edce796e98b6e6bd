import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { Partner } from '@/hooks/partners/usePartners';
import { getPropertyArtwork } from '@/utils/stays';

export function PartnerCard({ partner, onPress }: { partner: Partner; onPress: () => void }) {
  const { t } = useTranslation('partners');
  return (
    <Card padding="$md" flexDirection="row" alignItems="center" onPress={onPress}>
      <Thumbnail artwork={getPropertyArtwork(partner.type)} size="md" isDimmed={!partner.active} />
      <YStack flex={1} gap="$xxs">
        <Text variant="heading">{partner.name}</Text>
        <Text variant="label" color="$textSecondary">
          {`${t(`types.${partner.type}`)} · ${partner.area}`}
        </Text>
        <XStack gap="$xs" flexWrap="wrap">
          {!partner.active && <Badge label={t('deactivated')} icon="block" />}
          {partner.active && !partner.hasManager && (
            <Badge label={t('noManager')} icon="person-add" tone="warning" />
          )}
        </XStack>
      </YStack>
      <Icon name="chevron-right" color="$textSecondary" />
    </Card>
  );
}

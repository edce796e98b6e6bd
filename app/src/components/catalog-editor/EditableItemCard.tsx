import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { localizeText } from '@/i18n';
import type { CatalogItem } from '@/services/queries/catalog';
import { formatPrice } from '@/utils/money';

export function EditableItemCard({ item, onPress }: { item: CatalogItem; onPress: () => void }) {
  const { t } = useTranslation(['catalogEditor', 'catalog']);
  const isOffered = item.available && !item.hidden;
  const details = [formatPrice(item.priceIdr), localizeText(item.section)];
  return (
    <Card padding="$md" flexDirection="row" alignItems="center" onPress={onPress}>
      <RequestThumbnail category={item.category} item={item} size="md" isDimmed={!isOffered} />
      <YStack flex={1} gap="$xxs">
        <Text variant="rowTitle">{localizeText(item.name)}</Text>
        <Text variant="label" color="$textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {(!isOffered || item.quickRequest) && (
          <XStack paddingTop="$xxs" gap="$xs" flexWrap="wrap">
            {item.quickRequest && <Badge tone="accent" icon="bolt" label={t('quickRequest')} />}
            {!item.available && <Badge tone="warning" icon="block" label={t('catalog:soldOut')} />}
            {item.hidden && <Badge icon="visibility-off" label={t('hidden')} />}
          </XStack>
        )}
      </YStack>
      <Icon name="chevron-right" color="$textSecondary" />
    </Card>
  );
}

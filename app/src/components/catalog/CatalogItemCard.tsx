import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/components/ui/useIsNarrowLayout';
import { MAX_QUANTITY } from '@/constants/service-requests';
import { localizeText } from '@/i18n';
import type { CatalogItem } from '@/services/queries/catalog';
import { formatDietaryTags } from '@/utils/catalog';
import { formatPrice } from '@/utils/money';

/** Below this window width, the price and the stepper need the room of the larger picture. */
const NARROW_WIDTH = 384;

interface CatalogItemCardProps {
  item: CatalogItem;
  quantity: number;
  /** Without it the card is read-only. */
  onQuantityChange?: (quantity: number) => void;
}

function QuantityControl({ item, quantity, onQuantityChange }: CatalogItemCardProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const isNarrow = useIsNarrowLayout();
  const name = localizeText(item.name);
  if (!item.available) return <Badge icon="block" label={t('soldOut')} />;
  if (!onQuantityChange) return null;
  if (quantity > 0)
    return <Stepper label={name} value={quantity} max={MAX_QUANTITY} onChange={onQuantityChange} />;
  const accessibleName = t('addItem', { name });
  const addItem = () => onQuantityChange(1);
  if (isNarrow)
    return <IconButton icon="add" variant="tonal" label={accessibleName} onPress={addItem} />;
  return (
    <Button
      label={t('common:actions.add')}
      aria-label={accessibleName}
      icon="add"
      variant="tonal"
      size="compact"
      onPress={addItem}
    />
  );
}

export function CatalogItemCard(props: CatalogItemCardProps) {
  const { item } = props;
  const pictureSize = useWindowDimensions().width < NARROW_WIDTH ? 'lg' : 'xl';
  const textColor = item.available ? '$text' : '$textSecondary';
  const description = localizeText(item.description);

  return (
    <Card padding="$md" flexDirection="row">
      <RequestThumbnail
        category={item.category}
        item={item}
        size={item.photo || item.artwork ? pictureSize : 'md'}
        isDimmed={!item.available}
      />
      <YStack flex={1} gap="$xs" justifyContent="space-between">
        <YStack gap="$xxs">
          <Text variant="rowTitle" color={textColor}>
            {localizeText(item.name)}
          </Text>
          {description ? (
            <Text variant="label" color="$textSecondary">
              {description}
            </Text>
          ) : null}
          {item.dietaryTags.length > 0 && (
            <Text variant="caption" color={item.available ? '$accent' : '$textSecondary'}>
              {formatDietaryTags(item.dietaryTags)}
            </Text>
          )}
        </YStack>
        <XStack
          minHeight="$controlCompact"
          columnGap="$xs"
          flexWrap="wrap"
          alignItems="center"
          alignContent="center"
          justifyContent="space-between"
        >
          <Text variant="rowTitle" color={textColor}>
            {formatPrice(item.priceIdr)}
          </Text>
          <QuantityControl {...props} />
        </XStack>
      </YStack>
    </Card>
  );
}

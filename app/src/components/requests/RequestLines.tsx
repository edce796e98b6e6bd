import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/money';
import { formatRequestLine, type RequestContent } from '@/utils/service-requests';

import { RequestThumbnail } from './RequestThumbnail';

export function RequestLines({ category, items }: Pick<RequestContent, 'category' | 'items'>) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <YStack gap="$sm">
      {items.map((line) => (
        <XStack key={line.itemId} gap="$md" alignItems="center">
          <RequestThumbnail category={category} item={line} />
          <Text variant="value" flex={1}>
            {formatRequestLine(line)}
          </Text>
          <Text variant="value" color="$textSecondary" flexShrink={0}>
            {line.priceIdr === 0 ? t('free') : formatNumber(line.qty * line.priceIdr)}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}

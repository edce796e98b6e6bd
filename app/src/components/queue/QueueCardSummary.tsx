import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/service-requests';
import { formatRequestSummary, type RequestContent } from '@/utils/service-requests';

interface QueueCardSummaryProps {
  room: string;
  guestName: string;
  content: RequestContent;
  isAlert?: boolean;
  trailing?: ReactNode;
}

export function QueueCardSummary(props: QueueCardSummaryProps) {
  const { room, guestName, content, isAlert, trailing } = props;
  const { t } = useTranslation();
  return (
    <XStack gap="$md" alignItems="center">
      <IconDisc icon={CATEGORY_ICONS[content.category]} tone={isAlert ? 'danger' : undefined} />
      <YStack flex={1} gap="$xxs">
        <XStack gap="$sm" alignItems="center">
          <XStack flex={1} columnGap="$sm" flexWrap="wrap" alignItems="baseline">
            <Text variant="heading" numberOfLines={1}>
              {t('room', { room })}
            </Text>
            <Text variant="label" color="$textSecondary" numberOfLines={1}>
              {guestName}
            </Text>
          </XStack>
          {trailing}
        </XStack>
        <Text variant="value" numberOfLines={2}>
          {formatRequestSummary(content)}
        </Text>
        {content.items.length > 0 && content.note !== '' && (
          <Text variant="label" color="$warning" numberOfLines={2}>
            {content.note}
          </Text>
        )}
      </YStack>
    </XStack>
  );
}

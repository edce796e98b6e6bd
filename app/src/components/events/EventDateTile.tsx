import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CalendarEvent } from '@/services/queries/events';
import { formatDate } from '@/utils/dates';

export function EventDateTile({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation('events');
  const isDaily = event.recurrence === 'daily';
  return (
    <YStack
      minWidth="$touchTarget"
      minHeight="$touchTarget"
      padding="$xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="$thumbnailSmall"
      backgroundColor="$accentTonal"
    >
      <Text variant="caption" color="$accent">
        {isDaily ? t('daily') : formatDate(event.startAt, 'MMM')}
      </Text>
      {isDaily ? (
        <Icon name="repeat" size="xl" />
      ) : (
        <Text variant="section" color="$accent">
          {formatDate(event.startAt, 'd')}
        </Text>
      )}
    </YStack>
  );
}

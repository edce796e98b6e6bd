import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import type { Stay } from '@/hooks/stays/usePropertyStays';
import { formatDay, formatZonedTime } from '@/utils/dates';
import { formatNightCount, getGuestName } from '@/utils/property-stays';

import { RoomTile } from './RoomTile';
import { StayTimingBadge } from './StayBadges';

function DateColumn({ label, date, caption }: { label: string; date: string; caption: string }) {
  return (
    <YStack flex={1} gap="$xxs">
      <Text variant="caption" color="$textSecondary">
        {label}
      </Text>
      <Text variant="heading">{formatDay(date)}</Text>
      <Text variant="label" color="$textSecondary">
        {caption}
      </Text>
    </YStack>
  );
}

export function StaySummaryCard({ stay }: { stay: Stay }) {
  const { t } = useTranslation('propertyStays');
  const endAt = stay.endedAt ?? stay.scheduledEndAt;
  return (
    <Card>
      <XStack gap="$md" alignItems="center">
        <RoomTile room={stay.room} />
        <YStack flex={1} gap="$xs" alignItems="flex-start">
          <Text variant="section">{getGuestName(stay)}</Text>
          <StayTimingBadge stay={stay} showsStatus />
        </YStack>
      </XStack>
      <Divider />
      <XStack gap="$md">
        <DateColumn
          label={t('form.checkIn')}
          date={stay.checkIn}
          caption={formatNightCount(stay.checkIn, stay.checkOut)}
        />
        <DateColumn label={t('form.checkOut')} date={endAt} caption={formatZonedTime(endAt)} />
      </XStack>
    </Card>
  );
}

import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Stay } from '@/hooks/stays/usePropertyStays';
import { formatDateRange } from '@/utils/dates';
import { getGuestName } from '@/utils/property-stays';

import { RoomTile } from './RoomTile';
import { StayMembersBadge, StayTimingBadge } from './StayBadges';

interface StayCardProps {
  stay: Stay;
  /** Set it in a list that mixes statuses. */
  showsStatus: boolean;
  onPress: () => void;
}

export function StayCard({ stay, showsStatus, onPress }: StayCardProps) {
  // The formatters read the language, so the card must follow its changes.
  useTranslation();
  const details = [formatDateRange(stay.checkIn, stay.checkOut), stay.roomName];
  return (
    <Card padding="$md" flexDirection="row" alignItems="center" onPress={onPress}>
      <RoomTile room={stay.room} />
      <YStack flex={1} gap="$xxs">
        <Text variant="heading" numberOfLines={2}>
          {getGuestName(stay)}
        </Text>
        <Text variant="label" color="$textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <XStack paddingTop="$xxs" gap="$xs" flexWrap="wrap">
          <StayTimingBadge stay={stay} showsStatus={showsStatus} />
          <StayMembersBadge stay={stay} />
        </XStack>
      </YStack>
      <Icon name="chevron-right" color="$textSecondary" />
    </Card>
  );
}

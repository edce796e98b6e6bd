import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { STAGE_APPEARANCES } from '@/constants/bookings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import type { Booking } from '@/services/queries/bookings';
import { findLastEvent, formatGuestName, getBookingStage } from '@/utils/bookings';

interface BookingStageCardProps {
  booking: Booking;
  isAgent: boolean;
}

export function BookingStageCard({ booking, isAgent }: BookingStageCardProps) {
  const { t } = useTranslation('bookings');
  const stage = getBookingStage(booking, useNow());
  const reasonKind = stage === 'paymentFailed' ? 'payment_failed' : 'cancelled';
  const reason = findLastEvent(booking, reasonKind)?.reason;
  useAnnouncement(t(`stages.${stage}`));

  return (
    <Card>
      <XStack gap="$md" alignItems="center">
        <IconDisc size="xxl" {...STAGE_APPEARANCES[stage]} />
        <YStack flex={1} gap="$xxs" aria-live="polite">
          <Text role="heading" variant="section">
            {t(`stages.${stage}`)}
          </Text>
          <Text variant="bodySmall" color="$textSecondary">
            {isAgent ? formatGuestName(booking) : t(`stageMessages.${stage}`)}
          </Text>
          {reason ? <Text variant="value">{reason}</Text> : null}
        </YStack>
      </XStack>
    </Card>
  );
}

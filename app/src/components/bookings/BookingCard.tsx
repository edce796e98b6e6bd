import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { BOOKING_TYPE_ICONS } from '@/constants/bookings';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BookingSummary } from '@/services/queries/bookings';
import { formatBookingTitle, formatGuestName } from '@/utils/bookings';
import { formatRelativeDay, formatZonedTime } from '@/utils/dates';
import { formatPrice } from '@/utils/money';

import { BookingStageBadge } from './BookingStageBadge';
import { PaymentBadge } from './PaymentBadge';

interface BookingCardProps {
  booking: BookingSummary;
  showsGuest?: boolean;
}

export function BookingCard({ booking, showsGuest = false }: BookingCardProps) {
  const { t } = useTranslation('bookings');
  const navigation = useAppNavigation();
  const now = useNow();
  const { details, startAt, quoteIdr } = booking;
  // In the other states the stage already says what has happened to the payment.
  const showsPayment = booking.status !== 'quoted' || booking.paymentStatus === 'paid';

  return (
    <Card
      padding="$md"
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <XStack gap="$md" alignItems="center">
        <Thumbnail icon={BOOKING_TYPE_ICONS[booking.type]} />
        <YStack flex={1} gap="$xxs">
          <Text variant="rowTitle">{formatBookingTitle(booking)}</Text>
          <Text variant="label" color="$textSecondary">
            {`${formatRelativeDay(startAt, now)}, ${formatZonedTime(startAt)}`}
          </Text>
        </YStack>
        <Icon name="chevron-right" color="$textSecondary" />
      </XStack>
      {(showsGuest || details?.type === 'transfer') && (
        <YStack paddingHorizontal="$xs" gap="$xs">
          {showsGuest && (
            <IconLabel
              icon="person"
              variant="label"
              label={`${formatGuestName(booking)} · ${booking.reference}`}
            />
          )}
          {details?.type === 'transfer' && (
            <IconLabel
              icon="route"
              variant="label"
              label={t('route', { pickup: details.pickup.label, dropOff: details.dropOff.label })}
            />
          )}
        </YStack>
      )}
      <XStack paddingRight="$xs" gap="$sm" alignItems="center">
        <XStack flex={1} gap="$xs" flexWrap="wrap">
          <BookingStageBadge booking={booking} />
          {showsPayment && <PaymentBadge booking={booking} />}
        </XStack>
        {quoteIdr !== null && <Text variant="rowTitle">{formatPrice(quoteIdr)}</Text>}
      </XStack>
    </Card>
  );
}

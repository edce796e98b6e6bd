import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RefreshHandler } from '@/components/ui/useRefreshControl';
import type { Booking } from '@/services/queries/bookings';
import { formatBookingTitle } from '@/utils/bookings';

import { BookingPaymentCard } from './BookingPaymentCard';
import { BookingPlanCards } from './BookingPlanCards';
import { BookingProviderCard } from './BookingProviderCard';
import { BookingStageCard } from './BookingStageCard';

export interface BookingViewProps {
  booking: Booking;
  onRefresh: RefreshHandler;
}

interface BookingScaffoldProps extends BookingViewProps {
  isAgent?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The part of Booking Detail that guests and agents share. */
export function BookingScaffold({
  booking,
  onRefresh,
  isAgent = false,
  footer,
  children,
}: BookingScaffoldProps) {
  const { t } = useTranslation('bookings');
  const subtitle = t('reference', { reference: booking.reference });
  return (
    <Screen
      header={<StackHeader title={formatBookingTitle(booking)} subtitle={subtitle} />}
      footer={footer}
    >
      <ScrollBody onRefresh={onRefresh}>
        <BookingStageCard booking={booking} isAgent={isAgent} />
        {booking.provider && booking.status !== 'cancelled' && (
          <BookingProviderCard provider={booking.provider} />
        )}
        <BookingPaymentCard booking={booking} isAgent={isAgent} />
        <BookingPlanCards booking={booking} />
        {children}
      </ScrollBody>
    </Screen>
  );
}

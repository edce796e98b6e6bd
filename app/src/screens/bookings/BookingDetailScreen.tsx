import { useTranslation } from 'react-i18next';

import { AgentBookingView } from '@/components/bookings/AgentBookingView';
import { GuestBookingView } from '@/components/bookings/GuestBookingView';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import { useBooking } from '@/hooks/bookings/useBookings';
import type { ScreenProps } from '@/navigation/types';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation('bookings');
  const query = useBooking(route.params.bookingId);
  const BookingView = useWorkspace().role === 'agent' ? AgentBookingView : GuestBookingView;

  if (query.data) {
    // A notification can swap the booking, whose forms must then start empty.
    return <BookingView key={query.data.id} booking={query.data} onRefresh={query.refetch} />;
  }
  return <QueryFallbackScreen header={<StackHeader title={t('booking')} />} query={query} />;
}

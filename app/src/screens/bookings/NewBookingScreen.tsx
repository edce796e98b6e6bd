import { TravelStayGate } from '@/components/travel/TravelStayGate';
import { getNewBookingValues } from '@/forms/booking/booking.defaults';
import { BookingForm } from '@/forms/booking/booking.form';
import { useCreateBooking } from '@/hooks/bookings/useBookingMutations';
import { useDevice } from '@/hooks/useDevice';
import type { ScreenProps } from '@/navigation/types';

export function NewBookingScreen({ navigation, route }: ScreenProps<'NewBooking'>) {
  const { haptics } = useDevice();
  const createBooking = useCreateBooking();
  return (
    <TravelStayGate>
      {(stay) => (
        <BookingForm
          defaultValues={getNewBookingValues(stay, route.params)}
          onSubmit={async (plan, expectedQuoteIdr) => {
            const body = { ...plan, stayId: stay.id, expectedQuoteIdr };
            const booking = await createBooking.mutateAsync(body);
            haptics.triggerHaptic('success');
            navigation.replace('BookingDetail', { bookingId: booking.id });
          }}
        />
      )}
    </TravelStayGate>
  );
}

import { getSavedBookingValues } from '@/forms/booking/booking.defaults';
import { BookingForm } from '@/forms/booking/booking.form';
import { useEditBooking } from '@/hooks/bookings/useBookingMutations';
import type { ScreenProps } from '@/navigation/types';

export function EditBookingScreen({ navigation, route }: ScreenProps<'EditBooking'>) {
  const { booking, details } = route.params;
  const editBooking = useEditBooking(booking.id);
  return (
    <BookingForm
      defaultValues={getSavedBookingValues(booking, details)}
      guestName={booking.guestName}
      onSubmit={async (plan) => {
        await editBooking.mutateAsync(plan);
        navigation.goBack();
      }}
    />
  );
}

import { MedicalBookingForm } from '@/forms/medical-booking/medical-booking.form';
import { useCreateMedicalBooking } from '@/hooks/bookings/useBookingMutations';
import type { ScreenProps } from '@/navigation/types';

export function NewMedicalBookingScreen({ navigation, route }: ScreenProps<'NewMedicalBooking'>) {
  const createBooking = useCreateMedicalBooking();
  return (
    <MedicalBookingForm
      onSubmit={async (values) => {
        const booking = await createBooking.mutateAsync({ ...values, ...route.params });
        navigation.replace('BookingDetail', { bookingId: booking.id });
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showErrorToast } from '@/components/ui/Toast';
import { useCancelBooking } from '@/hooks/bookings/useBookingMutations';
import { hasErrorCode } from '@/services/api/errors';

export function CancelBookingButton({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation('bookings');
  const cancellation = useCancelBooking(bookingId);

  function cancelBooking() {
    cancellation.mutateAsync('').catch((error: unknown) => {
      // The refreshed booking unmounts this button, and its sheet with it.
      if (hasErrorCode(error, 'booking_confirmed')) showErrorToast(error);
    });
  }

  return (
    <ConfirmButton
      label={t('cancel.action')}
      variant="dangerOutline"
      sheet={{
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.action'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      }}
      mutation={cancellation}
      onConfirm={cancelBooking}
    />
  );
}

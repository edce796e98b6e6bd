import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/components/ui/Toast';
import { useCancelBooking } from '@/hooks/bookings/useBookingMutations';
import { hasErrorCode } from '@/services/api/errors';

export function CancelBookingButton({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation('bookings');
  const cancellation = useCancelBooking(bookingId);
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelBooking() {
    cancellation.mutateAsync('').catch((error: unknown) => {
      // The refreshed booking unmounts this button, and its sheet with it.
      if (hasErrorCode(error, 'booking_confirmed')) showErrorToast(error);
    });
  }

  return (
    <>
      <Button
        label={t('cancel.action')}
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={cancelBooking}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { BookingConfirmationForm } from '@/forms/booking-confirmation/booking-confirmation.form';
import { BookingPriceForm } from '@/forms/booking-price/booking-price.form';
import { BookingReasonForm } from '@/forms/booking-reason/booking-reason.form';
import {
  useCancelBooking,
  useCompleteBooking,
  useConfirmBooking,
  useRejectPayment,
  useRequoteBooking,
  useSettleInvoice,
} from '@/hooks/bookings/useBookingMutations';
import type { Booking } from '@/services/queries/bookings';
import { formatRupiah } from '@/utils/money';

import type { AgentAction, InvoiceAction } from './agent-actions';

interface SheetsProps<Action> {
  booking: Booking;
  action: Action;
  onClose: () => void;
}

function InvoiceActionSheet({ booking, action, onClose }: SheetsProps<InvoiceAction>) {
  const { t } = useTranslation('bookingQueue');
  const { kind, invoice } = action;
  const settlement = useSettleInvoice(booking.id, invoice.id);
  const rejection = useRejectPayment(booking.id, invoice.id);
  const sheetProps = { isOpen: true, onClose, title: t(`actions.${kind}`) };

  if (kind === 'reject') {
    return (
      <BookingReasonForm
        {...sheetProps}
        subtitle={t('prompts.reject')}
        onSubmit={(reason) => rejection.mutateAsync(reason, { onSuccess: onClose })}
      />
    );
  }
  const values = { amount: formatRupiah(invoice.amountIdr), number: invoice.number };
  return (
    <ConfirmSheet
      {...sheetProps}
      message={t(`prompts.${kind}`, values)}
      confirmLabel={t(`actions.${kind}`)}
      mutation={settlement}
      onConfirm={() =>
        settlement.mutate(kind === 'refund' ? 'refund' : 'receipt', { onSuccess: onClose })
      }
    />
  );
}

/** The booking's forms stay mounted, so that closing a sheet keeps what was typed. */
export function AgentActionSheets({ booking, action, onClose }: SheetsProps<AgentAction | null>) {
  const { t } = useTranslation('bookingQueue');
  const requote = useRequoteBooking(booking.id);
  const confirmation = useConfirmBooking(booking.id);
  const completion = useCompleteBooking(booking.id);
  const cancellation = useCancelBooking(booking.id);
  const kind = action?.kind;
  const closeOnSuccess = { onSuccess: onClose };

  return (
    <>
      <BookingPriceForm
        isOpen={kind === 'quote' || kind === 'requote'}
        onClose={onClose}
        onSubmit={(body) => requote.mutateAsync(body, closeOnSuccess)}
      />
      <BookingConfirmationForm
        booking={booking}
        isOpen={kind === 'confirm' || kind === 'changeProvider'}
        onClose={onClose}
        onSubmit={(body) => confirmation.mutateAsync(body, closeOnSuccess)}
      />
      <BookingReasonForm
        isOpen={kind === 'cancel'}
        onClose={onClose}
        title={t('actions.cancel')}
        subtitle={t('prompts.cancel')}
        onSubmit={(reason) => cancellation.mutateAsync(reason, closeOnSuccess)}
      />
      <ConfirmSheet
        isOpen={kind === 'complete'}
        onClose={onClose}
        title={t('actions.complete')}
        message={t('prompts.complete')}
        confirmLabel={t('actions.complete')}
        mutation={completion}
        onConfirm={() => completion.mutate(undefined, closeOnSuccess)}
      />
      {action && 'invoice' in action && (
        <InvoiceActionSheet booking={booking} action={action} onClose={onClose} />
      )}
    </>
  );
}

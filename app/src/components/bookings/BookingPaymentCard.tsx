import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Booking } from '@/services/queries/bookings';
import { formatDateTime } from '@/utils/dates';
import { formatPrice, formatRupiah } from '@/utils/money';

import { PaymentBadge } from './PaymentBadge';

interface BookingPaymentCardProps {
  booking: Booking;
  isAgent: boolean;
}

export function BookingPaymentCard({ booking, isAgent }: BookingPaymentCardProps) {
  const { t } = useTranslation('bookings');
  const { quoteIdr, paymentDueAt, refundDueIdr } = booking;
  const invoice = booking.paymentStatus === 'none' ? undefined : booking.invoices.at(-1);
  const refund = { amount: formatRupiah(refundDueIdr) };

  return (
    <Card gap="$sm">
      <SectionHeader
        size="small"
        title={t('payment.title')}
        trailing={<PaymentBadge booking={booking} />}
      />
      {invoice && <DetailRow label={t('payment.invoice')} value={invoice.number} />}
      {paymentDueAt && (
        <DetailRow label={t('payment.payBy')} value={formatDateTime(paymentDueAt)} />
      )}
      <Divider />
      <DetailRow
        isTotal
        label={t('payment.total')}
        value={quoteIdr === null ? t('payment.notQuoted') : formatPrice(quoteIdr)}
      />
      {refundDueIdr > 0 && (
        <Banner
          icon="currency-exchange"
          message={t(isAgent ? 'payment.refundOwed' : 'payment.refundDue', refund)}
        />
      )}
    </Card>
  );
}

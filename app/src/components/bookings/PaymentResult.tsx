import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { STAGE_APPEARANCES } from '@/constants/bookings';
import type { Booking, Invoice } from '@/services/queries/bookings';
import { formatBookingTitle } from '@/utils/bookings';
import { formatDateTime } from '@/utils/dates';
import { formatRupiah } from '@/utils/money';

const APPEARANCES = {
  paid: { tone: 'success', icon: 'check-circle' },
  reported: STAGE_APPEARANCES.checkingPayment,
  failed: STAGE_APPEARANCES.paymentFailed,
  expired: STAGE_APPEARANCES.paymentExpired,
  closed: STAGE_APPEARANCES.cancelled,
} as const;

function getResult({ status }: Invoice): keyof typeof APPEARANCES {
  const isOwnResult =
    status === 'paid' || status === 'reported' || status === 'failed' || status === 'expired';
  return isOwnResult ? status : 'closed';
}

export function PaymentResult({ booking, invoice }: { booking: Booking; invoice: Invoice }) {
  const { t } = useTranslation(['bookings', 'travel']);
  const result = getResult(invoice);
  return (
    <ScrollBody>
      <EmptyState
        {...APPEARANCES[result]}
        isAnnounced
        title={t(`results.${result}`)}
        message={t(`resultMessages.${result}`)}
      >
        <Card gap="$sm">
          <DetailRow label={t('booking')} value={formatBookingTitle(booking)} />
          <DetailRow label={t('travel:fields.when')} value={formatDateTime(booking.startAt)} />
          <DetailRow label={t('payment.invoice')} value={invoice.number} />
          <Divider />
          <DetailRow isTotal label={t('payment.total')} value={formatRupiah(invoice.amountIdr)} />
        </Card>
      </EmptyState>
    </ScrollBody>
  );
}

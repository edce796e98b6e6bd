import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useNow';
import type { BookingSummary } from '@/services/queries/bookings';
import { getPaymentStatus } from '@/utils/bookings';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'schedule' },
  reported: { tone: 'info', icon: 'hourglass-top' },
  paid: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'error' },
  expired: { tone: 'danger', icon: 'timer-off' },
  refundDue: { tone: 'warning', icon: 'currency-exchange' },
  refunded: { tone: 'neutral', icon: 'undo' },
} as const;

function getPaymentState(booking: BookingSummary, now: number) {
  if (booking.isPaymentReported) return 'reported';
  if (booking.refundDueIdr > 0 && booking.status === 'cancelled') return 'refundDue';
  return getPaymentStatus(booking, now);
}

export function PaymentBadge({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation('bookings');
  const state = getPaymentState(booking, useNow());
  if (state === 'none') return null;
  return <Badge label={t(`paymentStatuses.${state}`)} {...APPEARANCES[state]} />;
}

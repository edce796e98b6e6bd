import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import type { Booking } from '@/services/queries/bookings';
import { formatHistoryTime } from '@/utils/bookings';
import { TIME_ZONE_LABEL } from '@/utils/dates';
import { formatPrice } from '@/utils/money';

type BookingEvent = Booking['events'][number];

const FAILURE_KINDS: BookingEvent['kind'][] = ['cancelled', 'invoice_expired', 'payment_failed'];

/** Who changed the booking or its money, and when. */
export function BookingHistory({ events }: { events: BookingEvent[] }) {
  const { t } = useTranslation('bookingQueue');

  function buildStep({
    kind,
    actorName,
    amountIdr,
    reason,
    createdAt,
  }: BookingEvent): TimelineStep {
    const actor = actorName === null ? t('automatic') : actorName || t('deletedGuest');
    const amount = amountIdr === null ? '' : formatPrice(amountIdr);
    return {
      label: t(`events.${kind}`),
      state: FAILURE_KINDS.includes(kind) ? 'failed' : 'done',
      time: formatHistoryTime(createdAt),
      description: [actor, amount, reason].filter(Boolean).join(' · '),
    };
  }

  return (
    <Card>
      <SectionHeader size="small" title={t('history')} caption={TIME_ZONE_LABEL} />
      <Timeline steps={events.map(buildStep)} />
    </Card>
  );
}

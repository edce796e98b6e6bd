import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import type { Booking } from '@/services/queries/bookings';
import { findLastEvent, formatHistoryTime } from '@/utils/bookings';

function buildStep(label: string, instant: string | undefined): TimelineStep {
  return instant
    ? { label, state: 'done', time: formatHistoryTime(instant) }
    : { label, state: 'upcoming' };
}

function buildSteps(booking: Booking, t: TFunction<'bookings'>): TimelineStep[] {
  const getTime = (kind: Booking['events'][number]['kind']) =>
    findLastEvent(booking, kind)?.createdAt;
  const steps = [
    buildStep(t('steps.requested'), booking.createdAt),
    buildStep(t('steps.quoted'), booking.quoteIdr === null ? undefined : getTime('quoted')),
    ...(booking.quoteIdr === 0 ? [] : [buildStep(t('steps.paid'), getTime('payment_received'))]),
    buildStep(t('steps.confirmed'), getTime('confirmed')),
    buildStep(t('steps.done'), getTime('done')),
  ];
  if (booking.status !== 'cancelled') return steps;
  return [
    ...steps.filter(({ state }) => state === 'done'),
    { ...buildStep(t('steps.cancelled'), getTime('cancelled')), state: 'failed' },
  ];
}

export function BookingTimeline({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  return (
    <Card paddingVertical="$xl">
      <Timeline steps={buildSteps(booking, t)} />
    </Card>
  );
}

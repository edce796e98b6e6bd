import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldRow } from '@/components/form/FieldRow';
import { getServerTime } from '@/services/clock';
import { isPricedPerDay } from '@/utils/bookings';
import { toInstant, toPlainDate } from '@/utils/dates';

import type { BookingFieldGroupProps } from './field-group';
import { RefusalBanner } from './RefusalBanner';

export function ScheduleFields({ form, values, refusals }: BookingFieldGroupProps) {
  const { t } = useTranslation('travel');
  return (
    <>
      <FieldRow>
        <DateTimeField
          control={form.control}
          name="date"
          mode="date"
          label={t(isPricedPerDay(values.type) ? 'fields.startDate' : 'fields.date')}
          minimumDate={toInstant(toPlainDate(getServerTime()))}
        />
        <DateTimeField
          control={form.control}
          name="time"
          mode="time"
          label={t(values.type === 'transfer' ? 'fields.pickupTime' : 'fields.time')}
        />
      </FieldRow>
      <RefusalBanner message={refusals.startAt} />
    </>
  );
}

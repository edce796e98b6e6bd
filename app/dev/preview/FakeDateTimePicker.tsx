import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { ReactElement } from 'react';

import { TIME_ZONE } from '@/utils/dates';
import type { DateTimePickerProps } from '@/services/device/types';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate } = props;
  const formatDate = (date: Date, pattern = INPUTS[mode].pattern): string =>
    formatInTimeZone(date, TIME_ZONE, pattern);

  function handleChange(text: string): void {
    if (!text) return;
    const localDateTime = {
      date: `${text}T${formatDate(value, INPUTS.time.pattern)}`,
      time: `${formatDate(value, INPUTS.date.pattern)}T${text}`,
      datetime: text,
    }[mode];
    props.onChange(fromZonedTime(localDateTime, TIME_ZONE));
  }

  return (
    <input
      className="preview-input"
      data-testid="date-time-picker"
      aria-label={props.accessibilityLabel}
      style={{ colorScheme: props.colorScheme }}
      type={INPUTS[mode].type}
      defaultValue={formatDate(value)}
      min={minimumDate && formatDate(minimumDate)}
      max={maximumDate && formatDate(maximumDate)}
      onChange={(event) => handleChange(event.currentTarget.value)}
    />
  );
}

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { i18n } from '@/i18n';

import type { DateInput } from './dates';

/** Whole minutes from `start` to `end`; negative when `end` is earlier. */
export function countMinutes(start: DateInput, end: DateInput): number {
  return differenceInMinutes(end, start);
}

/** "19 min", "2 h", "1 h 20 min" or "3 days". A negative duration shows as "0 min". */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMinutes));
  if (totalMinutes >= minutesInDay) {
    return i18n.t('time.days', { count: Math.floor(totalMinutes / minutesInDay) });
  }
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return i18n.t('time.minutes', { minutes });
  if (minutes === 0) return i18n.t('time.hours', { hours });
  return i18n.t('time.hoursAndMinutes', { hours, minutes });
}

/** "Just now" or "12 min ago". */
export function formatTimeAgo(value: DateInput, now: DateInput): string {
  const minutes = countMinutes(value, now);
  if (minutes < 1) return i18n.t('time.justNow');
  return i18n.t('time.ago', { duration: formatDuration(minutes) });
}

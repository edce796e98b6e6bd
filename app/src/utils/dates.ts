import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';

import { getLanguage, i18n } from '@/i18n';

/** A Date, epoch milliseconds or an ISO 8601 timestamp. Date formatters also take "2027-01-09". */
export type DateInput = Date | number | string;

export const TIME_ZONE = 'Asia/Makassar';
export const TIME_ZONE_LABEL = 'WITA';

const LOCALES = { en: enUS, id };
const PLAIN_DATE = /^\d{4}-\d{2}-\d{2}$/;
const PLAIN_DATE_PATTERN = 'yyyy-MM-dd';
// WITA has no daylight saving. A fixed offset needs no `Intl`, which Hermes hands to the system,
// where the result depends on the platform and on the phone's 12-hour setting.
const UTC_OFFSET_HOURS = 8;
const UTC_OFFSET = `+0${UTC_OFFSET_HOURS}:00`;

/** The WITA calendar day of `value`, as "2027-01-09". */
export function toPlainDate(value: DateInput): string {
  if (typeof value === 'string' && PLAIN_DATE.test(value)) return value;
  return format(toZonedTime(value, UTC_OFFSET), PLAIN_DATE_PATTERN);
}

/** The instant at which WITA clocks show `time` ("07:00") on `plainDate`. */
export function toInstant(plainDate: string, time = '00:00'): Date {
  return fromZonedTime(`${plainDate}T${time}`, UTC_OFFSET);
}

export function addPlainDays(plainDate: string, dayCount: number): string {
  return format(addDays(parseISO(plainDate), dayCount), PLAIN_DATE_PATTERN);
}

/** The number of WITA calendar days from `start` to `end`. */
export function countDays(start: DateInput, end: DateInput): number {
  return differenceInCalendarDays(parseISO(toPlainDate(end)), parseISO(toPlainDate(start)));
}

/** "9 Jan 2027", or any date-fns `pattern` without a time. */
export function formatDate(value: DateInput, pattern = 'd MMM yyyy'): string {
  return format(parseISO(toPlainDate(value)), pattern, { locale: LOCALES[getLanguage()] });
}

/** "Wed 13 Jan". */
export function formatDay(value: DateInput): string {
  return formatDate(value, 'EEE d MMM');
}

/** "Today", "Tomorrow", "Yesterday" or "Wed 13 Jan". */
export function formatRelativeDay(value: DateInput, now: DateInput): string {
  const dayCount = countDays(now, value);
  if (dayCount === 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.tomorrow');
  if (dayCount === -1) return i18n.t('time.yesterday');
  return formatDay(value);
}

/** "9–14 Jan 2027", "30 Jan – 2 Feb 2027" or "30 Dec 2026 – 2 Jan 2027". */
export function formatDateRange(start: DateInput, end: DateInput): string {
  const isSame = (pattern: string): boolean =>
    formatDate(start, pattern) === formatDate(end, pattern);
  if (isSame(PLAIN_DATE_PATTERN)) return formatDate(end);
  if (isSame('yyyy-MM')) return `${formatDate(start, 'd')}–${formatDate(end)}`;
  if (isSame('yyyy')) return `${formatDate(start, 'd MMM')} – ${formatDate(end)}`;
  return `${formatDate(start)} – ${formatDate(end)}`;
}

/** "19:00", in WITA. */
export function formatTime(value: DateInput): string {
  // `toZonedTime` would shift a time that falls in the phone's own daylight-saving gap.
  return addHours(value, UTC_OFFSET_HOURS).toISOString().slice(11, 16);
}

/** "19:00 WITA". */
export function formatZonedTime(value: DateInput): string {
  return `${formatTime(value)} ${TIME_ZONE_LABEL}`;
}

/** "Wed 13 Jan, 19:00 WITA". */
export function formatDateTime(value: DateInput): string {
  return `${formatDay(value)}, ${formatZonedTime(value)}`;
}

/** "19:00" on the WITA day of `now`, and "13 Jan, 19:00" on any other. */
export function formatShortDateTime(value: DateInput, now: DateInput): string {
  const dayPrefix = countDays(now, value) === 0 ? '' : `${formatDate(value, 'd MMM')}, `;
  return dayPrefix + formatTime(value);
}

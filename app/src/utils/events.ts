import { i18n } from '@/i18n';
import type { CalendarEvent } from '@/services/queries/events';

import {
  countDays,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDay,
  formatTime,
  formatZonedTime,
  toPlainDate,
} from './dates';

export interface StayDates {
  checkIn: string;
  checkOut: string;
}

/** An all-day event runs from midnight to midnight in WITA. */
export function isAllDay({ startAt, endAt }: CalendarEvent): boolean {
  return formatTime(startAt) === '00:00' && formatTime(endAt) === '00:00';
}

/** An event that ends at midnight has the day before as its last. */
export function getLastDate({ endAt }: CalendarEvent): string {
  return toPlainDate(Date.parse(endAt) - 1);
}

/** A daily event is listed once and goes on after that occurrence. */
export function hasEnded(event: CalendarEvent, now: number): boolean {
  return event.recurrence !== 'daily' && Date.parse(event.endAt) <= now;
}

export function isDuringStay(event: CalendarEvent, stay: StayDates | null): boolean {
  if (!stay || toPlainDate(event.startAt) > stay.checkOut) return false;
  return event.recurrence === 'daily' || getLastDate(event) >= stay.checkIn;
}

function formatDailyDates({ startAt }: CalendarEvent, now: number): string {
  // Once today's show has ended, the server lists tomorrow's.
  return countDays(now, startAt) > 1
    ? i18n.t('events:everyDayFrom', { day: formatDay(startAt) })
    : i18n.t('events:everyDay');
}

/** "Wednesday, all day", "Saturday, 09:00–17:00 WITA" or "Tue 2 Feb – Fri 5 Feb". */
export function formatEventTime(event: CalendarEvent, now: number): string {
  const { startAt, endAt } = event;
  const timeRange = `${formatTime(startAt)}–${formatZonedTime(endAt)}`;
  if (event.recurrence === 'daily') {
    const everyDay = formatDailyDates(event, now);
    return isAllDay(event) ? everyDay : `${everyDay}, ${timeRange}`;
  }
  if (toPlainDate(startAt) === getLastDate(event)) {
    const day = formatDate(startAt, 'EEEE');
    return isAllDay(event) ? i18n.t('events:allDay', { day }) : `${day}, ${timeRange}`;
  }
  return isAllDay(event)
    ? `${formatDay(startAt)} – ${formatDay(getLastDate(event))}`
    : `${formatDay(startAt)}, ${formatTime(startAt)} – ${formatDateTime(endAt)}`;
}

/** "Wed 13 Jan", "2–5 Feb 2027" or "Every day". */
export function formatEventDates(event: CalendarEvent, now: number): string {
  if (event.recurrence === 'daily') return formatDailyDates(event, now);
  const lastDate = getLastDate(event);
  return toPlainDate(event.startAt) === lastDate
    ? formatDay(lastDate)
    : formatDateRange(event.startAt, lastDate);
}
